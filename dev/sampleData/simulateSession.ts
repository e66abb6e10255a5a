import { v4 as createUuidV4 } from 'uuid';

import { STAGES } from '../../src/core/course/course';
import { ENGLISH_MEANINGS } from '../../src/core/meanings/en/meanings';
import { listRecalls } from '../../src/core/practice/grading';
import { PRACTICE_MODES } from '../../src/core/practice/practiceModes';
import { showNextItem, startPractice, typeKey } from '../../src/core/practice/practiceState';
import { createSession, type SessionOrigin } from '../../src/core/records/createSession';
import type { Session } from '../../src/core/records/session';
import type { Strength } from '../../src/core/review/strength';
import { getExpectedKey } from '../../src/core/typing/typingEngine';
import { createTypingTarget, type PracticeItem } from '../../src/core/typing/typingTarget';
import type { ZhuyinKey } from '../../src/core/zhuyin/keys';
import { DEFAULT_SETTINGS } from '../../src/storage/schemas/settings';
import type { Random } from './random';

export interface SimulatedLearner {
  readonly random: Random;
  /** Returns the key that the learner presses first when `expectedKey` is expected. */
  readonly chooseKey: (expectedKey: ZhuyinKey, itemIndex: number) => ZhuyinKey;
  readonly getLatencyMs: (expectedKey: ZhuyinKey) => number;
}

export interface SessionPlan {
  readonly origin: SessionOrigin;
  readonly items: readonly PracticeItem[];
  /** The default treats every item as seen. */
  readonly getStrength?: (itemId: string) => Strength;
}

/** Every round of the path, in order. */
export const PATH_PLANS: readonly SessionPlan[] = STAGES.flatMap((stage) =>
  stage.rounds.map(({ items }, roundIndex) => ({
    origin: { kind: 'stage', mode: 'typing', stageId: stage.id, roundIndex },
    items,
  })),
);

const DEVICE = { arrangement: 'iphone', isHardware: false } as const;

function createSeededUuid(random: Random): string {
  return createUuidV4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
}

/** Runs the real typing engine. The learner corrects each miss with the next keystroke. */
export function simulateSession(
  { origin, items, getStrength = () => 'seen' }: SessionPlan,
  learner: SimulatedLearner,
  endedAt: Date,
): Session {
  const { getCues } = PRACTICE_MODES[origin.mode];
  const exercises = items.map((item) => ({
    ...createTypingTarget(item),
    cues: getCues(item, {
      settings: DEFAULT_SETTINGS,
      meanings: ENGLISH_MEANINGS,
      strength: getStrength(item.id),
    }),
  }));
  let nowMs = 0;
  let state = startPractice(origin.mode, exercises, nowMs);
  let isCorrection = false;
  for (let key = getExpectedKey(state.typing); key; key = getExpectedKey(state.typing)) {
    nowMs += learner.getLatencyMs(key);
    const pressedKey: ZhuyinKey = isCorrection
      ? key
      : learner.chooseKey(key, state.typing.itemIndex);
    const result = typeKey(state, pressedKey, DEVICE, nowMs);
    isCorrection = result.outcome.type === 'miss';
    state = showNextItem(result.state, nowMs);
  }
  const startedAt = new Date(endedAt.getTime() - nowMs);
  const id = createSeededUuid(learner.random);
  return createSession(state.typing, {
    ...origin,
    id,
    startedAt,
    endedAt,
    recalls: listRecalls(state),
  });
}
