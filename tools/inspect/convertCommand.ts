import readline from 'node:readline';

import { Command } from 'commander';

import {
  commitKeys,
  createEditorState,
  insertText,
  pressKey,
} from '../../src/core/inputMethod/editor';
import type { InputMethod } from '../../src/core/inputMethod/inputMethod';
import { isToneKey, isZhuyinSymbol } from '../../src/core/zhuyin/keys';
import { loadInputMethodFromDisk } from '../inputMethod/loadInputMethodFromDisk';
import { printJsonLine } from './printJsonLine';

/** Types `keys` as the app does. A character that is not Zhuyin acts as punctuation. */
function convertLine(inputMethod: InputMethod, keys: string) {
  let state = createEditorState();
  for (const key of keys) {
    const isZhuyinKey = isZhuyinSymbol(key) || isToneKey(key);
    const edit = isZhuyinKey
      ? pressKey(inputMethod, state, key)
      : insertText(inputMethod, state, key);
    state = edit.state;
  }
  const candidates = inputMethod.listCandidates(state.keys, Infinity, state.contextToken);
  return {
    keys,
    text: commitKeys(inputMethod, state).state.text,
    candidates: candidates.map(({ text }) => text),
  };
}

export const convertCommand = new Command('convert')
  .description('convert each line of Zhuyin keys on standard input; space is the first tone')
  .action(async () => {
    const inputMethod = loadInputMethodFromDisk();
    const lines = readline.createInterface({ input: process.stdin, crlfDelay: Infinity });
    for await (const keys of lines) printJsonLine(convertLine(inputMethod, keys));
  });
