import { mapValues, sum } from 'es-toolkit';

import { containsHan } from '../../../src/core/zhuyin/han';
import { countCurrentSenses, isTaiwanSense } from '../../dictionary/glosses';
import { Orthography } from '../../dictionary/Orthography';
import { readCedict } from '../../dictionary/sources/cedict';
import { readCorpus } from '../../dictionary/sources/jieba';

// Counts are occurrences in jieba's corpus.
const SMOOTHING_COUNT = 3;
const TAIWAN_SENSE_COUNT = 100;
/** The corpus is mostly news, unlike menus and signs, so its counts are flattened. */
const COUNT_EXPONENT = 0.6;
const TYPICAL_PROBABILITY = 1 / 3000;

function readWordWeights(): Map<string, number> {
  const corpus = readCorpus();
  const orthography = new Orthography();
  const weights = new Map<string, number>();
  for (const { traditional, simplified, definitions } of readCedict()) {
    if (countCurrentSenses(definitions) === 0 || ![...traditional].every(containsHan)) continue;
    const minimumCount = definitions.some(isTaiwanSense) ? TAIWAN_SENSE_COUNT : SMOOTHING_COUNT;
    const weight = ((corpus.get(simplified)?.count ?? 0) + minimumCount) ** COUNT_EXPONENT;
    const word = orthography.applyTaiwanForms(traditional);
    for (const spelling of [traditional, word, word.replaceAll('臺', '台')]) {
      weights.set(spelling, Math.max(weight, weights.get(spelling) ?? 0));
    }
  }
  return weights;
}

/** How often each character, and each pair of adjacent characters, occurs in dictionary words. */
export class WordStatistics {
  private readonly characterWeights = new Map<string, number>();
  private readonly pairWeights = new Map<string, Record<string, number>>();
  private readonly totalWeight: number;

  constructor() {
    for (const [word, weight] of readWordWeights()) this.addWord([...word], weight);
    this.totalWeight = sum([...this.characterWeights.values()]);
  }

  listCommonestCharacters(count: number): string[] {
    return [...this.characterWeights]
      .sort(([, first], [, second]) => second - first)
      .slice(0, count)
      .map(([character]) => character);
  }

  getFrequencyScore(character: string): number {
    return Math.log(this.getProbability(character) / TYPICAL_PROBABILITY);
  }

  getPairScores(character: string): Record<string, number> {
    const characterWeight = this.characterWeights.get(character) ?? 1;
    return mapValues(this.pairWeights.get(character) ?? {}, (weight, nextCharacter) =>
      Math.log1p(weight / characterWeight / this.getProbability(nextCharacter)),
    );
  }

  private getProbability(character: string): number {
    return (this.characterWeights.get(character) ?? 1) / this.totalWeight;
  }

  private addWord(characters: readonly string[], weight: number): void {
    characters.forEach((character, index) => {
      this.characterWeights.set(character, (this.characterWeights.get(character) ?? 0) + weight);
      const nextCharacter = characters[index + 1];
      if (!nextCharacter) return;
      const nextWeights = this.pairWeights.get(character) ?? {};
      nextWeights[nextCharacter] = (nextWeights[nextCharacter] ?? 0) + weight;
      this.pairWeights.set(character, nextWeights);
    });
  }
}
