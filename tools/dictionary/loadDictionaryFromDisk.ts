import fs from 'node:fs';

import { createDictionary } from '../../src/core/dictionary/createDictionary';
import type { Dictionary } from '../../src/core/dictionary/dictionary';
import type { DictionaryFileName } from '../../src/core/dictionary/format/tableFile';
import { resolveProjectPath } from '../paths';

export function readDictionaryFile(name: DictionaryFileName): Uint8Array {
  const filePath = resolveProjectPath('generated', 'dictionary', `${name}.bin`);
  if (!fs.existsSync(filePath)) throw new Error(`${filePath} is missing; run "npm run assets"`);
  return fs.readFileSync(filePath);
}

/** Opens the generated dictionary in Node, for tools and tests. */
export function loadDictionaryFromDisk(): Dictionary {
  return createDictionary({
    readings: readDictionaryFile('readings'),
    meanings: readDictionaryFile('meanings'),
  });
}
