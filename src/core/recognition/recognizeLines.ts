import { type ColorImage, createView, listViewOptions } from './image/views';
import { findLineRegions } from './layout/lineRegions';
import type { LineReading } from './line/readRegion';
import { readRegions } from './readRegions';
import { refineReading } from './refineReading';
import { removeWeakerReadings, selectReadings } from './selectReadings';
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
  // Each view is a step, and refinement is the last. The first view takes the longest.
  const reportProgress = (completedStepCount: number) =>
    options.onProgress?.(Math.sqrt(completedStepCount / (viewOptions.length + 1)));

  viewOptions.forEach((view, viewIndex) => {
    reportProgress(viewIndex);
    const regions = findLineRegions(createView(photo, view), directions);
    readings.push(
      ...readRegions(regions, readings, classifier, (ratio) => reportProgress(viewIndex + ratio)),
    );
  });
  const bestReadings = removeWeakerReadings(readings.filter(isPlausible));
  const refinedReadings = bestReadings.map((reading, index) => {
    reportProgress(viewOptions.length + index / bestReadings.length);
    return refineReading(reading, classifier);
  });
  reportProgress(viewOptions.length + 1);

  return keepTextReadings(selectReadings(refinedReadings)).map(
    ({ text, direction, outline, isDoubtful }) => ({ text, direction, outline, isDoubtful }),
  );
}
