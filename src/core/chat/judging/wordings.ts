import { uniq } from 'es-toolkit/array/uniq';

import type { ChatTurn } from '../chat';

const INNERMOST_GROUP = /\(([^()]*)\)(\?)?/;

/** Returns every text that `pattern` matches, where `(a|b)` is a choice and `(a)?` is optional. */
export function expandPattern(pattern: string): string[] {
  const match = INNERMOST_GROUP.exec(pattern);
  if (!match) return [pattern];
  const [, body = '', optionalMark] = match;
  const choices = optionalMark ? [...body.split('|'), ''] : body.split('|');
  return uniq(choices.flatMap((choice) => expandPattern(pattern.replace(INNERMOST_GROUP, choice))));
}

/** Returns the accepted wordings of the turn's reply. The scripted one is first. */
export function listWordings({ reply, alternatives }: ChatTurn): string[] {
  return uniq([reply.hanzi, ...alternatives.flatMap(expandPattern)]);
}
