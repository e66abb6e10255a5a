import type { PracticeHistory } from '../records/practiceHistory';
import { MAX_SESSION_ITEMS } from '../records/session';
import { getTypingMinutes } from '../records/totals';
import { listItemKeys, type PracticeItem } from '../typing/typingTarget';
import { getReviewDay } from './reviewClock';
import { getReviewQueue } from './reviewQueue';

const MAX_NEW_ITEMS = 6;
/** Items that were never asked leave room for this many new ones. Due items leave none. */
const RESERVED_NEW_ITEMS = 2;

/** The items that feed Today. */
export interface TodaySources {
  /** Returns undefined for an item that is deleted, locked or left out by the learner. */
  readonly findItem: (itemId: string) => PracticeItem | undefined;
  /** The folders and packs that new items come from, in order. They are read only as needed. */
  readonly itemGroups: Iterable<readonly PracticeItem[]>;
}

export interface TodayPlan {
  readonly reviewItems: readonly PracticeItem[];
  readonly newItems: readonly PracticeItem[];
}

function takeItems(
  itemIds: readonly string[],
  sources: TodaySources,
  maxCount: number,
): PracticeItem[] {
  const items: PracticeItem[] = [];
  for (const itemId of itemIds) {
    if (items.length >= maxCount) break;
    const item = sources.findItem(itemId);
    if (item) items.push(item);
  }
  return items;
}

function takeNewItems(history: PracticeHistory, sources: TodaySources): PracticeItem[] {
  const newItems: PracticeItem[] = [];
  for (const items of sources.itemGroups) {
    const unseenItems = items.filter(({ id }) => !(id in history.lastSessionNumberByItemId));
    newItems.push(...unseenItems.slice(0, MAX_NEW_ITEMS - newItems.length));
    if (newItems.length === MAX_NEW_ITEMS) break;
  }
  return newItems;
}

export function planToday(
  history: PracticeHistory,
  sources: TodaySources,
  localDate: string,
): TodayPlan {
  const { dueIds, unaskedIds } = getReviewQueue(history, localDate);
  const dueItems = takeItems(dueIds, sources, MAX_SESSION_ITEMS);
  const newItems = takeNewItems(history, sources);
  const reservedCount = Math.min(RESERVED_NEW_ITEMS, newItems.length);
  const unaskedItems = takeItems(
    unaskedIds,
    sources,
    MAX_SESSION_ITEMS - dueItems.length - reservedCount,
  );
  const reviewItems = [...dueItems, ...unaskedItems];
  return { reviewItems, newItems: newItems.slice(0, MAX_SESSION_ITEMS - reviewItems.length) };
}

/** For a day with no reviews left. Returns at least 1, or Infinity if nothing is scheduled. */
export function countDaysUntilReview(
  history: PracticeHistory,
  sources: TodaySources,
  localDate: string,
): number {
  const day = getReviewDay(history.reviewClock, localDate);
  let dayCount = Infinity;
  for (const [itemId, { dueDay }] of Object.entries(history.memoriesByItemId)) {
    const itemDayCount = itemId in history.mistakesByItemId ? 1 : dueDay - day;
    if (itemDayCount < dayCount && sources.findItem(itemId)) dayCount = itemDayCount;
  }
  return dayCount;
}

/** Uses the learner's mean time for a key. Returns at least 1. */
export function estimateMinutes(
  { reviewItems, newItems }: TodayPlan,
  { totals }: PracticeHistory,
): number {
  const keyCount = [...reviewItems, ...newItems].flatMap(listItemKeys).length;
  const minutesPerKey = getTypingMinutes(totals) / totals.keystrokeCount;
  return Math.max(1, Math.ceil(keyCount * minutesPerKey));
}
