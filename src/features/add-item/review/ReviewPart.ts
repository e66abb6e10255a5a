import { action, makeObservable, observable, observableRef } from 'mobx';

import type { Dictionary } from '../../../core/dictionary/dictionary';
import type * as Importer from '../../../core/importing/importer';
import type { LeftOutLine } from '../../../core/importing/importRow';
import { splitDraft } from '../../../core/words/splitDraft';
import type { WordStore } from '../../../storage/WordStore';
import { createReviewRow, type ReviewInput, type ReviewRow } from './reviewRow';

export interface ImportTools {
  readonly dictionary: Dictionary;
  readonly importer: typeof Importer;
  readonly words: WordStore;
}

/** Below more rows than this, the left-out lines would go unseen. */
const MAX_SHORT_ROW_COUNT = 5;

/** The unsaved rows and the left-out lines of one part of an import. */
export class ReviewPart {
  /** True if the left-out lines stand above the rows, where added rows then appear too. */
  readonly isLong: boolean;
  isEdited = false;
  private isSubmitted = false;
  private addedRowCount = 0;

  constructor(
    private readonly tools: ImportTools,
    public rows: readonly ReviewRow[],
    public leftOutLines: readonly LeftOutLine[],
    /** The line of the input at which the part ends, from 1. */
    readonly lastLineNumber = 0,
  ) {
    this.isLong = rows.length > MAX_SHORT_ROW_COUNT;
    makeObservable<this, 'isSubmitted'>(this, {
      rows: observableRef,
      leftOutLines: observableRef,
      isEdited: observable,
      isSubmitted: observable,
      updateRow: action,
      splitRow: action,
      addRow: action,
      addLeftOutLine: action,
      markSubmitted: action,
    });
  }

  /** True once the part is saved or skipped, and has no row left to correct. */
  get isComplete(): boolean {
    return this.isSubmitted && this.rows.length === 0;
  }

  readonly updateRow = (row: ReviewRow): void => {
    this.replaceRow(row.id, [row]);
  };

  readonly splitRow = (row: ReviewRow): void => {
    const rows = splitDraft(row.draft, this.tools.dictionary).map((draft, index) => ({
      ...row,
      id: `${row.id}.${index}`,
      draft,
      input: index === 0 ? row.input : draft,
    }));
    this.replaceRow(row.id, rows);
  };

  addRow(input: ReviewInput = { hanzi: '', meaning: '' }): void {
    const candidate = this.tools.importer.createCandidate(input, this.tools.dictionary);
    const row = createReviewRow(`added-${this.addedRowCount++}`, input, candidate);
    this.rows = this.isLong ? [row, ...this.rows] : [...this.rows, row];
    this.isEdited = true;
  }

  addLeftOutLine(line: LeftOutLine): void {
    this.leftOutLines = this.leftOutLines.filter((otherLine) => otherLine !== line);
    this.addRow(this.tools.importer.readLeftOutLine(line, this.tools.dictionary));
  }

  markSubmitted(remainingRows: readonly ReviewRow[]): void {
    this.rows = remainingRows;
    this.isSubmitted = true;
    this.isEdited &&= remainingRows.length > 0;
  }

  private replaceRow(id: string, newRows: readonly ReviewRow[]): void {
    this.rows = this.rows.flatMap((row) => (row.id === id ? newRows : row));
    this.isEdited = true;
  }
}
