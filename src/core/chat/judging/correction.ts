import { takeWhile } from 'es-toolkit/array/takeWhile';

import type { Judgement } from './judgeReply';

/** One replacement for the learner to make in a reply. */
export interface Correction {
  /** UTF-16 offsets in the reply. `end` is exclusive. */
  readonly range: { readonly start: number; readonly end: number };
  readonly typedText: string;
  readonly expectedText: string;
  readonly expectedZhuyin: readonly string[];
}

/** Returns the correction of the first run of adjacent wrong picks, or null if there is none. */
export function getCorrection({ wrongPicks }: Judgement): Correction | null {
  const start = wrongPicks[0]?.offset;
  if (start === undefined) return null;
  const run = takeWhile(wrongPicks, ({ offset }, index) => offset === start + index);
  const typedText = run.map(({ typed }) => typed.character).join('');
  return {
    range: { start, end: start + typedText.length },
    typedText,
    expectedText: run.map(({ expected }) => expected.character).join(''),
    expectedZhuyin: run.map(({ expected }) => expected.reading),
  };
}
