import { sumBy } from 'es-toolkit/math/sumBy';

import { COURSE_ITEMS, listIntroducedKeys } from '../course/course';
import { MAX_SESSION_ITEMS } from '../records/session';
import type { StageProgress } from '../records/stageProgress';
import { listItemKeys, type PracticeItem } from '../typing/typingTarget';
import type { MissedKey } from './weakKeys';

/** Each item's share is raised by a random fraction of up to this, so that drills vary. */
const SHARE_JITTER = 0.3;

/** Returns the course items whose keys were all introduced in completed stages. */
export function listTaughtItems(stages: readonly StageProgress[]): PracticeItem[] {
  const taughtKeys = new Set(
    stages.flatMap(({ stage, state }) => (state === 'completed' ? listIntroducedKeys(stage) : [])),
  );
  return COURSE_ITEMS.filter((item) => listItemKeys(item).every((key) => taughtKeys.has(key)));
}

/**
 * Picks the items in which `weakKeys` have the largest share of the keystrokes. Selection is
 * round-robin over the keys, and a key with a higher miss rate gets more items.
 */
export function selectDrillItems(
  items: readonly PracticeItem[],
  weakKeys: readonly MissedKey[],
  random: () => number,
): PracticeItem[] {
  const totalMissRate = sumBy(weakKeys, ({ recentMissRate }) => recentMissRate);
  const weights = new Map(
    weakKeys.map(({ key, recentMissRate }) => [key, recentMissRate / totalMissRate]),
  );
  const rankedItems = items
    .map((item) => {
      const keys = listItemKeys(item);
      const share = sumBy(keys, (key) => weights.get(key) ?? 0) / keys.length;
      return { item, keys, score: share * (1 + SHARE_JITTER * random()) };
    })
    .sort((left, right) => right.score - left.score);

  const selectedItems = new Map<string, PracticeItem>();
  for (let pass = 0; pass < MAX_SESSION_ITEMS; pass++) {
    for (const [weakKey, weight] of weights) {
      if (pass >= MAX_SESSION_ITEMS * weight) continue;
      const match = rankedItems.find(
        ({ item, keys }) => keys.includes(weakKey) && !selectedItems.has(item.hanzi),
      );
      if (match) selectedItems.set(match.item.hanzi, match.item);
    }
  }
  return [...selectedItems.values()].slice(0, MAX_SESSION_ITEMS);
}
