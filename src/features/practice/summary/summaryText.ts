import { STAGES } from '../../../core/course/course';
import { findPathRoundId, type PracticeHistory } from '../../../core/records/practiceHistory';
import type { Session } from '../../../core/records/session';
import { findNewlyCompletedStage } from '../../../core/records/stageProgress';
import { getAccuracy, getSessionTotals } from '../../../core/records/totals';
import { t } from '../../../i18n/i18n';
import type { SessionResult } from '../useSessionResult';

export function getSummaryTitle({ record, previousHistory, completesPath }: SessionResult): string {
  if (completesPath) return t('practice.summary.pathDone');
  const stage = STAGES.find(({ id }) => id === record.stageId);
  if (!stage || record.roundIndex === null || findPathRoundId(record) === undefined) {
    return t('practice.summary.sessionDone');
  }
  if (stage.rounds.length === 1 || findNewlyCompletedStage(record, previousHistory)) {
    return t('practice.summary.stageDone', { stageId: stage.id });
  }
  return t('practice.summary.roundDone', {
    number: record.roundIndex + 1,
    total: stage.rounds.length,
  });
}

function isNewBest(session: Session, previousHistory: PracticeHistory): boolean {
  const roundId = findPathRoundId(session);
  const round = roundId === undefined ? undefined : previousHistory.rounds[roundId];
  return round !== undefined && getAccuracy(getSessionTotals(session)) > getAccuracy(round.best);
}

export function getSummaryMessage({
  record,
  previousHistory,
  completesPath,
}: SessionResult): string {
  if (completesPath) return t('practice.summary.pathDoneMessage');
  if (isNewBest(record, previousHistory)) return t('practice.summary.newBest');
  if (record.misses.length === 0) return t('practice.summary.perfect');
  return t('practice.summary.encouragement');
}
