import { getExpectedKeys } from '../../../core/typing/typingEngine';
import type { KeySequence } from '../../../core/typing/typingTarget';
import type { PracticeSession } from '../PracticeSession';

export type CursorState = 'completed' | 'current' | 'upcoming';

export function getCursorState(index: number, cursorIndex: number): CursorState {
  if (index === cursorIndex) return 'current';
  return index < cursorIndex ? 'completed' : 'upcoming';
}

export function getCellState(session: PracticeSession, syllableIndex: number) {
  const state = getCursorState(syllableIndex, session.syllableIndex);
  const isHintVisible =
    state === 'current' ? session.isHintVisible : session.settings.hints === 'always';
  return { state, isHintVisible };
}

interface SyllableKeys {
  readonly keys: KeySequence;
  /** The index of the next key, or -1 if the cursor has not reached the syllable. */
  readonly cursorIndex: number;
}

/** Only the current syllable reads `session.typing`, which changes on every keystroke. */
export function getSyllableKeys(session: PracticeSession, syllableIndex: number): SyllableKeys {
  switch (getCursorState(syllableIndex, session.syllableIndex)) {
    case 'completed': {
      const keys = session.completedSyllables[syllableIndex] ?? [];
      return { keys, cursorIndex: keys.length };
    }
    case 'current':
      return {
        keys: getExpectedKeys(session.typing),
        cursorIndex: session.typing.typedKeys.length,
      };
    case 'upcoming':
      return {
        keys: session.target?.syllables[syllableIndex]?.keySequences[0] ?? [],
        cursorIndex: -1,
      };
  }
}
