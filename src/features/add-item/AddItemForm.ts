import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { ItemSource } from '../../core/words/customItem';
import { type ImportTools, Review, type ReviewInput } from './review/Review';

type FieldName = 'chinese' | 'meaning' | 'sourceText' | 'pastedText';

/** The state of Add Item. Typed text survives a change of mode and a return from the review. */
export class AddItemForm {
  mode: ItemSource = 'typed';
  fields: Record<FieldName, string> = { chinese: '', meaning: '', sourceText: '', pastedText: '' };
  review: Review | null = null;

  constructor(
    readonly tools: ImportTools,
    private readonly initialFolderId: string,
  ) {
    makeObservable(this, {
      mode: observable,
      fields: observable,
      review: observableRef,
      hasUnsavedInput: computed,
      setMode: action,
      setField: action,
      startReview: action,
      closeReview: action,
    });
  }

  get hasUnsavedInput(): boolean {
    return this.review !== null || Object.values(this.fields).some((text) => text.trim() !== '');
  }

  setMode(mode: ItemSource): void {
    this.mode = mode;
  }

  setField(name: FieldName, text: string): void {
    this.fields[name] = text;
  }

  startReview(inputs: readonly ReviewInput[], source: ItemSource): void {
    this.review = new Review(this.tools, inputs, source, this.initialFolderId);
  }

  readonly closeReview = (): void => {
    this.review = null;
  };
}
