import { findCourseItem } from '../core/course/course';
import { findPackItem } from '../core/packs/packs';
import type { Mistake } from '../core/records/practiceHistory';
import type { PracticeItem } from '../core/typing/typingTarget';
import type { Stores } from './stores';

// Queries that combine stores. They read observables, so observers track their results.

export interface MistakeEntry {
  readonly mistake: Mistake;
  readonly item: PracticeItem;
}

function findItem({ words }: Stores, itemId: string): PracticeItem | undefined {
  return findCourseItem(itemId) ?? findPackItem(itemId) ?? words.findItem(itemId);
}

function compareNewestFirst(left: Mistake, right: Mistake): number {
  const getLastMissMs = (mistake: Mistake) => mistake.latestMisses.at(-1)?.activeMs ?? 0;
  if (left.lastMissedAt === right.lastMissedAt) return getLastMissMs(right) - getLastMissMs(left);
  return left.lastMissedAt < right.lastMissedAt ? 1 : -1;
}

/** Returns the unresolved mistakes, newest first. A deleted item has none. */
export function listMistakes(stores: Stores): MistakeEntry[] {
  return Object.values(stores.sessions.history.mistakesByItemId)
    .sort(compareNewestFirst)
    .flatMap((mistake) => {
      const item = findItem(stores, mistake.itemId);
      return item ? [{ mistake, item }] : [];
    });
}

export function countMistakes(stores: Stores): number {
  const itemIds = Object.keys(stores.sessions.history.mistakesByItemId);
  return itemIds.filter((itemId) => findItem(stores, itemId)).length;
}

/** Returns the items whose latest attempt from memory succeeded. */
export function listRecalledItems(stores: Stores): PracticeItem[] {
  return Object.entries(stores.sessions.history.memoriesByItemId)
    .filter(([, memory]) => memory.isRecalled)
    .flatMap(([itemId]) => findItem(stores, itemId) ?? []);
}
