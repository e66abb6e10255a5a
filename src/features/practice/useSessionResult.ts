import { when } from 'mobx';
import { useEffect, useState } from 'react';

import type { UsageEvent } from '../../core/api/usage';
import { listRecalls } from '../../core/practice/grading';
import { createSession } from '../../core/records/createSession';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import type { Session, SessionKind } from '../../core/records/session';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { describeStorageError } from '../../ui/storageErrors';
import type { PracticeSession } from './PracticeSession';

const USAGE_EVENTS_BY_KIND: Readonly<Record<SessionKind, UsageEvent>> = {
  stage: 'stage_session_finished',
  custom: 'custom_session_finished',
  mistakes: 'mistakes_session_finished',
  weakKeys: 'weak_keys_session_finished',
  today: 'today_session_finished',
  check: 'check_session_finished',
  pack: 'pack_session_finished',
};

export interface SessionResult {
  readonly record: Session;
  /** The history before this session. */
  readonly previousHistory: PracticeHistory;
  /** Whether this session was the last one that the path lacked. */
  readonly completesPath: boolean;
  /** The message for the learner if the save failed. */
  readonly saveError: string | null;
  readonly retrySave: () => void;
}

/** Saves `session` when it finishes. Returns null until the first attempt has settled. */
export function useSessionResult(session: PracticeSession): SessionResult | null {
  const { createUuid } = useServices();
  const { sessions, usage } = useStores();
  const [result, setResult] = useState<SessionResult | null>(null);

  useEffect(() => {
    async function saveRecord(record: Session, previousHistory: PracticeHistory): Promise<void> {
      const wasPathCompleted = sessions.isPathCompleted;
      const saveError = await sessions.saveSession(record).then(() => null, describeStorageError);
      const retrySave = () => void saveRecord(record, previousHistory);
      const completesPath = sessions.isPathCompleted && !wasPathCompleted;
      setResult({ record, previousHistory, completesPath, saveError, retrySave });
    }

    function finishSession(): void {
      const { state, plan, startedAt } = session;
      const details = {
        ...plan.origin,
        id: createUuid(),
        startedAt,
        endedAt: new Date(),
        recalls: listRecalls(state),
      };
      void saveRecord(createSession(state.typing, details), sessions.history);
      void usage.recordEvent(USAGE_EVENTS_BY_KIND[plan.origin.kind]);
    }

    return when(() => session.isFinished, finishSession);
  }, [session, sessions, usage, createUuid]);

  return result;
}
