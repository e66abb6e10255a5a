import { getCenterX, getGapX } from '../box';
import { groupConsecutive, listAdjacentPairs } from '../groupConsecutive';
import { getQuantile } from '../statistics';
import { type Candidate, isHan } from './characterScores';
import { CHARACTER_SIZE } from './strip';

const MIN_ENTRY_GAP = 0.75 * CHARACTER_SIZE;
/** Relative to the line's usual pitch, so that the evenly spaced characters of a sign are one entry. */
const MIN_ENTRY_PITCH = 1.45;
/** Full-width punctuation has space around it inside a sentence. */
const MAX_PUNCTUATION_GAP = 1.4 * CHARACTER_SIZE;
const MIN_SPACE_WIDTH = 0.3 * CHARACTER_SIZE;

const getPitch = (character: Candidate, next: Candidate) =>
  getCenterX(next.cell) - getCenterX(character.cell);

/** Splits a line where a wide space separates two entries, as in a word list or a menu. */
export function splitIntoEntries(characters: readonly Candidate[]): Candidate[][] {
  const pitches = listAdjacentPairs(characters)
    .filter((pair) => pair.every(isHan))
    .map((pair) => getPitch(...pair));
  const usualPitch = getQuantile(pitches, 0.4);

  return groupConsecutive(characters, (character, next) => {
    const pair = [character, next];
    const hasMark =
      pair.some((candidate) => candidate.character.kind === 'symbol') ||
      character.cell.endSliceIndex < next.cell.startSliceIndex;
    const isEvenlySpaced =
      pair.every(isHan) && getPitch(character, next) < MIN_ENTRY_PITCH * usualPitch;
    return (
      isEvenlySpaced ||
      getGapX(character.cell, next.cell) <= (hasMark ? MAX_PUNCTUATION_GAP : MIN_ENTRY_GAP)
    );
  });
}

/** Returns the text of `characters`, with a space at each gap that is as wide as one. */
export function joinCharacters(characters: readonly Candidate[]): string {
  return groupConsecutive(
    characters,
    (character, next) => getGapX(character.cell, next.cell) < MIN_SPACE_WIDTH,
  )
    .map((word) => word.map(({ character }) => character.text).join(''))
    .join(' ');
}
