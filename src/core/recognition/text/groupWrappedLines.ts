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
const MAX_FULL_LINE_SHORTFALL = 0.5;
const MAX_REMAINDER_LENGTH = 4;

const SENTENCE_END = /[。！？][」』）]?$/;
const CLAUSE_END = /[，、；]$/;
const PROSE_PUNCTUATION = /[，。]/;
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

/** In characters. Perspective slants the margin, so it is measured on the nearest lines only. */
function getDistanceToMargin(line: TextLine, block: readonly TextLine[]): number {
  const box = getLineBox(line);
  const index = block.indexOf(line);
  const margin = getBounds(block.slice(Math.max(0, index - 2), index + 3).map(getLineBox)).right;
  return (margin - box.right) / getHeight(box);
}

/** Without punctuation, only full lines that end in a short remainder are one message. */
function isWrappedMessage(block: readonly TextLine[]): boolean {
  const isFull = (line: TextLine) =>
    line.text.length >= MIN_UNPUNCTUATED_WRAPPED_LENGTH &&
    getDistanceToMargin(line, block) <= MAX_FULL_LINE_SHORTFALL;
  return block.every((line, index) =>
    index === block.length - 1 ? line.text.length <= MAX_REMAINDER_LENGTH : isFull(line),
  );
}

function isWrapped(line: TextLine, nextLine: TextLine, block: readonly TextLine[]): boolean {
  if (SENTENCE_END.test(line.text) || SPEAKER_LABEL.test(nextLine.text)) return false;
  if (CLAUSE_END.test(line.text) || isWrappedMessage(block)) return true;
  // A list of unpunctuated sentences can still have a question among them.
  const index = block.indexOf(line);
  const isProse =
    block.slice(index, index + 3).some(({ text }) => PROSE_PUNCTUATION.test(text)) ||
    (SENTENCE_END.test(nextLine.text) && nextLine.text.length < line.text.length / 2);
  return (
    isProse &&
    line.text.length >= MIN_WRAPPED_LENGTH &&
    getDistanceToMargin(line, block) <= MAX_DISTANCE_TO_MARGIN
  );
}

/**
 * Groups the lines of each sentence that continues on the next line. Menu and list entries stay
 * separate. `lines` must be in reading order.
 */
export function groupWrappedLines(lines: readonly TextLine[]): TextLine[][] {
  return groupConsecutive(lines, isInSameBlock).flatMap((block) =>
    groupConsecutive(block, (line, next) => isWrapped(line, next, block)),
  );
}
