import fs from 'node:fs';
import path from 'node:path';

interface MeaningCorrection {
  readonly hanzi: string;
  readonly meaning: string;
  /** Set only for a character in another reading than its default. */
  readonly reading: string | undefined;
}

function parseRow(row: string): MeaningCorrection {
  const [hanzi, meaning, reading] = row.split('\t');
  if (!hanzi || !meaning)
    throw new Error(`Row "${row}" of meanings.tsv must have a word and a meaning`);
  return { hanzi, meaning, reading };
}

/** Model-labelled meanings of words whose selected senses would mislead a learner in Taiwan. */
export const MEANING_CORRECTIONS: readonly MeaningCorrection[] = fs
  .readFileSync(path.join(__dirname, 'meanings.tsv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .map(parseRow);
