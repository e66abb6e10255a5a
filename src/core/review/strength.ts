import type { PracticeHistory } from '../records/practiceHistory';

/** In rising order. An item is "seen" from its first session until it is recalled. */
export const STRENGTHS = ['new', 'seen', 'learning', 'familiar', 'strong'] as const;
export type Strength = (typeof STRENGTHS)[number];

const MIN_FAMILIAR_STABILITY = 7;
const MIN_STRONG_STABILITY = 30;

export function getStrength(history: PracticeHistory, itemId: string): Strength {
  const memory = history.memoriesByItemId[itemId];
  if (!memory?.isRecalled) return itemId in history.lastSessionNumberByItemId ? 'seen' : 'new';
  if (memory.stability >= MIN_STRONG_STABILITY) return 'strong';
  return memory.stability >= MIN_FAMILIAR_STABILITY ? 'familiar' : 'learning';
}

export function countSeenItems(history: PracticeHistory, items: readonly { id: string }[]): number {
  return items.filter(({ id }) => id in history.lastSessionNumberByItemId).length;
}
