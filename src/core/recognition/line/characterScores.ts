import { getCenterX, getCenterY, getHeight, getWidth } from '../box';
import type { CharacterEntry } from '../shapes/characterModel';
import type { ShapeMatch } from '../shapes/ShapeClassifier';
import type { WritingDirection } from '../text/textLine';
import type { Cell } from './cells';
import { CHARACTER_SIZE, STRIP_HEIGHT } from './strip';

// A score is the natural logarithm of how much likelier a reading is than no text at all.

/** One character that a cell can be. */
export interface Candidate extends ShapeMatch {
  readonly cell: Cell;
}

/** What the characters of one line have in common. */
export interface LineStyle {
  readonly direction: WritingDirection;
  /** The length of a Han character along the line, relative to its size across the line. */
  readonly aspectRatio: number;
  /** A cell that is less similar than this to a character is likelier to be a picture. */
  readonly chanceSimilarity: number;
}

export const SIMILARITY_WEIGHT = 40;
/** The similarity that chance gives a single stroke, such as 一 or I, and a complex character. */
const SIMPLE_CHANCE_SIMILARITY = 0.73;
const COMPLEX_CHANCE_SIMILARITY = 0.4;
/** Letters and marks are often in another typeface than the Han characters of their line. */
const NON_HAN_CHANCE_SIMILARITY = 0.6;
/** The weight of a cell with very little ink, such as a comma. In characters. */
const MIN_INK_LENGTH = 0.35;
const FREQUENCY_WEIGHT = 0.5;
const PAIR_WEIGHT = 0.6;
const SIZE_ERROR_WEIGHT = 20;
const POSITION_ERROR_WEIGHT = 40;
const OVERLAP_WEIGHT = 20;
const CHARACTER_COST = 1;
const SKIPPED_SLICE_COST = 2;
const MAX_SKIP_COST = 4;
const KIND_CHANGE_COST = 1.5;
/** The least length of line that a character occupies, however narrow its ink is. In characters. */
const MIN_HAN_LENGTH = 0.95;
const MIN_SYMBOL_LENGTH = 0.5;

export const isHan = ({ character }: Candidate): boolean => character.kind === 'han';
const isHalfWidth = ({ kind }: CharacterEntry) => kind !== 'han' && kind !== 'symbol';

/** Relative to the size, because a small mark varies by fewer pixels than a character. */
const getSquaredError = (size: number, expectedSize: number) =>
  (size - expectedSize) ** 2 / Math.max(size, expectedSize);

function getSizeError(
  { cell, character }: Candidate,
  { direction, aspectRatio }: LineStyle,
): number {
  const { width, height } = character;
  const [length, thickness] = direction === 'horizontal' ? [width, height] : [height, width];
  const error =
    getSquaredError(getWidth(cell) / CHARACTER_SIZE, length * aspectRatio) +
    getSquaredError(getHeight(cell) / CHARACTER_SIZE, thickness);
  // The size of punctuation varies more between typefaces.
  return character.kind === 'symbol' ? error / 2 : error;
}

/** Only its position tells p from P. The position of punctuation depends on the typeface. */
function getPositionError({ cell, character }: Candidate, { direction }: LineStyle): number {
  if (direction === 'vertical' || !isHalfWidth(character)) return 0;
  return ((getCenterY(cell) - STRIP_HEIGHT / 2) / CHARACTER_SIZE - character.centerY) ** 2;
}

function getChanceSimilarity({ kind, complexity }: CharacterEntry, style: LineStyle): number {
  return Math.max(
    kind === 'han' ? style.chanceSimilarity : NON_HAN_CHANCE_SIMILARITY,
    complexity * COMPLEX_CHANCE_SIMILARITY + (1 - complexity) * SIMPLE_CHANCE_SIMILARITY,
  );
}

export const scoreFrequency = ({ character }: Candidate): number =>
  FREQUENCY_WEIGHT * character.frequencyScore;

/** Positive if the two characters are adjacent in a dictionary word. */
export const scorePair = (previous: Candidate, next: Candidate): number =>
  PAIR_WEIGHT * (previous.character.pairScores[next.character.text] ?? 0);

export function scoreCandidate(candidate: Candidate, style: LineStyle): number {
  const { cell, character, similarity } = candidate;
  // Weighting by length makes one character comparable with its two halves.
  const length = Math.max((cell.inkLength + getWidth(cell) / CHARACTER_SIZE) / 2, MIN_INK_LENGTH);
  return (
    SIMILARITY_WEIGHT * length * (similarity - getChanceSimilarity(character, style)) +
    scoreFrequency(candidate) -
    SIZE_ERROR_WEIGHT * getSizeError(candidate, style) -
    POSITION_ERROR_WEIGHT * getPositionError(candidate, style) -
    CHARACTER_COST
  );
}

function getOccupiedLength({ cell, character }: Candidate, { aspectRatio }: LineStyle): number {
  if (isHalfWidth(character)) return getWidth(cell) / CHARACTER_SIZE;
  return aspectRatio * (character.kind === 'han' ? MIN_HAN_LENGTH : MIN_SYMBOL_LENGTH);
}

export function scoreTransition(previous: Candidate, next: Candidate, style: LineStyle): number {
  const distance = (getCenterX(next.cell) - getCenterX(previous.cell)) / CHARACTER_SIZE;
  const overlap =
    (getOccupiedLength(previous, style) + getOccupiedLength(next, style)) / 2 - distance;
  // This tells 0 from O, and 1 from l, by their neighbours.
  const changesKind =
    previous.character.kind !== next.character.kind &&
    (isHalfWidth(previous.character) || isHalfWidth(next.character));
  const skippedSliceCount = next.cell.startSliceIndex - previous.cell.endSliceIndex;
  return (
    scorePair(previous, next) -
    OVERLAP_WEIGHT * Math.max(0, overlap) -
    Math.min(MAX_SKIP_COST, SKIPPED_SLICE_COST * skippedSliceCount) -
    (changesKind ? KIND_CHANGE_COST : 0)
  );
}
