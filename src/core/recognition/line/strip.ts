import { type Box, getBounds, getCenterX, getCenterY, getWidth, splitAtGaps } from '../box';
import { type Component, findComponents } from '../image/components';
import {
  createImage,
  downsampleImage,
  getLevelQuantile,
  type GrayImage,
  mapLevels,
  resampleImage,
} from '../image/grayImage';
import { createLineMapping, type LineRegion } from '../layout/lineRegions';

// A strip is the ink map of one straightened line, scaled to a fixed character size.

/** In pixels. */
export const CHARACTER_SIZE = 48;
export const MAX_CHARACTER_WIDTH = 1.15 * CHARACTER_SIZE;
export const MAX_GAP_IN_CHARACTER = 0.28 * CHARACTER_SIZE;
export const STRIP_MARGIN = 10;
export const STRIP_HEIGHT = CHARACTER_SIZE + 2 * STRIP_MARGIN;
/** A strip's pixel is part of a stroke if its value exceeds this. */
export const INK_THRESHOLD = 76;
const MIN_SUPERSAMPLED_REDUCTION = 1.5;
const MIN_PIXEL_COUNT = 5;
const MAX_BORDER_WIDTH = 0.22 * CHARACTER_SIZE;
// Hairlines and antialiased edges are below the threshold, but belong to the character. In pixels.
const HAIRLINE_LENGTH = 12;
const EDGE_WIDTH = 2;

/** Maps the background to 0 and the centres of strokes to 255. */
function stretchContrast(image: GrayImage): GrayImage {
  const backgroundLevel = getLevelQuantile(image, 0.45);
  const range = Math.max(1, getLevelQuantile(image, 0.98) - backgroundLevel);
  return mapLevels(image, (level) => (255 * (level - backgroundLevel)) / range);
}

/** Resamples `region` along its centre line. The strip of a vertical line is transposed. */
export function extractStrip(region: LineRegion): GrayImage {
  const { centerLine, inkMap } = region;
  const bounds = getBounds(region.glyphs);
  const reduction = centerLine.characterSize / CHARACTER_SIZE;
  // Supersampling keeps the thin strokes of large characters.
  const sampleCount = reduction < MIN_SUPERSAMPLED_REDUCTION ? 1 : 2;
  const step = reduction / sampleCount;
  const width = (Math.ceil(getWidth(bounds) / reduction) + 2 * STRIP_MARGIN) * sampleCount;
  const height = STRIP_HEIGHT * sampleCount;

  const start = bounds.left - STRIP_MARGIN * reduction;
  const mapToInkMap = createLineMapping(region);
  const samples = resampleImage(inkMap, {
    width,
    height,
    getColumnStart: (x) =>
      mapToInkMap(
        start + (x + 0.5) * step,
        centerLine.getY(start + x * step) + (0.5 - height / 2) * step,
      ),
    rowStep: mapToInkMap(0, step),
  });
  return stretchContrast(sampleCount === 1 ? samples : downsampleImage(samples, sampleCount));
}

/** Converts a box in the strip of `region` to the region's line coordinates. */
export function mapStripBoxToLine(box: Box, { glyphs, centerLine }: LineRegion): Box {
  const reduction = centerLine.characterSize / CHARACTER_SIZE;
  const start = getBounds(glyphs).left - STRIP_MARGIN * reduction;
  const top = centerLine.getY(start + getCenterX(box) * reduction) - (STRIP_HEIGHT / 2) * reduction;
  return {
    left: start + box.left * reduction,
    top: top + box.top * reduction,
    right: start + box.right * reduction,
    bottom: top + box.bottom * reduction,
  };
}

/** Returns the strokes of `strip`, without noise, table borders and parts of adjacent lines. */
export function findStripStrokes(strip: GrayImage): Component[] {
  return findComponents(strip, INK_THRESHOLD).filter((stroke) => {
    const isInMargin = Math.abs(getCenterY(stroke) - STRIP_HEIGHT / 2) > CHARACTER_SIZE / 2 + 2;
    const reachesEdge = stroke.top === 0 || stroke.bottom === STRIP_HEIGHT;
    const isBorder = reachesEdge && getWidth(stroke) <= MAX_BORDER_WIDTH;
    return stroke.pixelCount >= MIN_PIXEL_COUNT && !isInMargin && !isBorder;
  });
}

/** Erases everything from `strip` that is not near one of `strokes`. */
export function isolateStrokes(strip: GrayImage, strokes: readonly Component[]): GrayImage {
  const result = createImage(strip.width, strip.height);
  for (const bounds of splitAtGaps(strokes, HAIRLINE_LENGTH).map(getBounds)) {
    const left = Math.max(0, bounds.left - EDGE_WIDTH);
    const right = Math.min(strip.width, bounds.right + EDGE_WIDTH);
    const bottom = Math.min(strip.height, bounds.bottom + EDGE_WIDTH);
    for (let y = Math.max(0, bounds.top - EDGE_WIDTH); y < bottom; y++) {
      const offset = y * strip.width;
      result.pixels.set(strip.pixels.subarray(offset + left, offset + right), offset + left);
    }
  }
  return result;
}
