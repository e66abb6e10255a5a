import type { Dictionary, Script } from '../dictionary/dictionary';
import { extractHanCharacters } from '../zhuyin/han';
import type { Candidate } from './candidate';
import type { ImportRow } from './importRow';
import { chooseReadings } from './reading/chooseReadings';
import { parseReading } from './reading/parseReading';
import { shortenMeaning } from './text/shortenMeaning';

/**
 * Returns `row` in Traditional characters, with Zhuyin and, if it has none, the dictionary's
 * meaning. `listScript` decides for text that could be in either script. The result may be invalid.
 */
export function createCandidate(
  row: ImportRow,
  dictionary: Dictionary,
  listScript?: Script,
): Candidate {
  if (row.exactZhuyin) return { hanzi: row.hanzi, zhuyin: row.exactZhuyin, meaning: row.meaning };

  const { reading = '' } = row;
  const isSimplified = (dictionary.detectScript(row.hanzi) ?? listScript) === 'simplified';
  const hanzi = isSimplified
    ? dictionary.convertFromSimplified(
        row.hanzi,
        parseReading(reading, extractHanCharacters(row.hanzi).length) ?? undefined,
      )
    : row.hanzi;
  const zhuyin = chooseReadings(hanzi, reading, dictionary);
  return {
    hanzi,
    zhuyin,
    meaning: row.meaning || shortenMeaning(dictionary.findMeaning(hanzi, zhuyin) ?? ''),
    ...(row.meaning === '' && { isMeaningSuggested: true }),
    ...(hanzi !== row.hanzi && { simplifiedText: row.hanzi }),
  };
}
