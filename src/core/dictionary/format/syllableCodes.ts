import { replaceTone, TONES } from '../../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../../zhuyin/syllableInventory';
import { decodeText } from './PackedTable';

const UNKNOWN_SYLLABLE_CODE = 0;

const SYLLABLES_BY_CODE = [
  '',
  ...[...TONELESS_SYLLABLES].flatMap((syllable) =>
    TONES.map((tone) => replaceTone(syllable, tone)),
  ),
];
const CODES_BY_SYLLABLE = new Map(SYLLABLES_BY_CODE.map((syllable, code) => [syllable, code]));

export function encodeSyllable(syllable: string): number {
  return CODES_BY_SYLLABLE.get(syllable) ?? UNKNOWN_SYLLABLE_CODE;
}

export function decodeSyllable(code: number | undefined): string {
  return SYLLABLES_BY_CODE[code ?? UNKNOWN_SYLLABLE_CODE] ?? '';
}

/** Returns a table key with one unit for each syllable. */
export function createReadingKey(zhuyin: readonly string[]): string {
  return decodeText(zhuyin.map(encodeSyllable));
}
