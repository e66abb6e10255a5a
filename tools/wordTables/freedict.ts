import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { WordSense } from './concept';

/** Captures an English headword, its part of speech and the translations of its first sense. */
const ENTRY = /^([a-z][a-z -]*) (?:\/.*\/ )?<(n|v|adj|adv)>\n(?:1\. )?(.+?)(?: 2\.)?$/gm;
/** On the scale of the wordnets' weights, which are at most about 200. */
const FIRST_TRANSLATION_WEIGHT = 40;

/** Inverts a FreeDict dictionary from English, in dictd's compressed format. */
export function readFreedictSenses(filePath: string): WordSense[] {
  const dictionary = gunzipSync(fs.readFileSync(filePath)).toString();
  return [...dictionary.matchAll(ENTRY)].flatMap(([, english = '', partOfSpeech, words = '']) => {
    const term = partOfSpeech === 'v' ? `to ${english}` : english;
    const concept = { glosses: [{ term, weight: 1 }], chineseHints: [] };
    return words.split(', ').map((headword, index) => ({
      headword,
      concept,
      weight: FIRST_TRANSLATION_WEIGHT / (index + 1),
    }));
  });
}
