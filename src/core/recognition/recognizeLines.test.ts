import fc from 'fast-check';

import { renderImage } from './image/grayImage';
import { recognizeLines } from './recognizeLines';
import { createEntry } from './test/candidates';

// tools/recognition/nodeEngine.test.ts reads pictures with the real model.

const classifier = {
  findClosestCharacters: () => [{ character: createEntry('麵'), similarity: 0.9 }],
};

function createBlankPhoto(width, height, brightness) {
  return { width, height, rgba: renderImage(4 * width, height, () => brightness).pixels };
}

test('reports progress that rises to 1', () => {
  const ratios = [];
  recognizeLines(createBlankPhoto(20, 20, 255), classifier, {
    onProgress: (ratio) => ratios.push(ratio),
  });
  expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
  expect(ratios.at(-1)).toBe(1);
});

test('returns nothing for a blank image of any size and brightness', () => {
  const arbitrarySize = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(arbitrarySize, arbitrarySize, fc.nat(255), (width, height, brightness) => {
      expect(recognizeLines(createBlankPhoto(width, height, brightness), classifier)).toEqual([]);
    }),
    { numRuns: 10, examples: [[1, 1, 0]] },
  );
});
