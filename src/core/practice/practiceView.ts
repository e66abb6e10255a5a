import type { Diagnosis } from '../coach/diagnoseMiss';
import type { Tip } from '../coach/tips';
import { findCourseItem } from '../course/course';
import {
  getCursor,
  getExpectedKey,
  getExpectedKeys,
  isMiss,
  type SyllablePosition,
} from '../typing/typingEngine';
import { FIRST_TONE_KEY, isToneKey, isZhuyinSymbol, type ZhuyinKey } from '../zhuyin/keys';
import type { HintLevel } from './cues';
import { type Exercise, type FinishedItem, getExercise, type PracticeState } from './practiceState';

/** Has only primitive fields, so that a memoised component can take them as props. */
export interface SyllableView {
  readonly keyCount: number;
  readonly typedCount: number;
  /** The first keys of the syllable, one character each. The rest are hidden. */
  readonly visibleKeys: string;
  /** Empty if it is hidden. */
  readonly pinyin: string;
  readonly isCurrent: boolean;
}

export type CoachMessage =
  | { readonly type: 'miss'; readonly diagnosis: Diagnosis }
  | { readonly type: 'tip'; readonly tip: Tip }
  | { readonly type: 'memoryAid'; readonly key: ZhuyinKey }
  /** Given only if the learner hesitates. */
  | { readonly type: 'reminder'; readonly subject: 'tone' | 'space' };

/** Everything that the practice screen shows. */
export interface PracticeView {
  readonly exercise: Exercise;
  readonly itemIndex: number;
  readonly itemCount: number;
  /** Equals the number of syllables once the item is finished. */
  readonly syllableIndex: number;
  readonly syllables: readonly SyllableView[];
  readonly showsMeaning: boolean;
  readonly highlightedKey?: ZhuyinKey;
  readonly coachMessage?: CoachMessage;
}

function includesCursor(state: PracticeState, positions: readonly SyllablePosition[]): boolean {
  const { itemIndex, syllableIndex } = getCursor(state.typing);
  const position = positions.at(-1);
  return position?.itemIndex === itemIndex && position.syllableIndex === syllableIndex;
}

/** Whether a hint at `level` is visible for the current syllable. */
function isHintVisible(state: PracticeState, level: HintLevel): boolean {
  if (level === 'always' || includesCursor(state, state.reveals)) return true;
  return level === 'afterError' && includesCursor(state, state.diagnoses);
}

/** Returns the diagnosis of the last keystroke, if it was a miss. */
function findLatestMiss({ typing, diagnoses }: PracticeState): Diagnosis | undefined {
  const keystroke = typing.keystrokes.at(-1);
  return keystroke && isMiss(keystroke) ? diagnoses.at(-1) : undefined;
}

function listSyllableViews(state: PracticeState, exercise: Exercise): SyllableView[] {
  const { completedSyllables, typedKeys } = state.typing;
  const { item, cues } = exercise;
  // A symbol that is shown is its own hint.
  const isShownSymbol = cues.showsCharacters && isZhuyinSymbol(item.hanzi);

  return exercise.syllables.map(({ keySequences, pinyin }, index) => {
    const isCurrent = index === completedSyllables.length;
    const isVisible = (level: HintLevel) =>
      isCurrent ? isHintVisible(state, level) : level === 'always';
    const typed = isCurrent ? typedKeys : (completedSyllables[index] ?? []);
    const keys = isCurrent
      ? getExpectedKeys(state.typing)
      : (completedSyllables[index] ?? keySequences[0] ?? []);
    return {
      keyCount: keys.length,
      typedCount: typed.length,
      visibleKeys: (isVisible(cues.zhuyin) && !isShownSymbol ? keys : typed).join(''),
      pinyin: isVisible(cues.pinyin) ? pinyin : '',
      isCurrent,
    };
  });
}

function getHighlightedKey(state: PracticeState, { cues }: Exercise): ZhuyinKey | undefined {
  const expectedKey = getExpectedKey(state.typing);
  const isHighlighted =
    expectedKey === cues.highlightedKey ||
    includesCursor(state, state.reveals) ||
    (cues.keyGuidance && findLatestMiss(state) !== undefined);
  return isHighlighted ? expectedKey : undefined;
}

/** While the Zhuyin is hidden, only a tip can name a key. */
function getCoachMessage(state: PracticeState, { item, cues }: Exercise): CoachMessage | undefined {
  const isZhuyinVisible = isHintVisible(state, cues.zhuyin);
  const diagnosis = findLatestMiss(state);
  if (diagnosis && isZhuyinVisible) return { type: 'miss', diagnosis };

  const { tip } = cues;
  if (tip?.syllableIndex === getCursor(state.typing).syllableIndex) return { type: 'tip', tip };

  const key = findCourseItem(item.id)?.introducedKey;
  if (key && isZhuyinVisible) return { type: 'memoryAid', key };

  const expectedKey = getExpectedKey(state.typing);
  if (!expectedKey || !isToneKey(expectedKey)) return undefined;
  if (!isZhuyinVisible) return { type: 'reminder', subject: 'tone' };
  return expectedKey === FIRST_TONE_KEY ? { type: 'reminder', subject: 'space' } : undefined;
}

/** A finished item shows its characters, the typed keys and its meaning, whatever the cues are. */
function getFinishedView(
  state: PracticeState,
  { itemIndex, syllables }: FinishedItem,
): PracticeView {
  const exercise = getExercise(state, itemIndex);
  return {
    exercise,
    itemIndex,
    itemCount: state.exercises.length,
    syllableIndex: syllables.length,
    syllables: syllables.map((keys, index) => ({
      keyCount: keys.length,
      typedCount: keys.length,
      visibleKeys: keys.join(''),
      pinyin: exercise.cues.pinyin === 'never' ? '' : (exercise.syllables[index]?.pinyin ?? ''),
      isCurrent: false,
    })),
    showsMeaning: true,
  };
}

export function getPracticeView(state: PracticeState): PracticeView {
  if (state.finishedItem) return getFinishedView(state, state.finishedItem);
  const exercise = getExercise(state, state.typing.itemIndex);
  return {
    ...getCursor(state.typing),
    exercise,
    itemCount: state.exercises.length,
    syllables: listSyllableViews(state, exercise),
    showsMeaning: exercise.cues.showsMeaning,
    highlightedKey: getHighlightedKey(state, exercise),
    coachMessage: getCoachMessage(state, exercise),
  };
}
