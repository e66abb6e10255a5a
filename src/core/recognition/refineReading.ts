import { maxBy } from 'es-toolkit/array/maxBy';

import { sharpenImage } from './image/sharpenImage';
import { extendRegion } from './layout/lineRegions';
import { type LineReading, readRegion } from './line/readRegion';
import { extractStrip } from './line/strip';
import type { ShapeClassifier } from './shapes/ShapeClassifier';

/** Room for one more character and the space before it. In characters. */
const EXTENSION_LENGTH = 1.8;
/** A smaller gain comes from a border or a speck that resembles a simple character. */
const MIN_EVIDENCE_GAIN = 3;
const SHARPENING_RADIUS = 3;

/**
 * Reads a line again, sharpened, along the path of its own characters, and beyond both of its ends, for as long
 * as that improves it. Clutter beside a line can hide a character from the search for regions.
 */
export function refineReading(reading: LineReading, classifier: ShapeClassifier): LineReading {
  const region = extendRegion(reading.fittedRegion, EXTENSION_LENGTH);
  const readings = readRegion(
    region,
    classifier,
    sharpenImage(extractStrip(region), SHARPENING_RADIUS),
  );
  const bestReading = maxBy(readings, ({ evidence }) => evidence);
  const isBetter = bestReading && bestReading.evidence >= reading.evidence + MIN_EVIDENCE_GAIN;
  return isBetter ? refineReading(bestReading, classifier) : reading;
}
