import { type Box, getBounds, getGapX, getGapY, getLongSide } from '../box';
import { DisjointSets } from '../DisjointSets';

// These limits are relative to the long side of the larger stroke.
const MAX_STROKE_GAP = 0.3;
const MAX_GLYPH_SIZE = 1.25;
/** Keeps a picture from absorbing its caption. */
const MIN_DOT_SIZE = 0.15;
/** A dot must be closer than a larger stroke, so that a character does not absorb its Zhuyin. */
const MAX_DOT_SIZE = 0.38;
const MAX_DOT_GAP = 0.14;

interface StrokePair {
  readonly firstIndex: number;
  readonly secondIndex: number;
  readonly gap: number;
}

/** `strokes` must be in descending order of size. Returns the closest pair first. */
function listAdjacentPairs(strokes: readonly Box[]): StrokePair[] {
  const pairs: StrokePair[] = [];
  strokes.forEach((first, firstIndex) => {
    const size = getLongSide(first);
    for (let secondIndex = firstIndex + 1; secondIndex < strokes.length; secondIndex++) {
      const second = strokes[secondIndex];
      if (!second || getGapY(first, second) > MAX_STROKE_GAP * size) continue;
      if (getLongSide(second) < MIN_DOT_SIZE * size) break;
      const maximumGap = getLongSide(second) <= MAX_DOT_SIZE * size ? MAX_DOT_GAP : MAX_STROKE_GAP;
      const gap = Math.max(getGapX(first, second), getGapY(first, second));
      if (gap <= maximumGap * size) pairs.push({ firstIndex, secondIndex, gap });
    }
  });
  return pairs.sort((first, second) => first.gap - second.gap);
}

/**
 * Merges strokes into glyphs, which approximate characters. The parts of a Han character are tall
 * and side by side (好) or wide and stacked (音), so merging them barely increases the long side,
 * whereas merging two characters doubles it.
 */
export function mergeIntoGlyphs(strokeBoxes: readonly Box[]): Box[] {
  const strokes = [...strokeBoxes].sort(
    (first, second) => getLongSide(second) - getLongSide(first),
  );
  const glyphs = strokes.map((box) => ({ box, maximumSize: MAX_GLYPH_SIZE * getLongSide(box) }));
  const sets = new DisjointSets(strokes.length);
  for (const { firstIndex, secondIndex } of listAdjacentPairs(strokes)) {
    const roots = [sets.findRoot(firstIndex), sets.findRoot(secondIndex)];
    const larger = glyphs[Math.min(...roots)];
    const smaller = glyphs[Math.max(...roots)];
    if (!larger || !smaller) continue;
    const mergedBox = getBounds([larger.box, smaller.box]);
    if (getLongSide(mergedBox) > larger.maximumSize) continue;
    larger.box = mergedBox;
    sets.mergeSets(Math.min(...roots), Math.max(...roots));
  }
  return sets.groupItems(strokes).map(getBounds);
}
