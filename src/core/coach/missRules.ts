import { areKeysAdjacent, type KeyboardArrangement } from '../zhuyin/keyboardGeometry';
import { FIRST_TONE_KEY, isToneKey, isZhuyinSymbol, type ZhuyinKey } from '../zhuyin/keys';
import type { Tone } from '../zhuyin/syllable';

/** The keyboard on which a key was pressed. */
export interface InputDevice {
  readonly arrangement: KeyboardArrangement;
  readonly isHardware: boolean;
}

export interface MissContext extends InputDevice {
  readonly expectedKey: ZhuyinKey;
  readonly pressedKey: ZhuyinKey;
  /** The symbols of the syllable being typed, or the empty string in a symbol item. */
  readonly tonelessSyllable: string;
  /** The number of keys of the syllable that were already typed. */
  readonly keyIndex: number;
  readonly isPhraseStart: boolean;
  /** Undefined at the end of a phrase. */
  readonly nextSyllableTone: Tone | undefined;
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

const isHardwareKey = ({ isHardware }: MissContext) => isHardware;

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
  { cause: 'letterY', syllable: /^ㄩ/, expected: 'ㄩ', pressed: 'ㄧ' },
  { cause: 'letterY', syllable: /^ㄧ[ㄣㄥ]?$/, pressed: 'ㄧ' },
  { cause: 'letterW', syllable: /^ㄨ$/, pressed: 'ㄨ' },
  // On a hardware keyboard, ㄗ is on the Y key and ㄊ is on the W key.
  {
    cause: 'letterY',
    syllable: /^[ㄧㄩ]/,
    expected: 'ㄧㄩ',
    pressed: 'ㄗ',
    condition: isHardwareKey,
  },
  { cause: 'letterW', syllable: /^ㄨ/, expected: 'ㄨ', pressed: 'ㄊ', condition: isHardwareKey },

  // Tones.
  {
    cause: 'textbookNeutralTone',
    expected: ANY_TONE,
    pressed: '˙',
    condition: ({ isPhraseStart }) => !isPhraseStart,
  },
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
  { cause: 'wrongTone', groups: [ANY_TONE] },

  // The syllable's own keys in the wrong order.
  { cause: 'earlyTone', pressed: ANY_TONE, condition: ({ keyIndex }) => keyIndex > 0 },
  {
    cause: 'skippedSymbol',
    condition: ({ tonelessSyllable, keyIndex, pressedKey }) =>
      tonelessSyllable.indexOf(pressedKey) > keyIndex,
  },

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
  {
    cause: 'repeatedSymbol',
    condition: ({ tonelessSyllable, pressedKey }) => tonelessSyllable.includes(pressedKey),
  },
  { cause: 'earlyTone', syllable: /./, pressed: ANY_TONE },
  { cause: 'toneForSymbol', pressed: ANY_TONE },
] as const satisfies readonly MissRule[];

export type MissCause = (typeof MISS_RULES)[number]['cause'] | 'unrelatedSymbol';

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

export function findMissCause(context: MissContext): MissCause {
  return MISS_RULES.find((rule) => matchesRule(rule, context))?.cause ?? 'unrelatedSymbol';
}
