import fc from 'fast-check';

import { renderImage } from './image/grayImage';
import { recognizeLines } from './recognizeLines';
import { drawPage, PAGE_LINE_COUNT } from './test/syntheticImages';

const createReader = (line) => () => [...line].map((text) => ({ text, confidence: 0.9 }));

test('returns the cleaned text of each line once', () => {
  const lines = recognizeLines(drawPage({ degrees: 8 }), createReader('你好嗎? ni hao ma'));
  expect(lines.map(({ text }) => text)).toEqual(Array(PAGE_LINE_COUNT).fill('你好嗎？'));
});

test('returns nothing if every reading is a geometric character', () => {
  expect(recognizeLines(drawPage(), createReader('田田十十'))).toEqual([]);
});

test('reports progress that rises to 1', () => {
  const ratios = [];
  recognizeLines(drawPage(), createReader('你好'), (ratio) => ratios.push(ratio));
  expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
  expect(ratios.at(-1)).toBe(1);
});

test('returns nothing for a blank image of any size and brightness', () => {
  const arbitrarySize = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(arbitrarySize, arbitrarySize, fc.nat(255), (width, height, brightness) => {
      const photo = renderImage(width, height, () => brightness);
      expect(recognizeLines(photo, createReader('你好'))).toEqual([]);
    }),
  );
});
