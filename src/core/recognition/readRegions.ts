import { containsHan } from '../zhuyin/han';
import { getArea, getOverlapArea, getShortSide } from './box';
import { getCharacterSize, getPageBox, type LineRegion } from './layout/lineRegions';
import { extractLineParts } from './line/phrases';
import { readPhrase } from './line/readPhrase';
import { getMeanConfidence, type LineReader, type RecognizedCharacter } from './lineReader';
import { sumBy } from './statistics';
import { rateEvidence, type TextEvidence } from './text/textFilter';

interface RegionReading {
  readonly region: LineRegion;
  readonly characters: readonly RecognizedCharacter[];
  readonly evidence: TextEvidence;
  readonly hasLatinText: boolean;
}

const MIN_CERTAIN_LINE_LENGTH = 4;
// These are relative to the character size of a line that is already read.
const MIN_PART_SIZE = 0.45;
const MAX_ANNOTATION_SIZE = 0.6;
const MAX_ANNOTATION_DISTANCE = 0.75;

const getGlyphArea = (region: LineRegion) => sumBy(region.glyphs, getArea) * region.scale ** 2;

/** Whether most of `region` is inside `line`, extended up and right by `margin` pixels. */
function isInside(region: LineRegion, line: LineRegion, margin = 0): boolean {
  const box = getPageBox(region, line.skew);
  const lineBox = getPageBox(line, line.skew);
  const extendedBox = { ...lineBox, top: lineBox.top - margin, right: lineBox.right + margin };
  return getOverlapArea(box, extendedBox) > getArea(box) / 2;
}

/** Whether `region` is a part of `line`, or the Zhuyin or Pinyin above it or to its right. */
function belongsToLine(region: LineRegion, line: LineRegion): boolean {
  const size = getCharacterSize(line);
  const isSmall = getShortSide(getPageBox(region, line.skew)) <= MAX_ANNOTATION_SIZE * size;
  return isInside(region, line, isSmall ? MAX_ANNOTATION_DISTANCE * size : 0);
}

const MIN_LATIN_CONFIDENCE = 0.4;

function containsLatinText(characters: readonly RecognizedCharacter[]): boolean {
  const letters = characters.filter(({ text }) => /[a-z\d]/i.test(text));
  return letters.length > 1 && getMeanConfidence(letters) >= MIN_LATIN_CONFIDENCE;
}

function readRegion(region: LineRegion, readLine: LineReader): RegionReading {
  const parts = extractLineParts(region);
  if (parts === 'latin') return { region, characters: [], evidence: 'none', hasLatinText: true };
  const characters = parts.flatMap((part) =>
    part.kind === 'phrase' ? readPhrase(part.strip, readLine) : { text: part.text, confidence: 1 },
  );
  return {
    region,
    characters,
    evidence: rateEvidence(characters),
    hasLatinText: containsLatinText(characters),
  };
}

/** A whole paragraph can be misread as one 三, so a short reading excludes no much smaller region. */
function excludesRegion(reading: RegionReading, region: LineRegion): boolean {
  const isMuchSmaller = getCharacterSize(region) < MIN_PART_SIZE * getCharacterSize(reading.region);
  if (isMuchSmaller && reading.characters.length < MIN_CERTAIN_LINE_LENGTH) return false;
  return belongsToLine(region, reading.region);
}

/** Of each two readings that overlap, keeps the one with more recognised text. */
function removeOverlaps(readings: readonly RegionReading[]): RegionReading[] {
  const getScore = ({ characters }: RegionReading) =>
    sumBy(characters, ({ text, confidence }) => (containsHan(text) ? confidence : 0));
  const isReplacedBy = (reading: RegionReading, other: RegionReading) =>
    getScore(other) > getScore(reading) &&
    (belongsToLine(reading.region, other.region) || isInside(other.region, reading.region));
  return readings.filter((reading) => !readings.some((other) => isReplacedBy(reading, other)));
}

/** Limits the time spent on photos of foliage, crowds and other textures. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 60;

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
  let failureCount = 0;
  while (pendingRegions[0] && failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
    const reading = readRegion(pendingRegions[0], readLine);
    readings.push(reading);
    pendingRegions.shift();
    if (reading.evidence !== 'none' || reading.hasLatinText) {
      failureCount = 0;
      pendingRegions = pendingRegions.filter((region) => !excludesRegion(reading, region));
    } else {
      failureCount++;
    }
    onProgress(1 - pendingRegions.length / regions.length);
  }
  return removeOverlaps(readings.filter(({ evidence }) => evidence !== 'none'));
}
