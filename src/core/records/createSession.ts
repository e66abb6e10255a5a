import { isMiss, type Keystroke, type TypingState } from '../typing/typingEngine';
import { ZHUYIN_KEYS, type ZhuyinKey } from '../zhuyin/keys';
import { formatLocalDate } from './localDate';
import type { KeyMiss, KeyStatistics, Session } from './session';

/** A longer gap is a distraction rather than a search for the key. */
const MAX_KEY_LATENCY_MS = 10_000;

/**
 * Returns the time taken to find a key, or null if the keystroke does not measure that: a miss, a
 * correction, or a syllable's first key, whose time includes reading the character.
 */
function getKeyLatencyMs(keystroke: Keystroke, previous: Keystroke | undefined): number | null {
  if (!previous || keystroke.keyIndex === 0 || isMiss(keystroke) || isMiss(previous)) return null;
  const latencyMs = Math.round(keystroke.activeMs - previous.activeMs);
  return latencyMs <= MAX_KEY_LATENCY_MS ? latencyMs : null;
}

function computeKeyStatistics(key: ZhuyinKey, keystrokes: readonly Keystroke[]): KeyStatistics {
  const statistics = { key, attemptCount: 0, timedCount: 0, totalLatencyMs: 0 };
  keystrokes.forEach((keystroke, index) => {
    if (keystroke.expectedKey !== key) return;
    statistics.attemptCount += 1;
    const latencyMs = getKeyLatencyMs(keystroke, keystrokes[index - 1]);
    if (latencyMs === null) return;
    statistics.timedCount += 1;
    statistics.totalLatencyMs += latencyMs;
  });
  return statistics;
}

function listMisses({ targets, keystrokes }: TypingState): KeyMiss[] {
  const misses = keystrokes.filter(isMiss);
  return targets.flatMap(({ item }, itemIndex) =>
    misses
      .filter((keystroke) => keystroke.itemIndex === itemIndex)
      .map(({ syllableIndex, expectedKey, pressedKey, activeMs }) => ({
        itemId: item.id,
        syllableIndex,
        expectedKey,
        pressedKey,
        activeMs: Math.round(activeMs),
      })),
  );
}

export type SessionOrigin = Pick<Session, 'kind' | 'mode' | 'stageId' | 'roundIndex'>;

interface SessionDetails extends SessionOrigin {
  readonly id: string;
  readonly startedAt: Date;
  readonly endedAt: Date;
}

export function createSession(state: TypingState, details: SessionDetails): Session {
  return {
    ...details,
    startedAt: details.startedAt.toISOString(),
    endedAt: details.endedAt.toISOString(),
    localDate: formatLocalDate(details.endedAt),
    itemIds: state.targets.map((target) => target.item.id),
    keystrokeCount: state.keystrokes.length,
    activeMs: Math.round(state.timer.activeMs),
    characterCount: state.targets.reduce((count, target) => count + target.syllables.length, 0),
    keyStatistics: ZHUYIN_KEYS.map((key) => computeKeyStatistics(key, state.keystrokes)).filter(
      ({ attemptCount }) => attemptCount > 0,
    ),
    misses: listMisses(state),
  };
}
