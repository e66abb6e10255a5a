import { type KeyCount, rankKeys } from '../records/keyHistory';
import type { PracticeHistory } from '../records/practiceHistory';

const MAX_MISSED_KEYS = 10;
/** A session with one miss in up to 20 attempts at a key exceeds this. */
const MIN_WEAK_MISS_RATE = 0.045;

export interface MissedKey extends KeyCount {
  readonly recentMissRate: number;
  /** False once enough correct presses have followed its misses. */
  readonly isWeak: boolean;
}

/** Returns the most-missed keys, highest count first. */
export function listMissedKeys({ keys }: PracticeHistory): MissedKey[] {
  return rankKeys((key) => keys[key]?.missCount)
    .slice(0, MAX_MISSED_KEYS)
    .map(({ key, count }) => {
      const recentMissRate = keys[key]?.recentMissRate ?? 0;
      return { key, count, recentMissRate, isWeak: recentMissRate >= MIN_WEAK_MISS_RATE };
    });
}

export function listWeakKeys(history: PracticeHistory): MissedKey[] {
  return listMissedKeys(history).filter(({ isWeak }) => isWeak);
}
