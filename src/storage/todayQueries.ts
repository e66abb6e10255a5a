import { findCourseItem } from '../core/course/course';
import { findPackItem, listPackItems, listPacks, type Pack } from '../core/packs/packs';
import { formatLocalDate } from '../core/records/localDate';
import { countSeenItems } from '../core/review/strength';
import { planToday, type TodayPlan, type TodaySources } from '../core/review/todayPlan';
import type { PracticeItem } from '../core/typing/typingTarget';
import type { Stores } from './stores';

/** `sourceId` is the id of a pack or a folder. */
export function isSourceEnabled({ settings }: Stores, sourceId: string): boolean {
  return !settings.current.disabledSourceIds.includes(sourceId);
}

function listEnabledPacks(stores: Stores): Pack[] {
  return listPacks().filter(({ id }) => isSourceEnabled(stores, id));
}

/** Returns the first `count` enabled packs that have an item not yet seen. */
export function listNextPacks(stores: Stores, count: number): Pack[] {
  const packs: Pack[] = [];
  for (const pack of listEnabledPacks(stores)) {
    const items = listPackItems(pack);
    if (countSeenItems(stores.sessions.history, items) < items.length) packs.push(pack);
    if (packs.length === count) break;
  }
  return packs;
}

function findEnabledItem(stores: Stores, itemId: string): PracticeItem | undefined {
  const { words, sessions } = stores;
  const ownItem = words.findItem(itemId);
  if (ownItem) {
    const isEnabled = isSourceEnabled(stores, words.resolveFolderId(ownItem.folderId));
    return isEnabled && sessions.isPathCompleted ? ownItem : undefined;
  }
  const packItem = findPackItem(itemId);
  if (packItem) return isSourceEnabled(stores, packItem.packId) ? packItem : undefined;
  return findCourseItem(itemId);
}

/** New items come only after the path, and the learner's own come before the packs'. */
function* iterateItemGroups(stores: Stores): Generator<readonly PracticeItem[]> {
  const { words, sessions } = stores;
  if (!sessions.isPathCompleted) return;
  for (const folderId of words.folderIds) {
    if (isSourceEnabled(stores, folderId)) yield words.listFolderItems(folderId);
  }
  for (const pack of listEnabledPacks(stores)) yield listPackItems(pack);
}

export function getTodaySources(stores: Stores): TodaySources {
  return {
    findItem: (itemId) => findEnabledItem(stores, itemId),
    itemGroups: iterateItemGroups(stores),
  };
}

export function getTodayPlan(stores: Stores, date: Date): TodayPlan {
  return planToday(stores.sessions.history, getTodaySources(stores), formatLocalDate(date));
}

export function isTodayDone({ sessions }: Stores, date: Date): boolean {
  return sessions.history.lastTodayDate === formatLocalDate(date);
}
