import { fireEvent, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createMemorySyncStore } from '../../dev/fakes/memoryStore';
import { computeSha256 } from '../../src/device/files/computeSha256';
import { files } from '../../src/device/files/files';
import { createKeyValueStore } from '../../src/device/storage/keyValueStore';
import { describeOnAndroid, pressAndroidBack } from '../support/androidBack';
import { seedLessonFolder } from '../support/items';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { createLearnerEntries, openLearnerStores } from '../support/stores';
import { createFakeReminders } from '../support/testServices';

// The adapters are real. expo-file-system runs on its own in-memory mock of its native module.
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) =>
    jest.requireActual('node:crypto').hash(algorithm, bytes, 'buffer'),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SOURCE_LEARNER = { completedStageCount: 2, seed: seedLessonFolder };
const SOURCE_COUNTS = { itemCount: 2, sessionCount: 2 };
const TARGET_LEARNER = { completedStageCount: 1 };
const TARGET_COUNTS = { itemCount: 0, sessionCount: 1 };

const pickedDirectory = new Directory(Paths.document, 'picked');
const pickDirectorySpy = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  pickedDirectory.create();
  pickDirectorySpy.mockResolvedValue(pickedDirectory);
  shareAsync.mockClear();
});

afterEach(() => pickedDirectory.delete());

async function openSettings(learner, overrides) {
  const entries = await createLearnerEntries(learner);
  const mmkv = createMemorySyncStore(entries);
  createMMKV.mockReturnValue(mmkv);
  const services = {
    keyValueStore: createKeyValueStore('test'),
    files,
    computeSha256,
    ...overrides,
  };
  const { readStores } = await renderApp({ entries, url: '/settings', services });

  async function readCountsAfterRestart() {
    const { words, sessions } = await readStores();
    return { itemCount: words.itemCount, sessionCount: sessions.history.totals.sessionCount };
  }
  return { mmkv, readCountsAfterRestart };
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function saveBackup() {
  await pressButton(/^Save a backup/);
  if (Platform.OS === 'ios') return getSharedFile().text();
  await pressButton('Save to a folder');
  return pickedDirectory.list()[0].text();
}

async function pickBackup(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: file.name }] });
  await pressButton('Restore a backup');
  await advanceTime();
}

async function pickSourceBackup(settings) {
  const { data } = await openLearnerStores({ ...SOURCE_LEARNER, settings });
  await pickBackup(await data.createBackupText(computeSha256));
}

/** Leaves the task that the button starts waiting for its first time slice. */
function pressWithoutWaiting(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test("a saved backup replaces another phone's data", async () => {
  await openSettings(SOURCE_LEARNER);
  const text = await saveBackup();
  screen.unmount();

  const { readCountsAfterRestart } = await openSettings(TARGET_LEARNER);
  await pickBackup(text);
  await pressButton('Replace everything');
  expect(await readCountsAfterRestart()).toEqual(SOURCE_COUNTS);
});

describe('saving a backup', () => {
  beforeEach(async () => {
    await openSettings(SOURCE_LEARNER);
    pressWithoutWaiting(/^Save a backup/);
  });

  test('shows progress at once', () => {
    expect(screen.getByRole('progressbar', { name: 'Preparing your backup…' })).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await pressButton('Cancel');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(screen.queryByText('Your file is ready')).toBeNull();
  });

  describeOnAndroid('on Android', () => {
    beforeEach(() => advanceTime());

    test('can share the file instead', async () => {
      await pressButton('Share');
      expect(JSON.parse(await getSharedFile().text()).items).toHaveLength(2);
    });

    test('offers the file again after the directory picker is closed', async () => {
      pickDirectorySpy.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
      await pressButton('Save to a folder');
      expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
    });

    test('reports a failed write and leaves no partial file', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('ENOSPC');
      });
      await pressButton('Save to a folder');
      expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
      expect(pickedDirectory.list()).toEqual([]);
    });
  });
});

describe('restoring a backup', () => {
  test('names the cause of a refusal in a dialog', async () => {
    await openSettings(TARGET_LEARNER);
    await pickBackup('{"app":"zhuyin-typing-tutor","formatVersion":99}');
    const dialog = within(screen.UNSAFE_getByType(Modal));
    expect(dialog.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  test('changes nothing if it is declined', async () => {
    const { readCountsAfterRestart } = await openSettings(TARGET_LEARNER);
    await pickSourceBackup();
    await pressButton('Cancel');
    expect(await readCountsAfterRestart()).toEqual(TARGET_COUNTS);
  });

  test('shows progress at once', async () => {
    await openSettings(TARGET_LEARNER);
    await pickSourceBackup();
    pressWithoutWaiting('Replace everything');
    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  });

  test('changes nothing if it is cancelled while it runs', async () => {
    const { readCountsAfterRestart } = await openSettings(TARGET_LEARNER);
    await pickSourceBackup();
    pressWithoutWaiting('Replace everything');
    await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Cancel'));
    expect(await readCountsAfterRestart()).toEqual(TARGET_COUNTS);
  });

  test('changes nothing, and says why, if MMKV fills up halfway', async () => {
    const { mmkv, readCountsAfterRestart } = await openSettings(TARGET_LEARNER);
    await pickSourceBackup();
    const { set } = mmkv;
    mmkv.set = (key, value) => {
      if (key.startsWith('session:')) throw new Error(`Failed to set value for key "${key}"`);
      set(key, value);
    };
    await pressButton('Replace everything');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(await readCountsAfterRestart()).toEqual(TARGET_COUNTS);
  });

  test('reschedules the reminder', async () => {
    const reminders = createFakeReminders(true);
    await openSettings(TARGET_LEARNER, { reminders });
    await pickSourceBackup({ reminderOn: true, reminderTime: '07:30' });
    await pressButton('Replace everything');
    expect(reminders.scheduledReminder).toMatchObject({ hour: 7, minute: 30 });
  });

  test('shows that the reminder was refused beside its own result', async () => {
    await openSettings(TARGET_LEARNER, { reminders: createFakeReminders(false) });
    await pickSourceBackup({ reminderOn: true });
    await pressButton('Replace everything');
    await advanceTime(3000);
    expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
    expect(screen.getByText(/^Notifications are/)).toBeOnTheScreen();
  });
});
