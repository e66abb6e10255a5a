import { mean } from 'es-toolkit/math/mean';
import { percentile } from 'es-toolkit/math/percentile';

import { getCenterX, getGapX, getWidth } from '../box';
import { groupConsecutive, listAdjacentPairs } from '../groupConsecutive';
import { type Candidate, isHan } from './characterScores';
import { CHARACTER_SIZE } from './strip';

const MIN_ENTRY_GAP = 0.75 * CHARACTER_SIZE;
/** Relative to the line's usual pitch, so that the evenly spaced characters of a sign are one entry. */
const MIN_ENTRY_PITCH = 1.45;
/** Full-width punctuation has space around it inside a sentence. */
const PUNCTUATION_MARGIN = 0.65 * CHARACTER_SIZE;
const DIGIT_WIDTH = 0.5 * CHARACTER_SIZE;
const MIN_SPACE_WIDTH = 0.3 * CHARACTER_SIZE;

const getPitch = (character: Candidate, next: Candidate) =>
  getCenterX(next.cell) - getCenterX(character.cell);

const isTableRule = ({ character }: Candidate) => character.text === '|';

function getMaximumGap(character: Candidate, next: Candidate): number {
  const symbols = [character, next].filter((candidate) => candidate.character.kind === 'symbol');
  // Unread ink is most often a mark too.
  const hasUnreadInk = character.cell.endSliceIndex < next.cell.startSliceIndex;
  return MIN_ENTRY_GAP + PUNCTUATION_MARGIN * (symbols.length + (hasUnreadInk ? 1 : 0));
}

/** Splits a line where a wide space or a rule separates two entries, as in a word list or a menu. */
export function splitIntoEntries(characters: readonly Candidate[]): Candidate[][] {
  const pitches = listAdjacentPairs(characters)
    .filter((pair) => pair.every(isHan))
    .map((pair) => getPitch(...pair));
  const usualPitch = percentile(pitches, 50);

  return groupConsecutive(characters, (character, next) => {
    const pair = [character, next];
    if (pair.some(isTableRule)) return false;
    const isEvenlySpaced =
      pair.every(isHan) && getPitch(character, next) < MIN_ENTRY_PITCH * usualPitch;
    return isEvenlySpaced || getGapX(character.cell, next.cell) <= getMaximumGap(character, next);
  });
}

/** Unlike the gap, this excludes the room around a narrow character, such as 1. */
function getSpaceWidth(character: Candidate, next: Candidate): number {
  const widths = [character, next].map(({ cell, character: { kind } }) =>
    kind === 'digit' ? Math.max(getWidth(cell), DIGIT_WIDTH) : getWidth(cell),
  );
  return getPitch(character, next) - mean(widths);
}

/** Returns the text of `characters`, with a space at each gap that is as wide as one. */
export function joinCharacters(characters: readonly Candidate[]): string {
  return groupConsecutive(
    characters,
    (character, next) => getSpaceWidth(character, next) < MIN_SPACE_WIDTH,
  )
    .map((word) => word.map(({ character }) => character.text).join(''))
    .join(' ');
}
