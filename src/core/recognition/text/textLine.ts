import type { Box } from '../box';
import type { Outline } from './outline';

export const WRITING_DIRECTIONS = ['horizontal', 'vertical'] as const;
export type WritingDirection = (typeof WRITING_DIRECTIONS)[number];

/** One printed line, as a recognition engine reports it. */
export interface RecognizedLine {
  readonly text: string;
  readonly direction: WritingDirection;
  readonly outline: Outline;
  /** Whether a character is likely to be wrong or missing. */
  readonly isDoubtful: boolean;
}

/** One cleaned line of Chinese. */
export interface TextLine extends RecognizedLine {
  /** In page coordinates: the photo's, with the page's rotation undone. */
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
