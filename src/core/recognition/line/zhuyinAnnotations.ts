import { type Box, getBounds, getCenterX, getLongSide, splitAtGaps } from '../box';
import { CHARACTER_SIZE, MAX_CHARACTER_WIDTH, MAX_GAP_IN_CHARACTER } from './strip';

const MAX_SYMBOL_SIZE = 0.45 * CHARACTER_SIZE;
/** From the left edge of the symbols to the centre of the tone mark. */
const MAX_ANNOTATION_WIDTH = 0.58 * CHARACTER_SIZE;
/** The distance between two characters' large strokes that an annotation needs. */
const MIN_ANNOTATION_SPACE = 0.52 * CHARACTER_SIZE;
const MIN_ANNOTATED_FRACTION = 0.5;

interface AnnotatedCharacter<T> {
  /** The small strokes to the right of the character. */
  readonly annotation: readonly T[];
  /** The distance to the next large stroke. */
  readonly spaceAfter: number;
}

const isLarge = (stroke: Box) => getLongSide(stroke) > MAX_SYMBOL_SIZE;

/** Removes the leading segments of `queue` that satisfy `predicate`, and returns their strokes. */
function dequeueWhile<T>(queue: T[][], predicate: (segment: T[], taken: T[]) => boolean): T[] {
  const taken: T[] = [];
  while (queue[0] && predicate(queue[0], taken)) taken.push(...(queue.shift() ?? []));
  return taken;
}

function continuesCharacter(segment: readonly Box[], character: readonly Box[]): boolean {
  if (character.length === 0) return true;
  const { left, right } = getBounds(character);
  const next = getBounds(segment);
  return next.left - right <= MAX_GAP_IN_CHARACTER && next.right - left <= MAX_CHARACTER_WIDTH;
}

function continuesAnnotation(segment: readonly Box[], annotation: readonly Box[]): boolean {
  const { left } = getBounds([...annotation, ...segment]);
  return !segment.some(isLarge) && getCenterX(getBounds(segment)) - left <= MAX_ANNOTATION_WIDTH;
}

/** Parses a row on the assumption that an annotation follows each character. */
function parseCharacters<T extends Box>(strokes: readonly T[]): AnnotatedCharacter<T>[] {
  // A negative gap also separates strokes whose boxes overlap slightly.
  const queue = splitAtGaps(strokes, -3);
  const characters: AnnotatedCharacter<T>[] = [];
  while (queue.length > 0) {
    const character = dequeueWhile(queue, continuesCharacter);
    if (!isLarge(getBounds(character))) continue;
    const { right } = getBounds(character);
    const isAdjacent = getBounds(queue[0] ?? []).left - right < MIN_ANNOTATION_SPACE;
    const annotation = isAdjacent ? dequeueWhile(queue, continuesAnnotation) : [];
    const spaceAfter = getBounds(queue.flat().filter(isLarge)).left - right;
    characters.push({ annotation, spaceAfter });
  }
  return characters;
}

/**
 * Removes the Zhuyin that is printed to the right of each character in a horizontal strip. One
 * annotation resembles a radical such as 氵, so nothing is removed unless most characters have one.
 */
export function removeZhuyinAnnotations<T extends Box>(strokes: readonly T[]): readonly T[] {
  const characters = parseCharacters(strokes);
  const annotatedCount = characters.filter(
    ({ annotation, spaceAfter }) => annotation.length > 1 && spaceAfter >= MIN_ANNOTATION_SPACE,
  ).length;
  if (annotatedCount <= MIN_ANNOTATED_FRACTION * characters.length) return strokes;
  const annotationStrokes = new Set(characters.flatMap(({ annotation }) => annotation));
  return strokes.filter((stroke) => !annotationStrokes.has(stroke));
}
