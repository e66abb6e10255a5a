import fs from 'node:fs';

import { Converter } from 'opencc-js';

import { Counter } from '../Counter';

/** essay.txt gives even an unused character about this count. */
const CHARACTER_BASE_COUNT = 520;

/** Reads the word counts of Rime's essay.txt, in Taiwan's character forms. */
export function readEssayCounts(filePath: string): Counter<string> {
  const convertToTaiwanForms = Converter({ from: 't', to: 'tw' });
  const counts = new Counter<string>();
  for (const line of fs.readFileSync(filePath, 'utf8').trimEnd().split('\n')) {
    const [text = '', count] = line.split('\t');
    const baseCount = text.length === 1 ? CHARACTER_BASE_COUNT : 0;
    counts.add(
      convertToTaiwanForms(text).replaceAll('喫', '吃'),
      Math.max(0, Number(count) - baseCount),
    );
  }
  return counts;
}
