export interface ReadingOption {
  readonly reading: string;
  /** A common word in which the character has this reading, or the empty string. */
  readonly exampleWord: string;
}

export type Script = 'simplified' | 'traditional';

/** The bundled dictionary of Taiwan Mandarin. */
export interface Dictionary {
  /** Returns one syllable for each Han character of `text`, or "" where none is known. */
  getReadings(text: string): string[];
  /** Splits `text` into words. Joining the result gives `text`. */
  segmentText(text: string): string[];
  /** Returns the readings worth offering to a learner, commonest first. */
  listReadingOptions(character: string): ReadingOption[];
  /**
   * Returns the script that `text` shows evidence of, or `undefined` if it could be in either, as
   * 你好 and 几 could. Mixed text counts as Simplified.
   */
  detectScript(text: string): Script | undefined;
  /**
   * Converts text that is known to be Simplified to Taiwan's forms, one character for one. `zhuyin`,
   * with one syllable for each Han character, selects among forms: 干 is 乾 as ㄍㄢ and 幹 as ㄍㄢˋ.
   */
  convertFromSimplified(text: string, zhuyin?: readonly string[]): string;
  /** Converts `text` if `detectScript` finds it Simplified, and otherwise returns it unchanged. */
  convertToTraditional(text: string): string;
  /** Returns `character` and every form that it can stand for, such as 發 and 髮 for 发. */
  listTraditionalForms(character: string): string[];
  /** Returns a short English meaning. `zhuyin` selects among a word's readings. */
  findMeaning(word: string, zhuyin?: readonly string[]): string | undefined;
  /** Whether `zhuyin` is a reading of `word` as a whole, which has several characters. */
  hasWordReading(word: string, zhuyin: readonly string[]): boolean;
}
