import { groupBy, memoize, sumBy } from 'es-toolkit';

import { BOUNDARY, type CorpusCounts } from './corpusCounts';
import type { ArpaWord } from './sources/arpa';
import type { VocabularyWord } from './vocabulary';
import { WEIGHTS } from './weights';

/** How one token changes the probability of the next. A ratio is P(right | left) / P(right). */
interface Transitions {
  readonly ratios: ReadonlyMap<string, number>;
  /** The ratio of a token outside `ratios` is this times that token's right backoff. */
  readonly leftBackoff: number;
}

/**
 * A bigram model of Taiwan's messages. It rescales the general model's associations to Taiwan's
 * word frequencies, and interpolates them with the bigrams of the training text.
 */
export class LanguageModel {
  private readonly tokensBySimplified: Record<string, string[] | undefined>;
  private readonly backoffMass: number;

  readonly getTransitions = memoize((left: string) => this.computeTransitions(left));

  constructor(
    private readonly vocabulary: ReadonlyMap<string, VocabularyWord>,
    private readonly counts: CorpusCounts,
    readonly tokens: readonly string[],
  ) {
    this.tokensBySimplified = groupBy(tokens, (token) => this.findArpaWord(token)?.text ?? '');
    this.backoffMass = sumBy(
      tokens,
      (token) => this.getProbability(token) * this.getRightBackoff(token),
    );
  }

  getProbability(token: string): number {
    const sourceProbability =
      token === BOUNDARY
        ? WEIGHTS.boundaryProbability
        : (this.vocabulary.get(token)?.probability ?? 0);
    const corpusProbability = this.counts.tokens.getShare(token);
    return (1 - WEIGHTS.corpus) * sourceProbability + WEIGHTS.corpus * corpusProbability;
  }

  getRightBackoff(token: string): number {
    const word = this.findArpaWord(token);
    return word ? (word.backoffProbability / word.probability) ** WEIGHTS.associationExponent : 1;
  }

  getSequenceProbability(tokens: readonly string[]): number {
    return tokens.reduce((probability, token, index) => {
      const left = tokens[index - 1];
      const ratio = left === undefined ? 1 : this.getRatio(left, token);
      return probability * this.getProbability(token) * ratio;
    }, 1);
  }

  private getRatio(left: string, right: string): number {
    const { ratios, leftBackoff } = this.getTransitions(left);
    return ratios.get(right) ?? leftBackoff * this.getRightBackoff(right);
  }

  private findArpaWord(token: string): ArpaWord | undefined {
    return this.vocabulary.get(token)?.arpaWord;
  }

  private computeTransitions(left: string): Transitions {
    const arpaWord = this.findArpaWord(left);
    const generalBackoff = (arpaWord?.backoffWeight ?? 1) ** WEIGHTS.associationExponent;
    const ratios = new Map<string, number>();
    let generalMass = generalBackoff * this.backoffMass;
    for (const [successor, probability] of arpaWord?.successors ?? []) {
      const ratio = (probability / successor.probability) ** WEIGHTS.associationExponent;
      for (const right of this.tokensBySimplified[successor.text] ?? []) {
        ratios.set(right, ratio);
        const backoffRatio = generalBackoff * this.getRightBackoff(right);
        generalMass += this.getProbability(right) * (ratio - backoffRatio);
      }
    }

    const successorCounts = this.counts.bigrams.getCounter(left);
    const { total, size } = successorCounts;
    const countWeight = (1 - WEIGHTS.minGeneralShare) / (total + WEIGHTS.bigramStrength);
    const generalScale = (1 - countWeight * (total - WEIGHTS.bigramDiscount * size)) / generalMass;
    const leftBackoff = generalScale * generalBackoff;
    for (const [right, ratio] of ratios) ratios.set(right, generalScale * ratio);
    for (const [right, count] of successorCounts) {
      const generalRatio = ratios.get(right) ?? leftBackoff * this.getRightBackoff(right);
      const corpusProbability = countWeight * (count - WEIGHTS.bigramDiscount);
      ratios.set(right, generalRatio + corpusProbability / this.getProbability(right));
    }
    return { ratios, leftBackoff };
  }
}
