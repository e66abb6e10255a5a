import { uniqBy } from 'es-toolkit/array/uniqBy';

import { PRACTICE_MODES } from '../practice/practiceModes';
import { applyGrade, type Memory } from '../review/memory';
import { getReviewDay, type ReviewClock } from '../review/reviewClock';
import type { ZhuyinKey } from '../zhuyin/keys';
import { addKeyResults, EMPTY_KEY_HISTORY, type KeyHistory } from './keyHistory';
import {
  type ChatSession,
  type KeyMiss,
  type LoggedSession,
  RETIRED_MODE,
  type Session,
} from './session';
import { addTotals, EMPTY_TOTALS, getAccuracy, getSessionTotals, type Totals } from './totals';

/** Records shows two weeks. The rest allows for days practised while the clock was wrong. */
export const MAX_DAILY_TOTALS_COUNT = 60;

export interface RoundHistory {
  readonly attemptCount: number;
  /** The run with the highest accuracy. */
  readonly best: Totals;
}

/** An item whose latest run had a miss. A run without one resolves and removes it. */
export interface Mistake {
  readonly itemId: string;
  readonly lastMissedAt: string;
  /** Misses since the item was last typed without one. */
  readonly missCount: number;
  readonly latestMisses: readonly KeyMiss[];
}

export type ChatResult = Pick<ChatSession, 'replyCount' | 'firstTryCount'>;

/** Everything that the screens derive from the session log. */
export interface PracticeHistory {
  totals: Totals;
  /** Every local date with a session, in the order of the log. */
  practiceDates: string[];
  /** Only for the last `MAX_DAILY_TOTALS_COUNT` of `practiceDates`. */
  totalsByDate: Record<string, Totals>;
  /** Indexed by `getRoundId`. */
  rounds: Record<string, RoundHistory>;
  keys: Partial<Record<ZhuyinKey, KeyHistory>>;
  mistakesByItemId: Record<string, Mistake>;
  /** The position in the log, from 1, of the last session that included the item. */
  lastSessionNumberByItemId: Record<string, number>;
  memoriesByItemId: Record<string, Memory>;
  /** Null until the first session. */
  reviewClock: ReviewClock | null;
  /** The local date of the latest Today session. */
  lastTodayDate: string | null;
  /** The result with the most first tries, for each finished chat. */
  bestResultsByChatId: Record<string, ChatResult>;
}

export const EMPTY_HISTORY: PracticeHistory = {
  totals: EMPTY_TOTALS,
  practiceDates: [],
  totalsByDate: {},
  rounds: {},
  keys: {},
  mistakesByItemId: {},
  lastSessionNumberByItemId: {},
  memoriesByItemId: {},
  reviewClock: null,
  lastTodayDate: null,
  bestResultsByChatId: {},
};

export function getRoundId(stageId: number, roundIndex: number): string {
  return `${stageId}.${roundIndex}`;
}

/** Returns undefined unless `session` counts towards a round of the path. */
export function findPathRoundId({ stageId, roundIndex, mode }: Session): string | undefined {
  if (stageId === null || roundIndex === null || mode === RETIRED_MODE) return undefined;
  return PRACTICE_MODES[mode].advancesPath ? getRoundId(stageId, roundIndex) : undefined;
}

function addPracticeDate({ practiceDates, totalsByDate }: PracticeHistory, date: string): void {
  if (date in totalsByDate || practiceDates.includes(date)) return;
  const expiredDate = practiceDates.at(-MAX_DAILY_TOTALS_COUNT);
  if (expiredDate !== undefined) delete totalsByDate[expiredDate];
  practiceDates.push(date);
}

function updateTotals(history: PracticeHistory, session: LoggedSession): void {
  addPracticeDate(history, session.localDate);
  const totals = getSessionTotals(session);
  const dayTotals = history.totalsByDate[session.localDate] ?? EMPTY_TOTALS;
  history.totals = addTotals(history.totals, totals);
  history.totalsByDate[session.localDate] = addTotals(dayTotals, totals);
}

