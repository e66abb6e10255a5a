import { intersection, sumBy, uniq, uniqBy } from 'es-toolkit';

import type { GlossedText } from '../../../../src/core/api/translation';
import type { Vocabulary } from '../vocabulary';
import { findMainWords, segmentWords } from './findMainWords';

const MAX_SENTENCE_COUNT = 3;
const MIN_SIMILARITY = 0.3;

/** Ranks sentences by the cosine similarity of their terms, weighted by inverse document frequency. */
export class SentenceIndex {
  private readonly documents: readonly { sentence: GlossedText; terms: string[] }[];
  private readonly documentCounts = new Map<string, number>();

  constructor(
    private readonly vocabulary: Vocabulary,
    sentences: readonly GlossedText[],
  ) {
    this.documents = uniqBy(sentences, ({ meaning }) => vocabulary.normalizeText(meaning))
      .filter(({ meaning }) => segmentWords(meaning).length > 1)
      .map((sentence) => ({ sentence, terms: this.listTerms(sentence.meaning) }));
    for (const term of this.documents.flatMap(({ terms }) => terms)) {
      this.documentCounts.set(term, (this.documentCounts.get(term) ?? 0) + 1);
    }
  }

  findSimilarSentences(text: string): GlossedText[] {
    const queryTerms = this.listTerms(text);
    const matches = this.documents
      .map(({ sentence, terms }) => ({
        sentence,
        similarity: this.getSimilarity(queryTerms, terms),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity)
      .map(({ sentence }) => sentence);
    return uniqBy(matches, (sentence) => sentence.text).slice(0, MAX_SENTENCE_COUNT);
  }

  /** The Chinese for the main words makes synonyms and inflected forms match. */
  private listTerms(text: string): string[] {
    return uniq([
      ...segmentWords(this.vocabulary.normalizeText(text)).map(({ segment }) => segment),
      ...findMainWords(this.vocabulary, text).map((word) => word.text),
    ]);
  }

  private sumSquaredWeights(terms: readonly string[]): number {
    const getWeight = (term: string) =>
      Math.log(1 + this.documents.length / (this.documentCounts.get(term) ?? 1));
    return sumBy(terms, (term) => getWeight(term) ** 2);
  }

  private getSimilarity(left: readonly string[], right: readonly string[]): number {
    const dotProduct = this.sumSquaredWeights(intersection(left, right));
    if (dotProduct === 0) return 0;
    return dotProduct / Math.sqrt(this.sumSquaredWeights(left) * this.sumSquaredWeights(right));
  }
}
