import { type Box, getBounds, getHeight, getWidth, splitAtGaps } from '../box';
import { groupConsecutive } from '../groupConsecutive';

// Lengths are relative to the height of the line's tallest glyph.
const MIN_SPACE_WIDTH = 0.75;
/** A narrower glyph can be a punctuation mark, which has space around it inside a sentence. */
const MIN_CHARACTER_WIDTH = 0.65;
/** Widely spaced single characters, as on a sign, are one entry. */
const MIN_WORD_WIDTH = 1.8;

/** Splits a line where a full-width space separates two words, as in a word list or a menu. */
export function splitIntoEntries(glyphs: readonly Box[]): Box[][] {
  const height = Math.max(...glyphs.map(getHeight));
  const isCharacter = (glyph?: Box) => glyph && getWidth(glyph) >= MIN_CHARACTER_WIDTH * height;
  const isWord = (group: Box[]) => getWidth(getBounds(group)) >= MIN_WORD_WIDTH * height;
  const areSeparate = (group: Box[], nextGroup: Box[]) =>
    isCharacter(group.at(-1)) && isCharacter(nextGroup[0]) && (isWord(group) || isWord(nextGroup));

  const groups = splitAtGaps(glyphs, MIN_SPACE_WIDTH * height);
  return groupConsecutive(groups, (group, nextGroup) => !areSeparate(group, nextGroup)).map(
    (entry) => entry.flat(),
  );
}
