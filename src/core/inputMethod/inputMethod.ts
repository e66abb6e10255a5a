/** The number of candidates that are computed for each key, for the collapsed bar. */
export const BAR_CANDIDATE_COUNT = 12;

export interface Candidate {
  readonly text: string;
  /** One syllable for each Han character of `text`. */
  readonly zhuyin: readonly string[];
  /** The number of leading keys that picking the candidate consumes. */
  readonly keyCount: number;
  /** The `contextToken` for the keys that are typed after this candidate. */
  readonly lastToken: number;
}

/** Converts sounds to Chinese text. */
export interface InputMethod {
  /**
   * Returns the candidates for Zhuyin `keys`, in which a space is the first tone. The first
   * candidate consumes all the keys. A lower `maxCount` gives a prefix of the same list.
   */
  listCandidates(keys: string, maxCount?: number, contextToken?: number): Candidate[];
  /** Returns the conversions of all of `pinyin`, likeliest first, or none if it is not Pinyin. */
  listPinyinCandidates(pinyin: string, maxCount: number): Candidate[];
}
