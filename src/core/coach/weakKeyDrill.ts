import { COURSE_ITEMS, listIntroducedKeys } from '../course/course';
import { MAX_SESSION_ITEMS } from '../records/session';
import type { StageProgress } from '../records/stageProgress';
import { listItemKeys, type PracticeItem } from '../typing/typingTarget';
import type { ZhuyinKey } from '../zhuyin/keys';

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
 * round-robin over the keys, so that a rare key gets as many items as a common one.
 */
export function selectDrillItems(
  items: readonly PracticeItem[],
  weakKeys: readonly ZhuyinKey[],
  random: () => number,
): PracticeItem[] {
  if (weakKeys.length === 0) return [];
  const rankedItems = items
    .map((item) => {
      const keys = listItemKeys(item);
      const share = keys.filter((key) => weakKeys.includes(key)).length / keys.length;
      return { item, keys, score: share + SHARE_JITTER * random() };
    })
    .sort((left, right) => right.score - left.score);

  const selectedItems = new Map<string, PracticeItem>();
  for (let pass = 0; pass < MAX_SESSION_ITEMS / weakKeys.length; pass++) {
    for (const weakKey of weakKeys) {
      const match = rankedItems.find(
        ({ item, keys }) => keys.includes(weakKey) && !selectedItems.has(item.hanzi),
      );
      if (match) selectedItems.set(match.item.hanzi, match.item);
    }
  }
  return [...selectedItems.values()].slice(0, MAX_SESSION_ITEMS);
}
