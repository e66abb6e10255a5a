import { type Box, getCenterX, getCenterY, getGapX, getHeight, getLongSide } from '../box';

// Lengths are relative to the height of the row's tallest glyph.
const MAX_GAP = 1.5;
/** A smaller glyph, such as a leader dot, does not extend a row. */
const MIN_GLYPH_SIZE = 0.15;
/** A glyph of this height is a whole character, whose centre is on the row's centre line. */
export const MIN_FULL_HEIGHT = 0.7;

/**
 * A glyph of this size belongs to one row only. A smaller one can also be in a row of its own size,
 * so that a picture beside some text does not absorb that text.
 */
const MIN_EXCLUSIVE_SIZE = 0.6;

const CENTER_UPDATE_WEIGHT = 0.8;
/** The fraction of a glyph's own height that must be inside the row. */
const MIN_OVERLAP_FRACTION = 0.4;

/** Returns the `candidates`, which are ordered outwards from `seed`, that continue its row. */
function extendRow<T extends Box>(seed: T, candidates: readonly T[]): T[] {
  const height = getHeight(seed);
  const members: T[] = [];
  let lastGlyph: Box = seed;
  let centerY = getCenterY(seed);
  for (const glyph of candidates) {
    const overlap = (height + getHeight(glyph)) / 2 - Math.abs(getCenterY(glyph) - centerY);
    if (overlap < MIN_OVERLAP_FRACTION * getHeight(glyph)) continue;
    if (getLongSide(glyph) < MIN_GLYPH_SIZE * height) continue;
    if (getGapX(lastGlyph, glyph) > MAX_GAP * height) break;
    members.push(glyph);
    lastGlyph = glyph;
    // A moving average follows a row that perspective or a curved page has tilted.
    if (getHeight(glyph) >= MIN_FULL_HEIGHT * height) {
      centerY += CENTER_UPDATE_WEIGHT * (getCenterY(glyph) - centerY);
    }
  }
  return members;
}

/** Chains glyphs into rows, starting from the tallest. Each row is ordered from left to right. */
export function groupIntoRows<T extends Box>(glyphs: readonly T[], minimumHeight: number): T[][] {
  const seeds = glyphs
    .filter((glyph) => getHeight(glyph) >= minimumHeight)
    .sort((first, second) => getHeight(second) - getHeight(first));
  let available = [...glyphs].sort((first, second) => getCenterX(first) - getCenterX(second));
  const rows: T[][] = [];
  for (const seed of seeds) {
    const seedIndex = available.indexOf(seed);
    if (seedIndex < 0) continue;
    const members = [
      ...extendRow(seed, available.slice(0, seedIndex).reverse()).reverse(),
      seed,
      ...extendRow(seed, available.slice(seedIndex + 1)),
    ];
    const exclusiveGlyphs = members.filter(
      (glyph) => getLongSide(glyph) >= MIN_EXCLUSIVE_SIZE * getHeight(seed),
    );
    available = available.filter((glyph) => !exclusiveGlyphs.includes(glyph));
    rows.push(members);
  }
  return rows;
}
