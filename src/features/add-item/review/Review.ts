import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { ListReader } from '../../../core/importing/ListReader';
import type { ImportList } from '../../../core/importing/openList';
import type { ColumnRole } from '../../../core/importing/table/table';
import type { LongTask } from '../../../core/scheduling/LongTask';
import { type ItemSource, validateItem } from '../../../core/words/customItem';
import { type ImportTools, ReviewPart } from './ReviewPart';
import { createReviewRow, isDuplicateError, type ReviewRow, type RowError } from './reviewRow';

interface ReviewContent {
  readonly firstPart: ReviewPart;
  /** The source of the later parts, if the rows come from a list. */
  readonly reader?: ListReader;
}

async function readNextPart(
  tools: ImportTools,
  reader: ListReader,
  task: LongTask,
): Promise<ReviewPart> {
  const { rows, leftOutLines } = await reader.readNextPart(task);
  const reviewRows = rows.map((row, index) => createReviewRow(String(index), row, row.candidate));
  return new ReviewPart(tools, reviewRows, leftOutLines, (rows.at(-1)?.lineIndex ?? 0) + 1);
}

export async function readFirstPart(
  tools: ImportTools,
  list: ImportList,
  task: LongTask,
): Promise<ReviewContent> {
  const reader = await tools.importer.ListReader.create(list, task.createSubtask(0, 0.2));
  return { reader, firstPart: await readNextPart(tools, reader, task.createSubtask(0.2, 1)) };
}

/** The candidates of one import, which is read, reviewed and saved one part at a time. */
export class Review {
  /** The part on screen. */
  part: ReviewPart;
  /** The parts that have been read. */
  private parts: readonly ReviewPart[];
  private reader: ListReader | undefined;

  constructor(
    readonly tools: ImportTools,
    { firstPart, reader }: ReviewContent,
    readonly source: ItemSource,
    public folderId: string,
  ) {
    this.part = firstPart;
    this.parts = [firstPart];
    this.reader = reader;
    makeObservable<this, 'parts' | 'reader' | 'folderHanzi' | 'showPart' | 'replaceContent'>(this, {
      part: observableRef,
      parts: observableRef,
      reader: observableRef,
      folderId: observable,
      folderHanzi: computed,
      errorsByRowId: computed,
      savableRows: computed,
      setFolder: action,
      showPart: action,
      replaceContent: action,
    });
  }

  get list(): ImportList | undefined {
    return this.reader?.list;
  }

  get partIndex(): number {
    return this.parts.indexOf(this.part);
  }

  get hasNextPart(): boolean {
    return this.partIndex < this.parts.length - 1 || this.reader?.hasNextPart === true;
  }

  get hasSeveralParts(): boolean {
    return this.partIndex > 0 || this.hasNextPart;
  }

  get isEdited(): boolean {
    return this.parts.some((part) => part.isEdited);
  }

  private get folderHanzi(): ReadonlySet<string> {
    return new Set(this.tools.words.listFolderItems(this.folderId).map(({ hanzi }) => hanzi));
  }

  get errorsByRowId(): ReadonlyMap<string, RowError> {
    const errors = new Map<string, RowError>();
    const includedHanzi = new Set<string>();
    const { folderHanzi } = this;
    for (const { id, draft, isIncluded } of this.part.rows) {
      const validationError = validateItem(draft);
      if (folderHanzi.has(draft.hanzi)) errors.set(id, 'duplicateInFolder');
      else if (includedHanzi.has(draft.hanzi)) errors.set(id, 'duplicateInImport');
      else if (validationError) errors.set(id, validationError);
      else if (isIncluded) includedHanzi.add(draft.hanzi);
    }
    return errors;
  }

  get savableRows(): readonly ReviewRow[] {
    const { errorsByRowId } = this;
    return this.part.rows.filter((row) => row.isIncluded && !errorsByRowId.has(row.id));
  }

  /** The included rows that the learner must correct before they can be saved. */
  private get invalidRows(): readonly ReviewRow[] {
    const { errorsByRowId } = this;
    return this.part.rows.filter(({ id, draft, isIncluded }) => {
      const error = errorsByRowId.get(id);
      const isBlank = draft.hanzi === '' && draft.meaning === '';
      return isIncluded && !isBlank && error !== undefined && !isDuplicateError(error);
    });
  }

  /** True if this is one of several parts, and each of its rows is a duplicate or excluded. */
  get canSkipPart(): boolean {
    return this.hasSeveralParts && this.savableRows.length === 0 && this.invalidRows.length === 0;
  }

  /** True once every part is saved and no included row is left to correct. */
  get isComplete(): boolean {
    return this.parts.every((part) => part.isComplete) && !this.reader?.hasNextPart;
  }

  readonly setFolder = (folderId: string): void => {
    this.folderId = folderId;
  };

  /** `partIndex` is that of a part that has been read, or of the one after them. */
  async openPart(partIndex: number, task: LongTask): Promise<void> {
    const { tools, reader } = this;
    const part = this.parts[partIndex] ?? (reader && (await readNextPart(tools, reader, task)));
    if (part) this.showPart(part);
  }

  /** Opens the first incomplete part from the current one on, or else an earlier one. */
  async openIncompletePart(task: LongTask): Promise<void> {
    const indexes = this.parts.flatMap((part, index) => (part.isComplete ? [] : index));
    if (this.reader?.hasNextPart) indexes.push(this.parts.length);
    const nextIndex = indexes.find((index) => index >= this.partIndex) ?? indexes[0];
    if (nextIndex !== undefined) await this.openPart(nextIndex, task);
  }

  /** Reads the list again from its start with `roles`, which discards the edits. */
  async changeColumns(roles: readonly ColumnRole[], task: LongTask): Promise<void> {
    const { list } = this;
    if (!list?.table) return;
    const table = { ...list.table, roles, isConfirmed: true, otherScriptIndex: undefined };
    this.replaceContent(await readFirstPart(this.tools, { ...list, table }, task));
  }

  async saveRows(): Promise<void> {
    const { part, invalidRows } = this;
    const drafts = this.savableRows.map(({ draft }) => draft);
    await this.tools.words.addItems(drafts, this.folderId, this.source);
    part.markSubmitted(invalidRows);
  }

  private showPart(part: ReviewPart): void {
    this.part = part;
    if (!this.parts.includes(part)) this.parts = [...this.parts, part];
  }

  private replaceContent({ firstPart, reader }: ReviewContent): void {
    this.parts = [];
    this.reader = reader;
    this.showPart(firstPart);
  }
}
