import { type Box, getBounds, getGapX, getHeight } from '../box';
import { groupConsecutive } from '../groupConsecutive';
import { getFlowBox, type TextLine } from './textLine';

// Lengths are in characters.
const MAX_LINE_GAP = 1.8;
const MAX_SIZE_DIFFERENCE = 0.2;
const MAX_HANGING_INDENT = 4.5;
/** A line wraps early when the next character would leave punctuation at the start of a line. */
const MAX_DISTANCE_TO_MARGIN = 1.8;
const MIN_WRAPPED_LENGTH = 7;
/** Menu and list entries are shorter than this. */
const MIN_UNPUNCTUATED_WRAPPED_LENGTH = 12;

const SENTENCE_END = /[。！？][」』）]?$/;
const CLAUSE_END = /[，、；]$/;
const PROSE_PUNCTUATION = /[，。！？]/;
const SPEAKER_LABEL = /^\p{Script=Han}{1,3}：(?!「)/u;

const getLineBox = ({ box, direction }: TextLine): Box => getFlowBox(box, direction);

function isInSameBlock(line: TextLine, nextLine: TextLine): boolean {
  const box = getLineBox(line);
  const nextBox = getLineBox(nextLine);
  const size = Math.max(getHeight(box), getHeight(nextBox));
  return (
    line.direction === nextLine.direction &&
    Math.abs(getHeight(box) - getHeight(nextBox)) <= MAX_SIZE_DIFFERENCE * size &&
    nextBox.top > box.top &&
    nextBox.top - box.bottom <= MAX_LINE_GAP * size &&
    getGapX(box, nextBox) < size &&
    Math.abs(nextBox.left - box.left) <= MAX_HANGING_INDENT * size
  );
}

function isWrapped(line: TextLine, nextLine: TextLine, block: readonly TextLine[]): boolean {
  if (SENTENCE_END.test(line.text) || SPEAKER_LABEL.test(nextLine.text)) return false;
  if (CLAUSE_END.test(line.text)) return true;
  const box = getLineBox(line);
  // Perspective slants the margin, so it is measured on the nearest lines only.
  const index = block.indexOf(line);
  const margin = getBounds(block.slice(Math.max(0, index - 2), index + 3).map(getLineBox)).right;
  const isProse = block.slice(index, index + 3).some(({ text }) => PROSE_PUNCTUATION.test(text));
  return (
    margin - box.right <= MAX_DISTANCE_TO_MARGIN * getHeight(box) &&
    line.text.length >= (isProse ? MIN_WRAPPED_LENGTH : MIN_UNPUNCTUATED_WRAPPED_LENGTH)
  );
}

/**
 * Joins each sentence that continues on the next line. Menu and list entries stay separate.
 * `lines` must be in reading order.
 */
export function joinWrappedLines(lines: readonly TextLine[]): string[] {
  return groupConsecutive(lines, isInSameBlock)
    .flatMap((block) => groupConsecutive(block, (line, next) => isWrapped(line, next, block)))
    .map((passage) => passage.map(({ text }) => text).join(''));
}
