import { DACHEN_ROWS } from './dachenLayout';
import { FIRST_TONE_KEY, type ZhuyinKey } from './keys';

export const KEYBOARD_ARRANGEMENTS = ['iphone', 'android', 'computer'] as const;
export type KeyboardArrangement = (typeof KEYBOARD_ARRANGEMENTS)[number];

export const KEYBOARD_ROW_COUNT = 5;
export const SPACE_ROW_INDEX = 4;

/** A key's touch area, including the gap around it. The unit is the width of a character key. */
export interface KeyFrame<Key = ZhuyinKey> {
  readonly key: Key;
  readonly rowIndex: number;
  readonly left: number;
  readonly width: number;
}

export interface KeyboardGeometry<Key = ZhuyinKey> {
  readonly width: number;
  readonly frames: readonly KeyFrame<Key>[];
}

function createCharacterFrames(rowIndents: readonly number[]): KeyFrame[] {
  return DACHEN_ROWS.flatMap((row, rowIndex) =>
    row.map((key, columnIndex) => ({
      key,
      rowIndex,
      left: (rowIndents[rowIndex] ?? 0) + columnIndex,
      width: 1,
    })),
  );
}

export const KEYBOARD_GEOMETRIES: Readonly<Record<KeyboardArrangement, KeyboardGeometry>> = {
  iphone: {
    width: 11,
    frames: [
      ...createCharacterFrames([0, 1 / 3, 2 / 3, 0]),
      { key: FIRST_TONE_KEY, rowIndex: SPACE_ROW_INDEX, left: 2.25, width: 6.5 },
    ],
  },
  android: {
    width: 10,
    frames: [
      ...createCharacterFrames([0, 0, 0, 0]).filter(({ key }) => key !== 'ㄦ'),
      { key: FIRST_TONE_KEY, rowIndex: SPACE_ROW_INDEX, left: 2, width: 5.5 },
      { key: 'ㄦ', rowIndex: SPACE_ROW_INDEX, left: 7.5, width: 1 },
    ],
  },
  computer: {
    width: 11.25,
    frames: [
      ...createCharacterFrames([0, 0.5, 0.75, 1.25]),
      { key: FIRST_TONE_KEY, rowIndex: SPACE_ROW_INDEX, left: 2.5, width: 6.5 },
    ],
  },
};

/** `xRatio` and `yRatio` run from 0 to 1 across the keyboard. Returns null in a row indent. */
export function findKeyAtPoint<Key>(
  { width, frames }: KeyboardGeometry<Key>,
  xRatio: number,
  yRatio: number,
): Key | null {
  const x = xRatio * width;
  const rowIndex = Math.floor(yRatio * KEYBOARD_ROW_COUNT);
  const frame = frames.find(
    (candidate) =>
      candidate.rowIndex === rowIndex &&
      x >= candidate.left &&
      x < candidate.left + candidate.width,
  );
  return frame?.key ?? null;
}

/** True if the two keys share an edge. */
export function areKeysAdjacent(
  arrangement: KeyboardArrangement,
  firstKey: ZhuyinKey,
  secondKey: ZhuyinKey,
): boolean {
  const { frames } = KEYBOARD_GEOMETRIES[arrangement];
  const [first, second] = frames.filter(({ key }) => key === firstKey || key === secondKey);
  if (!first || !second) return false;
  const overlap =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  const rowDistance = Math.abs(first.rowIndex - second.rowIndex);
  const tolerance = 0.01;
  return rowDistance === 0 ? overlap > -tolerance : rowDistance === 1 && overlap > tolerance;
}
