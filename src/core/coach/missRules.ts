import { areKeysAdjacent, type KeyboardArrangement } from '../zhuyin/keyboardGeometry';
import { FIRST_TONE_KEY, isToneKey, isZhuyinSymbol, type ZhuyinKey } from '../zhuyin/keys';
import type { Tone } from '../zhuyin/syllable';

export interface MissContext {
  readonly expectedKey: ZhuyinKey;
  readonly pressedKey: ZhuyinKey;
  /** The symbols of the syllable being typed, or the empty string in a symbol item. */
  readonly tonelessSyllable: string;
  /** Undefined at the end of a phrase. */
  readonly nextSyllableTone: Tone | undefined;
  readonly arrangement: KeyboardArrangement;
}

/** A rule matches if each of its present conditions holds. */
interface MissRule {
  readonly cause: string;
  readonly syllable?: RegExp;
  /** The expected key is one of these. */
  readonly expected?: string;
  /** The pressed key is one of these. */
  readonly pressed?: string;
  /** The expected and the pressed key are in one of these groups. */
  readonly groups?: readonly string[];
  readonly condition?: (context: MissContext) => boolean;
}

const ANY_TONE = `${FIRST_TONE_KEY}ˊˇˋ˙`;

/** The first matching rule decides, so specific rules come before general ones. */
const MISS_RULES = [
  // Zhuyin typed the way Pinyin is spelled.
  { cause: 'initialAlone', syllable: /^[ㄓ-ㄙ]$/, expected: ANY_TONE, pressed: 'ㄧ' },
  { cause: 'ong', syllable: /.ㄨㄥ$/, expected: 'ㄨ', pressed: 'ㄛㄡ' },
  { cause: 'iong', syllable: /ㄩㄥ$/, expected: 'ㄩㄥ', pressed: 'ㄧㄛㄨ' },
  { cause: 'iu', syllable: /.ㄧㄡ$/, expected: 'ㄡ', pressed: 'ㄨ' },
  { cause: 'ui', syllable: /.ㄨㄟ$/, expected: 'ㄟ', pressed: 'ㄧ' },
  { cause: 'un', syllable: /.ㄨㄣ$/, expected: 'ㄣ', pressed: 'ㄋ' },
  { cause: 'finalN', syllable: /[ㄧㄩ][ㄣㄥ]$/, expected: 'ㄣㄥ', pressed: 'ㄋ' },
  { cause: 'hiddenUmlaut', syllable: /^[ㄐㄑㄒ]?ㄩ/, expected: 'ㄩ', pressed: 'ㄨ' },
  { cause: 'umlaut', syllable: /^[ㄋㄌ]ㄩ/, expected: 'ㄩ', pressed: 'ㄨ' },
  { cause: 'ian', syllable: /ㄧㄢ$/, expected: 'ㄢ', pressed: 'ㄝㄣ' },
  { cause: 'ie', syllable: /[ㄧㄩ]ㄝ$/, expected: 'ㄝ', pressed: 'ㄜ' },
  { cause: 'labialO', syllable: /^[ㄅㄆㄇㄈ]ㄛ$/, expected: 'ㄛ', pressed: 'ㄨ' },
  { cause: 'spelledFinal', syllable: /./, expected: 'ㄞㄠㄢㄤ', pressed: 'ㄚ' },
  { cause: 'spelledFinal', syllable: /./, expected: 'ㄟㄣㄥㄦ', pressed: 'ㄜ' },
  { cause: 'spelledFinal', syllable: /./, expected: 'ㄡ', pressed: 'ㄛ' },
  { cause: 'spelledFinal', syllable: /[ㄢㄣ]$/, expected: 'ˊˇˋ˙', pressed: 'ㄋ' },
  { cause: 'spelledFinal', syllable: /[ㄤㄥ]$/, expected: 'ˊˇˋ˙', pressed: 'ㄋㄍ' },
  // On a computer, ㄗ is on the Y key and ㄊ is on the W key.
  { cause: 'letterY', syllable: /^[ㄧㄩ]/, expected: 'ㄧㄩ', pressed: 'ㄗㄧㄚ' },
  { cause: 'letterY', syllable: /^ㄧ[ㄣㄥ]?$/, pressed: 'ㄧ' },
  { cause: 'letterW', syllable: /^ㄨ/, expected: 'ㄨ', pressed: 'ㄊ' },
  { cause: 'letterW', syllable: /^ㄨ$/, pressed: 'ㄨ' },

  // Tones.
  { cause: 'spaceForNeutral', expected: '˙', pressed: FIRST_TONE_KEY },
  { cause: 'neutralForSpace', expected: FIRST_TONE_KEY, pressed: '˙' },
  {
    cause: 'forgottenSpace',
    expected: FIRST_TONE_KEY,
    condition: ({ pressedKey }) => isZhuyinSymbol(pressedKey),
  },
  {
    cause: 'thirdToneSandhi',
    expected: 'ˇ',
    pressed: 'ˊ',
    condition: ({ nextSyllableTone }) => nextSyllableTone === 3,
  },
  { cause: 'secondAndThirdTone', groups: ['ˊˇ'] },
  { cause: 'toneMarkShape', groups: ['ˊˋ'] },

  // Similar keys.
  { cause: 'aspiration', groups: ['ㄅㄆ', 'ㄉㄊ', 'ㄍㄎ', 'ㄐㄑ', 'ㄓㄔ', 'ㄗㄘ'] },
  { cause: 'retroflex', groups: ['ㄓㄗ', 'ㄔㄘ', 'ㄕㄙ'] },
  { cause: 'palatal', groups: ['ㄐㄓ', 'ㄑㄔ', 'ㄒㄕ'] },
  { cause: 'nasalEnding', groups: ['ㄣㄥ', 'ㄢㄤ'] },
  { cause: 'similarSound', groups: ['ㄋㄌ', 'ㄖㄌ', 'ㄈㄏ', 'ㄨㄩ', 'ㄛㄡ', 'ㄝㄟ'] },
  {
    cause: 'similarShape',
    groups: 'ㄅㄎ ㄉㄌ ㄋㄢ ㄎㄞ ㄇㄈㄩ ㄛㄜ ㄑㄍㄥ ㄙㄠ ㄊㄘ ㄆㄡㄨ ㄕㄗ ㄒㄚ ㄤㄦ'.split(' '),
  },
  {
    cause: 'adjacentKey',
    condition: ({ arrangement, expectedKey, pressedKey }) =>
      areKeysAdjacent(arrangement, expectedKey, pressedKey),
  },
  {
    cause: 'forgottenTone',
    condition: ({ expectedKey, pressedKey }) => isToneKey(expectedKey) && !isToneKey(pressedKey),
  },
] as const satisfies readonly MissRule[];

export type MissCause = (typeof MISS_RULES)[number]['cause'];

function matchesRule(rule: MissRule, context: MissContext): boolean {
  const { expectedKey, pressedKey } = context;
  const hasBothKeys = (group: string) => group.includes(expectedKey) && group.includes(pressedKey);
  return (
    (rule.expected?.includes(expectedKey) ?? true) &&
    (rule.pressed?.includes(pressedKey) ?? true) &&
    (rule.syllable?.test(context.tonelessSyllable) ?? true) &&
    (rule.groups?.some(hasBothKeys) ?? true) &&
    (rule.condition?.(context) ?? true)
  );
}

export function findMissCause(context: MissContext): MissCause | undefined {
  return MISS_RULES.find((rule) => matchesRule(rule, context))?.cause;
}
