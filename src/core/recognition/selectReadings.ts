import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getDistance, type Point } from './box';
import { DisjointSets } from './DisjointSets';
import type { LineReading } from './line/readRegion';

/** Makes one line preferable to its characters read one by one in the other direction. */
const LINE_COST = 3;
/** Horizontal text is more common, so vertical text must score higher by this factor. */
const HORIZONTAL_BIAS = 1.03;
/** Characters with closer centres share ink. Relative to the larger one's size. */
const MIN_CHARACTER_DISTANCE = 0.6;

export function coversPoint(reading: LineReading, point: Point): boolean {
  const radius = MIN_CHARACTER_DISTANCE * reading.characterSize;
  return reading.characterCenters.some((center) => getDistance(center, point) < radius);
}

function shareInk(first: LineReading, second: LineReading): boolean {
  const [larger, smaller] =
    first.characterSize > second.characterSize ? [first, second] : [second, first];
  return smaller.characterCenters.some((center) => coversPoint(larger, center));
}

/** Keeps each reading that shares no ink with a stronger one in the same direction. */
export function removeWeakerReadings(readings: readonly LineReading[]): LineReading[] {
  const keptReadings: LineReading[] = [];
  for (const reading of [...readings].sort((first, second) => second.evidence - first.evidence)) {
    const hasRival = keptReadings.some(
      (other) => other.direction === reading.direction && shareInk(reading, other),
    );
    if (!hasRival) keptReadings.push(reading);
  }
  return keptReadings;
}

/** Groups the rows and columns that cross each other. */
function groupIntoBlocks(readings: readonly LineReading[]): LineReading[][] {
  const blocks = new DisjointSets(readings.length);
  readings.forEach((reading, index) => {
    readings.slice(0, index).forEach((other, otherIndex) => {
      if (other.direction !== reading.direction && shareInk(reading, other)) {
        blocks.mergeSets(otherIndex, index);
      }
    });
  });
  return blocks.groupItems(readings);
}

const scoreLines = (lines: readonly LineReading[]) =>
  sumBy(lines, ({ directionScore }) => Math.max(0, directionScore - LINE_COST));

/**
 * Chooses among readings of the same ink. Chinese is set on a grid, so a block of text reads both as
 * rows and as columns; its direction is the one with more dictionary words and closer characters.
 */
export function selectReadings(readings: readonly LineReading[]): LineReading[] {
  return groupIntoBlocks(removeWeakerReadings(readings)).flatMap((block) => {
    const [rows, columns] = partition(block, ({ direction }) => direction === 'horizontal');
    const isVertical = scoreLines(columns) > HORIZONTAL_BIAS * scoreLines(rows);
    return isVertical ? columns : rows;
  });
}
