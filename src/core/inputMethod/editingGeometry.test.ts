import {
  findKeyAtPoint,
  KEYBOARD_ARRANGEMENTS,
  KEYBOARD_GEOMETRIES,
} from '../zhuyin/keyboardGeometry';
import { FIRST_TONE_KEY } from '../zhuyin/keys';
import { EDITING_GEOMETRIES } from './editingGeometry';

describe.each(KEYBOARD_ARRANGEMENTS)('the %s editing keyboard', (arrangement) => {
  const geometry = EDITING_GEOMETRIES[arrangement];

  test('has each symbol and tone mark where practice has it', () => {
    const practiceFrames = KEYBOARD_GEOMETRIES[arrangement].frames.filter(
      ({ key }) => key !== FIRST_TONE_KEY,
    );
    expect(geometry.frames).toEqual(expect.arrayContaining(practiceFrames));
  });

  test.each([0.05, 0.95])('finds each key at %f of its width', (fraction) => {
    const keys = geometry.frames.map(({ left, width, rowIndex }) =>
      findKeyAtPoint(geometry, (left + fraction * width) / geometry.width, (rowIndex + 0.5) / 5),
    );
    expect(keys).toEqual(geometry.frames.map(({ key }) => key));
  });
});
