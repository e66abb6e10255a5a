import {
  KEYBOARD_GEOMETRIES,
  type KeyboardArrangement,
  type KeyboardGeometry,
  type KeyFrame,
  SPACE_ROW_INDEX,
} from '../zhuyin/keyboardGeometry';
import { FIRST_TONE_KEY } from '../zhuyin/keys';
import type { KeyboardKey } from './editingKeys';

/** Returns the frames of the bottom row, whose keys follow one another from `indent`. */
function createSpaceRow(indent: number, keys: readonly [KeyboardKey, width: number][]) {
  let right = indent;
  return keys.map(([key, width]): KeyFrame<KeyboardKey> => {
    right += width;
    return { key, rowIndex: SPACE_ROW_INDEX, left: right - width, width };
  });
}

function replaceSpaceRow(arrangement: KeyboardArrangement, newFrames: KeyFrame<KeyboardKey>[]) {
  const { width, frames } = KEYBOARD_GEOMETRIES[arrangement];
  const characterFrames = frames.filter(({ rowIndex }) => rowIndex !== SPACE_ROW_INDEX);
  return { width, frames: [...characterFrames, ...newFrames] };
}

/** The keyboard with backspace and punctuation. Every symbol stays where practice has it. */
// prettier-ignore
export const EDITING_GEOMETRIES: Record<KeyboardArrangement, KeyboardGeometry<KeyboardKey>> = {
  iphone: replaceSpaceRow('iphone', [
    { key: 'Backspace', rowIndex: 3, left: 10, width: 1 },
    ...createSpaceRow(0, [
      ['，', 1.25], ['。', 1.25], [FIRST_TONE_KEY, 6], ['？', 1.25], ['！', 1.25],
    ]),
  ]),
  android: replaceSpaceRow('android', createSpaceRow(0, [
    ['，', 1], ['。', 1], ['？', 1], ['！', 1], [FIRST_TONE_KEY, 3.5], ['ㄦ', 1], ['Backspace', 1.5],
  ])),
  computer: replaceSpaceRow('computer', createSpaceRow(0.5, [
    ['，', 1], ['。', 1], [FIRST_TONE_KEY, 5.25], ['？', 1], ['！', 1], ['Backspace', 1.5],
  ])),
};
