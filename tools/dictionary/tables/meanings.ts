import { groupBy } from 'es-toolkit';

import { COURSE_ITEMS } from '../../../src/core/course/course';
import { createReadingKey } from '../../../src/core/dictionary/format/syllableCodes';
import type { Word } from '../../../src/core/dictionary/word';
import { ENGLISH_MEANINGS } from '../../../src/core/meanings/en/meanings';
import { listAllPackItems } from '../../../src/core/packs/packs';
import { countCompoundKeywords, selectCharacterSenses } from '../characterSenses';
import { MEANING_CORRECTIONS } from '../corrections/meanings';
import { createGloss, findCrossReference, listEverydaySenses } from '../glosses';
import { type PairCounter } from '../PairCounter';
import type { Headword, SourceData } from '../sourceData';
import { isRareName } from './words';

interface Meaning {
  readonly hanzi: string;
  readonly zhuyin: readonly string[];
  readonly meaning: string;
}

function createOwnGloss(entry: Headword, keywordCounts: PairCounter): string {
  const senses = listEverydaySenses(entry.definitions);
  if (entry.zhuyin.length > 1) return createGloss(senses);
  return createGloss(selectCharacterSenses(entry.traditional, senses, keywordCounts));
}

/** Returns the gloss of each entry, or of the word that the entry refers to. Likeliest first. */
function listCedictMeanings(data: SourceData): Meaning[] {
  const keywordCounts = countCompoundKeywords(data);
  return [...data.headwords.values()].flat().flatMap((entry) => {
    if (isRareName(data, entry.traditional)) return [];
    const targets = data.headwords.get(findCrossReference(entry.definitions) ?? '') ?? [];
    const meaning = [entry, ...targets]
      .map((source) => createOwnGloss(source, keywordCounts))
      .find(Boolean);
    return meaning ? { hanzi: entry.traditional, zhuyin: entry.zhuyin, meaning } : [];
  });
}

/**
 * Returns the meaning of each word's default reading, keyed by the word, and the meanings of its
 * other readings, keyed by the word followed by the reading key.
 */
export function buildMeanings(
  data: SourceData,
  words: ReadonlyMap<string, Word>,
): Map<string, string> {
  const getDefaultReading = (text: string) =>
    (words.get(text) ?? data.headwords.get(text)?.[0])?.zhuyin ?? [];
  const taughtWords = [...listAllPackItems(), ...COURSE_ITEMS]
    .filter(({ hanzi }) => words.has(hanzi))
    .map((item) => ({ ...item, meaning: ENGLISH_MEANINGS[item.id] ?? '' }));
  const corrections = MEANING_CORRECTIONS.map(({ hanzi, reading, meaning }) => ({
    hanzi,
    zhuyin: reading ? [reading] : getDefaultReading(hanzi),
    meaning,
  }));
  // An earlier meaning of the same word and reading wins.
  const allMeanings = [...corrections, ...taughtWords, ...listCedictMeanings(data)];

  const meaningsByKey = new Map<string, string>();
  for (const [text, meanings] of Object.entries(groupBy(allMeanings, ({ hanzi }) => hanzi))) {
    const readingKeys = meanings.map(({ zhuyin }) => createReadingKey(zhuyin));
    const storedKey = createReadingKey(getDefaultReading(text));
    const defaultKey = readingKeys.includes(storedKey) ? storedKey : readingKeys[0];
    for (const { zhuyin, meaning } of meanings) {
      const readingKey = createReadingKey(zhuyin);
      const key = readingKey === defaultKey ? text : text + readingKey;
      if (!meaningsByKey.has(key)) meaningsByKey.set(key, meaning);
    }
  }
  return meaningsByKey;
}
