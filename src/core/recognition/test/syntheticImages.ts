import type { Box } from '../box';
import { type GrayImage, renderImage } from '../image/grayImage';
import { createRotation } from '../rotation';
import type { TextLine, WritingDirection } from '../text/textLine';

export function createBox(left: number, top: number, width: number, height: number): Box {
  return { left, top, right: left + width, bottom: top + height };
}

function containsPoint({ left, top, right, bottom }: Box, x: number, y: number): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

/** Returns an ink map in which `boxes` are filled. */
export function drawBoxes(width: number, height: number, boxes: readonly Box[]): GrayImage {
  return renderImage(width, height, (x, y) =>
    boxes.some((box) => containsPoint(box, x, y)) ? 255 : 0,
  );
}

/** Returns a line of 10-pixel characters whose top left corner is at `left`, `top`. */
export function createLine(
  text: string,
  left: number,
  top: number,
  direction: WritingDirection = 'horizontal',
): Pick<TextLine, 'text' | 'direction' | 'box'> {
  const length = 10 * text.length;
  const box =
    direction === 'horizontal'
      ? createBox(left, top, length, 10)
      : createBox(left, top, 10, length);
  return { text, direction, box };
}

export const PAGE_LINE_COUNT = 3;
export const PAGE_CHARACTER_SIZE = 23;
const PAGE_SIZE = 240;
const CHARACTERS_PER_LINE = 6;
const CHARACTER_PITCH = 27;
const LINE_PITCH = 44;

/** Whether a point, relative to the centre of the page, is on a stroke of a grid of 田. */
function isOnStroke(along: number, across: number): boolean {
  const x = along + (CHARACTERS_PER_LINE * CHARACTER_PITCH) / 2;
  const y = across + (PAGE_LINE_COUNT * LINE_PITCH) / 2;
  if (x < 0 || x >= CHARACTERS_PER_LINE * CHARACTER_PITCH) return false;
  if (y < 0 || y >= PAGE_LINE_COUNT * LINE_PITCH) return false;
  const column = x % CHARACTER_PITCH;
  const row = y % LINE_PITCH;
  if (column >= PAGE_CHARACTER_SIZE || row >= PAGE_CHARACTER_SIZE) return false;
  return column % 10 < 3 || row % 10 < 3;
}

/** Draws a photo of a page. `shadow` is the fraction of the light that its right half loses. */
export function drawPage({
  direction = 'horizontal',
  polarity = 'dark',
  degrees = 0,
  shadow = 0,
} = {}): GrayImage {
  const [ink, paper] = polarity === 'dark' ? [30, 230] : [230, 30];
  const rotatePoint = createRotation((-degrees * Math.PI) / 180);
  return renderImage(PAGE_SIZE, PAGE_SIZE, (photoX, photoY) => {
    const { x, y } = rotatePoint(photoX - PAGE_SIZE / 2, photoY - PAGE_SIZE / 2);
    const isInk = direction === 'horizontal' ? isOnStroke(x, y) : isOnStroke(y, x);
    return (isInk ? ink : paper) * (photoX < PAGE_SIZE / 2 ? 1 : 1 - shadow);
  });
}
