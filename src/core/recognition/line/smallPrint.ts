import { type Box, getBounds, getHeight, getWidth, splitAtGaps } from '../box';
import { CHARACTER_SIZE, MAX_GAP_IN_CHARACTER } from './strip';

const MAX_WORD_HEIGHT = 0.75 * CHARACTER_SIZE;
/** 心 is almost as low and as wide as a short word. */
const MIN_WORD_ASPECT_RATIO = 1.7;
const MIN_CHARACTER_HEIGHT = 0.5 * CHARACTER_SIZE;
const MIN_LETTER_COUNT = 3;
/** Excludes the bars of 一, 二 and 三. */
const MAX_LETTER_ASPECT_RATIO = 3;

function isSmallWord(strokes: readonly Box[]): boolean {
  const bounds = getBounds(strokes);
  const height = getHeight(bounds);
  const letters = strokes.filter((box) => getWidth(box) < MAX_LETTER_ASPECT_RATIO * getHeight(box));
  const minimumWidth = height < MIN_CHARACTER_HEIGHT ? height : MIN_WORD_ASPECT_RATIO * height;
  return (
    letters.length >= MIN_LETTER_COUNT &&
    height <= MAX_WORD_HEIGHT &&
    getWidth(bounds) > minimumWidth
  );
}

/** Removes the Pinyin and translations that share a strip with larger Chinese characters. */
export function removeSmallPrint<T extends Box>(strokes: readonly T[]): T[] {
  return splitAtGaps(strokes, MAX_GAP_IN_CHARACTER)
    .filter((word) => !isSmallWord(word))
    .flat();
}
