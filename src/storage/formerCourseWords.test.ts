import { createItemSession } from '../../test/support/sessions';
import { openLearnerStores } from '../../test/support/stores';
import { listStageProgress } from '../core/records/stageProgress';
import { listMistakes } from './queries';

/** Format 1 sessions store this pack word as an item of stage 6. */
const FORMER_COURSE_WORD = { id: 'word-typhoon', hanzi: '颱風', zhuyin: ['ㄊㄞˊ', 'ㄈㄥ'] };

test('a mistake in a former course word stays listed', async () => {
  const session = createItemSession([FORMER_COURSE_WORD], { substitutions: { ㄥ: 'ㄣ' } });
  const stores = await openLearnerStores({ seed: ({ sessions }) => sessions.saveSession(session) });

  expect(listMistakes(stores)).toMatchObject([{ item: FORMER_COURSE_WORD }]);
});

test('a stage that was completed with former course words stays completed', async () => {
  const { sessions } = await openLearnerStores();
  for (const roundIndex of [0, 1, 2, 3, 4]) {
    const session = createItemSession([FORMER_COURSE_WORD]);
    await sessions.saveSession({ ...session, kind: 'stage', stageId: 6, roundIndex });
  }

  expect(listStageProgress(sessions.history)[5].state).toBe('completed');
});
