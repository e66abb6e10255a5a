import { millisecondsInDay } from 'date-fns/constants';

/** Ties the review day, a counter that never decreases, to the date of the latest session. */
export interface ReviewClock {
  readonly localDate: string;
  readonly day: number;
}

/**
 * Returns the review day of `localDate`. If the device's date was set back, no time has passed, so
 * every item keeps its remaining interval.
 */
export function getReviewDay(clock: ReviewClock | null, localDate: string): number {
  if (!clock) return 0;
  // A date without a time is parsed as UTC, so the difference is a whole number of days.
  const elapsedDays = (Date.parse(localDate) - Date.parse(clock.localDate)) / millisecondsInDay;
  return clock.day + Math.max(0, elapsedDays);
}
