import { zip } from 'es-toolkit/array/zip';

import { openSections, packSections } from '../dictionary/format/sectionFile';

/**
 * The lexicon's arrays. Nodes form a trie of toneless syllables in breadth-first order, and words
 * are in node order. An array of offsets has one more element than it has owners.
 */
export interface LexiconArrays {
  readonly childOffsets: Uint32Array;
  readonly wordOffsets: Uint32Array;
  /** The word at `index` starts at `textBases[length] + index * length` in `texts`. */
  readonly textBases: Int32Array;
  /** For each left token, the range of its bigrams. */
  readonly bigramOffsets: Uint32Array;
  readonly nodeSyllables: Uint16Array;
  readonly wordTones: Uint16Array;
  readonly firstTokens: Uint16Array;
  readonly lastTokens: Uint16Array;
  readonly texts: Uint16Array;
  /** The right token of each bigram, ascending within a left token's range. */
  readonly bigramTokens: Uint16Array;
  /** Ascending within a node's range. */
  readonly wordCosts: Uint8Array;
  readonly bigramCosts: Int8Array;
  readonly leftBackoffCosts: Int8Array;
  readonly rightBackoffCosts: Int8Array;
}

/** In stored order. Wider elements come first, which keeps every array aligned. */
const ARRAY_TYPES = {
  childOffsets: Uint32Array,
  wordOffsets: Uint32Array,
  textBases: Int32Array,
  bigramOffsets: Uint32Array,
  nodeSyllables: Uint16Array,
  wordTones: Uint16Array,
  firstTokens: Uint16Array,
  lastTokens: Uint16Array,
  texts: Uint16Array,
  bigramTokens: Uint16Array,
  wordCosts: Uint8Array,
  bigramCosts: Int8Array,
  leftBackoffCosts: Int8Array,
  rightBackoffCosts: Int8Array,
} as const satisfies Record<keyof LexiconArrays, unknown>;

const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as (keyof LexiconArrays)[];

/** "ZYL1" as a little-endian integer. The digit is the format version. */
const SIGNATURE = 0x314c595a;

export function packLexiconFile(arrays: LexiconArrays): Uint8Array {
  const sections = ARRAY_NAMES.map((name) => arrays[name]);
  return packSections(SIGNATURE, sections);
}

/** Returns views of `bytes`. Throws if it is truncated or is another kind of file. */
export function openLexiconFile(bytes: Uint8Array): LexiconArrays {
  const sections = openSections(bytes, {
    description: 'Lexicon file',
    signature: SIGNATURE,
    sectionCount: ARRAY_NAMES.length,
  });
  const entries = zip(ARRAY_NAMES, sections).map(([name, { buffer, byteOffset, byteLength }]) => {
    const ArrayType = ARRAY_TYPES[name];
    const length = byteLength / ArrayType.BYTES_PER_ELEMENT;
    return [name, new ArrayType(buffer as ArrayBuffer, byteOffset, length)];
  });
  return Object.fromEntries(entries) as LexiconArrays;
}
