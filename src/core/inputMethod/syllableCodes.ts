import { getTone, replaceTone, type Tone } from '../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../zhuyin/syllableInventory';

/** A syllable's code is its index. Sorting gives syllables with a common prefix adjacent codes. */
export const SYLLABLES_BY_CODE: readonly string[] = [...TONELESS_SYLLABLES].sort();
export const CODES_BY_SYLLABLE: ReadonlyMap<string, number> = new Map(
  SYLLABLES_BY_CODE.map((syllable, code) => [syllable, code]),
);

export const BITS_PER_TONE = 3;
export const TONE_MASK = 0b111;
/** The tones of this many syllables fit in 16 bits. */
export const MAX_WORD_LENGTH = 5;

/** Packs the tones of a word, with the first syllable's in the lowest bits. */
export function encodeTones(zhuyin: readonly string[]): number {
  return zhuyin.reduce(
    (tones, syllable, index) => tones | (getTone(syllable) << (index * BITS_PER_TONE)),
    0,
  );
}

/** Returns the syllable at `index` of a word whose packed tones are `tones`. */
export function decodeSyllable(code: number, tones: number, index: number): string {
  const tone = ((tones >> (index * BITS_PER_TONE)) & TONE_MASK) as Tone;
  return replaceTone(SYLLABLES_BY_CODE[code] ?? '', tone);
}
