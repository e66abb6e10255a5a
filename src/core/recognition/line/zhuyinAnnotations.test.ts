import fc from 'fast-check';

import { createBox } from '../test/syntheticImages';
import { removeZhuyinAnnotations } from './zhuyinAnnotations';

const createDots = (left) => [10, 27, 44].map((top) => createBox(left, top, 12, 12));

/** Returns the strokes of a character such as 國, or of one with a dotted radical, such as 海. */
function createCharacter(left, hasRadical) {
  return hasRadical
    ? [...createDots(left), createBox(left + 15, 10, 33, 48)]
    : [createBox(left, 10, 48, 48)];
}

const arbitraryRadicalFlags = fc.array(fc.boolean(), { minLength: 1, maxLength: 12 });

test('removes the symbols and the tone mark beside each character', () => {
  fc.assert(
    fc.property(arbitraryRadicalFlags, fc.integer({ min: 80, max: 90 }), (flags, pitch) => {
      const characters = flags.flatMap((flag, index) => createCharacter(index * pitch, flag));
      const annotations = flags.flatMap((_, index) => [
        ...createDots(index * pitch + 53),
        createBox(index * pitch + 68, 30, 6, 6),
      ]);
      expect(removeZhuyinAnnotations([...characters, ...annotations])).toEqual(characters);
    }),
  );
});

test('keeps the dotted radicals of a line without annotations', () => {
  fc.assert(
    fc.property(arbitraryRadicalFlags, (flags) => {
      const characters = flags.flatMap((flag, index) => createCharacter(index * 53, flag));
      expect(removeZhuyinAnnotations(characters)).toEqual(characters);
    }),
  );
});
