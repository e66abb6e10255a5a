import { FIRST_TONE_KEY, isZhuyinSymbol, type ToneKey, type ZhuyinKey } from './keys';

// A syllable is stored as a string with its tone mark last and no mark for the first tone:
// ㄇㄚ, ㄏㄠˇ, ㄉㄜ˙.

export const TONES = [1, 2, 3, 4, 5] as const;
export type Tone = (typeof TONES)[number];
export const NEUTRAL_TONE = 5;

const TONE_MARKS = { 1: '', 2: 'ˊ', 3: 'ˇ', 4: 'ˋ', 5: '˙' } as const;
const TONES_BY_MARK: Readonly<Record<string, Tone>> = { ˊ: 2, ˇ: 3, ˋ: 4, '˙': 5 };
const SYLLABLE_PARTS = /^(?=[ㄅ-ㄩ])([ㄅ-ㄙ]?)([ㄧㄨㄩ]?)([ㄚ-ㄦ]?)[ˊˇˋ˙]?$/;

/** An absent part is the empty string. */
interface SyllableParts {
  readonly initial: string;
  readonly medial: string;
  readonly final: string;
  readonly tone: Tone;
}

export function getTone(syllable: string): Tone {
  return TONES_BY_MARK[syllable.slice(-1)] ?? 1;
}

export function removeTone(syllable: string): string {
  return getTone(syllable) === 1 ? syllable : syllable.slice(0, -1);
}

export function replaceTone(syllable: string, tone: Tone): string {
  return removeTone(syllable) + TONE_MARKS[tone];
}

export function getToneKey(tone: Tone): ToneKey {
  return tone === 1 ? FIRST_TONE_KEY : TONE_MARKS[tone];
}

/** Returns null unless `syllable` is at least one symbol, in the order initial, medial, final. */
export function parseSyllable(syllable: string): SyllableParts | null {
  const match = SYLLABLE_PARTS.exec(syllable);
  if (!match) return null;
  const [, initial = '', medial = '', final = ''] = match;
  return { initial, medial, final, tone: getTone(syllable) };
}

export function isWellFormedSyllable(syllable: string): boolean {
  return SYLLABLE_PARTS.test(syllable);
}

export function convertSyllableToKeys(syllable: string): ZhuyinKey[] {
  return [...Array.from(syllable).filter(isZhuyinSymbol), getToneKey(getTone(syllable))];
}

export function convertKeysToSyllable(keys: readonly ZhuyinKey[]): string {
  return keys.join('').trimEnd();
}
