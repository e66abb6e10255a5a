import { sum } from 'es-toolkit';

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
const HEADER_FIELD_COUNT = 1 + ARRAY_NAMES.length;
const HEADER_BYTES = HEADER_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT;

/** Returns the parts of the file in order: the signature and each byte length, then the arrays. */
export function listLexiconFileSections(arrays: LexiconArrays): Uint8Array[] {
  const sections = ARRAY_NAMES.map((name) => arrays[name]);
  const header = Uint32Array.of(SIGNATURE, ...sections.map(({ byteLength }) => byteLength));
  return [header, ...sections].map(({ buffer }) => new Uint8Array(buffer));
}

/** Returns views of `bytes`. Throws if it is truncated or is another kind of file. */
export function openLexiconFile(bytes: Uint8Array): LexiconArrays {
  // A typed array view needs an aligned offset, which a copy always has.
  const isAligned = bytes.byteOffset % Uint32Array.BYTES_PER_ELEMENT === 0;
  const { buffer, byteOffset } = isAligned ? bytes : new Uint8Array(bytes);
  const [signature, ...byteLengths] =
    bytes.length < HEADER_BYTES ? [] : new Uint32Array(buffer, byteOffset, HEADER_FIELD_COUNT);
  if (signature !== SIGNATURE || bytes.length !== HEADER_BYTES + sum(byteLengths)) {
    throw new Error(`Lexicon file (${bytes.length} bytes) is invalid or truncated`);
  }

  const entries = ARRAY_NAMES.map((name, index) => {
    const ArrayType = ARRAY_TYPES[name];
    const offset = byteOffset + HEADER_BYTES + sum(byteLengths.slice(0, index));
    const length = (byteLengths[index] ?? 0) / ArrayType.BYTES_PER_ELEMENT;
    return [name, new ArrayType(buffer as ArrayBuffer, offset, length)];
  });
  return Object.fromEntries(entries) as LexiconArrays;
}
