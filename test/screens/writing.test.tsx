import { fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  enterText,
  pressButton,
  pressHardwareKey,
  renderAppForLearner,
  typeKeys,
} from '../support/renderApp';

function expectComposerText(text) {
  expect(screen.getByTestId('composer-field').props.accessibilityValue.text).toBe(text);
}

async function listSavedItems({ readStores }) {
  return (await readStores()).words.items;
}

async function saveTypedItem() {
  await pressButton('Continue');
  await pressButton(/^Save 1/);
}

describe('free writing', () => {
  const openWriting = (options) => renderAppForLearner({ url: '/write', ...options });

  test('composes a message from partial picks, Backspace and punctuation', async () => {
    await openWriting();
    await typeKeys('ㄋㄧˇㄏ');
    await pressButton('妳');
    expectComposerText('妳ㄏ');
    await typeKeys(['ㄡ', 'Backspace', 'ㄠ', 'ˇ', '！']);
    expectComposerText('妳好！');
  });

  test('the expanded bar replaces the keys until a candidate is picked', async () => {
    await openWriting();
    await typeKeys('ㄕˋ');
    await pressButton('More suggestions');
    expect(screen.queryByTestId('key-ㄅ')).toBeNull();
    await pressButton('柿');
    expectComposerText('柿');
    expect(screen.getByTestId('key-ㄅ')).toBeVisible();
  });

  test('a hardware Enter picks, and then starts a new line', async () => {
    await openWriting();
    await pressHardwareKey('ㄒ');
    await pressHardwareKey('ㄒ');
    fireEvent(screen.getByTestId('hardware-keyboard'), 'editingKeyPress', 'Enter');
    fireEvent(screen.getByTestId('hardware-keyboard'), 'editingKeyPress', 'Enter');
    await advanceTime();
    expectComposerText('謝謝\n');
  });

  test('a held Backspace repeats until the finger lifts', async () => {
    await openWriting();
    await typeKeys('ㄅㄆㄇㄈ');
    fireEvent(screen.getByTestId('key-Backspace'), 'touchStart');
    await advanceTime(650);
    fireEvent(screen.getByTestId('key-Backspace'), 'touchEnd');
    await advanceTime(1000);
    expectComposerText('ㄅㄆ');
  });

  test('a tap on a character moves the caret after it', async () => {
    await openWriting();
    await typeKeys('ㄋㄧˇㄏㄠˇ。');
    fireEvent.press(screen.getByText('你'));
    await typeKeys(['Backspace']);
    expectComposerText('好。');
  });

  test.each([
    ['Copy', 'copyText'],
    ['Share', 'shareText'],
  ])('%s includes the pending keys, converted', async (buttonName, methodName) => {
    const { services } = await openWriting();
    await typeKeys('ㄒㄒ');
    await pressButton(buttonName);
    expect(services.textSharing[methodName]).toHaveBeenCalledWith('謝謝');
  });

  test('says so if copying fails', async () => {
    const copyText = () => Promise.reject(new Error('denied'));
    await openWriting({ services: { textSharing: { copyText, shareText: null } } });
    await typeKeys('ㄒㄒ');
    await pressButton('Copy');
    expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen();
  });

  test('saves to My Words and returns to the text', async () => {
    const app = await openWriting();
    await typeKeys('ㄒㄒ');
    await pressButton('Save to My Words');
    await saveTypedItem();
    expect(await listSavedItems(app)).toMatchObject([{ hanzi: '謝謝' }]);
    expectComposerText('謝謝');
  });

  test('asks before leaving with typed text', async () => {
    await openWriting();
    await typeKeys('ㄒ');
    await pressButton('Back');
    await pressButton('Keep editing');
    expectComposerText('ㄒ');
  });

  test('clears the text only after a question', async () => {
    await openWriting();
    await typeKeys('ㄒㄒ。');
    await pressButton('Clear');
    expect(screen.getByText('Clear all of your text?')).toBeOnTheScreen();
    await pressButton('Clear');
    expectComposerText('');
  });
});

describe('Chinese directly', () => {
  const openAddItem = () => renderAppForLearner({ url: '/add-item' });

  test.each(['Done', 'Back'])(
    '%s keeps what was typed on the Zhuyin keyboard',
    async (buttonName) => {
      await openAddItem();
      await pressButton('Type it in Zhuyin');
      await typeKeys('ㄋㄧˇㄏㄠˇ');
      await pressButton(buttonName);
      expect(screen.getByLabelText('Chinese')).toHaveDisplayValue('你好');
    },
  );

  test('asks for a pick if Pinyin is submitted', async () => {
    await openAddItem();
    await enterText('Chinese', 'xiguan');
    await pressButton('Continue');
    expect(screen.getByText('Tap the word you mean below.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^習慣/ })).toBeOnTheScreen();
  });

  test('saves a word from Pinyin with the reading that was typed', async () => {
    const app = await openAddItem();
    await enterText('Chinese', 'hang2');
    await pressButton(/^行/);
    await saveTypedItem();
    expect(await listSavedItems(app)).toMatchObject([{ hanzi: '行', zhuyin: ['ㄏㄤˊ'] }]);
  });
});
