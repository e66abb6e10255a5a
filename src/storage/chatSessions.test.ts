import { createFinishedChat, createItemSession } from '../../test/support/sessions';
import { openLearnerStores } from '../../test/support/stores';
import { computeSha256 } from '../../tools/computeSha256';
import { EMPTY_HISTORY } from '../core/records/practiceHistory';
import { parseBackupFile } from './backup/parseBackupFile';

function openStoresWithSession(session) {
  return openLearnerStores({ seed: ({ sessions }) => sessions.saveSession(session) });
}

test('a backup restores a finished chat', async () => {
  const source = await openStoresWithSession(createFinishedChat('dinner'));
  const target = await openLearnerStores();
  const backupBytes = new TextEncoder().encode(await source.data.createBackupText(computeSha256));
  await target.data.restoreBackup(await parseBackupFile(backupBytes, computeSha256));
  expect(target.sessions.history.bestResultsByChatId).toEqual({
    dinner: { replyCount: 1, firstTryCount: 1 },
  });
});

test('reset clears a finished chat', async () => {
  const { data, sessions } = await openStoresWithSession(createFinishedChat('dinner'));
  await data.resetProgress();
  expect(sessions.history).toEqual(EMPTY_HISTORY);
});

test('a stored session of the mode "choosing" is still counted', async () => {
  const session = { ...createItemSession(['word-hello']), mode: 'choosing' };
  const { sessions } = await openStoresWithSession(session);
  expect(sessions.history.totals).toMatchObject({ sessionCount: 1, keystrokeCount: 6 });
});
