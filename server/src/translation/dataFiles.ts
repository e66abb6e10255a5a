import fs from 'node:fs';
import path from 'node:path';

export function resolveServerPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}

/** Returns the cells of each line that is neither empty nor a comment. */
export function readTsvRows(filePath: string): string[][] {
  return fs
    .readFileSync(filePath, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}
