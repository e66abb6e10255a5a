import fc from 'fast-check';

import { createSeededRandom } from '../../../dev/sampleData/random';
import { PATH_PLANS, simulateSession } from '../../../dev/sampleData/simulateSession';
import { createPathSessions, createRoundSession } from '../../../test/support/sessions';
import { COURSE_ITEMS } from '../course/course';
import { addSessions, EMPTY_HISTORY } from '../records/practiceHistory';
import { listStageProgress } from '../records/stageProgress';
import { listItemKeys } from '../typing/typingTarget';
import { ZHUYIN_KEYS } from '../zhuyin/keys';
import { listTaughtItems, selectDrillItems } from './weakKeyDrill';
import { listWeakKeys } from './weakKeys';

const DRILL_ORIGIN = { kind: 'weakKeys', mode: 'typing', stageId: null, roundIndex: null };

/** Misses a weak key half of the time and any other key 2% of the time. */
function createLearner(random, { weakKeys, correctedKey }) {
  return {
    random,
    chooseKey(key) {
      if (key === correctedKey) return key;
      const wrongKey = key === 'ㄅ' ? 'ㄆ' : 'ㄅ';
      return random() < (weakKeys.includes(key) ? 0.5 : 0.02) ? wrongKey : key;
    },
    getLatencyMs: () => 600,
  };
}

function simulatePath(learner) {
  return addSessions(
    EMPTY_HISTORY,
    PATH_PLANS.map((plan) => simulateSession(plan, learner, new Date())),
  );
}

function findWeakKeys(history) {
  return listWeakKeys(history).map(({ key }) => key);
}

function selectDrill(history, random) {
  return selectDrillItems(COURSE_ITEMS, listWeakKeys(history), random);
}

function getKeystrokeShare(items, keys) {
  const allKeys = items.flatMap(listItemKeys);
  return allKeys.filter((key) => keys.includes(key)).length / allKeys.length;
}

function checkLearners(checkLearner) {
  const arbitraryWeakKeys = fc.shuffledSubarray([...ZHUYIN_KEYS], { minLength: 3, maxLength: 3 });
  const property = fc.property(arbitraryWeakKeys, fc.nat(1_000_000), (weakKeys, seed) => {
    const random = createSeededRandom(seed);
    checkLearner({ weakKeys, random, history: simulatePath(createLearner(random, { weakKeys })) });
  });
  fc.assert(property, { numRuns: 50, endOnFailure: true });
}

test('three weak keys get at least twice the share of keystrokes of a random pick', () => {
  checkLearners(({ weakKeys, history, random }) => {
    const randomPickShare = getKeystrokeShare(COURSE_ITEMS, weakKeys);
    const drillShare = getKeystrokeShare(selectDrill(history, random), weakKeys);
    expect(drillShare).toBeGreaterThanOrEqual(2 * randomPickShare);
  });
});

test('a key that is no longer missed drops out within six drills', () => {
  checkLearners(({ weakKeys: [correctedKey, ...weakKeys], history: initialHistory, random }) => {
    const learner = createLearner(random, { weakKeys, correctedKey });
    let history = initialHistory;
    for (let count = 0; count < 6 && findWeakKeys(history).includes(correctedKey); count++) {
      const plan = { origin: DRILL_ORIGIN, items: selectDrill(history, random) };
      history = addSessions(history, [simulateSession(plan, learner, new Date())]);
    }
    expect(findWeakKeys(history)).not.toContain(correctedKey);
  });
});

test('after one session, the weak keys are its missed keys', () => {
  const session = createRoundSession(1, 0, {
    substitutions: { ㄈ: 'ㄇ', ㄛ: 'ㄜ', ˇ: 'ˊ', '˙': ' ' },
  });
  expect(new Set(findWeakKeys(addSessions(EMPTY_HISTORY, [session])))).toEqual(new Set('ㄈㄛˇ˙'));
});

test('after the first lesson, the pool has only its keys', () => {
  const stages = listStageProgress(addSessions(EMPTY_HISTORY, createPathSessions(1)));
  expect(new Set(listTaughtItems(stages).flatMap(listItemKeys))).toEqual(
    new Set('ㄅㄆㄇㄈㄚㄛㄜ ˊˇˋ˙'),
  );
});

test('a drill has at most 24 items', () => {
  const weakKeys = [...'ㄧㄨㄢˋˇ'].map((key) => ({ key, recentMissRate: 0.3 }));
  expect(selectDrillItems(COURSE_ITEMS, weakKeys, Math.random)).toHaveLength(24);
});
