import type { Point } from '../../core/recognition/box';
import type { Size } from '../../core/recognition/photoArea';
import { getOutlineLength, getOutlineThickness } from '../../core/recognition/text/outline';
import type { RecognizedLine } from '../../core/recognition/text/textLine';
import { extractHanCharacters } from '../../core/zhuyin/han';

/** x and y as fractions of the image, from its lower left corner. */
type VisionPoint = readonly [number, number];

/** One `VNRecognizedTextObservation`. */
export interface VisionObservation {
  readonly text: string;
  readonly confidence: number;
  /** Top left, top right, bottom right and bottom left of the text. */
  readonly corners: readonly [VisionPoint, VisionPoint, VisionPoint, VisionPoint];
}

const MIN_CERTAIN_CONFIDENCE = 0.5;

export function convertObservation(observation: VisionObservation, image: Size): RecognizedLine {
  const { text, confidence, corners } = observation;
  const convertPoint = ([x, y]: VisionPoint): Point => ({
    x: x * image.width,
    y: (1 - y) * image.height,
  });
  return {
    text,
    direction: 'horizontal',
    outline: [
      convertPoint(corners[0]),
      convertPoint(corners[1]),
      convertPoint(corners[2]),
      convertPoint(corners[3]),
    ],
    isDoubtful: confidence < MIN_CERTAIN_CONFIDENCE,
  };
}

/** A row of a vertical menu, as in 飯飯飯. */
const REPEATED_CHARACTER = /(\p{Script=Han}) ?\1 ?\1/u;

/**
 * Whether Vision's `lines` have the signs of vertical text, which it does not read: no row of
 * several characters, or a row across several columns. Also true if there are none.
 */
export function needsSecondReading(lines: readonly RecognizedLine[]): boolean {
  const rows = lines.filter(
    ({ text, outline }) =>
      extractHanCharacters(text).length > 1 &&
      getOutlineLength(outline) > getOutlineThickness(outline),
  );
  return rows.length <= lines.length / 2 || rows.some(({ text }) => REPEATED_CHARACTER.test(text));
}
