import fs from 'node:fs';

import { createInputMethod } from '../../src/core/inputMethod/createInputMethod';
import type { InputMethod } from '../../src/core/inputMethod/inputMethod';
import { resolveProjectPath } from '../paths';

export const LEXICON_PATH = resolveProjectPath('assets', 'input-method', 'lexicon.bin');

/** Opens the committed lexicon in Node, for tools and tests. */
export function loadInputMethodFromDisk(): InputMethod {
  return createInputMethod(fs.readFileSync(LEXICON_PATH));
}
