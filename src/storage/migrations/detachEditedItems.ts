import { intersection } from 'es-toolkit/array/intersection';
import { partition } from 'es-toolkit/array/partition';
import { memoize } from 'es-toolkit/function/memoize';

import { countKeys } from '../../core/records/keyHistory';
import type { LoggedSession, Session } from '../../core/records/session';
import type { LongTask } from '../../core/scheduling/LongTask';
import { createTypingTarget, type TargetSyllable } from '../../core/typing/typingTarget';
import type { CustomItem } from '../../core/words/customItem';
import { isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';

/** True after any edit or move, including those that leave the Chinese and its reading alone. */
export function wasUpdated({ createdAt, updatedAt }: CustomItem): boolean {
  return updatedAt !== createdAt;
}

interface ItemKeys {
  readonly item: CustomItem;
  readonly syllables: readonly TargetSyllable[];
  /** The keys that the item takes in every accepted reading, with repeats. */
  readonly requiredKeys: readonly ZhuyinKey[];
}

function createItemKeys(item: CustomItem): ItemKeys {
  const { syllables } = createTypingTarget(item);
  const requiredKeys = syllables.flatMap(({ keySequences }) =>
    keySequences.reduce((commonKeys, keys) => intersection(commonKeys, keys)),
  );
  return { item, syllables, requiredKeys };
}

/** Returns an upper bound for each key's correct presses outside of `unchangedItems`. */
function countRemainingPresses(session: Session, unchangedItems: readonly ItemKeys[]) {
  const counts = new Map(session.keyStatistics.map(({ key, attemptCount }) => [key, attemptCount]));
  const addCount = (key: ZhuyinKey, count: number) =>
    counts.set(key, (counts.get(key) ?? 0) + count);
  for (const { expectedKey, pressedKey } of session.misses) {
    addCount(expectedKey, -1);
    // A tone that was pressed one key early is applied, but logged only as a miss.
    if (isToneKey(pressedKey)) addCount(pressedKey, 1);
  }
  for (const key of unchangedItems.flatMap(({ requiredKeys }) => requiredKeys)) addCount(key, -1);
  return counts;
}

function hasEveryMissedKey({ item, syllables }: ItemKeys, session: Session): boolean {
  return session.misses
    .filter(({ itemId }) => itemId === item.id)
    .every(({ syllableIndex, expectedKey }) =>
      syllables[syllableIndex]?.keySequences.some((keys) => keys.includes(expectedKey)),
    );
}

/** Returns the ids of the items that, as the keys of `session` prove, had another text in it. */
function listEditedItemIds(session: Session, sessionItems: readonly ItemKeys[]): string[] {
  const [updatedItems, unchangedItems] = partition(sessionItems, ({ item }) => wasUpdated(item));
  const pressCounts = countRemainingPresses(session, unchangedItems);

  function hasEnoughPresses({ requiredKeys }: ItemKeys): boolean {
    const requiredCounts = countKeys(requiredKeys);
    return requiredKeys.every((key) => (requiredCounts[key] ?? 0) <= (pressCounts.get(key) ?? 0));
  }

  return updatedItems
    .filter((itemKeys) => !hasEnoughPresses(itemKeys) || !hasEveryMissedKey(itemKeys, session))
    .map(({ item }) => item.id);
}

function detachItems(session: Session, itemIds: ReadonlySet<string>): Session {
  if (!session.itemIds.some((itemId) => itemIds.has(itemId))) return session;
  const replaceId = (itemId: string) => (itemIds.has(itemId) ? `${itemId}:before-edit` : itemId);
  return {
    ...session,
    itemIds: session.itemIds.map(replaceId),
    misses: session.misses.map((miss) => ({ ...miss, itemId: replaceId(miss.itemId) })),
  };
}

/**
 * Migrates sessions from format 1, in which an item kept its id when its Chinese or reading was
 * edited. The last session that does not match an item, and every earlier one, get an id that no
 * item has. Timestamps are not compared, because the clock can change. An unchanged session keeps
 * its identity.
 */
export async function detachEditedItems(
  sessions: readonly LoggedSession[],
  items: readonly CustomItem[],
  task: LongTask,
): Promise<LoggedSession[]> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const getItemKeys = memoize(createItemKeys);
  const editedItemIds = new Set<string>();
  const newestFirst = await task.map([...sessions].reverse(), (session) => {
    if (session.kind === 'chat') return session;
    const sessionItems = session.itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
    if (!sessionItems.some(wasUpdated)) return session;
    const itemKeys = sessionItems.map((item) => getItemKeys(item));
    for (const itemId of listEditedItemIds(session, itemKeys)) editedItemIds.add(itemId);
    return detachItems(session, editedItemIds);
  });
  return newestFirst.reverse();
}
