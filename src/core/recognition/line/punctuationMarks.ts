import {
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getLongSide,
  getShortSide,
  getWidth,
} from '../box';
import type { Component } from '../image/components';
import { averageBy } from '../statistics';
import { CHARACTER_SIZE, STRIP_HEIGHT } from './strip';

// Tesseract omits or misreads Taiwan's centred punctuation, so marks are classified by shape.

const MIN_MARK_SIZE = 0.16 * CHARACTER_SIZE;
const MAX_MARK_SIZE = 0.48 * CHARACTER_SIZE;
const MAX_DOT_SIZE = 0.3 * CHARACTER_SIZE;
const MAX_EXCLAMATION_MARK_WIDTH = 0.3 * CHARACTER_SIZE;
const MAX_QUESTION_MARK_WIDTH = 0.68 * CHARACTER_SIZE;
const MAX_BRACKET_STROKE_WIDTH = 0.15 * CHARACTER_SIZE;

/** A thin ring can break into two arcs, so `strokes` are tested together. */
function isRing(strokes: readonly Component[]): boolean {
  const bounds = getBounds(strokes);
  const size = getLongSide(bounds);
  // Each row that crosses the hole has two runs.
  const hasHole = strokes.flatMap(({ runs }) => runs).length > 1.15 * getHeight(bounds);
  return (
    size >= MIN_MARK_SIZE && size <= MAX_MARK_SIZE && getShortSide(bounds) > 0.7 * size && hasHole
  );
}

/** Returns the offset of the lower half from the upper half, as a fraction of the width. */
function getSlant(stroke: Component): number {
  const upperRuns = stroke.runs.filter((run) => run.top < getCenterY(stroke));
  const lowerRuns = stroke.runs.filter((run) => run.bottom > getCenterY(stroke));
  return (averageBy(lowerRuns, getCenterX) - averageBy(upperRuns, getCenterX)) / getWidth(stroke);
}

function classifySmallMark(stroke: Component): string {
  const isQuotationMark = stroke.bottom < 0.45 * STRIP_HEIGHT;
  if (getHeight(stroke) < MIN_MARK_SIZE || isQuotationMark) return ' ';
  if (getSlant(stroke) > 0.2) return '、';
  if (getHeight(stroke) > 1.2 * getWidth(stroke)) return '，';
  // Blur fills the hole of a full stop, which is still larger than a dot.
  return getHeight(stroke) > MAX_DOT_SIZE ? '。' : ' ';
}

/** A corner bracket is one vertical stroke with a horizontal bar at its top or its bottom. */
function classifyBracket(stroke: Component): string | undefined {
  if (getShortSide(stroke) > MAX_MARK_SIZE || stroke.runs.length > getHeight(stroke) + 2)
    return undefined;
  const bar = getBounds(stroke.runs.filter((run) => getWidth(run) > 0.75 * getWidth(stroke)));
  const stemRuns = stroke.runs.filter((run) => run.top > bar.bottom || run.bottom < bar.top);
  const stem = getBounds(stemRuns);
  const isThin = Math.max(getHeight(bar), getWidth(stem)) <= MAX_BRACKET_STROKE_WIDTH;
  const isCorner = Math.abs(getCenterX(stem) - getCenterX(stroke)) > 0.2 * getWidth(stroke);
  if (!isThin || !isCorner || getHeight(stem) < MIN_MARK_SIZE) return undefined;
  if (stem.top > bar.top) return '「';
  return stem.bottom < bar.bottom ? '」' : undefined;
}

function classifyStackedMark(upper: Component, lower: Component): string | undefined {
  if (upper.bottom > lower.top || getWidth(lower) > MAX_DOT_SIZE) return undefined;
  if (getLongSide(upper) <= MAX_DOT_SIZE) {
    return getHeight(lower) > 1.4 * getHeight(upper) ? '；' : '：';
  }
  if (getHeight(lower) > MAX_DOT_SIZE || getHeight(upper) < MAX_DOT_SIZE) return undefined;
  if (getWidth(upper) <= MAX_EXCLAMATION_MARK_WIDTH) return '！';
  return getWidth(upper) <= MAX_QUESTION_MARK_WIDTH ? '？' : undefined;
}

/**
 * Returns the punctuation mark that the isolated `strokes` form, a space for a mark that is not
 * kept, such as a leader dot, or undefined if they are not punctuation.
 */
export function classifyPunctuation(strokes: readonly Component[]): string | undefined {
  const [upper, lower] = [...strokes].sort((first, second) => first.top - second.top);
  if (!upper || strokes.length > 2) return undefined;
  if (isRing(strokes)) return '。';
  if (lower) return classifyStackedMark(upper, lower);
  return getLongSide(upper) <= MAX_MARK_SIZE ? classifySmallMark(upper) : classifyBracket(upper);
}
