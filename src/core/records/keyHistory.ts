import { ZHUYIN_KEYS, type ZhuyinKey } from '../zhuyin/keys';
import type { KeyMiss, KeyStatistics } from './session';

export type KeyCounts = Readonly<Partial<Record<ZhuyinKey, number>>>;

/** Sums in which a result loses half of its weight after `HALF_LIFE_ATTEMPTS` later attempts. */
export interface RecentKeyResults {
  readonly attemptCount: number;
  readonly missCount: number;
  readonly timedCount: number;
  readonly totalLatencyMs: number;
}

export interface KeyHistory {
  readonly attemptCount: number;
  readonly missCount: number;
  /** How often each other key was pressed instead. */
  readonly substitutions: KeyCounts;
  readonly recent: RecentKeyResults;
}

const HALF_LIFE_ATTEMPTS = 20;

export const EMPTY_KEY_HISTORY: KeyHistory = {
  attemptCount: 0,
  missCount: 0,
  substitutions: {},
  recent: { attemptCount: 0, missCount: 0, timedCount: 0, totalLatencyMs: 0 },
};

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
  const { recent } = history;
  const decay = 0.5 ** (statistics.attemptCount / HALF_LIFE_ATTEMPTS);
  const pressedKeys = misses.map((miss) => miss.pressedKey);
  return {
    attemptCount: history.attemptCount + statistics.attemptCount,
    missCount: history.missCount + misses.length,
    substitutions: countKeys(pressedKeys, history.substitutions),
    recent: {
      attemptCount: recent.attemptCount * decay + statistics.attemptCount,
      missCount: recent.missCount * decay + misses.length,
      timedCount: recent.timedCount * decay + statistics.timedCount,
      totalLatencyMs: recent.totalLatencyMs * decay + statistics.totalLatencyMs,
    },
  };
}
