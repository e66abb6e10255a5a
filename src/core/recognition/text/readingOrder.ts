import { sumBy } from 'es-toolkit/math/sumBy';

import { type Box, splitAtGaps, transposeBox } from '../box';
import { getFlowBox, type TextLine } from './textLine';

const hasColumns = (boxes: readonly Box[]) => splitAtGaps(boxes).length > 1;

/**
 * Splits boxes into sections from top to bottom. A section with columns starts where two lines are
 * side by side, which chat messages never are, and continues for as long as a gutter does.
 */
function splitIntoSections<T extends Box>(boxes: readonly T[]): T[][] {
  const rows = splitAtGaps(boxes.map(transposeBox)).map((row) => row.map(transposeBox));
  const sections: T[][] = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (section && hasColumns(section) && hasColumns([...section, ...row])) section.push(...row);
    else sections.push(row);
  }
  return sections;
}

/** A recursive XY-cut. */
function sortBoxes<T extends Box>(boxes: readonly T[]): T[] {
  return splitIntoSections(boxes).flatMap((section) =>
    hasColumns(section) ? splitAtGaps(section).flatMap(sortBoxes) : section,
  );
}

/** Orders lines column by column, in the writing direction of most of the text. */
export function sortIntoReadingOrder(lines: readonly TextLine[]): TextLine[] {
  const verticalExcess = sumBy(lines, ({ text, direction }) =>
    direction === 'vertical' ? text.length : -text.length,
  );
  const pageDirection = verticalExcess > 0 ? 'vertical' : 'horizontal';
  const boxes = lines.map((line) => ({ ...getFlowBox(line.box, pageDirection), line }));
  return sortBoxes(boxes).map(({ line }) => line);
}
