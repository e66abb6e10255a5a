import { FIRST_TONE_KEY, isToneKey, isZhuyinSymbol, type ToneKey } from '../zhuyin/keys';
import { type CommandKey, isPunctuationKey, type KeyboardKey } from './editingKeys';
import type { Candidate, InputMethod } from './inputMethod';
import {
  createCaret,
  deleteBackward,
  getNextOffset,
  getPreviousOffset,
  replaceSelection,
  type TextBuffer,
} from './textBuffer';

export interface CandidatePick extends Candidate {
  readonly index: number;
  /** The keys that the pick consumed. */
  readonly keys: string;
}

/** The committed text, and the keys that are waiting to be converted at its selection. */
export interface EditorState extends TextBuffer {
  /** 'empty' has no pending keys. 'choosing' is 'composing' with the candidate list expanded. */
  readonly status: 'empty' | 'composing' | 'choosing';
  readonly keys: string;
  /** The candidate that Enter, space and punctuation pick. */
  readonly highlightedIndex: number;
  /** Set while the caret is directly after a picked word. */
  readonly contextToken?: number;
}

/** The result of an edit: the new state, and the candidates that the edit picked. */
export interface Edit {
  readonly state: EditorState;
  readonly picks: readonly CandidatePick[];
}

/** Returns a state with no pending keys. The caret is at the end unless `selection` is given. */
export function createEditorState(text = '', selection = createCaret(text.length)): EditorState {
  return { text, selection, status: 'empty', keys: '', highlightedIndex: 0 };
}

function createEdit(state: EditorState): Edit {
  return { state, picks: [] };
}

function setKeys(state: EditorState, keys: string): EditorState {
  return { ...state, keys, status: keys === '' ? 'empty' : 'composing', highlightedIndex: 0 };
}

function findCandidate(inputMethod: InputMethod, state: EditorState, index: number) {
  return inputMethod.listCandidates(state.keys, index + 1, state.contextToken)[index];
}

/** Inserts the candidate at `index`. The keys that it does not consume stay pending. */
export function pickCandidate(inputMethod: InputMethod, state: EditorState, index: number): Edit {
  const candidate = findCandidate(inputMethod, state, index);
  if (!candidate) return { state, picks: [] };
  const { text, keyCount, lastToken } = candidate;
  const inserted = { ...state, ...replaceSelection(state, text), contextToken: lastToken };
  return {
    state: setKeys(inserted, state.keys.slice(keyCount)),
    picks: [{ ...candidate, index, keys: state.keys.slice(0, keyCount) }],
  };
}

/** Picks the highlighted candidate, then the best conversion of the keys that it leaves. */
export function commitKeys(inputMethod: InputMethod, state: EditorState): Edit {
  const first = pickCandidate(inputMethod, state, state.highlightedIndex);
  const rest = pickCandidate(inputMethod, first.state, 0);
  return { state: rest.state, picks: [...first.picks, ...rest.picks] };
}

/** Commits the pending keys, then inserts `literalText`. */
export function insertText(
  inputMethod: InputMethod,
  state: EditorState,
  literalText: string,
): Edit {
  const committed = commitKeys(inputMethod, state);
  const { text, selection } = replaceSelection(committed.state, literalText);
  return { state: createEditorState(text, selection), picks: committed.picks };
}

function runTextCommand(state: EditorState, key: CommandKey): EditorState {
  switch (key) {
    case 'Backspace': {
      const { text, selection } = deleteBackward(state);
      return createEditorState(text, selection);
    }
    case 'ArrowLeft':
      return createEditorState(state.text, createCaret(getPreviousOffset(state)));
    case 'ArrowRight':
      return createEditorState(state.text, createCaret(getNextOffset(state)));
    case 'ArrowUp':
      return createEditorState(state.text, createCaret(0));
    case 'ArrowDown':
      return createEditorState(state.text);
    case 'Enter':
      return state;
  }
}

function runCompositionCommand(
  inputMethod: InputMethod,
  state: EditorState,
  key: CommandKey,
): Edit {
  switch (key) {
    case 'Backspace':
      return createEdit(setKeys(state, state.keys.slice(0, -1)));
    case 'ArrowLeft':
    case 'ArrowRight': {
      const highlightedIndex = state.highlightedIndex + (key === 'ArrowLeft' ? -1 : 1);
      const hasCandidate = findCandidate(inputMethod, state, highlightedIndex) !== undefined;
      return createEdit(hasCandidate ? { ...state, highlightedIndex } : state);
    }
    case 'ArrowUp':
      return createEdit({ ...state, status: 'composing', highlightedIndex: 0 });
    case 'ArrowDown':
      return createEdit({ ...state, status: 'choosing' });
    case 'Enter':
      return pickCandidate(inputMethod, state, state.highlightedIndex);
  }
}

/** After a syllable's tone, space picks the highlighted candidate and another tone replaces it. */
function pressToneKey(inputMethod: InputMethod, state: EditorState, key: ToneKey): Edit {
  const isSpace = key === FIRST_TONE_KEY;
  if (state.status === 'empty')
    return isSpace ? insertText(inputMethod, state, key) : createEdit(state);
  if (!isToneKey(state.keys.slice(-1))) return createEdit(setKeys(state, state.keys + key));
  if (isSpace) return pickCandidate(inputMethod, state, state.highlightedIndex);
  return createEdit(setKeys(state, state.keys.slice(0, -1) + key));
}

export function pressKey(inputMethod: InputMethod, state: EditorState, key: KeyboardKey): Edit {
  if (isZhuyinSymbol(key)) return createEdit(setKeys(state, state.keys + key));
  if (isToneKey(key)) return pressToneKey(inputMethod, state, key);
  if (isPunctuationKey(key)) return insertText(inputMethod, state, key);
  if (state.status === 'empty') return createEdit(runTextCommand(state, key));
  return runCompositionCommand(inputMethod, state, key);
}
