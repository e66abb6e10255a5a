import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  observableShallow,
} from 'mobx';

import type { Dictionary } from '../../../core/dictionary/dictionary';
import type * as Importer from '../../../core/importing/importer';
import { splitIntoParts } from '../../../core/importing/importLimits';
import type { ImportRow } from '../../../core/importing/parseImport';
import {
  type ItemSource,
  validateItem,
  type ValidationError,
} from '../../../core/words/customItem';
import { createDraft, type ItemDraft } from '../../../core/words/itemDraft';
import type { WordStore } from '../../../storage/WordStore';

export interface ImportTools {
  readonly dictionary: Dictionary;
  readonly importer: typeof Importer;
  readonly words: WordStore;
}

export interface ReviewInput extends ImportRow {
  /** Present on an alternative translation, which starts unchecked. */
  readonly alternativeMeaning?: string;
}

export interface ReviewRow {
  readonly id: string;
  readonly draft: ItemDraft;
  readonly isIncluded: boolean;
  readonly alternativeMeaning?: string;
}

type DuplicateError = 'duplicateInFolder' | 'duplicateInImport';
export type RowError = ValidationError | DuplicateError;

export function isDuplicateError(error: RowError | undefined): error is DuplicateError {
  return error === 'duplicateInFolder' || error === 'duplicateInImport';
}

/** The candidates of one import, which is reviewed and saved one part at a time. */
export class Review {
  readonly parts: readonly (readonly ReviewInput[])[];
  readonly inputCount: number;
  partIndex = 0;
  isEdited = false;
  /** The unsaved rows of each part that has been opened. */
  private readonly rowsByPart = new Map<number, readonly ReviewRow[]>();

  constructor(
    readonly tools: ImportTools,
    inputs: readonly ReviewInput[],
    readonly source: ItemSource,
    public folderId: string,
  ) {
    this.parts = splitIntoParts(inputs);
    this.inputCount = inputs.length;
    makeObservable<this, 'rowsByPart' | 'folderHanzi' | 'completePart'>(this, {
      partIndex: observable,
      isEdited: observable,
      folderId: observableRef,
      rowsByPart: observableShallow,
      folderHanzi: computed,
      errorsByRowId: computed,
      savableRows: computed,
      openPart: action,
      setFolder: action,
      updateRow: action,
      completePart: action,
    });
    this.openPart(0);
  }

  get rows(): readonly ReviewRow[] {
    return this.rowsByPart.get(this.partIndex) ?? [];
  }

  private get folderHanzi(): ReadonlySet<string> {
    return new Set(this.tools.words.listFolderItems(this.folderId).map(({ hanzi }) => hanzi));
  }

  get errorsByRowId(): ReadonlyMap<string, RowError> {
    const errors = new Map<string, RowError>();
    const includedHanzi = new Set<string>();
    const { folderHanzi } = this;
    for (const { id, draft, isIncluded } of this.rows) {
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
    return this.rows.filter((row) => row.isIncluded && !errorsByRowId.has(row.id));
  }

  /** The included rows that the learner must correct before they can be saved. */
  private get invalidRows(): readonly ReviewRow[] {
    const { errorsByRowId } = this;
    return this.rows.filter(({ id, isIncluded }) => {
      const error = errorsByRowId.get(id);
      return isIncluded && error !== undefined && !isDuplicateError(error);
    });
  }

  /** True if this is one of several parts, and each of its rows is a duplicate or excluded. */
  get canSkipPart(): boolean {
    return this.parts.length > 1 && this.savableRows.length === 0 && this.invalidRows.length === 0;
  }

  /** True once every part is saved and no included row is left to correct. */
  get isComplete(): boolean {
    return this.listUnsavedPartIndexes().length === 0;
  }

  openPart(partIndex: number): void {
    this.partIndex = partIndex;
    if (this.rowsByPart.has(partIndex)) return;
    const inputs = this.parts[partIndex] ?? [];
    const candidates = this.tools.importer.createCandidates(inputs, this.tools.dictionary);
    const rows = candidates.map((candidate, index) => {
      const alternativeMeaning = inputs[index]?.alternativeMeaning;
      const isIncluded = alternativeMeaning === undefined;
      return {
        id: `${partIndex}:${index}`,
        draft: createDraft(candidate),
        isIncluded,
        alternativeMeaning,
      };
    });
    this.rowsByPart.set(partIndex, rows);
  }

  readonly setFolder = (folderId: string): void => {
    this.folderId = folderId;
  };

  readonly updateRow = (updatedRow: ReviewRow): void => {
    this.isEdited = true;
    const rows = this.rows.map((row) => (row.id === updatedRow.id ? updatedRow : row));
    this.rowsByPart.set(this.partIndex, rows);
  };

  async saveRows(): Promise<void> {
    const { partIndex, invalidRows } = this;
    const drafts = this.savableRows.map(({ draft }) => draft);
    await this.tools.words.addItems(drafts, this.folderId, this.source);
    this.completePart(partIndex, invalidRows);
  }

  skipPart(): void {
    this.completePart(this.partIndex, []);
  }

  /** Leaves `remainingRows` in the part, and opens the next part that has unsaved rows. */
  private completePart(partIndex: number, remainingRows: readonly ReviewRow[]): void {
    this.rowsByPart.set(partIndex, remainingRows);
    const unsavedIndexes = this.listUnsavedPartIndexes();
    const nextIndex = unsavedIndexes.find((index) => index >= partIndex) ?? unsavedIndexes[0];
    if (nextIndex !== undefined) this.openPart(nextIndex);
  }

  private listUnsavedPartIndexes(): number[] {
    return [...this.parts.keys()].filter((index) => this.rowsByPart.get(index)?.length !== 0);
  }
}
