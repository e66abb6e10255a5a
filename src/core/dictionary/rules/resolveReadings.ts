import type { Word } from '../word';
import { CONTENT_WORD_RULES } from './contentWordRules';
import type { ContextRule } from './contextRule';
import { createContext } from './createContext';
import { FUNCTION_WORD_RULES } from './functionWordRules';

export const RULES_BY_WORD: ReadonlyMap<string, readonly ContextRule[]> = new Map(
  Object.entries({ ...FUNCTION_WORD_RULES, ...CONTENT_WORD_RULES }),
);

const LETTER_OR_DIGIT = /[\p{Script=Han}\w]/u;

/** Returns the rule that decides the reading of `words[index]`, if one does. */
export function findContextRule(words: readonly Word[], index: number): ContextRule | undefined {
  const text = words[index]?.text ?? '';
  const rules = RULES_BY_WORD.get(text);
  if (!rules || words.length === 1) return undefined;
  const context = createContext(words, index);
  const isWholeClause = !LETTER_OR_DIGIT.test(context.textBefore + context.textAfter);
  if (text.length === 1 && isWholeClause) return undefined;
  return rules.find((rule) => rule.when.every((condition) => condition(context)));
}

/** Returns the syllables of `words`, with polyphones read from their context. */
export function resolveReadings(words: readonly Word[]): string[] {
  const zhuyin: string[] = [];
  words.forEach((word, index) => {
    const rule = findContextRule(words, index);
    const startIndex = zhuyin.length;
    zhuyin.push(...word.zhuyin);
    if (rule) zhuyin[startIndex] = rule.reading;
  });
  return zhuyin;
}
