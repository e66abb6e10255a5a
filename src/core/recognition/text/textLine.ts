import type { Box } from '../box';
import type { WritingDirection } from '../layout/writingDirection';

/** One printed line of Chinese. */
export interface TextLine {
  readonly text: string;
  readonly direction: WritingDirection;
  /** In page coordinates. */
  readonly box: Box;
}

/**
 * Returns `box` in coordinates where text flows rightwards and lines follow downwards. Vertical
 * lines follow from right to left, so their page is rotated anticlockwise.
 */
export function getFlowBox(box: Box, direction: WritingDirection): Box {
  if (direction === 'horizontal') return box;
  return { left: box.top, top: -box.right, right: box.bottom, bottom: -box.left };
}
