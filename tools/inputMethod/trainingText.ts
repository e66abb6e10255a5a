import fs from 'node:fs';

import { uniqBy } from 'es-toolkit';

import { listChatLines } from '../../src/core/chat/chat';
import { CHATS } from '../../src/core/chat/chats';
import { COURSE_ITEMS } from '../../src/core/course/course';
import type { Dictionary } from '../../src/core/dictionary/dictionary';
import { listAllPackItems } from '../../src/core/packs/packs';
import { listFiles, resolveProjectPath } from '../paths';

const HAN_RUNS = /\p{Script=Han}+/gu;

/** A run of Han characters, with one syllable for each. */
export interface Clause {
  readonly text: string;
  readonly zhuyin: readonly string[];
}

export function readLines(filePath: string): string[] {
  return fs.readFileSync(filePath, 'utf8').trimEnd().split('\n');
}

export function splitIntoClauses(message: string, zhuyin: readonly string[]): Clause[] {
  const remaining = [...zhuyin];
  return (message.match(HAN_RUNS) ?? []).map((text) => ({
    text,
    zhuyin: remaining.splice(0, Array.from(text).length),
  }));
}

/** Returns the distinct clauses of the course, the packs, the chats and the corpus of messages. */
export function listTrainingClauses(dictionary: Dictionary): Clause[] {
  const messages = listFiles('tools/inputMethod/corpus')
    .flatMap(readLines)
    .map((hanzi) => ({ hanzi, zhuyin: dictionary.getReadings(hanzi) }));
  const chatLines = Object.values(CHATS).flatMap(listChatLines);
  // A character that a lesson asks for alone is no evidence of how often people type it.
  const items = [...COURSE_ITEMS, ...listAllPackItems(), ...chatLines, ...messages].filter(
    ({ zhuyin }) => zhuyin.length > 1,
  );
  return uniqBy(items, ({ hanzi }) => hanzi).flatMap(({ hanzi, zhuyin }) =>
    splitIntoClauses(hanzi, zhuyin),
  );
}

/** Returns words of daily life in Taiwan that the public sources lack or rank too low. */
export function listEverydayWords(): string[] {
  const filePath = resolveProjectPath('tools', 'inputMethod', 'everydayWords.txt');
  return readLines(filePath).flatMap((line) => line.split(' '));
}
