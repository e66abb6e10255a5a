import { action, computed, makeObservable, observableRef } from 'mobx';

import { isPunctuationKey, type KeyboardKey } from '../../core/inputMethod/editingKeys';
import {
  type CandidatePick,
  commitKeys,
  createEditorState,
  type Edit,
  type EditorState,
  insertText,
  pickCandidate,
  pressKey,
} from '../../core/inputMethod/editor';
import type { Candidate, InputMethod } from '../../core/inputMethod/inputMethod';
import { createCaret, type TextRange } from '../../core/inputMethod/textBuffer';
import { isToneKey, isZhuyinSymbol } from '../../core/zhuyin/keys';

export type ComposerEvent =
  | { readonly type: 'key' | 'backspace' | 'punctuation' }
  | ({ readonly type: 'pick' } & CandidatePick);

interface ComposerOptions {
  readonly onEvent?: (event: ComposerEvent) => void;
}

/** The observable state of a text that is typed with the input method. */
export class Composer {
  state: EditorState = createEditorState();

  constructor(
    private readonly inputMethod: InputMethod,
    private readonly options: ComposerOptions = {},
  ) {
    makeObservable<this, 'applyEdit'>(this, {
      state: observableRef,
      text: computed,
      keys: computed,
      isEmpty: computed,
      status: computed,
      isChoosing: computed,
      setText: action,
      applyEdit: action,
    });
  }

  /** The committed text, without the pending keys. */
  get text(): string {
    return this.state.text;
  }

  get keys(): string {
    return this.state.keys;
  }

  get isEmpty(): boolean {
    return this.text.trim() === '' && this.keys === '';
  }

  get status(): EditorState['status'] {
    return this.state.status;
  }

  get isChoosing(): boolean {
    return this.status === 'choosing';
  }

  listCandidates(maxCount: number): Candidate[] {
    return this.inputMethod.listCandidates(this.keys, maxCount, this.state.contextToken);
  }

  pressKey(key: KeyboardKey): void {
    const { onEvent } = this.options;
    if (isZhuyinSymbol(key) || isToneKey(key)) onEvent?.({ type: 'key' });
    else if (isPunctuationKey(key)) onEvent?.({ type: 'punctuation' });
    else if (key === 'Backspace') onEvent?.({ type: 'backspace' });
    this.applyEdit(pressKey(this.inputMethod, this.state, key));
  }

  readonly pickCandidate = (index: number): void => {
    this.applyEdit(pickCandidate(this.inputMethod, this.state, index));
  };

  insertText(text: string): void {
    this.applyEdit(insertText(this.inputMethod, this.state, text));
  }

  /** Converts the pending keys, so that `text` is complete. */
  commit(): void {
    this.applyEdit(commitKeys(this.inputMethod, this.state));
  }

  /** Pending keys hold the caret, so this commits them instead if there are any. */
  readonly moveCaret = (offset: number): void => {
    if (this.keys === '') this.setText(this.text, createCaret(offset));
    else this.commit();
  };

  /** Replaces the text and discards the pending keys. */
  setText(text: string, selection?: TextRange): void {
    this.state = createEditorState(text, selection);
  }

  private applyEdit({ state, picks }: Edit): void {
    this.state = state;
    for (const pick of picks) this.options.onEvent?.({ type: 'pick', ...pick });
  }
}
