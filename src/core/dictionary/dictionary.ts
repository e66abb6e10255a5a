export interface ReadingOption {
  readonly reading: string;
  /** A common word in which the character has this reading, or the empty string. */
  readonly exampleWord: string;
}

/** The bundled dictionary of Taiwan Mandarin. */
export interface Dictionary {
  /** Returns one syllable for each Han character of `text`, or "" where none is known. */
  getReadings(text: string): string[];
  /** Splits `text` into words. Joining the result gives `text`. */
  segmentText(text: string): string[];
  /** Returns the readings worth offering to a learner, commonest first. */
  listReadingOptions(character: string): ReadingOption[];
  /** Converts Simplified text. Text that can be Traditional is returned unchanged. */
  convertToTraditional(text: string): string;
  /** Returns a short English meaning. `zhuyin` selects among a word's readings. */
  findMeaning(word: string, zhuyin?: readonly string[]): string | undefined;
  /** Returns the words that are typed as `zhuyin`, commonest first. */
  listHomophones(zhuyin: readonly string[]): string[];
}
