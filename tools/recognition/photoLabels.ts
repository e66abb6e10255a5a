import fs from 'node:fs';

export function splitLines(text: string): string[] {
  return text.split(/\r?\n/).filter((line) => line.trim() !== '');
}

/** Reads `NAME.txt`, which holds the Chinese lines of `NAME.jpg` or `NAME.png` in reading order. */
export function readExpectedLines(photoFile: string): string[] {
  return splitLines(fs.readFileSync(photoFile.replace(/\.\w+$/, '.txt'), 'utf8'));
}
