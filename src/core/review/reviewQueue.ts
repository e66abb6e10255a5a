import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { zip } from 'es-toolkit/array/zip';

import type { PracticeHistory } from '../records/practiceHistory';
import { getReviewDay } from './reviewClock';

function getReviewNeed(history: PracticeHistory, itemId: string, day: number) {
  const memory = history.memoriesByItemId[itemId];
  if (memory?.reviewDay === day) return 'none';
  if (memory?.isRecalled === false || itemId in history.mistakesByItemId) return 'missed';
  if (!memory) return 'unasked';
  return memory.dueDay <= day ? 'due' : 'none';
}

// `Object.values` lists groups with integer keys in ascending order of those keys.

/** Takes one item from each session in turn, latest first, so that a long backlog is varied. */
function interleaveBySession(itemIds: readonly string[], history: PracticeHistory): string[] {
  const groups = groupBy(itemIds, (itemId) => history.lastSessionNumberByItemId[itemId] ?? 0);
  return zip(...Object.values(groups).reverse())
    .flat()
    .filter((itemId) => itemId !== undefined);
}

export interface ReviewQueue {
  /** The missed items, then the others that are due, longest overdue first. */
  readonly dueIds: readonly string[];
  /** The items that were seen but never asked from memory. */
  readonly unaskedIds: readonly string[];
}

/** An item that was already asked on `localDate` waits for the next day. */
export function getReviewQueue(history: PracticeHistory, localDate: string): ReviewQueue {
  const day = getReviewDay(history.reviewClock, localDate);
  const {
    missed = [],
    due = [],
    unasked = [],
  } = groupBy(Object.keys(history.lastSessionNumberByItemId), (itemId) =>
    getReviewNeed(history, itemId, day),
  );
  const dueByDay = groupBy(due, (itemId) => history.memoriesByItemId[itemId]?.dueDay ?? 0);
  return {
    dueIds: [...missed, ...Object.values(dueByDay).flat()],
    unaskedIds: interleaveBySession(unasked, history),
  };
}

/**
 * Puts missed items first, then due ones, then the rest. Each group starts with the item that has
 * waited longest, so that repeated sessions with hints on, which change no due day, still rotate.
 */
export function sortByReviewNeed<Item extends { readonly id: string }>(
  items: readonly Item[],
  history: PracticeHistory,
  localDate: string,
): Item[] {
  const day = getReviewDay(history.reviewClock, localDate);
  const sortedItems = sortBy(items, [({ id }) => history.lastSessionNumberByItemId[id] ?? 0]);
  const {
    missed = [],
    due = [],
    other = [],
  } = groupBy(sortedItems, ({ id }) => {
    const need = getReviewNeed(history, id, day);
    return need === 'missed' || need === 'due' ? need : 'other';
  });
  return [...missed, ...due, ...other];
}
