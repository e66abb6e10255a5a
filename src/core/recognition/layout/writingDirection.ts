import {
  type Box,
  getBounds,
  getGapX,
  getHeight,
  getWidth,
  splitAtGaps,
  transposeBox,
} from '../box';
import { DisjointSets } from '../DisjointSets';
import { getQuantile, sumBy } from '../statistics';
import { groupIntoRows } from './rows';

export type WritingDirection = 'horizontal' | 'vertical';

export interface GlyphLine {
  readonly direction: WritingDirection;
  /** In line coordinates, where x runs along the line: transposed if the line is vertical. */
  readonly glyphs: readonly Box[];
}

/** Horizontal text is more common, so vertical text must score higher by this factor. */
const HORIZONTAL_BIAS = 1.5;
/** Added to a line's spacing so that touching characters have a finite score. In characters. */
const SPACING_OFFSET = 0.15;

/** Scores a line higher the more characters it has and the closer together they are. */
function scoreLine(glyphs: readonly Box[], characterSize: number): number {
  const segments = splitAtGaps(glyphs).map(getBounds);
  const characterCount = sumBy(segments, getWidth) / characterSize;
  const gaps = segments
    .slice(1)
    .map((segment, index) => getGapX(segments[index] ?? segment, segment))
    .sort((first, second) => second - first);
  // The widest gaps surround punctuation, and the narrowest are inside characters.
  const typicalGap = gaps[Math.floor(characterCount / 3)] ?? gaps.at(-1) ?? 0;
  const thickness = Math.min(1, Math.max(...glyphs.map(getHeight)) / characterSize);
  const spacing = typicalGap / characterSize + SPACING_OFFSET;
  return Math.max(0, characterCount - 1.2) * (thickness / spacing) ** 2;
}

/**
 * Groups glyphs into lines. Chinese is set on a grid, so a block of text forms both rows and
 * columns; its lines run in the direction in which the characters are closer together.
 */
export function groupIntoLines(glyphs: readonly Box[], minimumSize: number): GlyphLine[] {
  const indexedGlyphs = glyphs.map((glyph, index) => ({ index, ...glyph }));
  const findLines = (direction: WritingDirection, boxes: typeof indexedGlyphs) =>
    groupIntoRows(boxes, minimumSize).map((row) => ({ ...row, direction }));
  const lines = [
    ...findLines('horizontal', indexedGlyphs),
    ...findLines('vertical', indexedGlyphs.map(transposeBox)),
  ];

  // A block is a set of lines that share glyphs. The elements are the lines and then the glyphs.
  const blocks = new DisjointSets(lines.length + glyphs.length);
  lines.forEach(({ exclusiveGlyphs }, lineIndex) => {
    for (const { index } of exclusiveGlyphs) blocks.mergeSets(lineIndex, lines.length + index);
  });

  return blocks.groupItems(lines).flatMap((block) => {
    const sizes = block.flatMap(({ exclusiveGlyphs }) => exclusiveGlyphs.map(getHeight));
    const characterSize = getQuantile(sizes, 0.75);
    const scoreLines = (candidates: typeof block) =>
      sumBy(candidates, (line) => scoreLine(line.glyphs, characterSize));
    const rows = block.filter(({ direction }) => direction === 'horizontal');
    const columns = block.filter(({ direction }) => direction === 'vertical');
    return scoreLines(columns) > HORIZONTAL_BIAS * scoreLines(rows) ? columns : rows;
  });
}
