import { containsHan } from '../../../src/core/zhuyin/han';
import { removeTone } from '../../../src/core/zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../../../src/core/zhuyin/syllableInventory';
import { readPackageFile } from './packageFiles';

/** CNS 11643 prints the neutral tone's dot first. */
function normalizeReading(reading: string): string {
  return reading.trim().replace(/^˙(.*)/, '$1˙');
}

/** Returns the unranked readings that Taiwan's character standard lists for each character. */
export function readCnsReadings(): Map<string, string[]> {
  const source = readPackageFile('@lazy-cjk/cns-11643', 'lib/cns/zhuyin/uni2zhuyin.json');
  const readingsByCharacter = new Map<string, string[]>();
  for (const [codePoint, listedReadings] of Object.entries(
    JSON.parse(source) as Record<string, string[]>,
  )) {
    const character = Number(codePoint) > 0 ? String.fromCodePoint(Number(codePoint)) : '';
    const readings = listedReadings
      .map(normalizeReading)
      .filter((reading) => TONELESS_SYLLABLES.has(removeTone(reading)));
    if (containsHan(character) && readings.length > 0) readingsByCharacter.set(character, readings);
  }
  return readingsByCharacter;
}
