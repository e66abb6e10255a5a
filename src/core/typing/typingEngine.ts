import { isToneKey, type ZhuyinKey } from '../zhuyin/keys';
import { type ActiveTimer, advanceTimer, pauseTimer, startTimer } from './activeTimer';
import {
  findKeySequence,
  type KeySequence,
  type TargetSyllable,
  type TypingTarget,
  type WordChoice,
} from './typingTarget';

export interface Keystroke {
  readonly itemIndex: number;
  readonly syllableIndex: number;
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

/** Returns the choice that the learner must make before typing on, if there is one. */
export function getPendingChoice(state: TypingState): WordChoice | undefined {
  const choice = getSyllable(state)?.choice;
  return choice && getExpectedKey(state) === undefined ? choice : undefined;
}

function completeSyllable(state: TypingState): TypingState {
  if (!getSyllable(state, 1)) {
    return { ...state, itemIndex: state.itemIndex + 1, completedSyllables: [], typedKeys: [] };
  }
  const completedSyllables = [...state.completedSyllables, state.typedKeys];
  return { ...state, completedSyllables, typedKeys: [] };
}

function advanceCursor(previous: TypingState, key: ZhuyinKey): TypingState {
  const state = { ...previous, typedKeys: [...previous.typedKeys, key] };
  const needsInput = getExpectedKey(state) !== undefined || getPendingChoice(state) !== undefined;
  return needsInput ? state : completeSyllable(state);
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
    ? advanceCursor(state, expectedKey)
    : state;
}

/** A correct key advances the cursor. A wrong key is logged and leaves the cursor where it is. */
export function pressKey(previous: TypingState, key: ZhuyinKey, nowMs: number): TypingState {
  const state = applyTransposedTone(previous, key);
  const expectedKey = getExpectedKey(state);
  if (expectedKey === undefined) return state;

  const isCorrect = acceptsKeys(getSyllable(state), [...state.typedKeys, key]);
  const timer = advanceTimer(state.timer, nowMs);
  const keystroke: Keystroke = {
    itemIndex: state.itemIndex,
    syllableIndex: state.completedSyllables.length,
    keyIndex: state.typedKeys.length,
    expectedKey: isCorrect ? key : expectedKey,
    pressedKey: key,
    activeMs: timer.activeMs,
  };
  const logged = { ...state, timer, keystrokes: [...state.keystrokes, keystroke] };
  return isCorrect ? advanceCursor(logged, key) : logged;
}

/** The right candidate advances the cursor. A wrong one is not a keystroke and is not logged. */
export function pickCandidate(previous: TypingState, text: string, nowMs: number): TypingState {
  const state = { ...previous, timer: advanceTimer(previous.timer, nowMs) };
  return getPendingChoice(state)?.word === text ? completeSyllable(state) : state;
}

export function pauseTyping(state: TypingState, nowMs: number): TypingState {
  return isFinished(state) ? state : { ...state, timer: pauseTimer(state.timer, nowMs) };
}

export function resumeTyping(state: TypingState, nowMs: number): TypingState {
  return isFinished(state) ? state : { ...state, timer: advanceTimer(state.timer, nowMs) };
}
