import { subHours } from 'date-fns/subHours';

import { MAX_SESSION_ITEMS } from '../../src/core/records/session';
import type { ZhuyinKey } from '../../src/core/zhuyin/keys';
import type { Stores } from '../../src/storage/stores';
import { createSeededRandom, pickRandom, type Random } from './random';
import {
  PATH_PLANS,
  type SessionPlan,
  type SimulatedLearner,
  simulateSession,
} from './simulateSession';

// prettier-ignore
const CONFUSED_KEYS: Partial<Record<ZhuyinKey, ZhuyinKey>> = {
  ㄥ: 'ㄣ', ㄣ: 'ㄥ', ˇ: 'ˊ', ㄓ: 'ㄗ', ㄩ: 'ㄨ', ㄝ: 'ㄜ', ㄕ: 'ㄙ', ㄆ: 'ㄅ', ㄤ: 'ㄢ', ㄡ: 'ㄛ',
};
const HOURS_BETWEEN_SESSIONS = 9;

/** `skill` runs from 0, at the first session, to 1. Earlier keys of the table are missed more. */
function createLearner(skill: number, random: Random): SimulatedLearner {
  function getMissRate(key: ZhuyinKey): number {
    return (1 - 0.6 * skill) / (2 + Object.keys(CONFUSED_KEYS).indexOf(key));
  }
  return {
    random,
    chooseKey: (key) => (random() < getMissRate(key) ? (CONFUSED_KEYS[key] ?? key) : key),
    getLatencyMs: () => (1600 - 900 * skill) * (0.5 + random()),
  };
}

/** Returns a review of a run of the learner's own items, or a replay if there are none. */
function createLaterPlan({ words }: Stores, random: Random): SessionPlan {
  if (words.itemCount === 0) return pickRandom(PATH_PLANS, random);
  const startIndex = Math.floor(random() * Math.max(0, words.itemCount - MAX_SESSION_ITEMS));
  return {
    origin: { kind: 'today', mode: 'recall', stageId: null, roundIndex: null },
    items: words.items.slice(startIndex, startIndex + MAX_SESSION_ITEMS),
  };
}

/** Saves the sessions of a learner who finishes the path and goes on practising until today. */
export async function seedSampleSessions(stores: Stores, sessionCount: number): Promise<void> {
  const random = createSeededRandom(1);
  await stores.settings.updateSettings({ introDone: true });
  for (let index = 0; index < sessionCount; index++) {
    const plan = PATH_PLANS[index] ?? createLaterPlan(stores, random);
    const endedAt = subHours(new Date(), (sessionCount - 1 - index) * HOURS_BETWEEN_SESSIONS);
    const learner = createLearner(index / sessionCount, random);
    await stores.sessions.saveSession(simulateSession(plan, learner, endedAt));
  }
}
