import { computed, makeObservable, observableRef, runInAction } from 'mobx';

import { addSessions, type PracticeHistory } from '../core/records/practiceHistory';
import type { LoggedSession } from '../core/records/session';
import { listStageProgress, type StageProgress } from '../core/records/stageProgress';
import { LongTask } from '../core/scheduling/LongTask';
import { TaskQueue } from '../core/scheduling/TaskQueue';
import { advanceCheckpoint, EMPTY_CHECKPOINT } from './advanceCheckpoint';
import type { Database, RecordChanges } from './Database';
import { type Checkpoint, CHECKPOINT_RECORD_ID, CHECKPOINT_TABLE } from './schemas/checkpoint';
import { createSessionRecordId, getSequenceNumber, SESSION_TABLE } from './schemas/session';
import { createPut } from './table';

/** A load that replays this many sessions writes a new checkpoint. */
export const CHECKPOINT_INTERVAL = 20;

/** The append-only log of finished sessions, and the history that is derived from it. */
export class SessionStore {
  private state = EMPTY_CHECKPOINT;
  private readonly queue = new TaskQueue();

  private constructor(private readonly database: Database) {
    makeObservable<this, 'state'>(this, { state: observableRef, stages: computed });
  }

  static async load(database: Database, task: LongTask): Promise<SessionStore> {
    const store = new SessionStore(database);
    await store.replayLog(task);
    database.subscribe(SESSION_TABLE, (changes) => store.applyChanges(changes));
    return store;
  }

  get history(): PracticeHistory {
    return this.state.history;
  }

  get stages(): readonly StageProgress[] {
    return listStageProgress(this.history);
  }

  get isPathCompleted(): boolean {
    return this.stages.at(-1)?.state === 'completed';
  }

  /** Saving the latest session again, as a double tap on "retry" does, has no effect. */
  saveSession(session: LoggedSession): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.state.lastRecordId.endsWith(session.id)) return;
      const sequenceNumber = getSequenceNumber(this.state.lastRecordId) + 1;
      const recordId = createSessionRecordId(sequenceNumber, session);
      await this.database.commit([createPut(SESSION_TABLE, recordId, session)]);
    });
  }

  private async applyChanges(changes: RecordChanges<LoggedSession>): Promise<void> {
    const [change] = changes;
    if (change && changes.size === 1) {
      const [recordId, session] = change;
      const isAppend = session !== undefined && recordId > this.state.lastRecordId;
      if (isAppend) return this.appendSession(recordId, session);
    }
    await this.replayLog(new LongTask());
  }

  private appendSession(recordId: string, session: LoggedSession): void {
    this.setState({ lastRecordId: recordId, history: addSessions(this.history, [session]) });
  }

  private setState(state: Checkpoint): void {
    runInAction(() => (this.state = state));
  }

  private async replayLog(task: LongTask): Promise<void> {
    const checkpoint = await this.readCheckpoint(task.createSubtask(0, 0));
    const sessions = await this.database.readRecords(
      SESSION_TABLE,
      task.createSubtask(0, 0.3),
      checkpoint.lastRecordId,
    );
    this.setState(await advanceCheckpoint(checkpoint, sessions, task.createSubtask(0.3, 1)));
    if (sessions.size < CHECKPOINT_INTERVAL) return;
    await this.database.tryCommit([createPut(CHECKPOINT_TABLE, CHECKPOINT_RECORD_ID, this.state)]);
  }

  /** A checkpoint is valid only if no session before its last one was added or removed. */
  private async readCheckpoint(task: LongTask): Promise<Checkpoint> {
    const [checkpoints, recordIds] = await Promise.all([
      this.database.readRecords(CHECKPOINT_TABLE, task),
      this.database.listIds(SESSION_TABLE),
    ]);
    const checkpoint = checkpoints.get(CHECKPOINT_RECORD_ID) ?? EMPTY_CHECKPOINT;
    const { sessionCount } = checkpoint.history.totals;
    return recordIds[sessionCount - 1] === checkpoint.lastRecordId ? checkpoint : EMPTY_CHECKPOINT;
  }
}
