// prettier-ignore
export const PARTS_OF_SPEECH = [
  'other', 'noun', 'name', 'verb', 'adjective', 'adverb', 'pronoun', 'numeral',
  'classifier', 'preposition', 'conjunction', 'idiom', 'time', 'location', 'particle',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** The cost of the rarest words, and of text that is not in the dictionary. */
export const MAX_COST = 90;

export interface Word {
  readonly text: string;
  /** One syllable for each Han character; "" if it is unknown. Empty for any other text. */
  readonly zhuyin: readonly string[];
  /** -10 log10 of the word's probability, rounded. */
  readonly cost: number;
  readonly partOfSpeech: PartOfSpeech;
  /** False for phrases such as 長出 that are stored only to decide a reading. */
  readonly isHeadword: boolean;
}
