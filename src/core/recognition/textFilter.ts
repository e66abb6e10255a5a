import { partition } from 'es-toolkit/array/partition';
import { medianBy } from 'es-toolkit/math/medianBy';

import { extractHanCharacters } from '../zhuyin/han';
import { getDistance } from './box';
import type { LineReading } from './line/readRegion';

// Any shape resembles some character, so these tests decide which readings are text.

const MIN_EVIDENCE = 2;
const MIN_SIMILARITY = 0.5;
const MIN_LIKELY_EVIDENCE = 6;
const MIN_STRONG_EVIDENCE = 12;
const MIN_STRONG_SIMILARITY = 0.55;
const MIN_GOOD_SIMILARITY = 0.75;
const MIN_CLEAN_SIMILARITY = 0.82;
const MIN_CERTAIN_LENGTH = 3;
const MIN_CERTAIN_WORD_SCORE_PER_CHARACTER = 1.1;
const MAX_SIZE_RATIO = 1.3;
// These are relative to the size of the annotated characters.
const MAX_ANNOTATION_SIZE = 0.5;
const MAX_ANNOTATION_DISTANCE = 1.1;

/** The characters that windows, fences, tiles and ladders are. */
const GEOMETRIC_CHARACTERS = '一二三十卅廿丁工土士王干井口回日曰目田皿冊川卜';

export function isPlausible({ evidence, meanSimilarity }: LineReading): boolean {
  return evidence >= MIN_EVIDENCE && meanSimilarity >= MIN_SIMILARITY;
}

export function isStrong({ evidence, meanSimilarity }: LineReading): boolean {
  return evidence >= MIN_STRONG_EVIDENCE && meanSimilarity >= MIN_STRONG_SIMILARITY;
}

/** Whether `reading` is so good that its ink needs no other reading. */
export function isCertain({ text, isDoubtful, lowestSimilarity, wordScore }: LineReading): boolean {
  const { length } = extractHanCharacters(text);
  return (
    !isDoubtful &&
    length >= MIN_CERTAIN_LENGTH &&
    lowestSimilarity >= MIN_GOOD_SIMILARITY &&
    wordScore >= MIN_CERTAIN_WORD_SCORE_PER_CHARACTER * length
  );
}

function isGeometric({ text, direction, wordScore }: LineReading): boolean {
  const characters = extractHanCharacters(text);
  const isWord = direction === 'horizontal' && wordScore > 0 && new Set(characters).size > 1;
  return !isWord && characters.every((character) => GEOMETRIC_CHARACTERS.includes(character));
}

function isLikelyPhrase({ text, evidence, meanSimilarity }: LineReading): boolean {
  const distinctiveCharacters = extractHanCharacters(text).filter(
    (character) => !GEOMETRIC_CHARACTERS.includes(character),
  );
  return (
    new Set(distinctiveCharacters).size > 1 &&
    evidence >= MIN_LIKELY_EVIDENCE &&
    meanSimilarity >= MIN_STRONG_SIMILARITY
  );
}

function haveSimilarSize(first: LineReading, second: LineReading): boolean {
  const sizes = [first.characterSize, second.characterSize];
  return Math.max(...sizes) <= MAX_SIZE_RATIO * Math.min(...sizes);
}

const isClean = ({ meanSimilarity }: LineReading) => meanSimilarity >= MIN_CLEAN_SIMILARITY;

/**
 * A short word of simple characters gives little evidence, so it needs two of: a clean match, a
 * shape that buildings lack, and other text of its size.
 */
function isShortWord(reading: LineReading, strongReadings: readonly LineReading[]): boolean {
  if (reading.lowestSimilarity < MIN_GOOD_SIMILARITY) return false;
  const hasPeer = strongReadings.some((other) => haveSimilarSize(reading, other));
  return [isClean(reading), !isGeometric(reading), hasPeer].filter(Boolean).length >= 2;
}

/** Whether `reading` is a syllable of Zhuyin beside a character of `line`: ㄉㄡ resembles 刀叉. */
function isAnnotation(reading: LineReading, line: LineReading): boolean {
  const radius = MAX_ANNOTATION_DISTANCE * line.characterSize;
  return (
    reading.characterSize < MAX_ANNOTATION_SIZE * line.characterSize &&
    line.characterCenters.some((center) =>
      reading.characterCenters.every((point) => getDistance(center, point) < radius),
    )
  );
}

/** Keeps the readings that are text, and marks those with little evidence as doubtful. */
export function keepTextReadings(readings: readonly LineReading[]): LineReading[] {
  const [strongReadings, weakReadings] = partition(readings, isStrong);
  const typicalSize =
    strongReadings.length > 0 ? medianBy(strongReadings, ({ characterSize }) => characterSize) : 0;
  const keptWeakReadings = weakReadings
    .filter(({ characterSize }) => characterSize >= MAX_ANNOTATION_SIZE * typicalSize)
    .filter((reading) => isLikelyPhrase(reading) || isShortWord(reading, strongReadings))
    .map((reading) => (isClean(reading) ? reading : { ...reading, isDoubtful: true }));
  return [...strongReadings, ...keptWeakReadings].filter(
    (reading) => !strongReadings.some((line) => isAnnotation(reading, line)),
  );
}
