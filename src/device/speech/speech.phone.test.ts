import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));

const LOCAL_VOICE = { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' };
const NETWORK_VOICE = { identifier: 'cmn-tw-x-ctc-network', language: 'zh-TW' };

function checkAvailability(voices) {
  getAvailableVoicesAsync.mockResolvedValue(voices);
  return new Promise((resolve) => createSpeech().subscribeToAvailability(resolve));
}

async function speakTexts(voices, texts) {
  getAvailableVoicesAsync.mockResolvedValue(voices);
  texts.forEach(createSpeech().speakText);
  await jest.advanceTimersByTimeAsync(0);
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test.each([
  ['zh-TW', true],
  ['zh_TW', true],
  ['cmn-TW', true],
  ['zh-Hant-TW', true],
  ['zh_TW_#Hant', true],
  ['zh-CN', false],
  ['zh-Hant-HK', false],
])('a voice for %s counts as available: %s', async (language, expected) => {
  expect(await checkAvailability([{ identifier: 'voice', language }])).toBe(expected);
});

test("passes the local voice's identifier as well as the language", async () => {
  await speakTexts([NETWORK_VOICE, LOCAL_VOICE], ['你好']);
  expect(speak.mock.calls).toMatchObject([
    ['你好', { language: 'zh-TW', voice: LOCAL_VOICE.identifier }],
  ]);
});

test('never speaks with a network voice', async () => {
  await speakTexts([NETWORK_VOICE], ['你好']);
  expect(speak).not.toHaveBeenCalled();
});

test('stops the current utterance before it speaks', async () => {
  await speakTexts([LOCAL_VOICE], ['你好']);
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('speaks only the latest of two quick requests', async () => {
  await speakTexts([LOCAL_VOICE], ['你好', '再見']);
  expect(speak.mock.calls.map(([text]) => text)).toEqual(['再見']);
});
