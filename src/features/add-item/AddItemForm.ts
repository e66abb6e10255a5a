import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { ItemSource } from '../../core/words/customItem';
import { type ImportTools, Review, type ReviewInput } from './review/Review';

type FieldName = 'chinese' | 'meaning' | 'sourceText' | 'pastedText';

/** The state of Add Item. The text and the folder persist across modes and reviews. */
export class AddItemForm {
  mode: ItemSource = 'typed';
  fields: Record<FieldName, string> = { chinese: '', meaning: '', sourceText: '', pastedText: '' };
  review: Review | null = null;

  constructor(
    readonly tools: ImportTools,
    private folderId: string,
  ) {
    makeObservable(this, {
      mode: observable,
      fields: observable,
      review: observableRef,
      hasTypedText: computed,
      setMode: action,
      setField: action,
      startReview: action,
      closeReview: action,
    });
  }

  get hasTypedText(): boolean {
    return Object.values(this.fields).some((text) => text.trim() !== '');
  }

  setMode(mode: ItemSource): void {
    this.mode = mode;
  }

  setField(name: FieldName, text: string): void {
    this.fields[name] = text;
  }

  startReview(inputs: readonly ReviewInput[], source: ItemSource): void {
    this.review = new Review(this.tools, inputs, source, this.folderId);
  }

  readonly closeReview = (): void => {
    if (this.review) this.folderId = this.review.folderId;
    this.review = null;
  };
}
