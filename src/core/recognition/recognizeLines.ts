import { type ColorImage, createView, listViewOptions } from './image/views';
import { findLineRegions } from './layout/lineRegions';
import type { LineReading } from './line/readRegion';
import { readRegions } from './readRegions';
import { selectReadings } from './selectReadings';
import type { ShapeClassifier } from './shapes/ShapeClassifier';
import { type RecognizedLine, WRITING_DIRECTIONS, type WritingDirection } from './text/textLine';
import { isPlausible, keepTextReadings } from './textFilter';

interface RecognizeOptions {
  /** If absent, each block of text is read in the direction that suits it. */
  readonly direction?: WritingDirection;
  /** Receives the completed fraction. */
  readonly onProgress?: (ratio: number) => void;
}

/** Returns the lines of `photo`, for `arrangeLines`. docs/photo-recognition.md describes the steps. */
export function recognizeLines(
  photo: ColorImage,
  classifier: ShapeClassifier,
  options: RecognizeOptions = {},
): RecognizedLine[] {
  const directions = options.direction ? [options.direction] : WRITING_DIRECTIONS;
  const viewOptions = listViewOptions(photo);
  const readings: LineReading[] = [];
  viewOptions.forEach((view, viewIndex) => {
    // The first view takes about half of the time.
    const reportProgress = (ratio: number) =>
      options.onProgress?.(Math.sqrt((viewIndex + ratio) / viewOptions.length));
    const regions = findLineRegions(createView(photo, view), directions);
    readings.push(...readRegions(regions, readings, classifier, reportProgress));
    reportProgress(1);
  });
  return keepTextReadings(selectReadings(readings.filter(isPlausible))).map(
    ({ text, direction, outline, isDoubtful }) => ({ text, direction, outline, isDoubtful }),
  );
}
