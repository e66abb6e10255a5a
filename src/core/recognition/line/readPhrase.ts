import { containsHan } from '../../zhuyin/han';
import { type GrayImage, mapLevels, resampleImage } from '../image/grayImage';
import {
  getMeanConfidence,
  joinCharacters,
  type LineReader,
  type RecognizedCharacter,
} from '../lineReader';
import { findMaximum, sumBy } from '../statistics';
import { CHARACTER_SIZE } from './strip';

type Reading = readonly RecognizedCharacter[];

interface Rendering {
  /** In pixels of the rendered image. */
  readonly characterHeight: number;
  readonly characterWidth: number;
  /** An exponent below 1 thickens the strokes, and one above 1 thins them. */
  readonly gamma: number;
}

/** The input height of Tesseract's model, in pixels. */
const IMAGE_HEIGHT = 48;
/** The model was trained on tight crops, and reads wider padding as a character. */
const HORIZONTAL_PADDING = 1;
const RENDERINGS: readonly Rendering[] = [
  { characterHeight: 36, characterWidth: 35, gamma: 0.85 },
  { characterHeight: 30, characterWidth: 30, gamma: 0.7 },
  { characterHeight: 40, characterWidth: 37, gamma: 1.2 },
  { characterHeight: 33, characterWidth: 30, gamma: 1.1 },
  { characterHeight: 42, characterWidth: 39, gamma: 0.7 },
];
const MIN_FINAL_CONFIDENCE = 0.6;
/** Below this, the phrase is not Chinese, and another reading would only cost time. */
const MIN_RETRY_CONFIDENCE = 0.2;

function renderPhrase(strip: GrayImage, rendering: Rendering): GrayImage {
  const stepX = CHARACTER_SIZE / rendering.characterWidth;
  const stepY = CHARACTER_SIZE / rendering.characterHeight;
  const top = (0.5 - IMAGE_HEIGHT / 2) * stepY + strip.height / 2;
  const scaledStrip = resampleImage(strip, {
    width: Math.ceil(strip.width / stepX) + 2 * HORIZONTAL_PADDING,
    height: IMAGE_HEIGHT,
    getColumnStart: (x) => ({ x: (x + 0.5 - HORIZONTAL_PADDING) * stepX, y: top }),
    rowStep: { x: 0, y: stepY },
  });
  return mapLevels(scaledStrip, (level) => 255 * (1 - (level / 255) ** rendering.gamma));
}

/** Elects each character by confidence, among the readings that have the best-supported length. */
function combineReadings(readings: readonly Reading[]): Reading {
  const listPeers = ({ length }: Reading) => readings.filter((other) => other.length === length);
  const voters = findMaximum(readings.map(listPeers), (peers) => sumBy(peers, getMeanConfidence));
  return (voters?.[0] ?? []).flatMap((_, index) => {
    const votes = voters?.flatMap((reading) => reading[index] ?? []) ?? [];
    const candidates = votes.map(({ text }) => ({
      text,
      confidence:
        sumBy(votes, (vote) => (vote.text === text ? vote.confidence : 0)) / readings.length,
    }));
    return findMaximum(candidates, ({ confidence }) => confidence) ?? [];
  });
}

function needsAnotherReading(readings: readonly Reading[]): boolean {
  const characters = readings.flat().filter(({ text }) => containsHan(text));
  if (getMeanConfidence(characters) < MIN_RETRY_CONFIDENCE) return false;
  const distinctTexts = new Set(readings.map(joinCharacters));
  if (distinctTexts.size < readings.length) return false;
  return combineReadings(readings).some(({ confidence }) => confidence < MIN_FINAL_CONFIDENCE);
}

/**
 * Reads the strip of one phrase. The model's errors change with the size and weight of the text, so
 * an uncertain phrase is read again in other renderings, and the readings vote.
 */
export function readPhrase(strip: GrayImage, readLine: LineReader): Reading {
  // The model has no context for a single character, so one reading of it is unreliable.
  const minimumReadingCount = strip.width < 1.5 * CHARACTER_SIZE ? 2 : 1;
  const readings: Reading[] = [];
  for (const rendering of RENDERINGS) {
    readings.push(readLine(renderPhrase(strip, rendering)));
    if (readings.length >= minimumReadingCount && !needsAnotherReading(readings)) break;
  }
  return combineReadings(readings);
}
