import fs from 'node:fs';
import path from 'node:path';

import type { GlossedText } from '../../../src/core/api/translation';
import { readTsvRows, resolveServerPath } from './dataFiles';

const NOTE = /[(（].*?[)）]/g;

export interface Sense extends GlossedText {
  /** One sense of `meaning`, without its notes in parentheses. */
  readonly term: string;
  readonly senseIndex: number;
  /** Whether the sense has a note or a placeholder, as in "to tap (a card)" and "〜本". */
  readonly isNarrow: boolean;
}

/** Splits the meaning of `entry` at the semicolons that are outside parentheses. */
export function listSenses(entry: GlossedText): Sense[] {
  return entry.meaning
    .replace(NOTE, '()')
    .split(/[;；]/)
    .map((sense, senseIndex) => ({
      ...entry,
      term: sense.replace(NOTE, '').trim(),
      senseIndex,
      isNarrow: /[(〜]/.test(sense),
    }))
    .filter(({ term }) => term !== '');
}

function parseRow(cells: readonly string[]): GlossedText[] {
  const [meaning, chinese] = cells;
  if (!meaning || !chinese || cells.length > 2) {
    throw new Error(`Glossary row "${cells.join('\t')}" must have two tab-separated columns`);
  }
  return chinese.split('; ').map((text) => ({ text, meaning }));
}

/** `server/glossary/README.md` describes the format. */
export function readGlossary(language: string): GlossedText[] {
  const directory = resolveServerPath('glossary', language);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readTsvRows(path.join(directory, fileName)))
    .flatMap(parseRow);
}
