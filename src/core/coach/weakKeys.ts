import { type KeyCount, rankKeys } from '../records/keyHistory';
import type { PracticeHistory } from '../records/practiceHistory';

const MAX_MISSED_KEYS = 10;
/** One miss among a key's last 20 attempts exceeds this. */
const MIN_WEAK_MISS_RATE = 0.035;

export interface MissedKey extends KeyCount {
  /** False once enough correct presses have followed its misses. */
  readonly isWeak: boolean;
}

/** Returns the most-missed keys, highest count first. */
export function listMissedKeys({ keys }: PracticeHistory): MissedKey[] {
  return rankKeys((key) => keys[key]?.missCount)
    .slice(0, MAX_MISSED_KEYS)
    .map(({ key, count }) => ({
      key,
      count,
      isWeak: (keys[key]?.recentMissRate ?? 0) >= MIN_WEAK_MISS_RATE,
    }));
}

export function listWeakKeys(history: PracticeHistory): MissedKey[] {
  return listMissedKeys(history).filter(({ isWeak }) => isWeak);
}
