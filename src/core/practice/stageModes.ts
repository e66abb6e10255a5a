import type { PracticeMode } from '../records/session';
import type { StageProgress } from '../records/stageProgress';

/** Whether the learner can practise the stage in this mode now. */
export function isModeUnlocked({ stage, state }: StageProgress, mode: PracticeMode): boolean {
  switch (mode) {
    case 'typing':
      return state !== 'locked';
    case 'listening':
      return state === 'completed';
    case 'choosing':
      return state === 'completed' && stage.kind !== 'symbol';
  }
}
