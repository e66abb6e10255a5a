import type { ReactNode } from 'react';

import type { Candidate } from '../../../core/importing/candidate';
import type { ImportRow } from '../../../core/importing/importRow';
import type { ValidationError } from '../../../core/words/customItem';
import { createDraft, type ItemDraft } from '../../../core/words/itemDraft';

export interface ReviewInput extends ImportRow {
  /** Present on an alternative translation, which starts unchecked. */
  readonly alternativeMeaning?: string;
  /** False for a row that starts unchecked. */
  readonly isIncluded?: boolean;
  /** Drawn at the top of the row. */
  readonly illustration?: ReactNode;
  /** The passage of a photo that the row was read from. */
  readonly passageIndex?: number;
}

export interface ReviewRow {
  readonly id: string;
  readonly draft: ItemDraft;
  readonly isIncluded: boolean;
  /** What the row was made from. */
  readonly input: ReviewInput;
}

type DuplicateError = 'duplicateInFolder' | 'duplicateInImport';
export type RowError = ValidationError | DuplicateError;

export function isDuplicateError(error: RowError | undefined): error is DuplicateError {
  return error === 'duplicateInFolder' || error === 'duplicateInImport';
}

export function createReviewRow(id: string, input: ReviewInput, candidate: Candidate): ReviewRow {
  const isIncluded = input.isIncluded ?? input.alternativeMeaning === undefined;
  return { id, input, isIncluded, draft: createDraft(candidate) };
}
