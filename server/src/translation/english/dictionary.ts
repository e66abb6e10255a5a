import { readGeneratedFile } from '../../generatedFiles';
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

/** Loads the ranked English index of CC-CEDICT that `npm run assets` builds. */
export function loadDictionary(): Lexicon {
  const json = readGeneratedFile(DICTIONARY_ASSET_NAME, DICTIONARY_FILE_NAME).toString();
  const index = new Map(JSON.parse(json) as DictionaryFile);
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
