import type { Word } from '../word';
import type { RuleContext } from './contextRule';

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

export function createContext(words: readonly Word[], index: number): RuleContext {
  const wordsBefore = listClauseWords(words, index, -1);
  const wordsAfter = listClauseWords(words, index, 1);
  return {
    previousWord: getAdjacentHanWord(wordsBefore),
    nextWord: getAdjacentHanWord(wordsAfter),
    wordsBefore,
    wordsAfter,
    textBefore: wordsBefore.reduce((text, word) => word.text + text, '').trim(),
    textAfter: wordsAfter.reduce((text, word) => text + word.text, '').trim(),
  };
}
