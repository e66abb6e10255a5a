import fs from 'node:fs';
import path from 'node:path';

import type { Lexicon } from './lexicon';

export const DICTIONARY_ASSET_NAME = 'english-dictionary';
export const DICTIONARY_FILE_NAME = 'index.json';

export type DictionaryRow = [
  text: string,
  meaning: string,
  isVerb: boolean,
  isCommon: boolean,
  isAcronym: boolean,
];
export type DictionaryFile = [headword: string, rows: DictionaryRow[]][];

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../../../generated');

/** Loads the ranked English index of CC-CEDICT that `npm run assets` builds. */
export function loadDictionary(): Lexicon {
  const filePath = path.join(GENERATED_DIRECTORY, DICTIONARY_ASSET_NAME, DICTIONARY_FILE_NAME);
  if (!fs.existsSync(filePath)) throw new Error(`${filePath} is missing; run "npm run assets"`);
  const index = new Map(JSON.parse(fs.readFileSync(filePath, 'utf8')) as DictionaryFile);
  return {
    getCandidates: (headword) =>
      (index.get(headword) ?? []).map(([text, meaning, isVerb, isCommon, isAcronym]) => ({
        text,
        meaning,
        marker: isVerb ? 'infinitive' : 'none',
        // Phone keyboards capitalize every query, so a capital does not promote the name "Bush".
        letterCase: isAcronym ? 'acronym' : 'lowercase',
        isCommon,
      })),
  };
}
