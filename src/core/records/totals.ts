import { millisecondsInMinute } from 'date-fns/constants';

import type { LoggedSession } from './session';

export interface Totals {
  readonly sessionCount: number;
  readonly keystrokeCount: number;
  readonly errorCount: number;
  readonly activeMs: number;
  /** The part of `activeMs` that was spent in chats, which speed excludes. */
  readonly chatMs: number;
  readonly characterCount: number;
}

export const EMPTY_TOTALS: Totals = {
  sessionCount: 0,
  keystrokeCount: 0,
  errorCount: 0,
  activeMs: 0,
  chatMs: 0,
  characterCount: 0,
};

export function getSessionTotals(session: LoggedSession): Totals {
  const totals = { ...EMPTY_TOTALS, sessionCount: 1, activeMs: session.activeMs };
  if (session.kind === 'chat') return { ...totals, chatMs: session.activeMs };
  const { keystrokeCount, characterCount, misses } = session;
  return { ...totals, keystrokeCount, errorCount: misses.length, characterCount };
}

export function addTotals(left: Totals, right: Totals): Totals {
  return {
    sessionCount: left.sessionCount + right.sessionCount,
    keystrokeCount: left.keystrokeCount + right.keystrokeCount,
    errorCount: left.errorCount + right.errorCount,
    activeMs: left.activeMs + right.activeMs,
    chatMs: left.chatMs + right.chatMs,
    characterCount: left.characterCount + right.characterCount,
  };
}

/** False if `totals` holds only chats, and therefore has no accuracy or speed. */
export function hasKeystrokes(totals: Totals): boolean {
  return totals.keystrokeCount > 0;
}

/** Returns a ratio from 0 to 1. `totals` must include at least one keystroke. */
export function getAccuracy({ keystrokeCount, errorCount }: Totals): number {
  return (keystrokeCount - errorCount) / keystrokeCount;
}

export function getMinutes(totals: Totals): number {
  return totals.activeMs / millisecondsInMinute;
}

export function getTypingMinutes({ activeMs, chatMs }: Totals): number {
  return (activeMs - chatMs) / millisecondsInMinute;
}

export function getCharactersPerMinute(totals: Totals): number {
  const typingMinutes = getTypingMinutes(totals);
  return typingMinutes === 0 ? 0 : Math.round(totals.characterCount / typingMinutes);
}
