import { sumBy } from 'es-toolkit/math/sumBy';

import { type Box, getBounds, getHeight, getWidth, splitAtGaps } from '../box';
import type { Component } from '../image/components';
import { getPixel, type GrayImage, renderImage } from '../image/grayImage';
import type { WritingDirection } from '../text/textLine';
import { CHARACTER_SIZE } from './strip';

/** A part of a strip that can be one character: consecutive slices. */
export interface Cell extends Box {
  readonly startSliceIndex: number;
  /** Exclusive. */
  readonly endSliceIndex: number;
  /** The length of its slices without the gaps between them, in characters. */
  readonly inkLength: number;
}

const MAX_CELL_LENGTH = 1.65 * CHARACTER_SIZE;
const MAX_GAP_IN_CELL = 0.62 * CHARACTER_SIZE;
/** A longer run of ink can be two characters that touch. */
const MAX_UNCUT_LENGTH = 0.7 * CHARACTER_SIZE;
const MAX_CUT_INK_COUNT = 0.3 * CHARACTER_SIZE;
const MIN_CUT_DISTANCE = 8;

interface InkColumn extends Box {
  readonly inkCount: number;
}

function listInkColumns(strokes: readonly Component[]): InkColumn[] {
  const columnsByX = new Map<number, InkColumn>();
  for (const run of strokes.flatMap(({ runs }) => runs)) {
    for (let x = run.left; x < run.right; x++) {
      const column = columnsByX.get(x);
      columnsByX.set(x, {
        left: x,
        top: Math.min(run.top, column?.top ?? Infinity),
        right: x + 1,
        bottom: Math.max(run.bottom, column?.bottom ?? 0),
        inkCount: (column?.inkCount ?? 0) + 1,
      });
    }
  }
  return [...columnsByX.values()];
}

/** Cuts adjacent columns at the one with the least ink, recursively. */
function cutAtThinnestColumns(columns: readonly InkColumn[]): Box[] {
  const inkCounts = columns
    .slice(MIN_CUT_DISTANCE, -MIN_CUT_DISTANCE)
    .map((column) => column.inkCount);
  const minimum = Math.min(...inkCounts);
  const isCuttable = minimum <= MAX_CUT_INK_COUNT || columns.length > MAX_CELL_LENGTH;
  if (columns.length <= MAX_UNCUT_LENGTH || !isCuttable) return [getBounds(columns)];
  const cutIndex = MIN_CUT_DISTANCE + inkCounts.indexOf(minimum);
  return [columns.slice(0, cutIndex), columns.slice(cutIndex)].flatMap(cutAtThinnestColumns);
}

/**
 * Cuts a strip's strokes into slices, and lists each way to join slices into one character, in order
 * of `startSliceIndex`. Gaps alone do not separate characters: 川 has gaps, and bold type touches.
 */
export function listCells(strokes: readonly Component[]): Cell[] {
  const slices = splitAtGaps(listInkColumns(strokes)).flatMap(cutAtThinnestColumns);
  return slices.flatMap((firstSlice, startSliceIndex) => {
    const cells: Cell[] = [];
    const members: Box[] = [];
    for (const slice of slices.slice(startSliceIndex)) {
      const gap = slice.left - (members.at(-1)?.right ?? slice.left);
      if (gap > MAX_GAP_IN_CELL || slice.right - firstSlice.left > MAX_CELL_LENGTH) break;
      members.push(slice);
      const { left, top, right, bottom } = getBounds(members);
      const endSliceIndex = startSliceIndex + members.length;
      const inkLength = sumBy(members, getWidth) / CHARACTER_SIZE;
      cells.push({ left, top, right, bottom, startSliceIndex, endSliceIndex, inkLength });
    }
    return cells;
  });
}

const BORDER_WIDTH = 3;

/** Returns the upright image of `cell`, with its antialiased edge and a blank border. */
export function cropCell(strip: GrayImage, cell: Box, direction: WritingDirection): GrayImage {
  const length = getWidth(cell) + 2 * BORDER_WIDTH;
  const thickness = getHeight(cell) + 2 * BORDER_WIDTH;
  const getInk = (along: number, across: number) => {
    const x = cell.left - BORDER_WIDTH + along;
    const y = cell.top - BORDER_WIDTH + across;
    const isInside = x >= cell.left - 1 && x <= cell.right && y >= cell.top - 1 && y <= cell.bottom;
    return isInside ? getPixel(strip, x, y) : 0;
  };
  return direction === 'horizontal'
    ? renderImage(length, thickness, getInk)
    : renderImage(thickness, length, (x, y) => getInk(y, x));
}
