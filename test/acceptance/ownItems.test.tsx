import { screen } from '@testing-library/react-native';

import { generateItems } from '../../dev/sampleData/sampleWords';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { seedLessonFolder } from '../support/items';
import { enterText, pressButton, pressControl, renderAppForLearner } from '../support/renderApp';
import { createItemSession } from '../support/sessions';
import { createFakeConnectivity } from '../support/testServices';

describe('acceptance check 5: own item', () => {
  test('你好 gets ㄋㄧˇ ㄏㄠˇ and is saved in Unsorted', async () => {
    const { readStores } = await renderAppForLearner({ url: '/words' });
    await pressButton('Add item');
    await pressControl('radio', 'Chinese directly');
    await enterText('Chinese', '你好');
    await pressButton('Continue');
    await pressButton('Save 1 item');

    expect((await readStores()).words.items).toMatchObject([
      { hanzi: '你好', zhuyin: ['ㄋㄧˇ', 'ㄏㄠˇ'], folderId: UNSORTED_FOLDER_ID, source: 'typed' },
    ]);
    expect(screen.getByRole('button', { name: 'Unsorted, 1 item' })).toBeOnTheScreen();
  });
});

describe('acceptance check 6: translation offline', () => {
  test('"From my language" is disabled and shows "Needs a connection."', async () => {
    const services = { connectivity: createFakeConnectivity(false) };
    await renderAppForLearner({ url: '/add-item', services });
    expect(screen.getByRole('radio', { name: /From my language/ })).toBeDisabled();
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: paste import', () => {
  async function pasteThreeSentences() {
    const seed = ({ words }) => words.createFolder('Lesson 1');
    const app = await renderAppForLearner({ url: '/add-item', seed });
    await pressControl('radio', 'Paste');
    await enterText('Text or word list', '我是學生。你好嗎。今天很熱。');
    await pressButton('Continue');
    return app;
  }

  test('three sentences yield three candidates', async () => {
    await pasteThreeSentences();
    expect(screen.getAllByTestId('candidate-row')).toHaveLength(3);
  });

  test('saving puts all three in the chosen folder', async () => {
    const { readStores } = await pasteThreeSentences();
    await pressButton('Folder: Unsorted');
    await pressControl('radio', 'Lesson 1');
    await pressButton('Save 3 items');

    const { words } = await readStores();
    const savedTexts = words.listFolderItems(words.folders[0].id).map(({ hanzi }) => hanzi);
    expect(savedTexts).toEqual(['我是學生。', '你好嗎。', '今天很熱。']);
  });
});

describe('acceptance check 8: custom limit', () => {
  /** The first of 30 items was just practised, so the folder's checkbox leaves it out. */
  async function seedThirtyItems({ words, sessions }) {
    await words.addItems(generateItems(30), UNSORTED_FOLDER_ID, 'file');
    await sessions.saveSession(createItemSession([words.items[0]]));
  }

  test('the 25th item is blocked and the counter shows 24 / 24', async () => {
    await renderAppForLearner({ completedStageCount: 7, seed: seedThirtyItems });
    await pressButton(/Practise my items/);
    await pressControl('checkbox', 'Unsorted, 30 items');
    await pressControl('checkbox', /^你好你好/);

    expect(screen.getByRole('checkbox', { name: /^你好你好/ })).not.toBeChecked();
    expect(screen.getByText('A session holds up to 24 items.')).toBeOnTheScreen();
    expect(screen.getByText('24 / 24')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: folder deletion', () => {
  test('"move items" puts every item in Unsorted', async () => {
    const { readStores } = await renderAppForLearner({ url: '/words', seed: seedLessonFolder });
    await pressButton('Lesson 1, 2 items');
    await pressButton('Delete folder');
    await pressButton('Move items to Unsorted');

    expect(screen.getByRole('button', { name: 'Unsorted, 2 items' })).toBeOnTheScreen();
    const { folders, items } = (await readStores()).words;
    expect({ folders, items }).toMatchObject({
      folders: [],
      items: [
        { hanzi: '你好', folderId: UNSORTED_FOLDER_ID },
        { hanzi: '綠茶', folderId: UNSORTED_FOLDER_ID },
      ],
    });
  });
});
