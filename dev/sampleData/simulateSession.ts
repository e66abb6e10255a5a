import { v4 as createUuidV4 } from 'uuid';

import { STAGES } from '../../src/core/course/course';
import { createSession, type SessionOrigin } from '../../src/core/records/createSession';
import type { Session } from '../../src/core/records/session';
import { getExpectedKey, pressKey, startTyping } from '../../src/core/typing/typingEngine';
import { createTypingTarget, type PracticeItem } from '../../src/core/typing/typingTarget';
import type { ZhuyinKey } from '../../src/core/zhuyin/keys';
import type { Random } from './random';

export interface SimulatedLearner {
  readonly random: Random;
  /** Returns the key that the learner presses first when `expectedKey` is expected. */
  readonly chooseKey: (expectedKey: ZhuyinKey) => ZhuyinKey;
  readonly getLatencyMs: (expectedKey: ZhuyinKey) => number;
}

export interface SessionPlan {
  readonly origin: SessionOrigin;
  readonly items: readonly PracticeItem[];
}

/** Every round of the path, in order. */
export const PATH_PLANS: readonly SessionPlan[] = STAGES.flatMap((stage) =>
  stage.rounds.map(({ items }, roundIndex) => ({
    origin: { kind: 'stage', mode: 'typing', stageId: stage.id, roundIndex },
    items,
  })),
);

function createSeededUuid(random: Random): string {
  return createUuidV4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
}

/** Runs the real typing engine. The learner corrects each miss with the next keystroke. */
export function simulateSession(
  { origin, items }: SessionPlan,
  learner: SimulatedLearner,
  endedAt: Date,
): Session {
  let nowMs = 0;
  let state = startTyping(items.map(createTypingTarget), nowMs);
  for (let key = getExpectedKey(state); key !== undefined; key = getExpectedKey(state)) {
    nowMs += learner.getLatencyMs(key);
    const lastKeystroke = state.keystrokes.at(-1);
    const isCorrection = lastKeystroke?.pressedKey !== lastKeystroke?.expectedKey;
    state = pressKey(state, isCorrection ? key : learner.chooseKey(key), nowMs).state;
  }
  const startedAt = new Date(endedAt.getTime() - nowMs);
  const id = createSeededUuid(learner.random);
  return createSession(state, { ...origin, id, startedAt, endedAt });
}
