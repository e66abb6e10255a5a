/** The language model's parameters. docs/input-method.md says how they were tuned. */
export const WEIGHTS = {
  /** The mixture of the public sources' word frequencies. */
  chewing: 0.25,
  essay: 0.2,
  arpa: 0.55,
  /** Scales a word that no Taiwanese source lists. */
  foreignWord: 0.4,
  /** Added to a word's probability, so that a listed word with no count can be typed. */
  minProbability: 1e-10,
  chewingWordProbability: 2e-8,
  everydayWordProbability: 5e-6,
  /** The share of the training text in a token's probability. */
  corpus: 0.45,
  /** The discount and strength of the smoothing of the training text's bigrams. */
  bigramDiscount: 0.7,
  bigramStrength: 10,
  /** The least share of the general model in a bigram's probability. */
  minGeneralShare: 0.3,
  /** Below 1, this weakens the associations of the general model. */
  associationExponent: 0.9,
  /** The general model's probability that a clause ends after a token. */
  boundaryProbability: 0.1,
  /** Scales the frequency with which a word outside the general model competes to be a token. */
  tokenEvidence: 0.002,
  /** The shares of the public sources and of the training text in a phrase's probability. */
  sourcePhrase: 0.5,
  corpusPhrase: 0.3,
  /** The weight of the sources' readings of a word, as a number of occurrences. */
  readingStrength: 3,
  /** These two limits set the size of the file. */
  maxWordCount: 100_000,
  maxBigramCount: 460_000,
} as const;
