import { TranslationError } from '../../services/translator';
import { createHttpTranslator, fetchTranslationCapabilities } from './httpTranslator';

const REQUEST = { text: 'taxi', source: 'en', target: 'zh-TW' };
const translator = createHttpTranslator('https://api.example.com');

function mockResponse(status, text) {
  fetch.mockResolvedValue({ status, text: async () => text });
}

const formatError = (code) => JSON.stringify({ error: { code, message: 'Refused' } });

async function getFailureReason(translationPromise) {
  const error = await translationPromise.catch((reason) => reason);
  expect(error).toBeInstanceOf(TranslationError);
  return error.reason;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
});

test('posts the request with no credentials and no referrer', async () => {
  mockResponse(200, '{"translatedText":"計程車"}');
  await translator.translate(REQUEST);
  expect(fetch).toHaveBeenCalledWith('https://api.example.com/v1/translate', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(REQUEST),
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal: expect.any(AbortSignal),
  });
});

test('returns the translation with its alternatives', async () => {
  const expected = { translatedText: '計程車', alternatives: [{ text: '小黃', meaning: 'cab' }] };
  mockResponse(200, JSON.stringify(expected));
  expect(await translator.translate(REQUEST)).toEqual(expected);
});

test.each([
  [422, formatError('unsupportedLanguage'), 'unsupportedLanguage'],
  [422, formatError('unsupportedText'), 'unsupportedText'],
  [429, formatError('rateLimited'), 'failed'],
  [500, formatError('unknownCode'), 'failed'],
  [502, 'Bad Gateway', 'failed'],
  [200, '<html>Sign in to this network</html>', 'failed'],
  [200, '{"translatedText":""}', 'failed'],
  [200, '', 'failed'],
])('status %d with body %j rejects as %s', async (status, text, expectedReason) => {
  mockResponse(status, text);
  expect(await getFailureReason(translator.translate(REQUEST))).toBe(expectedReason);
});

test('a network error rejects as failed', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await getFailureReason(translator.translate(REQUEST))).toBe('failed');
});

test.each([
  ['headers', new Promise(() => {})],
  ['body', Promise.resolve({ status: 200, text: () => new Promise(() => {}) })],
])('aborts after waiting 10 s for the %s', async (_part, responsePromise) => {
  fetch.mockReturnValue(responsePromise);
  const reasonPromise = getFailureReason(translator.translate(REQUEST));
  const [, { signal }] = fetch.mock.lastCall;

  await jest.advanceTimersByTimeAsync(9999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
  expect(await reasonPromise).toBe('failed');
});

test('with no API URL it fails without a request', async () => {
  expect(await getFailureReason(createHttpTranslator(undefined).translate(REQUEST))).toBe('failed');
  expect(fetch).not.toHaveBeenCalled();
});

test('rejects with the suggestions of the response', async () => {
  const suggestions = { words: [{ text: '貓', meaning: 'cat' }], sentences: [] };
  const error = { code: 'unsupportedText', message: 'Refused' };
  mockResponse(422, JSON.stringify({ error, suggestions }));
  await expect(translator.translate(REQUEST)).rejects.toMatchObject({ suggestions });
});

test('requests the capabilities with no body', async () => {
  const expected = { dictionaryLanguages: ['en'], hasModel: false };
  mockResponse(200, JSON.stringify(expected));
  expect(await fetchTranslationCapabilities('https://api.example.com')).toEqual(expected);
  expect(fetch.mock.lastCall[1]).not.toHaveProperty('body');
});
