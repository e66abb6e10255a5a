import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { formatLocalDate } from './localDate';
import type { PracticeHistory } from './practiceHistory';
import { addTotals, getCharactersPerMinute, hasKeystrokes, type Totals } from './totals';

export const DAYS_PER_WEEK = 7;
const RECENT_DAY_COUNT = 2 * DAYS_PER_WEEK;

export interface DailyTotals {
  readonly date: Date;
  /** Undefined if the learner did not practise that day. */
  readonly totals: Totals | undefined;
}

/** Returns the last 14 local days, oldest first. After travel west, the latest can be tomorrow. */
export function listRecentDays(history: PracticeHistory, now: Date): DailyTotals[] {
  const tomorrow = addDays(now, 1);
  const lastDate = formatLocalDate(tomorrow) in history.totalsByDate ? tomorrow : now;
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = subDays(lastDate, RECENT_DAY_COUNT - 1 - index);
    return { date, totals: history.totalsByDate[formatLocalDate(date)] };
  });
}

function getPooledSpeed(days: readonly DailyTotals[]): number | null {
  const totals = days.flatMap((day) => day.totals ?? []).filter(hasKeystrokes);
  return totals.length > 0 ? getCharactersPerMinute(totals.reduce(addTotals)) : null;
}

/** Returns the change in characters per minute from the previous 7 days to the last 7. */
export function getWeeklySpeedChange(recentDays: readonly DailyTotals[]): number | null {
  const previousSpeed = getPooledSpeed(recentDays.slice(0, DAYS_PER_WEEK));
  const currentSpeed = getPooledSpeed(recentDays.slice(DAYS_PER_WEEK));
  return previousSpeed === null || currentSpeed === null ? null : currentSpeed - previousSpeed;
}
