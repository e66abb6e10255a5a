import type { Session } from './session';

export interface Totals {
  readonly sessionCount: number;
  readonly keystrokeCount: number;
  readonly errorCount: number;
  readonly activeMs: number;
  readonly characterCount: number;
}

export const EMPTY_TOTALS: Totals = {
  sessionCount: 0,
  keystrokeCount: 0,
  errorCount: 0,
  activeMs: 0,
  characterCount: 0,
};

const MS_PER_MINUTE = 60_000;

export function getSessionTotals(session: Session): Totals {
  const { keystrokeCount, activeMs, characterCount, misses } = session;
  return { sessionCount: 1, keystrokeCount, errorCount: misses.length, activeMs, characterCount };
}

export function addTotals(left: Totals, right: Totals): Totals {
  return {
    sessionCount: left.sessionCount + right.sessionCount,
    keystrokeCount: left.keystrokeCount + right.keystrokeCount,
    errorCount: left.errorCount + right.errorCount,
    activeMs: left.activeMs + right.activeMs,
    characterCount: left.characterCount + right.characterCount,
  };
}

/** Returns a ratio from 0 to 1. `totals` must include at least one keystroke. */
export function getAccuracy({ keystrokeCount, errorCount }: Totals): number {
  return (keystrokeCount - errorCount) / keystrokeCount;
}

export function getMinutes(totals: Totals): number {
  return totals.activeMs / MS_PER_MINUTE;
}

export function getCharactersPerMinute(totals: Totals): number {
  return totals.activeMs === 0 ? 0 : Math.round(totals.characterCount / getMinutes(totals));
}