function updateRound(history: PracticeHistory, session: Session): void {
  const roundId = findPathRoundId(session);
  if (roundId === undefined) return;
  const totals = getSessionTotals(session);
  const { attemptCount, best } = history.rounds[roundId] ?? { attemptCount: 0, best: totals };
  history.rounds[roundId] = {
    attemptCount: attemptCount + 1,
    best: getAccuracy(totals) > getAccuracy(best) ? totals : best,
  };
}

function updateKeys(history: PracticeHistory, session: Session): void {
  for (const statistics of session.keyStatistics) {
    const { key } = statistics;
    const misses = session.misses.filter((miss) => miss.expectedKey === key);
    history.keys[key] = addKeyResults(history.keys[key] ?? EMPTY_KEY_HISTORY, statistics, misses);
  }
}

function hasCleanRepeat({ recalls }: Session, itemId: string): boolean {
  return recalls.findLast((recall) => recall.itemId === itemId)?.grade === 'good';
}

function updateItems(history: PracticeHistory, session: Session): void {
  for (const itemId of session.itemIds) {
    history.lastSessionNumberByItemId[itemId] = history.totals.sessionCount;
    const latestMisses = session.misses.filter((miss) => miss.itemId === itemId);
    if (latestMisses.length === 0 || hasCleanRepeat(session, itemId)) {
      delete history.mistakesByItemId[itemId];
      continue;
    }
    history.mistakesByItemId[itemId] = {
      itemId,
      lastMissedAt: session.endedAt,
      missCount: (history.mistakesByItemId[itemId]?.missCount ?? 0) + latestMisses.length,
      latestMisses,
    };
  }
}

/** Only an item's first attempt is graded, because a repeat comes just after its answer was shown. */
function updateSchedule(history: PracticeHistory, { kind, localDate, recalls }: Session): void {
  const day = getReviewDay(history.reviewClock, localDate);
  history.reviewClock = { localDate, day };
  if (kind === 'today') history.lastTodayDate = localDate;
  for (const { itemId, grade } of uniqBy(recalls, (recall) => recall.itemId)) {
    history.memoriesByItemId[itemId] = applyGrade(history.memoriesByItemId[itemId], grade, day);
  }
}

function updateChat(history: PracticeHistory, session: ChatSession): void {
  const { chatId, replyCount, firstTryCount } = session;
  const best = history.bestResultsByChatId[chatId];
  if (best && best.firstTryCount >= firstTryCount) return;
  history.bestResultsByChatId[chatId] = { replyCount, firstTryCount };
}

/** Returns a copy that `applySession` can change without affecting `previous`. */
export function copyHistory(previous: PracticeHistory): PracticeHistory {
  return {
    ...previous,
    practiceDates: [...previous.practiceDates],
    totalsByDate: { ...previous.totalsByDate },
    rounds: { ...previous.rounds },
    keys: { ...previous.keys },
    mistakesByItemId: { ...previous.mistakesByItemId },
    lastSessionNumberByItemId: { ...previous.lastSessionNumberByItemId },
    memoriesByItemId: { ...previous.memoriesByItemId },
    bestResultsByChatId: { ...previous.bestResultsByChatId },
  };
}

/** Mutates `history`. Sessions must be applied in the order in which they were saved. */
export function applySession(history: PracticeHistory, session: LoggedSession): void {
  updateTotals(history, session);
  if (session.kind === 'chat') return updateChat(history, session);
  updateRound(history, session);
  updateKeys(history, session);
  updateItems(history, session);
  updateSchedule(history, session);
}

/** Returns a new history. `sessions` must be in the order in which they were saved. */
export function addSessions(
  previous: PracticeHistory,
  sessions: Iterable<LoggedSession>,
): PracticeHistory {
  const history = copyHistory(previous);
  for (const session of sessions) applySession(history, session);
  return history;
}
