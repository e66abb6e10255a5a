import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { groupCells, type TextCell } from '../../../core/zhuyin/han';

// Sizes are in points, and lengths of text are in character widths.

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The box of a character, as a multiple of its font size. */
export const CHARACTER_BOX = { width: 1.1, height: 1.3 } as const;
/** The height of a syllable's keys and Pinyin, as a multiple of the size of one key. */
const SYLLABLE_HEIGHT_RATIO = 2.3;

const MAX_WORD_LENGTH = 4;
const SENTENCE_FONT_SIZES = [64, 56, 48, 42, 36, 32, 28];
const MIN_SENTENCE_FONT_SIZE = 25;
const CLAUSE_END = /[，、。！？；：…,!?;:]/;

/** A word has the keys of every syllable under its characters. */
export function isWord(cells: readonly TextCell[]): boolean {
  return cells.length <= MAX_WORD_LENGTH && cells.every((cell) => cell.syllableIndex !== null);
}

export function computeWordSizes(characterCount: number, area: Size) {
  const fittingSize = Math.min((area.width / characterCount - 10) / 1.24, area.height / 2.3);
  const fontSize = Math.floor(clamp(fittingSize, 34, 112));
  return { fontSize, keySize: Math.max(15, Math.floor(fontSize * 0.31)) };
}

export interface SentenceLayout {
  readonly fontSize: number;
  /** The size of one key of the current syllable. */
  readonly keySize: number;
  /** The space between the lines and the current syllable. */
  readonly gap: number;
  readonly lines: readonly (readonly TextCell[])[];
  /** How many of the lines fit at once. At least 1. */
  readonly visibleLineCount: number;
}

export function measureCells(cells: readonly TextCell[]): number {
  const characters = cells.flatMap((cell) => Array.from(cell.text));
  return sumBy(characters, (character) => (/[ -~]/.test(character) ? 0.7 : 1));
}

/** Joins consecutive `groups` into lines. A line ends before the group for which `canJoin` fails. */
function joinGroups(
  groups: readonly TextCell[][],
  canJoin: (line: readonly TextCell[], group: readonly TextCell[]) => boolean,
): TextCell[][] {
  const lines: TextCell[][] = [];
  for (const group of groups) {
    const line = lines.at(-1);
    if (line && canJoin(line, group)) line.push(...group);
    else lines.push([...group]);
  }
  return lines;
}

/** A clause longer than `maxLength` is split evenly, so that no line is left with one character. */
function wrapClauses(clauses: readonly TextCell[][], maxLength: number): TextCell[][] {
  const fitsLine = (line: readonly TextCell[], group: readonly TextCell[]) =>
    measureCells(line) + measureCells(group) <= maxLength;
  const parts = clauses.flatMap((clause) => {
    const partLength = measureCells(clause) / Math.ceil(measureCells(clause) / maxLength);
    return joinGroups(
      groupCells(clause),
      (line, group) => measureCells(line) < partLength && fitsLine(line, group),
    );
  });
  return joinGroups(parts, fitsLine);
}

/** Uses the largest font at which every line is visible, preferring one that splits no clause. */
export function computeSentenceLayout(cells: readonly TextCell[], area: Size): SentenceLayout {
  const clauses = joinGroups(
    groupCells(cells),
    (line) => !CLAUSE_END.test(line.at(-1)?.text ?? ''),
  );
  const longestClauseLength = Math.max(...clauses.map(measureCells));
  const getMaxLength = (fontSize: number) =>
    Math.floor(area.width / (fontSize * CHARACTER_BOX.width));

  function createLayout(fontSize: number): SentenceLayout {
    const keySize = Math.floor(clamp(Math.min(fontSize, area.width / 9.5), 26, 48));
    const gap = (fontSize - MIN_SENTENCE_FONT_SIZE) / 2;
    const textHeight = area.height - gap - keySize * SYLLABLE_HEIGHT_RATIO;
    const visibleLineCount = Math.max(
      1,
      Math.floor(textHeight / (fontSize * CHARACTER_BOX.height)),
    );
    return {
      fontSize,
      keySize,
      gap,
      visibleLineCount,
      lines: wrapClauses(clauses, getMaxLength(fontSize)),
    };
  }

  const canKeepClauses = longestClauseLength <= getMaxLength(MIN_SENTENCE_FONT_SIZE);
  for (const fontSize of SENTENCE_FONT_SIZES) {
    if (canKeepClauses && longestClauseLength > getMaxLength(fontSize)) continue;
    const layout = createLayout(fontSize);
    if (layout.lines.length <= layout.visibleLineCount) return layout;
  }
  return createLayout(MIN_SENTENCE_FONT_SIZE);
}

/** Returns the syllable's line, or an earlier one if the lines from there would not fill the area. */
export function getFirstVisibleLine(layout: SentenceLayout, syllableIndex: number): number {
  const lineIndex = layout.lines.findLastIndex((line) =>
    line.some((cell) => cell.syllableIndex !== null && cell.syllableIndex <= syllableIndex),
  );
  return Math.max(0, Math.min(lineIndex, layout.lines.length - layout.visibleLineCount));
}
