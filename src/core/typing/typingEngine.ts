import { isToneKey, type ZhuyinKey } from '../zhuyin/keys';
import { type ActiveTimer, advanceTimer, pauseTimer, startTimer } from './activeTimer';
import {
  findKeySequence,
  type KeySequence,
  type TargetSyllable,
  type TypingTarget,
} from './typingTarget';

export interface SyllablePosition {
  readonly itemIndex: number;
  readonly syllableIndex: number;
}

export interface Keystroke extends SyllablePosition {
  /** The number of keys of the syllable that were already typed. */
  readonly keyIndex: number;
  /** Equals `pressedKey` if the keystroke was correct. */
  readonly expectedKey: ZhuyinKey;
  readonly pressedKey: ZhuyinKey;
  /** The session's active time at the keystroke. */
  readonly activeMs: number;
}

export interface TypingState {
  readonly targets: readonly TypingTarget[];
  /** Equals `targets.length` once the session is finished. */
  readonly itemIndex: number;
  /** The keys of each completed syllable of the current item. */
  readonly completedSyllables: readonly KeySequence[];
  /** The correct keys typed so far in the current syllable. */
  readonly typedKeys: KeySequence;
  readonly keystrokes: readonly Keystroke[];
  readonly timer: ActiveTimer;
}

export type KeyOutcome =
  | { readonly type: 'correct' }
  | { readonly type: 'miss'; readonly keystroke: Keystroke }
  /** `syllables` holds the keys with which each syllable of the item was typed. */
  | { readonly type: 'itemFinished'; readonly syllables: readonly KeySequence[] }
  | { readonly type: 'ignored' };

export interface KeyResult<State = TypingState> {
  readonly state: State;
  readonly outcome: KeyOutcome;
}

export function startTyping(targets: readonly TypingTarget[], nowMs: number): TypingState {
  return {
    targets,
    itemIndex: 0,
    completedSyllables: [],
    typedKeys: [],
    keystrokes: [],
    timer: startTimer(nowMs),
  };
}

export function isFinished(state: TypingState): boolean {
  return state.itemIndex === state.targets.length;
}

export function isMiss(keystroke: Keystroke): boolean {
  return keystroke.pressedKey !== keystroke.expectedKey;
}

export function getCursor(state: TypingState): SyllablePosition {
  return { itemIndex: state.itemIndex, syllableIndex: state.completedSyllables.length };
}

function getSyllable(state: TypingState, offset = 0): TargetSyllable | undefined {
  return state.targets[state.itemIndex]?.syllables[state.completedSyllables.length + offset];
}

/** Returns the whole key sequence that the learner is following in the current syllable. */
export function getExpectedKeys(state: TypingState): KeySequence {
  const syllable = getSyllable(state);
  return (syllable && findKeySequence(syllable, state.typedKeys)) ?? [];
}

/** Returns undefined once the session is finished. */
export function getExpectedKey(state: TypingState): ZhuyinKey | undefined {
  return getExpectedKeys(state)[state.typedKeys.length];
}

function acceptsKeys(syllable: TargetSyllable | undefined, keys: KeySequence): boolean {
  return syllable !== undefined && findKeySequence(syllable, keys) !== undefined;
}

function advanceCursor(previous: TypingState, key: ZhuyinKey): KeyResult {
  const state = { ...previous, typedKeys: [...previous.typedKeys, key] };
  if (getExpectedKey(state) !== undefined) return { state, outcome: { type: 'correct' } };

  const syllables = [...state.completedSyllables, state.typedKeys];
  if (getSyllable(state, 1)) {
    return {
      state: { ...state, completedSyllables: syllables, typedKeys: [] },
      outcome: { type: 'correct' },
    };
  }
  return {
    state: { ...state, itemIndex: state.itemIndex + 1, completedSyllables: [], typedKeys: [] },
    outcome: { type: 'itemFinished', syllables },
  };
}

/**
 * A fast typist can press the tone just before the last symbol and carry on with the next
 * syllable. The early tone is already logged as a miss, so it is applied here; otherwise every
 * following key would be a miss too.
 */
function applyTransposedTone(state: TypingState, nextKey: ZhuyinKey): TypingState {
  const expectedKey = getExpectedKey(state);
  const [earlyTone, lastSymbol] = state.keystrokes.slice(-2);
  if (!expectedKey || !isToneKey(expectedKey) || !earlyTone || !lastSymbol) return state;

  const isTransposed =
    isMiss(earlyTone) && earlyTone.pressedKey === expectedKey && !isMiss(lastSymbol);
  return isTransposed && acceptsKeys(getSyllable(state, 1), [nextKey])
    ? advanceCursor(state, expectedKey).state
    : state;
}

/** A correct key advances the cursor. A wrong key is logged and leaves the cursor where it is. */
export function pressKey(previous: TypingState, key: ZhuyinKey, nowMs: number): KeyResult {
  const state = applyTransposedTone(previous, key);
  const expectedKey = getExpectedKey(state);
  if (expectedKey === undefined) return { state, outcome: { type: 'ignored' } };

  const isCorrect = acceptsKeys(getSyllable(state), [...state.typedKeys, key]);
  const timer = advanceTimer(state.timer, nowMs);
  const keystroke: Keystroke = {
    ...getCursor(state),
    keyIndex: state.typedKeys.length,
    expectedKey: isCorrect ? key : expectedKey,
    pressedKey: key,
    activeMs: timer.activeMs,
  };
  const logged = { ...state, timer, keystrokes: [...state.keystrokes, keystroke] };
  return isCorrect
    ? advanceCursor(logged, key)
    : { state: logged, outcome: { type: 'miss', keystroke } };
}

export function pauseTyping(state: TypingState, nowMs: number): TypingState {
  return isFinished(state) ? state : { ...state, timer: pauseTimer(state.timer, nowMs) };
}

export function resumeTyping(state: TypingState, nowMs: number): TypingState {
  return isFinished(state) ? state : { ...state, timer: advanceTimer(state.timer, nowMs) };
}
