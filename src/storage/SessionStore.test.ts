import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { seedSampleSessions } from '../../dev/sampleData/sampleSessions';
import { createRoundSession } from '../../test/support/sessions';
import { createLearnerEntries, openTestStores } from '../../test/support/stores';
import { CHECKPOINT_INTERVAL } from './SessionStore';

const CHECKPOINT_KEY = 'checkpoint:history';

const readHistory = async (entries) =>
  (await openTestStores(createMemoryStore(entries))).sessions.history;

function replayWithoutCheckpoint(entries) {
  return readHistory(new Map([...entries].filter(([key]) => key !== CHECKPOINT_KEY)));
}

/** Returns a store with a checkpoint and one later session. */
async function createCheckpointedEntries() {
  const entries = await createLearnerEntries({
    seed: (stores) => seedSampleSessions(stores, CHECKPOINT_INTERVAL),
  });
  const { sessions } = await openTestStores(createMemoryStore(entries));
  await sessions.saveSession(createRoundSession(1));
  return entries;
}

test('a load that replays CHECKPOINT_INTERVAL sessions writes a checkpoint', async () => {
  expect((await createCheckpointedEntries()).has(CHECKPOINT_KEY)).toBe(true);
});

test('loading from a checkpoint equals replaying the whole log', async () => {
  const entries = await createCheckpointedEntries();
  expect(await readHistory(entries)).toEqual(await replayWithoutCheckpoint(entries));
});

test('a checkpoint is ignored after a session before it is removed', async () => {
  const entries = await createCheckpointedEntries();
  entries.delete([...entries.keys()].find((key) => key.startsWith('session:')));
  expect(await readHistory(entries)).toEqual(await replayWithoutCheckpoint(entries));
});

test('an unreadable checkpoint is rebuilt and not reported', async () => {
  const entries = (await createCheckpointedEntries()).set(CHECKPOINT_KEY, '{');
  const { sessions, data } = await openTestStores(createMemoryStore(entries));
  expect(sessions.history.totals.sessionCount).toBe(CHECKPOINT_INTERVAL + 1);
  expect(data.quarantinedRecords).toEqual([]);
});

test('sessions replay in the order of saving after the clock is set back', async () => {
  const entries = await createLearnerEntries({
    async seed({ sessions }) {
      await sessions.saveSession(createRoundSession(1, 0, { substitutions: { ㄅ: 'ㄆ' } }));
      await sessions.saveSession(createRoundSession(1, 0, { endedAt: new Date('2001-01-01') }));
    },
  });
  expect((await readHistory(entries)).mistakesByItemId).toEqual({});
});

test('saving a session twice counts it once', async () => {
  const { sessions } = await openTestStores();
  const session = createRoundSession(1);
  await Promise.all([sessions.saveSession(session), sessions.saveSession(session)]);
  expect(sessions.history.totals.sessionCount).toBe(1);
});
