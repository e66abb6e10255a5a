import { maxBy } from 'es-toolkit/array/maxBy';

import type { Box } from '../box';
import { createRotation } from '../rotation';
import { cleanText } from './cleanText';
import { getOutlineCenter, getOutlineLength, getOutlineThickness } from './outline';
import { sortIntoReadingOrder } from './readingOrder';
import type { RecognizedLine, TextLine } from './textLine';

/** Returns the clockwise rotation of `line`, in radians. */
function getSkew({ outline: [start, end], direction }: RecognizedLine): number {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return direction === 'vertical' ? angle - Math.PI / 2 : angle;
}

function getPageBox({ outline, direction }: RecognizedLine, pageSkew: number): Box {
  const center = getOutlineCenter(outline);
  const { x, y } = createRotation(-pageSkew)(center.x, center.y);
  const length = getOutlineLength(outline);
  const thickness = getOutlineThickness(outline);
  const [width, height] = direction === 'vertical' ? [thickness, length] : [length, thickness];
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** Cleans the lines of either engine, and returns the Chinese ones in reading order. */
export function arrangeLines(recognizedLines: readonly RecognizedLine[]): TextLine[] {
  const lines = recognizedLines
    .map((line) => ({ ...line, text: cleanText(line.text) }))
    .filter(({ text }) => text !== '');
  const longestLine = maxBy(lines, ({ outline }) => getOutlineLength(outline));
  if (!longestLine) return [];
  const pageSkew = getSkew(longestLine);
  return sortIntoReadingOrder(lines.map((line) => ({ ...line, box: getPageBox(line, pageSkew) })));
}
