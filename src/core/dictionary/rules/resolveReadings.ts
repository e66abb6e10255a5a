import type { Word } from '../word';
import { COMPOUND_RULES } from './compoundRules';
import { CONTENT_WORD_RULES } from './contentWordRules';
import type { ContextRule, RuleContext } from './contextRule';
import { FUNCTION_WORD_RULES } from './functionWordRules';

export const RULES_BY_WORD: ReadonlyMap<string, readonly ContextRule[]> = new Map(
  Object.entries({ ...FUNCTION_WORD_RULES, ...CONTENT_WORD_RULES, ...COMPOUND_RULES }),
);

const LETTER_OR_DIGIT = /[\p{Script=Han}\w]/u;
const CLAUSE_BOUNDARIES = new Set('，。！？；：,.!?;:\n');

/** Bounds the work for each character, so that unpunctuated text is read in linear time. */
const MAX_CONTEXT_WORDS = 14;

/** Returns the words of the clause on one side of `index`, nearest first. */
function listClauseWords(words: readonly Word[], index: number, direction: -1 | 1): Word[] {
  const clauseWords: Word[] = [];
  for (let distance = 1; distance <= MAX_CONTEXT_WORDS; distance++) {
    const word = words[index + direction * distance];
    if (!word || CLAUSE_BOUNDARIES.has(word.text)) break;
    clauseWords.push(word);
  }
  return clauseWords;
}

function getAdjacentHanWord([word]: readonly Word[]): Word | undefined {
  return word?.zhuyin.length ? word : undefined;
}

function createContext(words: readonly Word[], index: number): RuleContext {
  const wordsBefore = listClauseWords(words, index, -1);
  const wordsAfter = listClauseWords(words, index, 1);
  return {
    previousWord: getAdjacentHanWord(wordsBefore),
    nextWord: getAdjacentHanWord(wordsAfter),
    wordsAfter,
    textBefore: wordsBefore.reduce((text, word) => word.text + text, ''),
    textAfter: wordsAfter.reduce((text, word) => text + word.text, ''),
  };
}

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
