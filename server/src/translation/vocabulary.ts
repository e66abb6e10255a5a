import type { GlossedText } from '../../../src/core/api/translation';

/** The words and set phrases of one source language. */
export interface Vocabulary {
  /** Returns a key that is equal for texts that differ only in case or punctuation. */
  normalizeText(text: string): string;
  /** Returns the translations of the whole of `text`, best first. */
  lookUpText(text: string): GlossedText[];
  /** Returns the suggestions for a word or phrase of a sentence, usually one or none. */
  lookUpSpan(span: string, previousWord: string): GlossedText[];
  /** A stop word does not start a span. */
  isStopWord(word: string): boolean;
}

/** `words` is separated by whitespace. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
