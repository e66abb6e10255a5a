import type { Component } from '../image/components';
import { getPixel, type GrayImage, renderImage } from '../image/grayImage';
import { CHARACTER_SIZE, findStripStrokes, isolateStrokes, STRIP_HEIGHT } from './strip';

/** The range of one character along a strip. `end` is exclusive. */
interface Cell {
  readonly start: number;
  readonly end: number;
}

interface InkColumn {
  readonly x: number;
  readonly inkCount: number;
}

interface Segmentation {
  readonly cost: number;
  readonly cells: readonly Cell[];
}

// Lengths are in characters, and costs are relative to the cost of one more cell.
const MAX_NORMAL_LENGTH = 1.1;
const MAX_LENGTH = 1.4;
const EXCESS_LENGTH_COST = 25;
const BLANK_COST = 1.5;
const CUT_STROKE_COST = 4;

/** Returns each x that has ink, with its number of ink pixels. */
function listInkColumns(strokes: readonly Component[], stripWidth: number): InkColumn[] {
  const counts = new Array<number>(stripWidth).fill(0);
  for (const run of strokes.flatMap(({ runs }) => runs)) {
    for (let x = run.left; x < run.right; x++) counts[x] = (counts[x] ?? 0) + 1;
  }
  return counts.map((inkCount, x) => ({ x, inkCount })).filter(({ inkCount }) => inkCount > 0);
}

function getCellCost({ start, end }: Cell, inkColumnCount: number): number {
  const excessLength = Math.max(0, (end - start) / CHARACTER_SIZE - MAX_NORMAL_LENGTH);
  const blankLength = (end - start - inkColumnCount) / CHARACTER_SIZE;
  return 1 + EXCESS_LENGTH_COST * excessLength ** 2 + BLANK_COST * blankLength;
}

/**
 * Finds the cheapest segmentation by dynamic programming. Gaps alone do not separate characters,
 * because 三 contains gaps and blurred characters touch.
 */
function splitIntoCells(columns: readonly InkColumn[]): readonly Cell[] {
  // Element n is the best segmentation of the first n columns.
  const segmentations: Segmentation[] = [{ cost: 0, cells: [] }];
  columns.forEach((lastColumn, lastIndex) => {
    const end = lastColumn.x + 1;
    const cutLength = columns[lastIndex + 1]?.x === end ? lastColumn.inkCount / CHARACTER_SIZE : 0;
    let best: Segmentation = { cost: Infinity, cells: [] };
    for (let firstIndex = lastIndex; firstIndex >= 0; firstIndex--) {
      const cell = { start: columns[firstIndex]?.x ?? 0, end };
      const prefix = segmentations[firstIndex];
      if (!prefix || end - cell.start > MAX_LENGTH * CHARACTER_SIZE) break;
      const cellCost = getCellCost(cell, lastIndex - firstIndex + 1);
      const cost = prefix.cost + cellCost + CUT_STROKE_COST * cutLength;
      if (cost < best.cost) best = { cost, cells: [...prefix.cells, cell] };
    }
    segmentations.push(best);
  });
  return segmentations.at(-1)?.cells ?? [];
}

/**
 * Converts the transposed strip of a vertical line into a row of upright characters, so that one
 * model reads both writing directions.
 */
export function rearrangeAsRow(strip: GrayImage): GrayImage {
  const strokes = findStripStrokes(strip);
  const cells = splitIntoCells(listInkColumns(strokes, strip.width));
  const column = isolateStrokes(strip, strokes);
  return renderImage(cells.length * STRIP_HEIGHT, STRIP_HEIGHT, (x, y) => {
    const cell = cells[Math.floor(x / STRIP_HEIGHT)];
    if (!cell) return 0;
    const along = Math.round((cell.start + cell.end - STRIP_HEIGHT) / 2) + y;
    // One more pixel at each end keeps the antialiased edge.
    return along >= cell.start - 1 && along <= cell.end
      ? getPixel(column, along, x % STRIP_HEIGHT)
      : 0;
  });
}
