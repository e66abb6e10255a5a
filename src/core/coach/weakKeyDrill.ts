import { sumBy } from 'es-toolkit';

import { COURSE_ITEMS, listIntroducedKeys } from '../course/course';
import type { KeyCount } from '../records/keyHistory';
import { MAX_SESSION_ITEMS } from '../records/session';
import type { StageProgress } from '../records/stageProgress';
import { listItemKeys, type PracticeItem } from '../typing/typingTarget';

/** Random noise of up to this size is added to each item's share, so that drills vary. */
const SHARE_JITTER = 0.1;

/** Returns the course items whose keys were all introduced in completed stages. */
export function listTaughtItems(stages: readonly StageProgress[]): PracticeItem[] {
  const taughtKeys = new Set(
    stages.flatMap(({ stage, state }) => (state === 'completed' ? listIntroducedKeys(stage) : [])),
  );
  return COURSE_ITEMS.filter((item) => listItemKeys(item).every((key) => taughtKeys.has(key)));
}

/**
 * Picks the items in which `weakKeys` have the largest share of the keystrokes. Selection is
 * round-robin over the keys, and each gets items in proportion to its misses.
 */
export function selectDrillItems(
  items: readonly PracticeItem[],
  weakKeys: readonly KeyCount[],
  random: () => number,
): PracticeItem[] {
  const weakKeySet = new Set(weakKeys.map(({ key }) => key));
  const totalMissCount = sumBy(weakKeys, ({ count }) => count);
  const rankedItems = items
    .map((item) => {
      const keys = listItemKeys(item);
      const share = keys.filter((key) => weakKeySet.has(key)).length / keys.length;
      return { item, keys, score: share + SHARE_JITTER * random() };
    })
    .sort((left, right) => right.score - left.score);

  const selectedItems = new Map<string, PracticeItem>();
  for (let pass = 0; pass < MAX_SESSION_ITEMS; pass++) {
    for (const { key: weakKey, count } of weakKeys) {
      if (pass >= (MAX_SESSION_ITEMS * count) / totalMissCount) continue;
      const match = rankedItems.find(
        ({ item, keys }) => keys.includes(weakKey) && !selectedItems.has(item.hanzi),
      );
      if (match) selectedItems.set(match.item.hanzi, match.item);
    }
  }
  return [...selectedItems.values()].slice(0, MAX_SESSION_ITEMS);
}
