import type { LexiconArrays } from './lexiconFile';

export const ROOT_NODE = 0;
/** The token before the first word and after the last word of a clause. */
export const BOUNDARY_TOKEN = 0;
/** A cost is -20 log10 of a probability, so a tenth of the probability costs this much more. */
export const COST_PER_DECADE = 20;

/** Returns the first index from `start` up to `end` whose element is at least `value`. */
function findLowerBound(sorted: Uint16Array, start: number, end: number, value: number): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? 0) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Words by reading, with a bigram language model. Nodes, words and tokens are array indexes.
 * A token is a unit of the language model; a phrase such as 我的 is one word of two tokens.
 */
export class ScoredLexicon {
  constructor(private readonly arrays: LexiconArrays) {}

  /** Returns the first child of `node` whose syllable code is at least `minCode`. */
  findFirstChild(node: number, minCode: number): number {
    const { nodeSyllables, childOffsets } = this.arrays;
    const start = childOffsets[node] ?? 0;
    return findLowerBound(nodeSyllables, start, childOffsets[node + 1] ?? 0, minCode);
  }

  /** The children of `node` end at the offset of `node + 1`. */
  getChildOffset(node: number): number {
    return this.arrays.childOffsets[node] ?? 0;
  }

  /** The words of `node`, cheapest first, end at the offset of `node + 1`. */
  getWordOffset(node: number): number {
    return this.arrays.wordOffsets[node] ?? 0;
  }

  getSyllableCode(node: number): number {
    return this.arrays.nodeSyllables[node] ?? 0;
  }

  getTones(word: number): number {
    return this.arrays.wordTones[word] ?? 0;
  }

  getCost(word: number): number {
    return this.arrays.wordCosts[word] ?? 0;
  }

  getFirstToken(word: number): number {
    return this.arrays.firstTokens[word] ?? 0;
  }

  getLastToken(word: number): number {
    return this.arrays.lastTokens[word] ?? 0;
  }

  getCharacter(word: number, wordLength: number, index: number): string {
    const { texts, textBases } = this.arrays;
    const offset = (textBases[wordLength] ?? 0) + word * wordLength + index;
    return String.fromCharCode(texts[offset] ?? 0);
  }

  /** Negative if `rightToken` is likelier after `leftToken` than it is in general. */
  getTransitionCost(leftToken: number, rightToken: number): number {
    const { arrays } = this;
    const start = arrays.bigramOffsets[leftToken] ?? 0;
    const end = arrays.bigramOffsets[leftToken + 1] ?? 0;
    const index = findLowerBound(arrays.bigramTokens, start, end, rightToken);
    return index < end && arrays.bigramTokens[index] === rightToken
      ? (arrays.bigramCosts[index] ?? 0)
      : (arrays.leftBackoffCosts[leftToken] ?? 0) + (arrays.rightBackoffCosts[rightToken] ?? 0);
  }
}
