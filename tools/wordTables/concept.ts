export interface Gloss {
  /** An English term. A verb starts with "to". */
  readonly term: string;
  /** How reliably `term` denotes the concept: about 1 for a common word with one sense. */
  readonly weight: number;
  /** The share of the uses of `term` that have this sense, where it is known. */
  readonly senseShare?: number;
}

/** One sense, independent of any language. */
export interface Concept {
  readonly glosses: readonly Gloss[];
  /** Chinese words that a source gives for the concept. Many are mainland words. */
  readonly chineseHints: readonly string[];
}

export interface WordSense {
  readonly headword: string;
  readonly concept: Concept;
  /** How likely `headword` is to mean `concept`, relative to its other senses. */
  readonly weight: number;
}

export interface ScoredTranslation {
  readonly text: string;
  readonly englishGloss: string;
  readonly score: number;
}
