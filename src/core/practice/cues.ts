import { type Tip, TIPS } from '../coach/tips';
import { findCourseItem } from '../course/course';
import { isIdentifiedByMeaning } from '../meanings/meaningCues';
import type { Meanings } from '../meanings/meanings';
import type { Strength } from '../review/strength';
import type { PracticeItem } from '../typing/typingTarget';
import { isZhuyinSymbol, type ZhuyinKey } from '../zhuyin/keys';

export const HINT_LEVELS = ['always', 'afterError', 'never'] as const;
export type HintLevel = (typeof HINT_LEVELS)[number];

/** The help that one item of a session comes with. */
export interface Cues {
  /** If false, each character appears once it is typed. */
  readonly showsCharacters: boolean;
  /** If false, the meaning appears once the item is finished. */
  readonly showsMeaning: boolean;
  readonly sound: 'autoplay' | 'onRequest';
  readonly zhuyin: HintLevel;
  readonly pinyin: HintLevel;
  /** Whether the expected key is highlighted after a miss. */
  readonly keyGuidance: boolean;
  /** This key is highlighted whenever it is expected. */
  readonly highlightedKey?: ZhuyinKey;
  readonly tip?: Tip;
}

export interface HelpSettings {
  readonly hints: HintLevel;
  readonly pinyin: HintLevel;
  readonly keyGuidance: boolean;
  readonly autoplay: boolean;
}

export interface CueContext {
  readonly settings: HelpSettings;
  readonly strength: Strength;
  /** In the learner's language. */
  readonly meanings: Meanings;
  /** Absent unless the session is a round of the path. */
  readonly pathRun?: 'first' | 'replay';
}

function getSettingsCues({ hints, pinyin, keyGuidance, autoplay }: HelpSettings): Cues {
  const sound = autoplay ? 'autoplay' : 'onRequest';
  return { showsCharacters: true, showsMeaning: true, sound, zhuyin: hints, pinyin, keyGuidance };
}

function hideUntilError(level: HintLevel): HintLevel {
  return level === 'always' ? 'afterError' : level;
}

/** Follows the settings, except that a lesson's first run teaches each new key in full. */
export function getTypingCues(item: PracticeItem, { settings, pathRun }: CueContext): Cues {
  const cues = getSettingsCues(settings);
  if (!pathRun) return cues;
  const introducedKey = findCourseItem(item.id)?.introducedKey;
  if (introducedKey && pathRun === 'first') {
    return { ...cues, zhuyin: 'always', pinyin: 'always', highlightedKey: introducedKey };
  }
  return {
    ...cues,
    highlightedKey: cues.zhuyin === 'always' && cues.keyGuidance ? introducedKey : undefined,
    tip: cues.zhuyin === 'never' ? undefined : TIPS.find(({ itemId }) => itemId === item.id),
  };
}

export function getListeningCues(_item: PracticeItem, { settings }: CueContext): Cues {
  return {
    showsCharacters: false,
    showsMeaning: false,
    sound: 'autoplay',
    zhuyin: hideUntilError(settings.hints),
    pinyin: hideUntilError(settings.pinyin),
    keyGuidance: settings.keyGuidance,
  };
}

/** Shows a new item in full. Otherwise hides the Zhuyin, and gives fewer cues as strength grows. */
export function getRecallCues(
  item: PracticeItem,
  { settings, strength, meanings }: CueContext,
): Cues {
  const pinyin = settings.pinyin === 'never' ? 'never' : 'always';
  const cues: Cues = {
    ...getSettingsCues(settings),
    zhuyin: 'afterError',
    pinyin: hideUntilError(pinyin),
  };
  if (isZhuyinSymbol(item.hanzi)) return { ...cues, showsCharacters: false, pinyin: 'always' };

  // A lone character keeps its meaning, because it can have several readings.
  const charactersOnly: Cues = {
    ...cues,
    sound: 'onRequest',
    showsMeaning: item.zhuyin.length === 1,
  };
  const meaningOnly: Cues = { ...cues, sound: 'onRequest', showsCharacters: false };
  switch (strength) {
    case 'new':
      return { ...cues, zhuyin: 'always', pinyin };
    case 'seen':
      return { ...cues, pinyin };
    case 'learning':
      return cues;
    case 'familiar':
      return charactersOnly;
    case 'strong':
      return isIdentifiedByMeaning(item, meanings) ? meaningOnly : charactersOnly;
  }
}
