import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { generateItems } from '../../dev/sampleData/sampleWords';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { describeOnAndroid, pressAndroidBack } from '../support/androidBack';
import { HELLO, seedLessonFolder } from '../support/items';
import {
  advanceTime,
  enterText,
  mockFullStorage,
  pressButton,
  pressControl,
  renderAppForLearner,
  typeKeys,
  waitForNextItem,
} from '../support/renderApp';
import { createItemSession } from '../support/sessions';
import { createFakeSpeech } from '../support/testServices';

async function openLessonFolder(seed = seedLessonFolder) {
  const app = await renderAppForLearner({ url: '/words', seed });
  await pressButton('Lesson 1, 2 items');
  return { ...app, readWords: async () => (await app.readStores()).words };
}

async function moveAllToUnsorted() {
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Move');
  await pressControl('radio', 'Unsorted');
}

test('the empty state invites the first word', async () => {
  await renderAppForLearner({ url: '/words' });
  expect(screen.getByText('Add your first word')).toBeOnTheScreen();
});

describe('folders', () => {
  async function createFolder(name) {
    await renderAppForLearner({ url: '/words' });
    await pressButton('New folder');
    await enterText('Folder name', name);
    await pressButton('Create');
  }

  test("a new folder's name stays text", async () => {
    await createFolder('$t(common.back) <b>');
    expect(screen.getByRole('button', { name: '$t(common.back) <b>, 0 items' })).toBeOnTheScreen();
  });

  test.each([
    [' ', 'Enter a name.'],
    ['unsorted', 'There is already a folder with this name.'],
    ['x'.repeat(41), 'A name can be at most 40 characters long.'],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await createFolder(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a folder can be renamed', async () => {
    const { readWords } = await openLessonFolder();
    await pressButton('Rename folder');
    await enterText('Folder name', 'Drinks');
    await pressButton('Save');
    expect((await readWords()).folders).toMatchObject([{ name: 'Drinks' }]);
  });

  test('deleting a folder with its items can be undone', async () => {
    const { readWords } = await openLessonFolder();
    await pressButton('Delete folder');
    await pressButton('Delete the items too');
    expect((await readWords()).items).toEqual([]);
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Lesson 1, 2 items' })).toBeOnTheScreen();
  });
});

describe('items', () => {
  test('an edit shows in the list', async () => {
    await openLessonFolder();
    await pressButton(/green tea/);
    await enterText('Chinese', '紅茶');
    await enterText('Meaning', 'black tea');
    await pressButton('Save');
    expect(screen.getAllByTestId('item-row')[1]).toHaveTextContent(/^紅ㄏㄨㄥˊ茶ㄔㄚˊblack tea/);
  });

  test('a saved edit is not announced as a duplicate of itself', async () => {
    await openLessonFolder();
    await pressButton(/green tea/);
    await enterText('Chinese', '紅茶');
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressButton('Save');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'This is already in Lesson 1.',
    );
  });

  test('several can be moved at once', async () => {
    await openLessonFolder();
    await moveAllToUnsorted();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Unsorted, 2 items' })).toBeOnTheScreen();
  });

  test('a move reports the duplicates that it leaves behind', async () => {
    await openLessonFolder(async (stores) => {
      await seedLessonFolder(stores);
      await stores.words.addItems([HELLO], UNSORTED_FOLDER_ID, 'typed');
    });
    await moveAllToUnsorted();
    expect(
      screen.getByText(/1 item wasn’t moved, because it is already in Unsorted/),
    ).toBeOnTheScreen();
  });

  test("search takes Simplified and shows the result's folder", async () => {
    await renderAppForLearner({ url: '/words', seed: seedLessonFolder });
    await enterText(/^Search/, '绿茶');
    expect(screen.getByTestId('item-row')).toHaveTextContent(/green teaLesson 1/);
  });

  test('search finds an item by Pinyin', async () => {
    await renderAppForLearner({ url: '/words', seed: seedLessonFolder });
    await enterText(/^Search/, 'nihao');
    expect(screen.getByTestId('item-row')).toHaveAccessibleName(/hello/);
  });

  test('deleting one removes its mistake and keeps its missed keys', async () => {
    await openLessonFolder(async (stores) => {
      await seedLessonFolder(stores);
      const substitutions = { ㄩ: 'ㄨ' };
      await stores.sessions.saveSession(createItemSession(stores.words.items, { substitutions }));
    });
    await pressButton(/green tea/);
    await pressButton('Delete item');
    await pressButton('Back');
    await pressControl('tab', 'Records');
    expect(screen.queryByText('1 mistake')).toBeNull();
    expect(screen.getByLabelText('ㄩ, missed once, typed as ㄨ')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  async function deleteItem(name) {
    await pressButton('Select');
    await pressControl('checkbox', name);
    await pressButton('Delete');
  }

  test('restores both of two deletions in a row', async () => {
    await openLessonFolder();
    await deleteItem(/hello/);
    await deleteItem(/green tea/);
    await pressButton('Undo');
    await pressButton('Undo');
    expect(screen.getAllByTestId('item-row')).toHaveLength(2);
  });

  test('stays available after another message', async () => {
    await openLessonFolder();
    await deleteItem(/hello/);
    await moveAllToUnsorted();
    await pressButton('Undo');
    expect(screen.getByTestId('item-row')).toHaveAccessibleName(/hello/);
  });

  test('can be retried after it fails', async () => {
    const { services } = await openLessonFolder();
    await deleteItem(/hello/);
    const restoreStorage = mockFullStorage(services);
    await pressButton('Undo');
    restoreStorage();
    await pressButton('Undo');
    expect(screen.getAllByTestId('item-row')).toHaveLength(2);
  });

  test('is not offered again for a deletion whose toast has expired', async () => {
    await openLessonFolder();
    await deleteItem(/hello/);
    await advanceTime(10_000);
    await deleteItem(/green tea/);
    await pressButton('Undo');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describeOnAndroid("Android's back button", () => {
  async function openSearchResults() {
    await renderAppForLearner({ url: '/words', seed: seedLessonFolder });
    await enterText(/^Search/, 'tea');
  }

  describe.each([
    ['a folder', openLessonFolder],
    ['search results', openSearchResults],
  ])('in %s', (_name, openList) => {
    test('returns to the folder list', async () => {
      await openList();
      await pressAndroidBack();
      expect(screen.getByRole('button', { name: 'Lesson 1, 2 items' })).toBeOnTheScreen();
    });

    test('ends selection mode and stays in the list', async () => {
      await openList();
      await pressButton('Select');
      await pressAndroidBack();
      expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
    });
  });

  test('closes the Move dialog and keeps the selection', async () => {
    await openLessonFolder();
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Move');
    await pressAndroidBack();
    expect(screen.queryByText('Move to')).toBeNull();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('returns from an item to the search results', async () => {
    await openSearchResults();
    await pressButton(/green tea/);
    await pressAndroidBack();
    expect(screen.getByTestId('item-row')).toHaveAccessibleName(/green tea/);
  });
});

describe('practising own items', () => {
  async function startCustomSession(services) {
    const app = await renderAppForLearner({
      completedStageCount: 7,
      seed: seedLessonFolder,
      services,
    });
    await pressButton(/Practise my items/);
    await pressControl('checkbox', 'Lesson 1, 2 items');
    await pressButton('Start');
    return app;
  }

  test('is not offered before stage 7 is completed', async () => {
    await renderAppForLearner({ completedStageCount: 6, url: '/picker' });
    expect(screen.getByTestId('stage-7')).toBeOnTheScreen();
    expect(screen.queryByText('Practise my items')).toBeNull();
  });

  test("speaks each item with the device's voice", async () => {
    const { services } = await startCustomSession();
    await typeKeys('ㄋㄧˇㄏㄠˇ');
    await waitForNextItem();
    expect(services.speech.speakText.mock.calls).toEqual([['你好'], ['綠茶']]);
  });

  test('without a voice, the play button is disabled and typing works', async () => {
    await startCustomSession({ speech: createFakeSpeech(false) });
    await typeKeys('ㄋㄧˇㄏㄠˇ');
    await waitForNextItem();
    expect(screen.getByTestId('prompt')).toHaveAccessibleName('綠茶');
    expect(screen.getByRole('button', { name: 'Play sound' })).toBeDisabled();
    expect(
      screen.getByText('Install a Taiwan Mandarin voice in system settings.'),
    ).toBeOnTheScreen();
  });
});

test('a large folder does not hide the next folder in the picker', async () => {
  async function seedTwoFolders(stores) {
    await stores.words.addItems(generateItems(100), UNSORTED_FOLDER_ID, 'file');
    await seedLessonFolder(stores);
  }
  await renderAppForLearner({ completedStageCount: 7, url: '/picker', seed: seedTwoFolders });
  expect(screen.getByRole('checkbox', { name: 'Lesson 1, 2 items' })).toBeOnTheScreen();
});
