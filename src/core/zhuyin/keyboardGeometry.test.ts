import { findKeyAtPoint, KEYBOARD_ARRANGEMENTS, KEYBOARD_GEOMETRIES } from './keyboardGeometry';
import { ZHUYIN_KEYS } from './keys';

test.each(KEYBOARD_ARRANGEMENTS)('every key of %s is found at its centre', (arrangement) => {
  const { width, frames } = KEYBOARD_GEOMETRIES[arrangement];
  const foundKeys = frames.map((frame) =>
    findKeyAtPoint(
      KEYBOARD_GEOMETRIES[arrangement],
      (frame.left + frame.width / 2) / width,
      (frame.rowIndex + 0.5) / 5,
    ),
  );
  expect(foundKeys.sort()).toEqual([...ZHUYIN_KEYS].sort());
});

test('ㄦ ends the top row on an iPhone', () => {
  expect(findKeyAtPoint(KEYBOARD_GEOMETRIES.iphone, 0.99, 0.1)).toBe('ㄦ');
});

test('ㄦ is to the right of the space bar on Android', () => {
  expect(findKeyAtPoint(KEYBOARD_GEOMETRIES.android, 0.8, 0.9)).toBe('ㄦ');
});
