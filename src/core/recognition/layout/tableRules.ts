import type { Point } from '../box';
import { createImage, getPixel, type GrayImage } from '../image/grayImage';
import { listSymmetricSteps } from '../listSymmetricSteps';

/** In characters. */
const MIN_RULE_LENGTH = 2.2;
const MIN_RULE_LENGTH_PIXELS = 40;
/** A thicker shape is a stroke of a large character. Relative to the minimum length. */
const MAX_RULE_THICKNESS = 0.05;
/** Up to about 15 degrees from each axis. */
const SLOPES = listSymmetricSteps(0.02, 13);
const RULE_LEVEL = 255;

/** An image and its mask of rules, addressed along and across the direction of the rules. */
interface RuleGrid {
  readonly length: number;
  readonly breadth: number;
  readonly isInk: (along: number, across: number) => boolean;
  readonly markRule: (along: number, across: number) => void;
}

/** A straight run of ink. `end` is exclusive. */
interface InkRun {
  readonly start: number;
  readonly end: number;
  readonly getAcross: (along: number) => number;
}

function traceRun(grid: RuleGrid, along: number, across: number, slope: number): InkRun {
  const getAcross = (position: number) => across + Math.round(slope * (position - along));
  let start = along;
  let end = along;
  while (grid.isInk(start - 1, getAcross(start - 1))) start--;
  while (grid.isInk(end, getAcross(end))) end++;
  return { start, end, getAcross };
}

/** Whether `run` has background within `distance` on both sides, at most of five points. */
function isThin(grid: RuleGrid, { start, end, getAcross }: InkRun, distance: number): boolean {
  const hasBackground = (along: number, side: number) => {
    for (let offset = 1; offset <= distance; offset++) {
      if (!grid.isInk(along, getAcross(along) + side * offset)) return true;
    }
    return false;
  };
  const thinPoints = [0.1, 0.3, 0.5, 0.7, 0.9]
    .map((fraction) => Math.floor(start + fraction * (end - start)))
    .filter((along) => hasBackground(along, 1) && hasBackground(along, -1));
  return thinPoints.length >= 3;
}

function markRules(grid: RuleGrid, minimumLength: number): void {
  const maximumThickness = Math.ceil(MAX_RULE_THICKNESS * minimumLength) + 1;
  // A rule covers two consecutive steps, so most pixels need no visit.
  const step = Math.floor(minimumLength / 2);
  for (let along = 0; along < grid.length; along += step) {
    for (let across = 0; across < grid.breadth; across++) {
      if (!grid.isInk(along, across)) continue;
      for (const slope of SLOPES) {
        if (!grid.isInk(along + step, across + Math.round(slope * step))) continue;
        const run = traceRun(grid, along, across, slope);
        if (run.end - run.start < minimumLength || !isThin(grid, run, maximumThickness)) continue;
        for (let index = run.start; index < run.end; index++)
          grid.markRule(index, run.getAcross(index));
      }
    }
  }
}

/** Returns a mask of the thin, straight lines in `ink` that are much longer than a character. */
export function findTableRules(ink: GrayImage, characterSize: number): GrayImage {
  const { width, height } = ink;
  const mask = createImage(width, height);
  const rows: RuleGrid = {
    length: width,
    breadth: height,
    isInk: (x, y) => getPixel(ink, x, y) > 0,
    markRule: (x, y) => (mask.pixels[y * width + x] = RULE_LEVEL),
  };
  const columns: RuleGrid = {
    length: height,
    breadth: width,
    isInk: (y, x) => rows.isInk(x, y),
    markRule: (y, x) => rows.markRule(x, y),
  };
  const minimumLength = Math.max(MIN_RULE_LENGTH_PIXELS, MIN_RULE_LENGTH * characterSize);
  markRules(rows, minimumLength);
  markRules(columns, minimumLength);
  return mask;
}

export function isOnRule({ x, y }: Point, rules: GrayImage): boolean {
  return getPixel(rules, Math.floor(x), Math.floor(y)) === RULE_LEVEL;
}

/** Returns a copy of `image` without the pixels of `rules` and their antialiased edges. */
export function eraseTableRules(image: GrayImage, rules: GrayImage): GrayImage {
  const { width, height } = image;
  const pixels = image.pixels.slice();
  let index = rules.pixels.indexOf(RULE_LEVEL);
  while (index >= 0) {
    for (const center of [index - width, index, index + width]) {
      pixels.fill(0, Math.max(0, center - 1), Math.max(0, center + 2));
    }
    index = rules.pixels.indexOf(RULE_LEVEL, index + 1);
  }
  return { width, height, pixels };
}
