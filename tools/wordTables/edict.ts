import fs from 'node:fs';

import { Converter } from 'opencc-js';

import type { Gloss, WordSense } from './concept';

/** Matches only the entries that EDICT marks as common, with (P). */
const COMMON_ENTRY = /^(\S+) (?:\[(\S+)\] )?\/(.+)\/\(P\)\/$/gm;
const SENSE_SEPARATOR = /\/(?=(?:\(\S+\) )*\(\d+\))/;
const INNERMOST_PARENTHESES = /\([^()]*\)/g;
const MAX_SENSE_COUNT = 3;
/** On the scale of the wordnets' weights, which are at most about 200. */
const FIRST_SENSE_WEIGHT = 300;
/** Applies to the reading of a word that is usually written in kanji. */
const READING_WEIGHT_FACTOR = 0.2;

function parseGlosses(sense: string): Gloss[] {
  const isVerbalNoun = /[(,]vs[,)]/.test(sense);
  return sense
    .replace(INNERMOST_PARENTHESES, '')
    .replace(INNERMOST_PARENTHESES, '')
    .split('/')
    .flatMap((text, index) => {
      const gloss = { term: text.trim(), weight: 1 / (index + 1) };
      return isVerbalNoun ? [gloss, { ...gloss, term: `to ${gloss.term}` }] : [gloss];
    });
}

const convertKanji = Converter({ from: 'jp', to: 'tw' });

/** A word in kanji alone is often the Chinese word too. One with kana may share a character. */
function getChineseHint(headword: string): string {
  return convertKanji(headword).replaceAll('臺', '台');
}

export function readEdictSenses(filePath: string): WordSense[] {
  const edict = new TextDecoder('euc-jp').decode(fs.readFileSync(filePath));
  return [...edict.matchAll(COMMON_ENTRY)].flatMap(([, headword = '', reading, senses = '']) =>
    senses
      .split(SENSE_SEPARATOR)
      .slice(0, MAX_SENSE_COUNT)
      .flatMap((sense, index) => {
        const concept = { glosses: parseGlosses(sense), chineseHints: [getChineseHint(headword)] };
        const weight = FIRST_SENSE_WEIGHT / (index + 1) ** 2;
        if (!reading) return { headword, concept, weight };
        const readingWeight = sense.includes('(uk)') ? weight : weight * READING_WEIGHT_FACTOR;
        return [
          { headword, concept, weight },
          { headword: reading, concept, weight: readingWeight },
        ];
      }),
  );
}
