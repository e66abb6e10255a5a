import { type Box, getHeight, getLongSide, getWidth } from '../box';
import { getQuantile } from '../statistics';
import { CHARACTER_SIZE } from './strip';

/** A smaller stroke is a dot, a comma or an accent. */
const MIN_LETTER_SIZE = 0.45 * CHARACTER_SIZE;
const MIN_LETTER_COUNT = 5;
/** In pixels. A Han character extends further than this below the baseline of its translation. */
const ALIGNMENT_TOLERANCE = 2;
/** The strip follows the centres of the letters, so their baseline is measured locally. */
const NEIGHBOR_COUNT = 5;
/** Relative to the x-height. */
const MIN_TALL_LETTER_HEIGHT = 1.25;
/** A wider stroke can be a character that rests on the baseline, such as 上. */
const MAX_ASCENDER_ASPECT_RATIO = 0.9;

type LetterShape = 'short' | 'tall' | 'notLetter';

function classifyLetter(stroke: Box, neighbors: readonly Box[]): LetterShape {
  const baseline = getQuantile(
    neighbors.map(({ bottom }) => bottom),
    0.3,
  );
  const meanLine = getQuantile(
    neighbors.map(({ top }) => top),
    0.7,
  );
  const endsAtBaseline = Math.abs(stroke.bottom - baseline) <= ALIGNMENT_TOLERANCE;
  const startsAtMeanLine = Math.abs(stroke.top - meanLine) <= ALIGNMENT_TOLERANCE;
  if (endsAtBaseline && startsAtMeanLine) return 'short';

  const isNarrow = getWidth(stroke) <= MAX_ASCENDER_ASPECT_RATIO * getHeight(stroke);
  const hasAscender = endsAtBaseline && stroke.top < meanLine && isNarrow;
  const hasDescender = startsAtMeanLine && stroke.bottom > baseline;
  if (!hasAscender && !hasDescender) return 'notLetter';
  return getHeight(stroke) >= MIN_TALL_LETTER_HEIGHT * (baseline - meanLine) ? 'tall' : 'short';
}

/**
 * Whether the strokes of a strip are certainly all Latin letters, which share a baseline and an
 * x-height. Such a line does not need the model. Touching letters and capitals return false.
 */
export function isLatinText(strokes: readonly Box[]): boolean {
  const letters = strokes
    .filter((stroke) => getLongSide(stroke) >= MIN_LETTER_SIZE)
    .sort((first, second) => first.left - second.left);
  if (letters.length < MIN_LETTER_COUNT) return false;
  const shapes = letters.map((letter, index) => {
    const startIndex = Math.max(
      0,
      Math.min(index - (NEIGHBOR_COUNT - 1) / 2, letters.length - NEIGHBOR_COUNT),
    );
    return classifyLetter(letter, letters.slice(startIndex, startIndex + NEIGHBOR_COUNT));
  });
  return !shapes.includes('notLetter') && shapes.includes('tall');
}
