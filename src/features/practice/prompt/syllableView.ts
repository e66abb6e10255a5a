import { getExpectedKeys } from '../../../core/typing/typingEngine';
import type { KeySequence } from '../../../core/typing/typingTarget';
import type { PracticeSession } from '../PracticeSession';

export type CursorState = 'completed' | 'current' | 'upcoming';

/** What one cell of the prompt shows. */
export interface SyllableView {
  readonly state: CursorState;
  readonly keys: KeySequence;
  readonly typedCount: number;
  readonly isHintVisible: boolean;
}

export function getCursorState(index: number, cursorIndex: number): CursorState {
  if (index === cursorIndex) return 'current';
  return index < cursorIndex ? 'completed' : 'upcoming';
}

/** Only the current syllable reads `session.typing`, which changes on every keystroke. */
export function getSyllableView(session: PracticeSession, syllableIndex: number): SyllableView {
  const state = getCursorState(syllableIndex, session.syllableIndex);
  const areHintsAlwaysOn = session.settings.hints === 'always';
  switch (state) {
    case 'completed': {
      const keys = session.completedSyllables[syllableIndex] ?? [];
      return { state, keys, typedCount: keys.length, isHintVisible: areHintsAlwaysOn };
    }
    case 'current': {
      const { typing, isHintVisible } = session;
      const typedCount = typing.typedKeys.length;
      return { state, keys: getExpectedKeys(typing), typedCount, isHintVisible };
    }
    case 'upcoming': {
      const keys = session.target?.syllables[syllableIndex]?.keySequences[0] ?? [];
      return { state, keys, typedCount: 0, isHintVisible: areHintsAlwaysOn };
    }
  }
}
