import { createReadingKey } from '../../../src/core/dictionary/format/syllableCodes';
import type { Word } from '../../../src/core/dictionary/word';
import { sortByScore } from '../collections';
import { MEANING_CORRECTIONS } from '../corrections/meanings';
import { createGloss, findCrossReference, isTaiwanSense } from '../glosses';
import type { Headword, SourceData } from '../sourceData';
import { isRareName } from './words';

function createOwnGloss({ definitions, zhuyin }: Headword): string {
  // A word's Taiwan sense is usually its main one there (機車), but a character's is marginal.
  if (zhuyin.length === 1) return createGloss(definitions);
  return createGloss(sortByScore(definitions, (definition) => Number(isTaiwanSense(definition))));
}

function resolveGloss({ headwords }: SourceData, entry: Headword): string {
  const gloss = createOwnGloss(entry);
  if (gloss) return gloss;
  const targets = headwords.get(findCrossReference(entry.definitions) ?? '') ?? [];
  return targets.map(createOwnGloss).find(Boolean) ?? '';
}

/**
 * Returns the gloss of each word's default reading, keyed by the word, and the glosses of its other
 * readings, keyed by the word followed by the reading key.
 */
export function buildMeanings(
  data: SourceData,
  words: ReadonlyMap<string, Word>,
): Map<string, string> {
  const meanings = new Map<string, string>();
  for (const [text, entries] of data.headwords) {
    if (isRareName(data, text)) continue;
    const senses = entries
      .map((entry) => ({
        readingKey: createReadingKey(entry.zhuyin),
        gloss: resolveGloss(data, entry),
      }))
      .filter(({ gloss }) => gloss !== '');
    const defaultKey = createReadingKey(words.get(text)?.zhuyin ?? []);
    const defaultSense = senses.find(({ readingKey }) => readingKey === defaultKey) ?? senses[0];
    for (const { readingKey, gloss } of senses) {
      const key = readingKey === defaultSense?.readingKey ? text : text + readingKey;
      if (!meanings.has(key)) meanings.set(key, gloss);
    }
  }
  return new Map([...meanings, ...Object.entries(MEANING_CORRECTIONS)]);
}
