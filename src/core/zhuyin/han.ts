const HAN_CHARACTER = /\p{Script=Han}/u;
const ALL_HAN_CHARACTERS = /\p{Script=Han}/gu;

export function containsHan(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

export function startsWithHan(text: string): boolean {
  return text.search(HAN_CHARACTER) === 0;
}

/** Returns the characters of `text` that take a syllable, in order. */
export function extractHanCharacters(text: string): string[] {
  return text.match(ALL_HAN_CHARACTERS) ?? [];
}

export interface TextCell {
  /** One Han character, or a run of text that is shown but not typed. */
  readonly text: string;
  /** The index into the text's syllables, or null if the cell is not typed. */
  readonly syllableIndex: number | null;
}

const CELL = /\p{Script=Han}|[^\p{Script=Han}\s]+/gu;

/** Splits `text` into display cells. White space only separates cells. */
export function splitIntoCells(text: string): TextCell[] {
  let syllableCount = 0;
  return (text.match(CELL) ?? []).map((cellText) => ({
    text: cellText,
    syllableIndex: containsHan(cellText) ? syllableCount++ : null,
  }));
}

export interface CharacterContext {
  readonly character: string;
  readonly textBefore: string;
  readonly textAfter: string;
}

/** Returns each Han character of `text` with the text on either side of it. */
export function listCharacterContexts(text: string): CharacterContext[] {
  return [...text.matchAll(ALL_HAN_CHARACTERS)].map((match) => ({
    character: match[0],
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length),
  }));
}

const TRAILING_PUNCTUATION = /^[\p{Po}\p{Pe}\p{Pf}]{1,3}$/u;

/** Returns the groups that a line must not break within: punctuation joins the cell before it. */
export function groupCells(cells: readonly TextCell[]): TextCell[][] {
  const groups: TextCell[][] = [];
  for (const cell of cells) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.length === 1 && TRAILING_PUNCTUATION.test(cell.text)) lastGroup.push(cell);
    else groups.push([cell]);
  }
  return groups;
}
