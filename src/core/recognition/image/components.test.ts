import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { getGapX, getGapY } from '../box';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { findComponents } from './components';

const arbitraryImage = fc
  .uint8Array({ minLength: 64, maxLength: 64, max: 1 })
  .map((pixels) => ({ width: 8, height: 8, pixels }));

test('joins the arms of a U, which meet only in its last row', () => {
  const image = drawBoxes(5, 4, [
    createBox(0, 0, 1, 4),
    createBox(4, 0, 1, 4),
    createBox(0, 3, 5, 1),
  ]);
  expect(findComponents(image)).toMatchObject([{ ...createBox(0, 0, 5, 4), pixelCount: 11 }]);
});

test('separates shapes that are one pixel apart', () => {
  const boxes = [createBox(0, 0, 2, 2), createBox(3, 0, 2, 2), createBox(0, 3, 2, 1)];
  expect(findComponents(drawBoxes(5, 4, boxes))).toMatchObject(boxes);
});

test('assigns every foreground pixel to one component', () => {
  fc.assert(
    fc.property(arbitraryImage, (image) => {
      const pixelCount = sumBy(findComponents(image), (component) => component.pixelCount);
      expect(pixelCount).toBe(image.pixels.filter(Boolean).length);
    }),
  );
});

test('never returns two components that touch', () => {
  fc.assert(
    fc.property(arbitraryImage, (image) => {
      const runs = findComponents(image).flatMap((component, label) =>
        component.runs.map((run) => ({ ...run, label })),
      );
      const touchesOtherLabel = (run) =>
        runs.some(
          (other) =>
            other.label !== run.label && getGapX(run, other) <= 0 && getGapY(run, other) <= 0,
        );
      expect(runs.filter(touchesOtherLabel)).toEqual([]);
    }),
  );
});
