import { percentile } from 'es-toolkit/math/percentile';

import {
  type Box,
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getLongSide,
  splitAtGaps,
} from '../box';
import { MIN_FULL_HEIGHT } from './rows';

/** The path of a line of text, in line coordinates. */
export interface CenterLine {
  /** The extent of a typical character across the line, in pixels. */
  readonly characterSize: number;
  readonly getY: (x: number) => number;
}

/** The distance, in characters, at which a glyph's weight in the regression is a quarter. */
const SMOOTHING_DISTANCE = 6;
/** Ridge penalty that keeps a line of two or three characters close to the page's skew. */
const SLOPE_PENALTY = 2;
/** A taller box includes an annotation, so its centre is off the line. In characters. */
const MAX_FULL_HEIGHT = 1.15;
/** Punctuation and Zhuyin do not show where the line is. Relative to the tallest glyph. */
const MAX_MARK_SIZE = 0.38;
/** In pixels. */
const MIN_STACKED_OVERLAP = 4;

/** Fits a locally weighted linear regression, which follows perspective and curved pages. */
export function fitCenterLine(glyphs: readonly Box[]): CenterLine {
  const glyphHeight = Math.max(...glyphs.map(getHeight));
  const largeGlyphs = glyphs.filter((glyph) => getLongSide(glyph) > MAX_MARK_SIZE * glyphHeight);
  // Stacked glyphs are parts of one character.
  const characters = splitAtGaps(largeGlyphs, -MIN_STACKED_OVERLAP).map(getBounds);
  const heights = characters.map(getHeight);
  const maximumHeight = Math.max(...heights);
  const characterSize = percentile(
    heights.filter((height) => height >= maximumHeight / 2),
    80,
  );
  const centers = characters
    .filter((glyph) => getHeight(glyph) >= MIN_FULL_HEIGHT * characterSize)
    .filter((glyph) => getHeight(glyph) <= MAX_FULL_HEIGHT * characterSize)
    .map((glyph) => ({ x: getCenterX(glyph), y: getCenterY(glyph) }));

  function getY(targetX: number): number {
    const sums = { weight: 0, offset: 0, y: 0, offsetSquared: 0, offsetTimesY: 0 };
    for (const { x, y } of centers) {
      const offset = (x - targetX) / characterSize;
      const weight = 1 / (1 + (offset / SMOOTHING_DISTANCE) ** 2) ** 2;
      sums.weight += weight;
      sums.offset += weight * offset;
      sums.y += weight * y;
      sums.offsetSquared += weight * offset * offset;
      sums.offsetTimesY += weight * offset * y;
    }
    const meanOffset = sums.offset / sums.weight;
    const meanY = sums.y / sums.weight;
    const covariance = sums.offsetTimesY - meanOffset * sums.y;
    const variance = sums.offsetSquared - meanOffset * sums.offset;
    return meanY - (meanOffset * covariance) / (variance + SLOPE_PENALTY);
  }

  return { characterSize, getY };
}
