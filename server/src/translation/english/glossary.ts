import fs from 'node:fs';
import path from 'node:path';

import { parseEnglishTerm } from './englishTerm';
import type { Candidate, Lexicon } from './lexicon';

const GLOSSARY_DIRECTORY = path.resolve(__dirname, '../../../glossary');

interface GlossaryRow {
  readonly english: string;
  readonly translations: readonly string[];
}

function parseRow(line: string): GlossaryRow {
  const [english, chinese, ...extraColumns] = line.split('\t');
  if (!english || !chinese || extraColumns.length > 0) {
    throw new Error(`Glossary row "${line}" must have two tab-separated columns`);
  }
  return { english, translations: chinese.split('; ') };
}

/** `server/glossary/README.md` describes the format. */
export function readGlossaryRows(): GlossaryRow[] {
  return fs
    .readdirSync(GLOSSARY_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .map((fileName) => fs.readFileSync(path.join(GLOSSARY_DIRECTORY, fileName), 'utf8'))
    .flatMap((table) => table.split(/\r?\n/))
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map(parseRow);
}

export function loadGlossary(): Lexicon {
  const index = new Map<string, Candidate[]>();
  for (const { english, translations } of readGlossaryRows()) {
    for (const synonym of english.replace(/\(.*?\)/g, '').split(';')) {
      const { headword, marker, letterCase } = parseEnglishTerm(synonym);
      const candidates = translations.map((text) => ({
        text,
        meaning: english,
        marker,
        letterCase,
        isCommon: true,
      }));
      index.set(headword, [...(index.get(headword) ?? []), ...candidates]);
    }
  }
  return { getCandidates: (headword) => index.get(headword) ?? [] };
}
