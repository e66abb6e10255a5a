import fs from 'node:fs';

import { uniqBy } from 'es-toolkit';
import { Converter } from 'opencc-js';

import type { ChineseWord } from './chineseWords';
import type { WordSense } from './concept';

const ENTRY = /^(\p{Script=Hangul}{2,}):(\p{Script=Han}+):/gmu;
/** A rarer Chinese word is usually a literary one. */
const MIN_FREQUENCY = 300;
/** Below nearly every wordnet sense, because a shared word can differ in meaning. */
const COGNATE_WEIGHT = 3;

/** Reads the Sino-Korean words whose characters are a common Chinese word, from libhangul's table. */
export function readHanjaSenses(
  filePath: string,
  chineseWords: ReadonlyMap<string, ChineseWord>,
): WordSense[] {
  const convertToTaiwanForms = Converter({ from: 't', to: 'tw' });
  const entries = [...fs.readFileSync(filePath, 'utf8').normalize('NFC').matchAll(ENTRY)];
  // Homophones are listed most frequent first.
  return uniqBy(entries, ([, hangul]) => hangul).flatMap(([, headword = '', hanja = '']) => {
    const text = convertToTaiwanForms(hanja);
    const { frequency = 0, englishHeadwords: [term] = [] } = chineseWords.get(text) ?? {};
    if (!term || frequency < MIN_FREQUENCY) return [];
    const concept = { glosses: [{ term, weight: 1, senseShare: 0 }], chineseHints: [text] };
    return { headword, concept, weight: COGNATE_WEIGHT };
  });
}
