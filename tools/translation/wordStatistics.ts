import { Converter } from 'opencc-js';

import { readCorpus } from '../dictionary/sources/jieba';
import type { TranslationEntry } from './senses';

export interface WordStatistics {
  /** Occurrences in jieba's corpus of mainland text. */
  readonly frequency: number;
  /**
   * For a single character, the share of its Simplified form's uses in CC-CEDICT that have this
   * Traditional form and reading: 好 is mostly hǎo, and 台 is rarely 颱. For a longer word, 1.
   */
  readonly readingShare: number;
  /** Whether OpenCC's phrase tables list the word as one region's term. */
  readonly region: 'taiwan' | 'mainland' | 'both';
}

function getReadingKey(character: string, syllable = ''): string {
  return character + syllable.toLowerCase();
}

function countOccurrences(keys: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

function listReadingKeys({ traditional, pinyin }: TranslationEntry): string[] {
  const syllables = pinyin.split(' ');
  return [...traditional].map((character, index) => getReadingKey(character, syllables[index]));
}

export function createStatisticsLookup(
  entries: readonly TranslationEntry[],
): (entry: TranslationEntry) => WordStatistics {
  const corpus = readCorpus();
  const readingCounts = countOccurrences(entries.flatMap(listReadingKeys));
  const characterCounts = countOccurrences(entries.flatMap(({ simplified }) => [...simplified]));
  const convertToTaiwanTerm = Converter({ from: 't', to: 'twp' });
  const convertToTaiwanCharacters = Converter({ from: 't', to: 'tw' });
  const convertToMainlandTerm = Converter({ from: 'twp', to: 'cn' });
  const convertToMainlandCharacters = Converter({ from: 'tw', to: 'cn' });

  function getRegion(word: string): WordStatistics['region'] {
    if (convertToMainlandTerm(word) !== convertToMainlandCharacters(word)) return 'taiwan';
    return convertToTaiwanTerm(word) === convertToTaiwanCharacters(word) ? 'both' : 'mainland';
  }

  return ({ traditional, simplified, pinyin }) => {
    const frequency = corpus.get(simplified)?.count ?? 0;
    const characterCount = characterCounts.get(simplified);
    if (characterCount !== undefined) {
      const readingCount = readingCounts.get(getReadingKey(traditional, pinyin)) ?? 1;
      return { frequency, readingShare: readingCount / characterCount, region: 'both' };
    }
    // The corpus lacks Taiwan's terms, so each takes the frequency of its mainland counterpart.
    const mainlandFrequency = corpus.get(convertToMainlandTerm(traditional))?.count ?? 0;
    return {
      frequency: Math.max(frequency, mainlandFrequency),
      readingShare: 1,
      region: getRegion(traditional),
    };
  };
}
