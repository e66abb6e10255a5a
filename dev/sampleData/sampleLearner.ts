import { subHours } from 'date-fns/subHours';

import type { ZhuyinKey } from '../../src/core/zhuyin/keys';
import type { Stores } from '../../src/storage/stores';
import { createSeededRandom, type Random } from './random';
import { PATH_PLANS, type SimulatedLearner, simulateSession } from './simulateSession';

// prettier-ignore
const CONFUSED_KEYS: Partial<Record<ZhuyinKey, ZhuyinKey>> = {
  ㄥ: 'ㄣ', ㄣ: 'ㄥ', ˇ: 'ˊ', ㄓ: 'ㄗ', ㄩ: 'ㄨ', ㄝ: 'ㄜ', ㄕ: 'ㄙ', ㄆ: 'ㄅ', ㄤ: 'ㄢ', ㄡ: 'ㄛ',
};
const HOURS_BETWEEN_SESSIONS = 9;

/** `skill` runs from 0, at the first session, to 1. */
function createLearner(skill: number, random: Random): SimulatedLearner {
  return {
    random,
    chooseKey: (key) => (random() < 0.6 - 0.45 * skill ? (CONFUSED_KEYS[key] ?? key) : key),
    getLatencyMs: () => (1600 - 900 * skill) * (0.5 + random()),
  };
}

/** Fills empty stores with a learner who has finished the path and goes on replaying it. */
export async function seedSampleLearner(stores: Stores, sessionCount: number): Promise<void> {
  const random = createSeededRandom(1);
  await stores.settings.updateSettings({ introDone: true });
  for (let index = 0; index < sessionCount; index++) {
    const plan = PATH_PLANS[index % PATH_PLANS.length];
    if (!plan) continue;
    const endedAt = subHours(new Date(), (sessionCount - 1 - index) * HOURS_BETWEEN_SESSIONS);
    const learner = createLearner(index / sessionCount, random);
    await stores.sessions.saveSession(simulateSession(plan, learner, endedAt));
  }
}
