import type { PracticeItem } from '../typing/typingTarget';
import { type CueContext, type Cues, getListeningCues, getRecallCues, getTypingCues } from './cues';

export interface ModeDefinition {
  readonly getCues: (item: PracticeItem, context: CueContext) => Cues;
  /** Whether a round in this mode unlocks stages and sets bests. If not, its stage must be completed. */
  readonly advancesPath: boolean;
  /** Whether the summary may offer to lower the Hints setting. */
  readonly offersFewerHints: boolean;
  /** Whether an item that cannot be played is impossible to type. */
  readonly requiresSound: boolean;
  readonly isShuffled: boolean;
  /** Whether an item with a miss or a reveal is asked once more at the end. */
  readonly repeatsMissedItems: boolean;
  /** How long a finished item stays on screen. */
  readonly finishedItemMs: number;
}

/** Everything that differs between modes. The names appear in stored sessions. */
export const PRACTICE_MODES = {
  typing: {
    getCues: getTypingCues,
    advancesPath: true,
    offersFewerHints: true,
    requiresSound: false,
    isShuffled: false,
    repeatsMissedItems: false,
    finishedItemMs: 450,
  },
  listening: {
    getCues: getListeningCues,
    advancesPath: false,
    offersFewerHints: false,
    requiresSound: true,
    isShuffled: true,
    repeatsMissedItems: false,
    finishedItemMs: 1100,
  },
  recall: {
    getCues: getRecallCues,
    advancesPath: false,
    offersFewerHints: false,
    requiresSound: false,
    isShuffled: true,
    repeatsMissedItems: true,
    finishedItemMs: 800,
  },
} as const satisfies Record<string, ModeDefinition>;

export type PracticeMode = keyof typeof PRACTICE_MODES;

export const PRACTICE_MODE_NAMES = Object.keys(PRACTICE_MODES) as [PracticeMode, ...PracticeMode[]];
