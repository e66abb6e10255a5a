import fs from 'node:fs';

import { sumBy } from 'es-toolkit';

import { Counter } from '../Counter';

const POWER_ITERATION_COUNT = 6;

/** A Simplified word of the general language model. */
export interface ArpaWord {
  readonly text: string;
  /** P(word | left) is `left.backoffWeight` times this, unless it is in `left.successors`. */
  readonly backoffProbability: number;
  readonly backoffWeight: number;
  readonly successors: Map<ArpaWord, number>;
  /** The word's relative frequency in running text. */
  probability: number;
}

/**
 * Sets each `probability` to the stationary distribution of the bigram model. The file's own
 * unigrams are smoothed for backing off, and understate frequent words.
 */
function estimateProbabilities(words: readonly ArpaWord[]): void {
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const backoffMass = sumBy(words, (word) => word.probability * word.backoffWeight);
    const masses = new Counter<ArpaWord>();
    for (const left of words) {
      masses.add(left, backoffMass * left.backoffProbability);
      for (const [right, probability] of left.successors) {
        const excess = probability - left.backoffWeight * right.backoffProbability;
        masses.add(right, left.probability * excess);
      }
    }
    for (const word of words) word.probability = masses.getShare(word);
  }
}

/** Reads the unigrams and bigrams of a language model in the ARPA format. */
export function readArpaWords(filePath: string): Map<string, ArpaWord> {
  const words = new Map<string, ArpaWord>();
  for (const line of fs.readFileSync(filePath, 'utf8').split('\n')) {
    const [logProbability, ngram, logBackoffWeight = '0'] = line.split('\t');
    if (ngram === undefined) continue;
    const [text = '', rightText, thirdText] = ngram.split(' ');
    const probability = 10 ** Number(logProbability);
    if (rightText === undefined) {
      words.set(text, {
        text,
        backoffProbability: probability,
        backoffWeight: 10 ** Number(logBackoffWeight),
        successors: new Map(),
        probability,
      });
    } else if (thirdText === undefined) {
      const right = words.get(rightText);
      if (right) words.get(text)?.successors.set(right, probability);
    }
  }
  estimateProbabilities([...words.values()]);
  return words;
}
