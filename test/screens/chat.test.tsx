import { fireEvent, screen, within } from '@testing-library/react-native';

import { CHATS } from '../../src/core/chat/chats';
import {
  advanceTime,
  emitAppState,
  enterText,
  mockFullStorage,
  pressButton,
  renderAppForLearner,
  setSwitch,
  typeKeys,
} from '../support/renderApp';
import { createFinishedChat } from '../support/sessions';

const KEYBOARD_SWITCH = 'Use this device’s keyboard';
const SCRIPTED_REPLIES = CHATS['running-late'].turns.map(({ reply }) => reply.hanzi);

function openChat(chatId, settings = {}) {
  return renderAppForLearner({ url: `/chat/${chatId}`, completedStageCount: 6, settings });
}

function openSystemKeyboardChat() {
  return openChat('running-late', { systemKeyboardOn: true, analyticsOn: false });
}

async function sendTexts(texts) {
  for (const text of texts) {
    await enterText('Your reply', text);
    await pressButton('Send');
  }
}

const getReplyCard = () => within(screen.getByTestId('reply-card'));
const getField = () => screen.getByLabelText('Your reply');

describe('the list', () => {
  test('is locked until stage 6 is completed, even for a link to a chat', async () => {
    await renderAppForLearner({ url: '/chat/dinner', completedStageCount: 5 });
    expect(screen.getByText(/Complete stage 6/)).toBeOnTheScreen();
  });

  test('leads to the lesson of the first unfinished chat', async () => {
    const seed = ({ sessions }) => sessions.saveSession(createFinishedChat('dinner'));
    await renderAppForLearner({ url: '/chats', completedStageCount: 6, seed });
    await pressButton('Next: A change of plan');
    expect(screen.getByRole('heading', { name: 'Backspace' })).toBeOnTheScreen();
  });
});

describe("on the app's keyboard", () => {
  test('Send converts pending initials, and Momo answers', async () => {
    await openChat('small-favours');
    await pressButton('Start the chat');
    await typeKeys('ㄒㄒ');
    await pressButton('Send');
    expect(screen.getByText('啊，我忘了拿吸管，對不起！')).toBeOnTheScreen();
  });

  test("a tap on Momo's message shows its meaning and Zhuyin", async () => {
    await openChat('running-late');
    await pressButton('我到了，你在哪裡？');
    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
      /ㄉㄠˋ.*Where are you\?/,
    );
  });

  test('a later chat shows the characters only after "Show me"', async () => {
    await openChat('running-late');
    expect(getReplyCard().queryByText('我還在捷運上')).toBeNull();
    await pressButton('Show me');
    expect(getReplyCard().getByText('我還在捷運上')).toBeOnTheScreen();
  });

  test('a wrong pick is corrected by typing only that character', async () => {
    await openChat('running-late');
    await typeKeys('ㄗㄞˋ');
    await pressButton('再');
    await typeKeys('ㄐㄧㄝˊㄩㄣˋㄕㄤˋ');
    await pressButton('Send');
    await typeKeys('ㄗㄞˋ');
    await pressButton('在');
    await pressButton('Send');
    expect(screen.getByLabelText('You: 在捷運上')).toBeOnTheScreen();
  });

  test('leaving asks first', async () => {
    await openChat('running-late');
    await pressButton('Back');
    expect(screen.getByText('Leave this chat?')).toBeOnTheScreen();
  });
});

describe('the keyboard switch', () => {
  test("hands the draft to the device's keyboard", async () => {
    await openChat('running-late');
    await typeKeys('ㄒㄒ');
    await pressButton('Choose a keyboard');
    await setSwitch(KEYBOARD_SWITCH, true);
    await pressButton('Done');
    expect(getField()).toHaveDisplayValue('謝謝');
  });

  test('is stored', async () => {
    const { readStores } = await renderAppForLearner({ url: '/chats', completedStageCount: 6 });
    await setSwitch(KEYBOARD_SWITCH, true);
    expect((await readStores()).settings.current.systemKeyboardOn).toBe(true);
  });
});

describe("on the device's keyboard", () => {
  test('a wrong pick is selected until the field reports a selection', async () => {
    await openSystemKeyboardChat();
    await sendTexts(['我還再捷運上']);
    expect(getField().props.selection).toEqual({ start: 2, end: 3 });
    fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 3 } } });
    expect(getField().props.selection).toBeFalsy();
  });

  test('an unknown reply is met with the expected one, and the chat can go on', async () => {
    await openSystemKeyboardChat();
    await sendTexts(['我在路上']);
    expect(screen.getByTestId('transcript')).toHaveTextContent(/I was expecting:我還在捷運上/);
    await pressButton('Go on');
    expect(screen.getByText('還要多久？')).toBeOnTheScreen();
  });

  test('the summary counts first tries and wrong picks', async () => {
    await openSystemKeyboardChat();
    await sendTexts(['我還再捷運上', ...SCRIPTED_REPLIES]);
    await pressButton('See how it went');
    expect(screen.getByTestId('summary')).toHaveTextContent(/3 \/ 4understood at once1wrong pick/);
  });

  test('the saved time excludes the background', async () => {
    const { readStores } = await openSystemKeyboardChat();
    await advanceTime(5000);
    await emitAppState('background');
    await advanceTime(20_000);
    await emitAppState('active');
    await sendTexts(SCRIPTED_REPLIES);
    const { chatMs } = (await readStores()).sessions.history.totals;
    expect(Math.floor(chatMs / 5000)).toBe(1);
  });

  test('a failed save can be retried', async () => {
    const { services, readStores } = await openSystemKeyboardChat();
    const restoreStorage = mockFullStorage(services);
    await sendTexts(SCRIPTED_REPLIES);
    await pressButton('See how it went');
    restoreStorage();
    await pressButton('Try saving again');
    expect((await readStores()).sessions.history.bestResultsByChatId).toHaveProperty(
      'running-late',
    );
  });
});

test('Records shows no accuracy or speed for a history of only chats', async () => {
  const seed = ({ sessions }) => sessions.saveSession(createFinishedChat('dinner'));
  await renderAppForLearner({ url: '/records', seed });
  expect(screen.getByLabelText(/chats only/)).toBeOnTheScreen();
  expect(screen.getByTestId('records')).not.toHaveTextContent(/NaN/);
});
