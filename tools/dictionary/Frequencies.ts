import { MAX_COST, type PartOfSpeech } from '../../src/core/dictionary/word';
import { EVERYDAY_WORDS } from './corrections/usage';
import { WORD_READINGS } from './corrections/wordReadings';
import { countCurrentSenses, isTaiwanSense } from './glosses';
import type { Orthography } from './Orthography';
import { PairCounter } from './PairCounter';
import type { CedictEntry } from './sources/cedict';
import { readCorpus } from './sources/jieba';
import { readOpenCcTable } from './sources/openCc';

// Counts are occurrences in jieba's corpus of about 60 million words.
const SMOOTHING_COUNT = 3;
const TAIWAN_SENSE_COUNT = 30;
const CORRECTED_WORD_COUNT = 180;
const EVERYDAY_WORD_COUNT = 5000;

/** Estimates how common Traditional words are in Taiwan, from a Simplified mainland corpus. */
export class Frequencies {
  private readonly corpus = readCorpus();
  private readonly corpusSize = [...this.corpus.values()].reduce(
    (sum, { count }) => sum + count,
    0,
  );
  private readonly simplifiedForms = new Map<string, string>();
  private readonly minimumCounts = new Map<string, number>();
  /** How often a Simplified character stands for each Traditional one: 后 for 後 and for 后. */
  private readonly formCounts = new PairCounter();

  constructor(
    entries: readonly CedictEntry[],
    private readonly orthography: Orthography,
  ) {
    for (const entry of entries) this.addEntry(entry);
    for (const [mainlandWord, taiwanWord] of readOpenCcTable('TWPhrases')) {
      const mainlandCount = this.getCorpusCount(this.getSimplifiedForm(mainlandWord));
      this.raiseCount(taiwanWord, Math.min(mainlandCount, EVERYDAY_WORD_COUNT));
    }
    for (const { text } of WORD_READINGS) this.raiseCount(text, CORRECTED_WORD_COUNT);
    for (const text of EVERYDAY_WORDS) this.raiseCount(text, EVERYDAY_WORD_COUNT);
  }

  getCorpusCount(simplified: string): number {
    return this.corpus.get(simplified)?.count ?? 0;
  }

  getCount(text: string): number {
    const simplified = this.getSimplifiedForm(text);
    const count = this.getCorpusCount(simplified) * this.getFormShare(simplified, text);
    return Math.max(count, this.minimumCounts.get(text) ?? 0);
  }

  getCost(text: string): number {
    const probability = (this.getCount(text) + SMOOTHING_COUNT) / this.corpusSize;
    return Math.min(MAX_COST, Math.round(-10 * Math.log10(probability)));
  }

  getPartOfSpeech(text: string): PartOfSpeech {
    return this.corpus.get(this.getSimplifiedForm(text))?.partOfSpeech ?? 'other';
  }

  private addEntry({ traditional, simplified, zhuyin, definitions }: CedictEntry): void {
    if (zhuyin.length === 1) return;
    this.simplifiedForms.set(traditional, simplified);
    if (definitions.some(isTaiwanSense)) this.raiseCount(traditional, TAIWAN_SENSE_COUNT);
    if (countCurrentSenses(definitions) === 0) return;
    const forms = Array.from(traditional);
    const count = this.getCorpusCount(simplified) + SMOOTHING_COUNT;
    Array.from(simplified).forEach((character, index) =>
      this.formCounts.addWeight(character, forms[index] ?? '', count),
    );
  }

  private raiseCount(text: string, count: number): void {
    this.minimumCounts.set(text, Math.max(count, this.minimumCounts.get(text) ?? 0));
  }

  private getSimplifiedForm(text: string): string {
    return this.simplifiedForms.get(text) ?? this.orthography.convertToSimplified(text);
  }

  /** Returns the count of `form` relative to the commonest form of `simplified`; 1 for words. */
  private getFormShare(simplified: string, form: string): number {
    const [commonestForm] = this.formCounts.listValues(simplified);
    if (!commonestForm) return 1;
    return (
      this.formCounts.getWeight(simplified, form) /
      this.formCounts.getWeight(simplified, commonestForm)
    );
  }
}
