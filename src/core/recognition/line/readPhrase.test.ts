import { joinCharacters } from '../lineReader';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { readPhrase } from './readPhrase';
import { STRIP_HEIGHT } from './strip';

const strip = drawBoxes(100, STRIP_HEIGHT, [createBox(26, 10, 48, 48)]);

function createReader(texts, confidence) {
  return jest.fn(() => [...texts.shift()].map((text) => ({ text, confidence })));
}

test('passes the model black text on white', () => {
  const readLine = createReader(['你好'], 0.9);
  readPhrase(strip, readLine);
  const [{ width, pixels }] = readLine.mock.lastCall;
  expect({ corner: pixels[0], center: pixels[24 * width + 37] }).toEqual({
    corner: 255,
    center: 0,
  });
});

test.each([
  ['certain', '你好', 0.9],
  ['not Chinese', 'taxi', 0.5],
])('reads a phrase once if it is %s', (_, text, confidence) => {
  const readLine = createReader([text], confidence);
  readPhrase(strip, readLine);
  expect(readLine).toHaveBeenCalledTimes(1);
});

test.each([
  ['wrong', '洗手問'],
  ['repeated', '洗手手間'],
])('outvotes a %s character', (_, firstText) => {
  const readLine = createReader([firstText, '洗手間', '洗手間'], 0.5);
  expect(joinCharacters(readPhrase(strip, readLine))).toBe('洗手間');
});
