import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { generateItems } from '../../dev/sampleData/sampleWords';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { HELLO, seedLessonFolder } from '../support/items';
import {
  enterText,
  mockFullStorage,
  mockPickedFile,
  pressButton,
  pressControl,
  renderAppForLearner,
  typeKeys,
} from '../support/renderApp';

/** A Han character that is in no dictionary source. */
const UNKNOWN_CHARACTER = '𱁬';

async function openMode(mode, options) {
  const app = await renderAppForLearner({ url: '/add-item', ...options });
  await pressControl('radio', mode);
  return { ...app, readItems: async () => (await app.readStores()).words.items };
}

async function pasteText(text, options) {
  const app = await openMode('Paste', options);
  await enterText('Text or word list', text);
  await pressButton('Continue');
  return app;
}

describe('the review list', () => {
  test('saves a reading chosen among the alternatives', async () => {
    const { readItems } = await pasteText('還');
    await pressButton(/^還, .*change reading/);
    await pressControl('radio', /^ㄏㄨㄢˊ \S*還/);
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ zhuyin: ['ㄏㄨㄢˊ'] }]);
  });

  test('saves an unknown character once its Zhuyin is typed', async () => {
    const { readItems } = await pasteText(UNKNOWN_CHARACTER);
    expect(screen.getByRole('button', { name: 'Nothing to save' })).toBeDisabled();
    await pressButton(/change reading/);
    await typeKeys('ㄉㄚˋ');
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ zhuyin: ['ㄉㄚˋ'] }]);
  });

  test('takes every key of a typed Zhuyin when the touches are simultaneous', async () => {
    await pasteText(UNKNOWN_CHARACTER);
    await pressButton(/change reading/);
    await typeKeys('ㄋㄧ');
    const keys = [screen.getByTestId('key-ㄠ'), screen.getByTestId('key-ˇ')];
    act(() => keys.forEach((key) => key.props.onAccessibilityAction()));
    expect(screen.getByTestId('candidate-row')).toHaveTextContent(/ㄋㄧㄠˇ/);
  });

  test('saves the valid rows and keeps an invalid one on screen', async () => {
    const { readItems } = await pasteText(`你好\n${UNKNOWN_CHARACTER}`);
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ hanzi: '你好' }]);
    expect(screen.getByTestId('candidate-row')).toHaveTextContent(/has no reading/);
  });

  test('flags and skips duplicates in the folder and in the import', async () => {
    const seed = ({ words }) => words.addItems([HELLO], UNSORTED_FOLDER_ID, 'typed');
    await pasteText('你好\n再見\n再見', { seed });
    expect(screen.getByText('Already in Unsorted: skipped')).toBeOnTheScreen();
    expect(screen.getByText('Already in this list: skipped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 1 item' })).toBeEnabled();
  });

  test('leaves out an unchecked row', async () => {
    const { readItems } = await pasteText('你好\n再見');
    await pressControl('checkbox', 'Include 你好');
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ hanzi: '再見' }]);
  });

  test('saves an edited row with regenerated Zhuyin', async () => {
    const { readItems } = await pasteText('你好');
    await pressButton('Edit 你好');
    await enterText('Chinese', '您好');
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ hanzi: '您好', zhuyin: ['ㄋㄧㄣˊ', 'ㄏㄠˇ'] }]);
  });

  test('shows a conversion from Simplified', async () => {
    await pasteText('学习');
    expect(screen.getByText('Changed to Traditional from 学习')).toBeOnTheScreen();
  });

  test('offers more than 500 lines in parts, and loses none', async () => {
    const { readItems } = await pasteText(
      generateItems(502)
        .map(({ hanzi }) => hanzi)
        .join('\n'),
    );
    await pressButton('Save 500 items');
    await pressButton('Save 2 items');
    expect(await readItems()).toHaveLength(502);
  });

  test('can skip a part that has only duplicates', async () => {
    const items = generateItems(501);
    const seed = ({ words }) => words.addItems(items.slice(0, 500), UNSORTED_FOLDER_ID, 'file');
    await pasteText(items.map(({ hanzi }) => hanzi).join('\n'), { seed });
    await pressButton('Skip this part');
    expect(screen.getByRole('button', { name: 'Save 1 item' })).toBeEnabled();
  });

  test('keeps the chosen folder after a return to the input', async () => {
    await pasteText('再見', { seed: seedLessonFolder });
    await pressButton('Folder: Unsorted');
    await pressControl('radio', 'Lesson 1');
    await pressButton('Back');
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Folder: Lesson 1' })).toBeOnTheScreen();
  });

  test('keeps the rows when the storage is full, and saves them on a retry', async () => {
    const { services, readItems } = await pasteText('你好');
    const freeStorage = mockFullStorage(services);
    await pressButton('Save 1 item');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    freeStorage();
    await pressButton('Save 1 item');
    expect(await readItems()).toHaveLength(1);
  });
});

describe("the system's back action in the review list", () => {
  beforeEach(async () => {
    await renderAppForLearner({ url: '/words' });
    await pressButton('Add item');
    await enterText('Chinese', '你好');
    await pressButton('Continue');
  });

  test('returns to the input with its text', () => {
    act(() => router.back());
    expect(screen.getByDisplayValue('你好')).toBeOnTheScreen();
  });

  test('asks first if a row was edited', async () => {
    await pressControl('checkbox', 'Include 你好');
    act(() => router.back());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('leaving with typed text asks first', async () => {
  await openMode('Chinese directly');
  await enterText('Chinese', '你好');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('File', () => {
  test('offers to open a file that is not Unicode as Big5', async () => {
    const { services } = await openMode('File');
    mockPickedFile(services, [0xa7, 0x41, 0xa6, 0x6e]);
    await pressButton('Choose a file');
    await pressButton(/Open as Big5/);
    expect(screen.getByRole('checkbox', { name: 'Include 你好' })).toBeChecked();
  });

  test('names the limit for an oversized file', async () => {
    const { services } = await openMode('File');
    services.files.pickFile.mockResolvedValue({ status: 'tooLarge' });
    await pressButton('Choose a file');
    expect(screen.getByText(/larger than 1 MB/)).toBeOnTheScreen();
  });
});
