import { clamp, groupBy, sortBy, uniq } from 'es-toolkit';

import type { LexiconArrays } from '../../src/core/inputMethod/lexiconFile';
import { COST_PER_DECADE } from '../../src/core/inputMethod/ScoredLexicon';
import { CODES_BY_SYLLABLE, encodeTones } from '../../src/core/inputMethod/syllableCodes';
import { removeTone } from '../../src/core/zhuyin/syllable';
import { BOUNDARY } from './corpusCounts';
import { Counter } from './Counter';
import type { LanguageModel } from './LanguageModel';

/** Stands for every token that has no stored bigram. */
const UNKNOWN_TOKEN = '?';
const MAX_TOKEN_COUNT = 2 ** 16;

export interface LexiconEntry {
  readonly text: string;
  readonly zhuyin: readonly string[];
  readonly probability: number;
  readonly tokens: readonly string[];
}

export interface Bigram {
  readonly left: string;
  readonly right: string;
  /** P(right | left) / P(right). */
  readonly ratio: number;
}

function convertToCost(probability: number): number {
  return Math.round(-COST_PER_DECADE * Math.log10(probability));
}

function packRatios(ratios: readonly number[]): Int8Array {
  return Int8Array.from(ratios, (ratio) => clamp(convertToCost(ratio), -128, 127));
}

/** Returns `first`, then its running total with each of `counts`. */
function packOffsets(first: number, counts: readonly number[]): Uint32Array {
  let offset = 0;
  return Uint32Array.from([first].concat(counts), (count) => (offset += count));
}

/** Returns a string with one unit for each syllable's code, which sorts in trie order. */
function getNodeKey({ zhuyin }: LexiconEntry): string {
  const codes = zhuyin.map((syllable) => CODES_BY_SYLLABLE.get(removeTone(syllable)) ?? 0);
  return String.fromCharCode(...codes);
}

function packWords(entries: readonly LexiconEntry[], getTokenId: (token?: string) => number) {
  const entriesByKey = groupBy(sortBy(entries, [({ probability }) => -probability]), getNodeKey);
  const prefixKeys = Object.keys(entriesByKey).flatMap((key) =>
    Array.from({ length: key.length + 1 }, (_, length) => key.slice(0, length)),
  );
  const nodeKeys = uniq(prefixKeys)
    .sort()
    .sort((left, right) => left.length - right.length);
  const childCounts = new Counter<string>();
  for (const key of nodeKeys.slice(1)) childCounts.add(key.slice(0, -1));

  const wordsByNode = nodeKeys.map((key) => entriesByKey[key] ?? []);
  const words = wordsByNode.flat();
  const textBases = [0];
  let allText = '';
  words.forEach(({ text }, index) => {
    textBases[text.length] ??= allText.length - index * text.length;
    allText += text;
  });
  return {
    childOffsets: packOffsets(
      1,
      nodeKeys.map((key) => childCounts.getCount(key)),
    ),
    wordOffsets: packOffsets(
      0,
      wordsByNode.map(({ length }) => length),
    ),
    nodeSyllables: Uint16Array.from(nodeKeys, (key) => key.charCodeAt(key.length - 1)),
    textBases: Int32Array.from(textBases),
    texts: Uint16Array.from(allText, (character) => character.charCodeAt(0)),
    wordTones: Uint16Array.from(words, ({ zhuyin }) => encodeTones(zhuyin)),
    wordCosts: Uint8Array.from(words, (word) => clamp(convertToCost(word.probability), 0, 255)),
    firstTokens: Uint16Array.from(words, ({ tokens }) => getTokenId(tokens[0])),
    lastTokens: Uint16Array.from(words, ({ tokens }) => getTokenId(tokens.at(-1))),
  };
}

export function packLexicon(
  entries: readonly LexiconEntry[],
  bigrams: readonly Bigram[],
  model: LanguageModel,
): LexiconArrays {
  const usedTokens = bigrams.flatMap(({ left, right }) => [left, right]);
  const tokens = uniq([BOUNDARY, UNKNOWN_TOKEN].concat(usedTokens));
  if (tokens.length > MAX_TOKEN_COUNT) {
    throw new RangeError(`${tokens.length} tokens exceed the limit of ${MAX_TOKEN_COUNT}`);
  }
  const tokenIds = new Map(tokens.map((token, id) => [token, id]));
  const getTokenId = (token = UNKNOWN_TOKEN) =>
    tokenIds.get(token) ?? tokens.indexOf(UNKNOWN_TOKEN);

  const bigramsByLeft = groupBy(bigrams, ({ left }) => left);
  const rows = tokens.map((left) =>
    sortBy(bigramsByLeft[left] ?? [], [({ right }) => getTokenId(right)]),
  );
  return {
    ...packWords(entries, getTokenId),
    bigramOffsets: packOffsets(
      0,
      rows.map(({ length }) => length),
    ),
    bigramTokens: Uint16Array.from(rows.flat(), ({ right }) => getTokenId(right)),
    bigramCosts: packRatios(rows.flat().map(({ ratio }) => ratio)),
    leftBackoffCosts: packRatios(tokens.map((token) => model.getTransitions(token).leftBackoff)),
    rightBackoffCosts: packRatios(tokens.map((token) => model.getRightBackoff(token))),
  };
}
