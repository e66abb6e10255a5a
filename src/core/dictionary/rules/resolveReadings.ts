import type { Word } from '../word';
import { COMPOUND_RULES } from './compoundRules';
import { CONTENT_WORD_RULES } from './contentWordRules';
import type { ContextRule } from './contextRule';
import { createContext } from './createContext';
import { FUNCTION_WORD_RULES } from './functionWordRules';

export const RULES_BY_WORD: ReadonlyMap<string, readonly ContextRule[]> = new Map(
  Object.entries({ ...FUNCTION_WORD_RULES, ...CONTENT_WORD_RULES, ...COMPOUND_RULES }),
);

const LETTER_OR_DIGIT = /[\p{Script=Han}\w]/u;

/** Returns the rule that decides the reading of `words[index]`, if one does. */
export function findContextRule(words: readonly Word[], index: number): ContextRule | undefined {
  const rules = RULES_BY_WORD.get(words[index]?.text ?? '');
  if (!rules) return undefined;
  const context = createContext(words, index);
  if (!LETTER_OR_DIGIT.test(context.textBefore + context.textAfter)) return undefined;
  return rules.find((rule) => rule.when.every((condition) => condition(context)));
}

/** Returns the syllables of `words`, with polyphones read from their context. */
export function resolveReadings(words: readonly Word[]): string[] {
  const zhuyin: string[] = [];
  words.forEach((word, index) => {
    const rule = findContextRule(words, index);
    if (rule) zhuyin.push(rule.reading, ...word.zhuyin.slice(1));
    else zhuyin.push(...word.zhuyin);
  });
  return zhuyin;
}
