import type { GrayImage } from './image/grayImage';
import { findLineRegions, getCharacterSize, getPageBox } from './layout/lineRegions';
import { joinCharacters, type LineReader } from './lineReader';
import { readRegions } from './readRegions';
import { getQuantile } from './statistics';
import { cleanText } from './text/cleanText';
import { sortIntoReadingOrder } from './text/readingOrder';
import type { TextLine } from './text/textLine';

/** The fraction of the time that finding the lines typically takes. */
const LAYOUT_PROGRESS = 0.35;
/** Relative to the median character size of the lines with strong evidence. */
const MIN_WEAK_LINE_SIZE = 0.45;

/**
 * Returns the Chinese lines of `photo` in reading order. `onProgress` receives the completed
 * fraction. docs/photo-recognition.md describes the steps.
 */
export function recognizeLines(
  photo: GrayImage,
  readLine: LineReader,
  onProgress?: (ratio: number) => void,
): TextLine[] {
  const regions = findLineRegions(photo);
  onProgress?.(LAYOUT_PROGRESS);
  const readings = readRegions(regions, readLine, (ratio) =>
    onProgress?.(LAYOUT_PROGRESS + (1 - LAYOUT_PROGRESS) * ratio),
  );
  onProgress?.(1);

  // Weak readings count only in a photo that certainly has text.
  const strongReadings = readings.filter(({ evidence }) => evidence === 'strong');
  const [mainReading] = strongReadings;
  if (!mainReading) return [];
  const sizes = strongReadings.map(({ region }) => getCharacterSize(region));
  const minimumSize = MIN_WEAK_LINE_SIZE * getQuantile(sizes, 0.5);
  const lines = readings
    .filter(
      ({ evidence, region }) => evidence === 'strong' || getCharacterSize(region) >= minimumSize,
    )
    .map(({ region, characters }) => ({
      text: cleanText(joinCharacters(characters)),
      direction: region.direction,
      box: getPageBox(region, mainReading.region.skew),
    }));
  return sortIntoReadingOrder(lines.filter(({ text }) => text !== ''));
}
