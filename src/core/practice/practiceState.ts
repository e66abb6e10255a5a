import { diagnoseMiss, type Diagnosis } from '../coach/diagnoseMiss';
import type { InputDevice } from '../coach/missRules';
import {
  getCursor,
  getExpectedKeys,
  type KeyResult,
  pauseTyping,
  pressKey,
  resumeTyping,
  startTyping,
  type SyllablePosition,
  type TypingState,
} from '../typing/typingEngine';
import type { KeySequence, TypingTarget } from '../typing/typingTarget';
import type { ZhuyinKey } from '../zhuyin/keys';
import type { Cues } from './cues';
import { PRACTICE_MODES, type PracticeMode } from './practiceModes';

export interface Exercise extends TypingTarget {
  readonly cues: Cues;
}

export interface FinishedItem {
  readonly itemIndex: number;
  readonly syllables: readonly KeySequence[];
}

export interface PracticeState {
  readonly mode: PracticeMode;
  readonly exercises: readonly Exercise[];
  readonly typing: TypingState;
  /** One for each miss so far. */
  readonly diagnoses: readonly Diagnosis[];
  /** The syllables for which the learner pressed "Show me". */
  readonly reveals: readonly SyllablePosition[];
  /** Stays on screen until `showNextItem`, although `typing` has already moved on. */
  readonly finishedItem: FinishedItem | null;
}

export function startPractice(
  mode: PracticeMode,
  exercises: readonly Exercise[],
  nowMs: number,
): PracticeState {
  const typing = startTyping(exercises, nowMs);
  return { mode, exercises, typing, diagnoses: [], reveals: [], finishedItem: null };
}

export function getExercise({ exercises }: PracticeState, itemIndex: number): Exercise {
  const exercise = exercises[itemIndex];
  if (!exercise) throw new RangeError(`itemIndex ${itemIndex} is not below ${exercises.length}`);
  return exercise;
}

/** Appends the item at `itemIndex` if the mode repeats it and it has not been repeated yet. */
function queueRepeat(state: PracticeState, itemIndex: number): PracticeState {
  if (!PRACTICE_MODES[state.mode].repeatsMissedItems) return state;
  const exercise = getExercise(state, itemIndex);
  const isFirstRun = state.exercises.findIndex(({ item }) => item === exercise.item) === itemIndex;
  const isMissed = [...state.diagnoses, ...state.reveals].some(
    (position) => position.itemIndex === itemIndex,
  );
  if (!isFirstRun || !isMissed) return state;
  // A copy, so that the screen treats an immediate repeat as a new exercise.
  const exercises = [...state.exercises, { ...exercise }];
  return { ...state, exercises, typing: { ...state.typing, targets: exercises } };
}

export function typeKey(
  state: PracticeState,
  key: ZhuyinKey,
  device: InputDevice,
  nowMs: number,
): KeyResult<PracticeState> {
  const { itemIndex } = state.typing;
  const { state: typing, outcome } = pressKey(state.typing, key, nowMs);
  switch (outcome.type) {
    case 'ignored':
      return { state, outcome };
    case 'correct':
      return { state: { ...state, typing, finishedItem: null }, outcome };
    case 'itemFinished': {
      const finishedItem = { itemIndex, syllables: outcome.syllables };
      const finishedState = { ...state, typing: pauseTyping(typing, nowMs), finishedItem };
      return { state: queueRepeat(finishedState, itemIndex), outcome };
    }
    case 'miss': {
      // An item that is not on screen yet cannot be missed.
      if (state.finishedItem) return { state, outcome: { type: 'ignored' } };
      const { item } = getExercise(state, itemIndex);
      const diagnosis = diagnoseMiss(outcome.keystroke, item, getExpectedKeys(typing), device);
      return { state: { ...state, typing, diagnoses: [...state.diagnoses, diagnosis] }, outcome };
    }
  }
}

export function showNextItem(state: PracticeState, nowMs: number): PracticeState {
  return { ...state, typing: resumeTyping(state.typing, nowMs), finishedItem: null };
}

/** Shows the current syllable and its keys, whatever the cues are. */
export function revealSyllable(state: PracticeState): PracticeState {
  if (state.finishedItem) return state;
  return { ...state, reveals: [...state.reveals, getCursor(state.typing)] };
}

export function setPaused(state: PracticeState, isPaused: boolean, nowMs: number): PracticeState {
  return { ...state, typing: (isPaused ? pauseTyping : resumeTyping)(state.typing, nowMs) };
}
