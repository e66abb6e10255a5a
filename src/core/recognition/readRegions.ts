import { sumBy } from 'es-toolkit/math/sumBy';

import { getArea, getBounds, getCenterX, getCenterY, getWidth } from './box';
import { createLineMapping, type LineRegion } from './layout/lineRegions';
import { type LineReading, readRegion } from './line/readRegion';
import { coversPoint } from './selectReadings';
import type { ShapeClassifier } from './shapes/ShapeClassifier';
import { isCertain, isStrong } from './textFilter';

/** Limits the time spent on photos of foliage, crowds and other textures. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 80;
/** Less unread ink than this is not another character. In square characters. */
const MAX_UNREAD_AREA = 0.3;

/** Large, closely set lines come first: they are the likeliest to be text in its own direction. */
function getPriority({ glyphs }: LineRegion): number {
  const density = Math.min(1, sumBy(glyphs, getWidth) / getWidth(getBounds(glyphs)));
  return sumBy(glyphs, getArea) * density ** 4;
}

function isAlreadyRead(region: LineRegion, certainReadings: readonly LineReading[]): boolean {
  const { glyphs, scale, centerLine } = region;
  const mapToInkMap = createLineMapping(region);
  const unreadGlyphs = glyphs.filter((glyph) => {
    const { x, y } = mapToInkMap(getCenterX(glyph), getCenterY(glyph));
    const center = { x: scale * x, y: scale * y };
    return !certainReadings.some((reading) => coversPoint(reading, center));
  });
  return (
    unreadGlyphs.length < glyphs.length &&
    sumBy(unreadGlyphs, getArea) < MAX_UNREAD_AREA * centerLine.characterSize ** 2
  );
}

/** Reads each of `regions` that neither `earlierReadings` nor another region has read for certain. */
export function readRegions(
  regions: readonly LineRegion[],
  earlierReadings: readonly LineReading[],
  classifier: ShapeClassifier,
  onProgress: (ratio: number) => void,
): LineReading[] {
  const sortedRegions = [...regions].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const certainReadings = earlierReadings.filter(isCertain);
  const readings: LineReading[] = [];
  let failureCount = 0;
  for (const [index, region] of sortedRegions.entries()) {
    if (isAlreadyRead(region, certainReadings)) continue;
    const regionReadings = readRegion(region, classifier);
    readings.push(...regionReadings);
    certainReadings.push(...regionReadings.filter(isCertain));
    onProgress((index + 1) / regions.length);
    failureCount = regionReadings.some(isStrong) ? 0 : failureCount + 1;
    if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
  }
  return readings;
}
