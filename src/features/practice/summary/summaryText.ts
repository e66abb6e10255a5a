import { STAGES } from '../../../core/course/course';
import { getRoundId, type PracticeHistory } from '../../../core/records/practiceHistory';
import type { Session } from '../../../core/records/session';
import { getAccuracy, getSessionTotals } from '../../../core/records/totals';
import { t } from '../../../i18n/i18n';

export function getSummaryTitle({ stageId, roundIndex, mode }: Session): string {
  const stage = STAGES.find(({ id }) => id === stageId);
  if (!stage || roundIndex === null || mode !== 'typing') return t('practice.summary.sessionDone');
  if (stage.rounds.length === 1) return t('practice.summary.stageDone', { stageId: stage.id });
  return t('practice.summary.roundDone', { number: roundIndex + 1, total: stage.rounds.length });
}

function isNewBest(session: Session, previousHistory: PracticeHistory): boolean {
  const { stageId, roundIndex, mode } = session;
  if (stageId === null || roundIndex === null || mode !== 'typing') return false;
  const round = previousHistory.rounds[getRoundId(stageId, roundIndex)];
  return round !== undefined && getAccuracy(getSessionTotals(session)) > getAccuracy(round.best);
}

export function getSummaryMessage(session: Session, previousHistory: PracticeHistory): string {
  if (isNewBest(session, previousHistory)) return t('practice.summary.newBest');
  if (session.misses.length === 0) return t('practice.summary.perfect');
  return t('practice.summary.encouragement');
}
