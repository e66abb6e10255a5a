import { MAX_WORD_LENGTH } from '../../src/core/inputMethod/syllableCodes';
import { Counter, PairCounter } from './Counter';
import { splitIntoTokens } from './tokenizer';
import type { Clause } from './trainingText';
import type { VocabularyWord } from './vocabulary';

/** The text of the token at either end of a clause. */
export const BOUNDARY = '';

export interface CorpusCounts {
  readonly tokens: Counter<string>;
  readonly bigrams: PairCounter;
  /** Runs of several tokens that are short enough to be a word. */
  readonly phrases: Counter<string>;
  /** For each token and phrase, its readings as syllables separated by spaces. */
  readonly readings: PairCounter;
}

export function countCorpus(
  vocabulary: ReadonlyMap<string, VocabularyWord>,
  clauses: readonly Clause[],
): CorpusCounts {
  const counts = {
    tokens: new Counter<string>(),
    bigrams: new PairCounter(),
    phrases: new Counter<string>(),
    readings: new PairCounter(),
  };
  for (const { text, zhuyin } of clauses) {
    const tokens = splitIntoTokens(vocabulary, text);
    [...tokens, BOUNDARY].forEach((token, index) => {
      counts.tokens.add(token);
      counts.bigrams.add(tokens[index - 1] ?? BOUNDARY, token);
    });

    let start = 0;
    tokens.forEach((firstToken, index) => {
      let phrase = '';
      for (const token of tokens.slice(index)) {
        phrase += token;
        if (phrase.length > MAX_WORD_LENGTH) break;
        if (phrase !== firstToken) counts.phrases.add(phrase);
        counts.readings.add(phrase, zhuyin.slice(start, start + phrase.length).join(' '));
      }
      start += firstToken.length;
    });
  }
  return counts;
}
