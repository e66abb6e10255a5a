import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  mockPickedFile,
  pressButton,
  pressControl,
  renderAppForLearner,
} from '../support/renderApp';

const TABLE = '第三課 生詞\n中文,拼音,越南文,詞類\n週末,zhōumò,cuối tuần,N';

async function openFileMode() {
  const app = await renderAppForLearner({ url: '/add-item' });
  await pressControl('radio', 'File');
  return app;
}

async function importFile(content) {
  const app = await openFileMode();
  mockPickedFile(app.services, content);
  await pressButton('Choose a file');
  return app;
}

async function saveItems(app) {
  await pressButton(/^Save \d/);
  const { words } = await app.readStores();
  return words.items.map(({ hanzi, meaning }) => `${hanzi}|${meaning}`).sort();
}

describe('the columns', () => {
  test('can be swapped', async () => {
    const app = await importFile('天気,天氣');
    await pressButton('Column 2, 天氣: Meaning');
    await pressControl('radio', 'Chinese');
    expect(await saveItems(app)).toEqual(['天氣|天気']);
  });

  test('ask before a change discards edits', async () => {
    await importFile(TABLE);
    await pressButton('Edit 週末');
    await enterText('Meaning', 'weekend');
    await pressButton('Column 4, N: Skip');
    await pressControl('radio', 'Meaning');
    expect(screen.getByDisplayValue('weekend')).toBeOnTheScreen();
    await pressButton('Change the column');
    expect(screen.getByDisplayValue('cuối tuần; N')).toBeOnTheScreen();
  });
});

test('a left-out line becomes a row with one tap', async () => {
  await importFile(TABLE);
  expect(screen.getByTestId('left-out')).toHaveTextContent(/第三課 生詞Looks like a title/);
  await pressButton('Add 第三課 生詞');
  expect(screen.getByRole('checkbox', { name: 'Include 第三課 生詞' })).toBeChecked();
  expect(screen.getByText('1 line left out')).toBeOnTheScreen();
});

test('a row can be split', async () => {
  await importFile('貓、狗');
  await pressButton('Edit 貓、狗');
  await pressButton('Split into 2 items');
  expect(screen.getByRole('button', { name: 'Save 2 items' })).toBeEnabled();
});

test('a row can be added', async () => {
  const app = await importFile('貓,cat');
  await pressButton('Add another item');
  await enterText('Meaning', 'my dog');
  await enterText('Chinese', '狗');
  expect(await saveItems(app)).toEqual(['狗|my dog', '貓|cat']);
});

test('an imported meaning stays when the Chinese is edited', async () => {
  const app = await importFile('老師,teacher');
  await pressButton('Edit 老師');
  await enterText('Chinese', '王老師');
  expect(await saveItems(app)).toEqual(['王老師|teacher']);
});

test('a row says what was removed from it', async () => {
  await importFile(`你/妳,${'you; '.repeat(30)}`);
  expect(screen.getByText('Your list has 你/妳')).toBeOnTheScreen();
  expect(screen.getByText('The meaning was shortened to fit.')).toBeOnTheScreen();
});

test('a file that is not Unicode opens from the preview that looks right', async () => {
  await importFile(Buffer.from('c0cfcaa6', 'hex'));
  await pressButton(/老师/);
  expect(screen.getByRole('checkbox', { name: 'Include 老師' })).toBeChecked();
});

test('an oversized Anki package gets advice for Anki', async () => {
  const { services } = await openFileMode();
  services.files.pickFile.mockResolvedValue({ status: 'tooLarge', name: 'deck.apkg' });
  await pressButton('Choose a file');
  expect(screen.getByText(/Notes in Plain Text/)).toBeOnTheScreen();
});

test('an import shows its progress at once and can be cancelled', async () => {
  const { services } = await openFileMode();
  mockPickedFile(services, TABLE);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })));
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
