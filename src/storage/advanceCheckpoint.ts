import { applySession, copyHistory, EMPTY_HISTORY } from '../core/records/practiceHistory';
import type { LoggedSession } from '../core/records/session';
import type { LongTask } from '../core/scheduling/LongTask';
import type { Checkpoint } from './schemas/checkpoint';

export const EMPTY_CHECKPOINT: Checkpoint = { lastRecordId: '', history: EMPTY_HISTORY };

/** Returns the checkpoint after `sessionsByRecordId`, which must follow `base` in the log. */
export async function advanceCheckpoint(
  base: Checkpoint,
  sessionsByRecordId: ReadonlyMap<string, LoggedSession>,
  task: LongTask,
): Promise<Checkpoint> {
  const lastRecordId = [...sessionsByRecordId.keys()].at(-1);
  if (lastRecordId === undefined) return base;
  const history = copyHistory(base.history);
  await task.forEach([...sessionsByRecordId.values()], (session) => applySession(history, session));
  return { lastRecordId, history };
}
