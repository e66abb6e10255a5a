import type { RecentKeyResults } from '../records/keyHistory';
import type { PracticeHistory } from '../records/practiceHistory';
import { ZHUYIN_KEYS, type ZhuyinKey } from '../zhuyin/keys';

const MAX_WEAK_KEYS = 5;
/** A key is weak above this share of recent misses. */
const MISS_RATE_THRESHOLD = 0.12;
/** Error-free attempts that are added to each key, so that a single miss does not make it weak. */
const PRIOR_ATTEMPT_COUNT = 7;
/** A key is weak above this multiple of the learner's median latency. */
const LATENCY_RATIO_THRESHOLD = 1.6;
const MIN_TIMED_COUNT = 4;

function getMeanLatencyMs({ timedCount, totalLatencyMs }: RecentKeyResults): number | undefined {
  return timedCount >= MIN_TIMED_COUNT ? totalLatencyMs / timedCount : undefined;
}

/** A score above 1 means that the key is past one of the two thresholds. */
function getWeaknessScore(recent: RecentKeyResults, medianLatencyMs: number): number {
  const missRate = recent.missCount / (recent.attemptCount + PRIOR_ATTEMPT_COUNT);
  const latencyRatio = medianLatencyMs > 0 ? (getMeanLatencyMs(recent) ?? 0) / medianLatencyMs : 0;
  return Math.max(missRate / MISS_RATE_THRESHOLD, latencyRatio / LATENCY_RATIO_THRESHOLD);
}

/** Returns the keys that the learner has recently missed often or found slowly, weakest first. */
export function findWeakKeys(history: PracticeHistory): ZhuyinKey[] {
  const latenciesMs = Object.values(history.keys)
    .flatMap(({ recent }) => getMeanLatencyMs(recent) ?? [])
    .sort((left, right) => left - right);
  const medianLatencyMs = latenciesMs[Math.floor(latenciesMs.length / 2)] ?? 0;

  return ZHUYIN_KEYS.map((key) => {
    const recent = history.keys[key]?.recent;
    return { key, score: recent ? getWeaknessScore(recent, medianLatencyMs) : 0 };
  })
    .filter(({ score }) => score > 1)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_WEAK_KEYS)
    .map(({ key }) => key);
}
