import { groupCells, type TextCell } from '../../../core/zhuyin/han';

/** Sizes in points of the parts of a cell: a character above its key slots and its Pinyin. */
export interface CellMetrics {
  readonly characterSize: number;
  readonly characterHeight: number;
  readonly slotWidth: number;
  readonly slotHeight: number;
  readonly pinyinSize: number;
  readonly pinyinHeight: number;
  readonly width: number;
  readonly height: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface PromptLayout {
  readonly metrics: CellMetrics;
  readonly rows: readonly (readonly TextCell[])[];
  /** How many of the rows fit at once. At least 1. */
  readonly visibleRowCount: number;
}

const MAX_KEYS_PER_SYLLABLE = 4;
/** An item of up to this many cells is kept on one row. */
const MAX_WORD_LENGTH = 4;
const CELL_PADDING = 5;
export const UNTYPED_TEXT_SCALE = 0.55;

function createMetrics(characterSize: number): CellMetrics {
  const characterHeight = Math.round(characterSize * 1.25);
  const slotWidth = Math.max(15, Math.round(characterSize * 0.31));
  const slotHeight = Math.round(slotWidth * 1.2) + 4;
  const pinyinSize = Math.max(13, Math.round(characterSize * 0.19));
  const pinyinHeight = Math.round(pinyinSize * 1.6);
  return {
    characterSize,
    characterHeight,
    slotWidth,
    slotHeight,
    pinyinSize,
    pinyinHeight,
    width: MAX_KEYS_PER_SYLLABLE * slotWidth + 2 * CELL_PADDING,
    height: characterHeight + slotHeight + pinyinHeight + 2 * CELL_PADDING,
  };
}

export const SMALLEST_METRICS = createMetrics(34);
const LARGER_METRICS = [112, 96, 84, 72, 62, 54, 48, 40].map(createMetrics);
export const ALL_METRICS = [...LARGER_METRICS, SMALLEST_METRICS];

export function getCellWidth(cell: TextCell, metrics: CellMetrics, maxWidth: number): number {
  if (cell.syllableIndex !== null) return metrics.width;
  const narrowCount = cell.text.match(/[ -~]/g)?.length ?? 0;
  const emCount = Array.from(cell.text).length - 0.3 * narrowCount;
  return Math.min(
    maxWidth,
    Math.ceil((emCount + 0.3) * metrics.characterSize * UNTYPED_TEXT_SCALE),
  );
}

function wrapCells(
  cells: readonly TextCell[],
  metrics: CellMetrics,
  maxWidth: number,
): TextCell[][] {
  const measureCells = (row: readonly TextCell[]) =>
    row.reduce((width, cell) => width + getCellWidth(cell, metrics, maxWidth), 0);

  const rows: TextCell[][] = [];
  for (const group of groupCells(cells)) {
    const lastRow = rows.at(-1);
    if (lastRow && measureCells([...lastRow, ...group]) <= maxWidth) lastRow.push(...group);
    else rows.push(group);
  }
  return rows;
}

function createLayout(cells: readonly TextCell[], metrics: CellMetrics, area: Size): PromptLayout {
  const visibleRowCount = Math.max(1, Math.floor(area.height / metrics.height));
  return { metrics, visibleRowCount, rows: wrapCells(cells, metrics, area.width) };
}

/** Uses the largest size at which all cells fit `area`, or else the smallest size. */
export function computePromptLayout(cells: readonly TextCell[], area: Size): PromptLayout {
  for (const metrics of LARGER_METRICS) {
    const layout = createLayout(cells, metrics, area);
    const rowCount = layout.rows.length;
    const isWordWrapped = cells.length <= MAX_WORD_LENGTH && rowCount > 1;
    if (rowCount * metrics.height <= area.height && !isWordWrapped) return layout;
  }
  return createLayout(cells, SMALLEST_METRICS, area);
}

/** Returns the syllable's row, or an earlier one if the rows from there would not fill the area. */
export function getFirstVisibleRow(
  { rows, visibleRowCount }: PromptLayout,
  syllableIndex: number,
): number {
  const rowIndex = rows.findIndex((row) =>
    row.some((cell) => cell.syllableIndex === syllableIndex),
  );
  return Math.max(0, Math.min(rowIndex, rows.length - visibleRowCount));
}
