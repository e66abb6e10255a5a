import type { ImportRow } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { hasReadingMarks, parseSyllables } from '../reading/parseReading';

/** If fewer entries have a line below them, such lines are headings or remarks. */
const MIN_GLOSSED_RATIO = 0.7;
const SUBTITLE_TIMING = /\d --> \d/;

function isReadingLine(line: string): boolean {
  return hasReadingMarks(line) && parseSyllables(line) !== null;
}

function isMeaningLine(line: string): boolean {
  return /\p{L}/u.test(line) && !SUBTITLE_TIMING.test(line) && !isReadingLine(line);
}

/**
 * Returns the text that belongs to each entry, or an empty array if the lines are irregular.
 * `lineGroups[index]` precedes the entry at `index`, and the last group follows the last entry.
 */
function assignLines(lineGroups: readonly (readonly string[])[]): string[] {
  const textsAbove = lineGroups.slice(0, -1).map((lines) => lines.at(-1) ?? '');
  const textsBelow = lineGroups.slice(1).map((lines) => lines.join('\n'));
  const isAbove = textsAbove.length > 1 && textsAbove.every(Boolean) && !textsBelow.at(-1);
  if (isAbove) return textsAbove;
  const isBelow = textsBelow.filter(Boolean).length >= MIN_GLOSSED_RATIO * textsBelow.length;
  return isBelow ? textsBelow : [];
}

/** Fills the entries' missing readings and meanings from the non-Chinese lines between them. */
export function attachGlossLines(entriesAndLines: readonly (ImportRow | string)[]): ImportRow[] {
  const entries: ImportRow[] = [];
  const lineGroups: string[][] = [[]];
  for (const entryOrLine of entriesAndLines) {
    if (typeof entryOrLine === 'string') {
      lineGroups.at(-1)?.push(entryOrLine);
    } else {
      entries.push(entryOrLine);
      lineGroups.push([]);
    }
  }

  // Lyrics have Pinyin above a line and its translation below, so each is assigned separately.
  const readings = assignLines(lineGroups.map((lines) => lines.filter(isReadingLine)));
  const glosses = assignLines(lineGroups.map((lines) => lines.filter(isMeaningLine)));
  return entries.map((entry, index) => {
    const gloss = extractReading(glosses[index] ?? '', entry.hanzi);
    const reading = [entry.reading, readings[index], gloss.reading].find(Boolean);
    return { ...entry, meaning: entry.meaning || gloss.meaning, reading };
  });
}
