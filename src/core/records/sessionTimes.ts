import { formatLocalDate } from './localDate';
import type { Session } from './session';

type SessionTimes = Pick<Session, 'startedAt' | 'endedAt' | 'localDate' | 'activeMs'>;

export function createSessionTimes(startedAt: Date, endedAt: Date, activeMs: number): SessionTimes {
  return {
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
    localDate: formatLocalDate(endedAt),
    activeMs: Math.round(activeMs),
  };
}
