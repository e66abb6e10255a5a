import { act, screen } from '@testing-library/react-native';

import { TranslationError } from '../../src/services/translator';
import { enterText, pressButton, pressControl, renderAppForLearner } from '../support/renderApp';

async function openPanel(services) {
  const settings = { translationAllowed: true };
  const app = await renderAppForLearner({ url: '/add-item', settings, services });
  await pressControl('radio', 'From my language');
  return { ...app, readItems: async () => (await app.readStores()).words.items };
}

async function translateText(text, services) {
  const app = await openPanel(services);
  await enterText('Word or sentence', text);
  await pressButton('Translate');
  return app;
}

test("saves the translation with the learner's text as its meaning", async () => {
  const { readItems } = await translateText('Taxi');
  await pressButton('Save 1 item');
  expect(await readItems()).toMatchObject([
    { hanzi: '計程車', meaning: 'Taxi', source: 'translate' },
  ]);
});

test("starts from the device's language", async () => {
  const translate = jest.fn(async () => ({ translatedText: '貓' }));
  await translateText('고양이', { getDeviceLanguage: () => 'ko', translator: { translate } });
  expect(translate).toHaveBeenCalledWith({ text: '고양이', source: 'ko', target: 'zh-TW' });
});

test('credits EDICT for look-ups from Japanese', async () => {
  const settings = { translationLanguage: 'ja' };
  await renderAppForLearner({ url: '/add-item', settings });
  await pressControl('radio', 'From my language');
  expect(screen.getByText(/words from EDICT/)).toBeOnTheScreen();
});

test.each([
  ['failed', "Couldn't translate; try again or type Chinese directly."],
  ['unsupportedText', /no translation of this/],
])('explains the failure "%s" and keeps the text', async (reason, expectedMessage) => {
  const translate = () => Promise.reject(new TranslationError(reason));
  await translateText('qwerty', { translator: { translate } });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('qwerty')).toBeOnTheScreen();
});

test('follows the connection as it goes and comes back', async () => {
  const { services } = await openPanel();
  await enterText('Word or sentence', 'taxi');
  act(() => services.connectivity.setOnline(false));
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  act(() => services.connectivity.setOnline(true));
  expect(screen.getByRole('button', { name: 'Translate' })).toBeEnabled();
});

describe('before any text is typed', () => {
  const mockCapabilities = (hasModel) => ({
    fetchTranslationCapabilities: async () => ({ dictionaryLanguages: ['en', 'de'], hasModel }),
  });

  test('a server without a model offers only its languages', async () => {
    await openPanel(mockCapabilities(false));
    await pressButton(/^Language/);
    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Polski' })).toBeNull();
  });

  test('an unsupported device language is named beside the supported ones', async () => {
    await openPanel({ ...mockCapabilities(false), getDeviceLanguage: () => 'pl' });
    expect(screen.getByText(/can’t translate from Polski/)).toBeOnTheScreen();
    expect(screen.getByText('Its languages: English, Deutsch')).toBeOnTheScreen();
  });

  test('a server with a model accepts sentences in any language', async () => {
    await openPanel({ ...mockCapabilities(true), getDeviceLanguage: () => 'pl' });
    expect(screen.getByText(/whole sentences, from any language/)).toBeOnTheScreen();
    expect(screen.queryByText(/can’t translate/)).toBeNull();
  });
});

describe('suggestions', () => {
  const suggestions = {
    words: [{ text: '咖啡', meaning: 'coffee' }],
    sentences: [{ text: '我喜歡貓', meaning: 'I like cats.' }],
  };
  const translator = {
    translate: () => Promise.reject(new TranslationError('unsupportedText', { suggestions })),
  };

  test('only the selected one is saved, with its own meaning', async () => {
    const { readItems } = await translateText('I like coffee', { translator });
    await pressControl('checkbox', /I like cats/);
    await pressButton('Review selected');
    await pressButton('Save 1 item');
    expect(await readItems()).toMatchObject([{ hanzi: '我喜歡貓', meaning: 'I like cats.' }]);
  });

  test('are removed when the text changes', async () => {
    await translateText('I like coffee', { translator });
    await enterText('Word or sentence', 'I like tea');
    expect(screen.queryByText('Words in your text')).toBeNull();
  });
});
