import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '../../dev/sampleData/random';
import { PATH_PLANS, simulateSession } from '../../dev/sampleData/simulateSession';
import { createChatSession } from '../../src/core/chat/createChatSession';
import { findCourseItem } from '../../src/core/course/course';

const random = createSeededRandom(1);

/** `substitutions` maps an expected key to the wrong key that the learner always presses first. */
function createLearner(substitutions) {
  return { random, chooseKey: (key) => substitutions[key] ?? key, getLatencyMs: () => 500 };
}

export function createRoundSession(
  stageId,
  roundIndex = 0,
  { substitutions = {}, endedAt = new Date() } = {},
) {
  const plan = PATH_PLANS.find(
    ({ origin }) => origin.stageId === stageId && origin.roundIndex === roundIndex,
  );
  return simulateSession(plan, createLearner(substitutions), endedAt);
}

/** Each of `items` is an item, or the id of a course item. */
export function createItemSession(items, { substitutions = {}, endedAt = new Date() } = {}) {
  const plan = {
    origin: { kind: 'custom', mode: 'typing', stageId: null, roundIndex: null },
    items: items.map((item) => findCourseItem(item) ?? item),
  };
  return simulateSession(plan, createLearner(substitutions), endedAt);
}

/** Returns an error-free session for every round of stages 1 to `lastStageId`. */
export function createPathSessions(lastStageId) {
  return PATH_PLANS.filter(({ origin }) => origin.stageId <= lastStageId).map(({ origin }) =>
    createRoundSession(origin.stageId, origin.roundIndex),
  );
}

/** Returns a one-minute chat with one attempt for each of `verdicts`. */
export function createFinishedChat(chatId, { verdicts = ['accepted'], endedAt = new Date() } = {}) {
  const exchanges = verdicts.map((verdict) => ({ attempts: [{ verdict, wrongPicks: [] }] }));
  const details = { id: randomUUID(), chatId, activeMs: 60_000, startedAt: endedAt, endedAt };
  return createChatSession(exchanges, details);
}

export function getTestDate(day) {
  return new Date(2027, 0, 1 + day, 20);
}

/** Returns a Today session on `getTestDate(day)`. `gradesByItemId` gives its items. */
export function createRecallSession(gradesByItemId, day) {
  return {
    ...createItemSession(['symbol-b'], { endedAt: getTestDate(day) }),
    kind: 'today',
    mode: 'recall',
    itemIds: Object.keys(gradesByItemId),
    recalls: Object.entries(gradesByItemId).map(([itemId, grade]) => ({ itemId, grade })),
  };
}
