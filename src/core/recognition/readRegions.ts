import { getArea, getOverlapArea, getShortSide } from './box';
import { getCharacterSize, getPageBox, type LineRegion } from './layout/lineRegions';
import { extractLineParts } from './line/phrases';
import { readPhrase } from './line/readPhrase';
import { getMeanConfidence, type LineReader, type RecognizedCharacter } from './lineReader';
import { sumBy } from './statistics';
import { rateEvidence, type TextEvidence } from './text/textFilter';

export interface RegionReading {
  readonly region: LineRegion;
  readonly characters: readonly RecognizedCharacter[];
  readonly evidence: TextEvidence;
}

/** Limits the time spent on photos of foliage, crowds and other textures. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 60;
const MIN_LATIN_CONFIDENCE = 0.4;
// Both are relative to the character size of the annotated line.
const MAX_ANNOTATION_SIZE = 0.6;
const MAX_ANNOTATION_DISTANCE = 0.75;

const getGlyphArea = (region: LineRegion) => sumBy(region.glyphs, getArea) * region.scale ** 2;

/** Whether `region` is a part of `line`, or the Zhuyin or Pinyin above it or to its right. */
function belongsToLine(region: LineRegion, line: LineRegion): boolean {
  const box = getPageBox(region, line.skew);
  const lineBox = getPageBox(line, line.skew);
  const isSmall = getShortSide(box) <= MAX_ANNOTATION_SIZE * getCharacterSize(line);
  const margin = isSmall ? MAX_ANNOTATION_DISTANCE * getCharacterSize(line) : 0;
  const extendedBox = { ...lineBox, top: lineBox.top - margin, right: lineBox.right + margin };
  return getOverlapArea(box, extendedBox) > getArea(box) / 2;
}

function readRegion(region: LineRegion, readLine: LineReader): RegionReading {
  const characters = extractLineParts(region).flatMap((part) =>
    part.kind === 'phrase' ? readPhrase(part.strip, readLine) : { text: part.text, confidence: 1 },
  );
  return { region, characters, evidence: rateEvidence(characters) };
}

function isLatinText({ characters }: RegionReading): boolean {
  const letters = characters.filter(({ text }) => /[a-z\d]/i.test(text));
  return letters.length > 1 && getMeanConfidence(letters) >= MIN_LATIN_CONFIDENCE;
}

/**
 * Reads `regions` from the largest, skipping those that belong to a line that is already read.
 * Returns the readings that can be Chinese text.
 */
export function readRegions(
  regions: readonly LineRegion[],
  readLine: LineReader,
  onProgress: (ratio: number) => void,
): RegionReading[] {
  let pendingRegions = [...regions].sort(
    (first, second) => getGlyphArea(second) - getGlyphArea(first),
  );
  const readings: RegionReading[] = [];
  let readCount = 0;
  let failureCount = 0;
  while (pendingRegions[0] && failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
    const reading = readRegion(pendingRegions[0], readLine);
    const isText = reading.evidence !== 'none' || isLatinText(reading);
    if (reading.evidence !== 'none') readings.push(reading);
    failureCount = isText ? 0 : failureCount + 1;
    pendingRegions = pendingRegions
      .slice(1)
      .filter((region) => !isText || !belongsToLine(region, reading.region));
    readCount++;
    onProgress(readCount / (readCount + pendingRegions.length));
  }
  return readings;
}
