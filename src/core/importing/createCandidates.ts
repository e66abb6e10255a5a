import type { Dictionary } from '../dictionary/dictionary';
import { removeTone } from '../zhuyin/syllable';
import type { Candidate } from './candidate';
import type { ImportRow } from './importRow';
import { chooseReadings } from './reading/chooseReadings';
import { shortenMeaning } from './text/shortenMeaning';

/** Decides for the whole list, because a Simplified word such as 后 or 面 is also valid Traditional. */
function isAlternateTraditional(rows: readonly ImportRow[], dictionary: Dictionary): boolean {
  const isSimplified = (text = '') => dictionary.convertToTraditional(text) !== text;
  const pairs = rows.filter(({ hanzi, alternateHanzi = hanzi }) => alternateHanzi !== hanzi);
  const primaryCount = pairs.filter(({ hanzi }) => isSimplified(hanzi)).length;
  const alternateCount = pairs.filter(({ alternateHanzi }) => isSimplified(alternateHanzi)).length;
  if (alternateCount !== primaryCount) return alternateCount < primaryCount;

  // By convention Simplified comes first. Unlike two forms of one word, synonyms differ in reading.
  const getReading = (text = '') => dictionary.getReadings(text).map(removeTone).join();
  return pairs.every(
    ({ hanzi, alternateHanzi }) => getReading(hanzi) === getReading(alternateHanzi),
  );
}

function createCandidate(row: ImportRow, dictionary: Dictionary): Candidate {
  if (row.exactZhuyin) return { hanzi: row.hanzi, zhuyin: row.exactZhuyin, meaning: row.meaning };

  const hanzi = dictionary.convertToTraditional(row.hanzi);
  const zhuyin = chooseReadings(hanzi, row.reading ?? '', dictionary);
  const meaning = row.meaning || shortenMeaning(dictionary.findMeaning(hanzi, zhuyin) ?? '');
  const content = {
    hanzi,
    zhuyin,
    meaning,
    ...(row.meaning === '' && { isMeaningSuggested: true }),
  };
  return hanzi === row.hanzi ? content : { ...content, simplifiedText: row.hanzi };
}

/**
 * Returns one candidate for each row, in Traditional characters, with Zhuyin and, where the row
 * has none, the dictionary's meaning. Duplicate and invalid rows are kept for the review list.
 */
export function createCandidates(rows: readonly ImportRow[], dictionary: Dictionary): Candidate[] {
  const usesAlternate = isAlternateTraditional(rows, dictionary);
  return rows.map((row) => {
    const hanzi = usesAlternate ? (row.alternateHanzi ?? row.hanzi) : row.hanzi;
    return createCandidate({ ...row, hanzi }, dictionary);
  });
}
