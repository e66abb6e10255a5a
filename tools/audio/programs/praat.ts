import fs from 'node:fs';

import Papa from 'papaparse';

import { runProgram } from './runProgram';
import type { ScratchDirectory } from './ScratchDirectory';

export type PraatJob = Readonly<Record<string, string | number>>;

/** Runs the script once. Its only argument is the path of a table with one row for each job. */
export function runPraatScript(
  scriptPath: string,
  jobs: readonly PraatJob[],
  scratch: ScratchDirectory,
): void {
  if (jobs.length === 0) return;
  const tablePath = scratch.createFilePath('tsv');
  fs.writeFileSync(tablePath, Papa.unparse([...jobs], { delimiter: '\t', newline: '\n' }));
  runProgram(['praat_nogui', 'praat'], ['--no-pref-files', '--run', scriptPath, tablePath]);
}

/** Reads rows of numbers that a script wrote. An undefined value becomes 0. */
export function readPraatMatrix(filePath: string): number[][] {
  const lines = fs.readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line) =>
    line
      .trim()
      .split(/\s+/)
      .map((value) => Number(value) || 0),
  );
}
