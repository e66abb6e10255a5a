import fs from 'node:fs';

export interface ChewingEntry {
  readonly text: string;
  readonly count: number;
  readonly zhuyin: readonly string[];
}

/** Reads libchewing's tsi.src, whose lines are a phrase, its count and its syllables. */
export function readChewingEntries(filePath: string): ChewingEntry[] {
  return fs
    .readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => {
      const [text = '', count, ...zhuyin] = line.replace(/#.*/, '').trim().split(/\s+/);
      return { text, count: Number(count), zhuyin };
    })
    .filter(({ text, zhuyin }) => text !== '' && zhuyin.length === text.length);
}
