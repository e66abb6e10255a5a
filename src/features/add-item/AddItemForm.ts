import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';

import type { ImportSource, LeftOutLine } from '../../core/importing/importRow';
import type { Candidate, InputMethod } from '../../core/inputMethod/inputMethod';
import type { LongTask } from '../../core/scheduling/LongTask';
import type { ItemSource } from '../../core/words/customItem';
import type { PhotoImport } from './photo/PhotoImport';
import { readFirstPart, Review } from './review/Review';
import { type ImportTools, ReviewPart } from './review/ReviewPart';
import { createReviewRow, type ReviewInput } from './review/reviewRow';

type FieldName = 'chinese' | 'meaning' | 'sourceText' | 'pastedText';

/** The state of Add Item. The text and the folder persist across modes and reviews. */
export class AddItemForm {
  mode: ItemSource = 'typed';
  fields: Record<FieldName, string> = { chinese: '', meaning: '', sourceText: '', pastedText: '' };
  review: Review | null = null;
  /** Set while a photo is shown, and during its review. */
  photoImport: PhotoImport | null = null;
  /** Set while the Chinese is being typed on the app's keyboard. */
  activeInputMethod: InputMethod | null = null;
  /** If this is all of the Chinese, its reading is the one that the learner means. */
  lastPick: Candidate | null = null;

  constructor(
    readonly tools: ImportTools,
    private folderId: string,
  ) {
    makeObservable(this, {
      mode: observable,
      fields: observable,
      review: observableRef,
      photoImport: observableRef,
      activeInputMethod: observableRef,
      hasTypedText: computed,
      setMode: action,
      setField: action,
      setActiveInputMethod: action,
      openPhoto: action,
      closePhoto: action,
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

  setActiveInputMethod(inputMethod: InputMethod | null): void {
    this.activeInputMethod = inputMethod;
  }

  recordPick(candidate: Candidate): void {
    this.lastPick = candidate;
  }

  openPhoto(photoImport: PhotoImport): void {
    this.closePhoto();
    this.photoImport = photoImport;
  }

  readonly closePhoto = (): void => {
    this.photoImport?.releasePhoto();
    this.photoImport = null;
  };

  startReview(
    inputs: readonly ReviewInput[],
    source: ItemSource,
    leftOutLines: readonly LeftOutLine[] = [],
  ): void {
    const { importer, dictionary } = this.tools;
    const rows = inputs.map((input, index) =>
      createReviewRow(String(index), input, importer.createCandidate(input, dictionary)),
    );
    const firstPart = new ReviewPart(this.tools, rows, leftOutLines);
    this.review = new Review(this.tools, { firstPart }, source, this.folderId);
  }

  /** Starts the review of a list or of prose, or rejects with an `ImportError`. */
  async importText(text: string, source: ImportSource, task: LongTask): Promise<void> {
    const { importer, dictionary } = this.tools;
    const list = await importer.openList(text, source, dictionary, task.createSubtask(0, 0.4));
    const content = await readFirstPart(this.tools, list, task.createSubtask(0.4, 1));
    runInAction(() => {
      this.review = new Review(this.tools, content, source, this.folderId);
    });
  }

  readonly closeReview = (): void => {
    if (this.review) this.folderId = this.review.folderId;
    this.review = null;
  };
}
