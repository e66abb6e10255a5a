import { requireOptionalNativeModule } from 'expo';

import { createTextRecognizer } from './textRecognizer';
import { createWebViewRecognizer } from './webViewRecognizer';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('./webViewRecognizer', () => ({ createWebViewRecognizer: jest.fn() }));

const IMAGE = { uri: 'data:image/jpeg;base64,AAAA', width: 400, height: 200 };
const ROW_CORNERS = [
  [0.25, 0.75],
  [0.75, 0.75],
  [0.75, 0.5],
  [0.25, 0.5],
];
const COLUMN_CORNERS = [
  [0.25, 1],
  [0.3, 1],
  [0.3, 0],
  [0.25, 0],
];
const ENGINE_LINES = [{ text: '滷肉飯' }];

const vision = { recognizeText: jest.fn() };
const engine = { recognizeText: jest.fn() };

const createObservation = (text, overrides) => ({
  text,
  confidence: 1,
  corners: ROW_CORNERS,
  ...overrides,
});
const recognizeText = (options) =>
  createTextRecognizer().recognizeText(IMAGE, { signal: new AbortController().signal, ...options });

beforeEach(() => {
  jest.resetAllMocks();
  requireOptionalNativeModule.mockReturnValue(vision);
  createWebViewRecognizer.mockReturnValue(engine);
  vision.recognizeText.mockResolvedValue([createObservation('牛肉麵')]);
  engine.recognizeText.mockResolvedValue(ENGINE_LINES);
});

test('sends Vision the Base64 of the image', async () => {
  await recognizeText();
  expect(vision.recognizeText).toHaveBeenCalledWith('AAAA');
});

test("converts Vision's corners to pixels from the top left", async () => {
  const [{ outline }] = await recognizeText();
  expect(outline.map(({ x, y }) => [x, y])).toEqual([
    [100, 50],
    [300, 50],
    [300, 100],
    [100, 100],
  ]);
});

test.each([
  [0.3, true],
  [0.5, false],
])('at a confidence of %d, isDoubtful is %s', async (confidence, isDoubtful) => {
  vision.recognizeText.mockResolvedValue([createObservation('牛肉麵', { confidence })]);
  expect(await recognizeText()).toMatchObject([{ text: '牛肉麵', isDoubtful }]);
});

test.each([
  ['nothing', []],
  ['no Chinese', [createObservation('OPEN')]],
  ['single characters', [createObservation('牛'), createObservation('肉')]],
  ['a column', [createObservation('牛肉麵', { corners: COLUMN_CORNERS })]],
  ['a row across a vertical menu', [createObservation('雞叉叉叉叉豬')]],
])("uses the app's engine if Vision finds %s", async (_, observations) => {
  vision.recognizeText.mockResolvedValue(observations);
  expect(await recognizeText()).toBe(ENGINE_LINES);
});

test("keeps Vision's single character if the app's engine finds nothing", async () => {
  vision.recognizeText.mockResolvedValue([createObservation('麵')]);
  engine.recognizeText.mockResolvedValue([]);
  expect(await recognizeText()).toMatchObject([{ text: '麵' }]);
});

test("keeps Vision's single character if the app's engine fails", async () => {
  vision.recognizeText.mockResolvedValue([createObservation('麵')]);
  engine.recognizeText.mockRejectedValue(new Error('Out of memory'));
  expect(await recognizeText()).toMatchObject([{ text: '麵' }]);
});

test("rejects if Vision finds nothing and the app's engine fails", async () => {
  vision.recognizeText.mockResolvedValue([]);
  engine.recognizeText.mockRejectedValue(new Error('Out of memory'));
  await expect(recognizeText()).rejects.toThrow('Out of memory');
});

test("uses the app's engine for vertical text", async () => {
  expect(await recognizeText({ direction: 'vertical' })).toBe(ENGINE_LINES);
});

test("uses the app's engine if Vision fails", async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  vision.recognizeText.mockRejectedValue(new Error('Could not create inference context'));
  expect(await recognizeText()).toBe(ENGINE_LINES);
});

test("uses the app's engine where the module is absent", async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(await recognizeText()).toBe(ENGINE_LINES);
});
