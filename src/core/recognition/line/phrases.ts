import { getBounds, getGapX, getWidth, splitAtGaps } from '../box';
import type { Component } from '../image/components';
import { getPixel, type GrayImage, renderImage } from '../image/grayImage';
import type { LineRegion } from '../layout/lineRegions';
import { isLatinText } from './latinText';
import { classifyPunctuation } from './punctuationMarks';
import { removeSlant } from './slant';
import { removeSmallPrint } from './smallPrint';
import {
  CHARACTER_SIZE,
  extractStrip,
  findStripStrokes,
  isolateStrokes,
  MAX_CHARACTER_WIDTH,
  MAX_GAP_IN_CHARACTER,
} from './strip';
import { canContainText } from './stripFilter';
import { rearrangeAsRow } from './verticalText';
import { removeZhuyinAnnotations } from './zhuyinAnnotations';

/** A line is a sequence of punctuation marks and of the phrases between them. */
type LinePart =
  | { readonly kind: 'punctuation'; readonly text: string }
  | { readonly kind: 'phrase'; readonly strip: GrayImage };

// A full-width mark has more space around it than a detached stroke of a character has.
const MIN_MARK_GAP = 0.04 * CHARACTER_SIZE;
const MIN_MARK_GAP_SUM = 0.5 * CHARACTER_SIZE;
const SIDE_BEARING = 4;

/** Copies `strokes` from `strip` and narrows wide gaps, into which Tesseract inserts characters. */
function composePhrase(strip: GrayImage, strokes: readonly Component[]): GrayImage {
  const source = isolateStrokes(strip, strokes);
  const padding = new Array<number>(SIDE_BEARING - 1).fill(-1);
  const sourceColumns = splitAtGaps(strokes, MAX_GAP_IN_CHARACTER)
    .map(getBounds)
    .flatMap((bounds) => [
      ...padding,
      ...Array.from({ length: getWidth(bounds) + 2 }, (_, index) => bounds.left - 1 + index),
      ...padding,
    ]);
  return renderImage(sourceColumns.length, strip.height, (x, y) =>
    getPixel(source, sourceColumns[x] ?? -1, y),
  );
}

function isIsolated(segments: readonly Component[][], index: number): boolean {
  const bounds = getBounds(segments[index] ?? []);
  const getGap = (other?: Component[]) => (other ? getGapX(bounds, getBounds(other)) : Infinity);
  const gapBefore = getGap(segments[index - 1]);
  const gapAfter = getGap(segments[index + 1]);
  if (Math.min(gapBefore, gapAfter) < MIN_MARK_GAP) return false;
  const nearest = segments[gapBefore < gapAfter ? index - 1 : index + 1] ?? [];
  const fitsInCharacter = getWidth(getBounds([bounds, ...nearest])) < MAX_CHARACTER_WIDTH;
  if (fitsInCharacter && Math.min(gapBefore, gapAfter) < MAX_GAP_IN_CHARACTER) return false;
  return gapBefore + gapAfter >= MIN_MARK_GAP_SUM;
}

function splitAtPunctuation(strip: GrayImage, strokes: readonly Component[]): LinePart[] {
  const segments = splitAtGaps(strokes);
  const marks = segments.map((segment, index) =>
    isIsolated(segments, index) ? classifyPunctuation(segment) : undefined,
  );
  const parts: LinePart[] = [];
  let phraseStart = 0;
  marks.forEach((mark, index) => {
    if (mark) {
      parts.push({ kind: 'punctuation', text: mark });
      phraseStart = index + 1;
    } else if (index === marks.length - 1 || marks[index + 1]) {
      const phraseStrokes = segments.slice(phraseStart, index + 1).flat();
      parts.push({ kind: 'phrase', strip: composePhrase(strip, phraseStrokes) });
    }
  });
  return parts;
}

/**
 * Converts `region` into punctuation and upright, horizontal phrases without annotations. Returns
 * 'latin' for a line that holds only Latin letters.
 */
export function extractLineParts(region: LineRegion): LinePart[] | 'latin' {
  const slantedStrip = extractStrip(region);
  if (!canContainText(slantedStrip)) return [];
  const strip = removeSlant(slantedStrip);
  if (region.direction === 'horizontal') {
    const strokes = findStripStrokes(strip);
    if (isLatinText(strokes)) return 'latin';
    return splitAtPunctuation(strip, removeZhuyinAnnotations(removeSmallPrint(strokes)));
  }
  // The Zhuyin of a vertical line is outside its strip.
  const row = rearrangeAsRow(strip);
  return splitAtPunctuation(row, findStripStrokes(row));
}
