import { chunk } from 'es-toolkit';

import { readTsvRows, resolveServerPath } from '../dataFiles';

export interface WordEntry {
  readonly headword: string;
  readonly text: string;
  /** The whole meaning, where a note narrows `headword`. */
  readonly meaning?: string;
  /** An English word that tells this sense of `headword` from its others. */
  readonly englishGloss?: string;
}

export function getWordTablePath(language: string): string {
  return resolveServerPath('words', `${language}.tsv`);
}

/** `server/words/README.md` describes the format. */
export function readWordTable(language: string): WordEntry[] {
  return readTsvRows(getWordTablePath(language)).flatMap(([headword = '', ...cells]) =>
    chunk(cells, 2).map(([text = '', englishGloss]) => ({ headword, text, englishGloss })),
  );
}
