import { ZHUYIN_KEYS, type ZhuyinKey } from '../zhuyin/keys';
import type { KeyMiss, KeyStatistics } from './session';

export type KeyCounts = Readonly<Partial<Record<ZhuyinKey, number>>>;

export interface KeyHistory {
  readonly missCount: number;
  /** A moving average, in which an attempt loses half of its weight after `HALF_LIFE_ATTEMPTS` more. */
  readonly recentMissRate: number;
  /** How often each other key was pressed instead. */
  readonly substitutions: KeyCounts;
}

const HALF_LIFE_ATTEMPTS = 5;

export const EMPTY_KEY_HISTORY: KeyHistory = { missCount: 0, recentMissRate: 0, substitutions: {} };

export function countKeys(keys: readonly ZhuyinKey[], initialCounts: KeyCounts = {}): KeyCounts {
  const counts = { ...initialCounts };
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export interface KeyCount {
  readonly key: ZhuyinKey;
  readonly count: number;
}

/** Returns the keys with a count above zero, highest first. */
export function rankKeys(getCount: (key: ZhuyinKey) => number | undefined): KeyCount[] {
  return ZHUYIN_KEYS.map((key) => ({ key, count: getCount(key) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

/** `misses` are the session's misses of this key. */
export function addKeyResults(
  history: KeyHistory,
  statistics: KeyStatistics,
  misses: readonly KeyMiss[],
): KeyHistory {
  const decay = 0.5 ** (statistics.attemptCount / HALF_LIFE_ATTEMPTS);
  const missRate = misses.length / statistics.attemptCount;
  const pressedKeys = misses.map((miss) => miss.pressedKey);
  return {
    missCount: history.missCount + misses.length,
    substitutions: countKeys(pressedKeys, history.substitutions),
    recentMissRate: decay * history.recentMissRate + (1 - decay) * missRate,
  };
}
