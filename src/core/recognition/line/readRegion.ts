import { getBounds, getCenterX, getHeight, type Point } from '../box';
import type { GrayImage } from '../image/grayImage';
import { fitCenterLine } from '../layout/centerLine';
import { createLineMapping, getCharacterSize, type LineRegion } from '../layout/lineRegions';
import type { ShapeClassifier } from '../shapes/ShapeClassifier';
import type { RecognizedLine, WritingDirection } from '../text/textLine';
import { cropCell, listCells } from './cells';
import { type Candidate, isHan } from './characterScores';
import { chooseCharacters } from './chooseCharacters';
import { joinCharacters, splitIntoEntries } from './entries';
import { hasDoubtfulCharacter, type LineRating, rateCharacters } from './rateCharacters';
import { removeSlant } from './slant';
import {
  CHARACTER_SIZE,
  extractStrip,
  findStripStrokes,
  isolateStrokes,
  mapStripBoxToLine,
} from './strip';
import { canContainText } from './stripFilter';
import { removeZhuyinAnnotations } from './zhuyinAnnotations';

/** One way to read some of a photo's ink. Positions and sizes are in photo pixels. */
export interface LineReading extends RecognizedLine, LineRating {
  readonly fittedRegion: LineRegion;
  readonly characterSize: number;
  /** Of its Han characters, letters and digits. */
  readonly characterCenters: readonly Point[];
}

const CANDIDATES_PER_CELL = 8;
const MIN_SIMILARITY = 0.42;
/** A flatter character, such as 一, does not show the size of its line. */
const MIN_GUIDE_HEIGHT = 0.6 * CHARACTER_SIZE;

/** Lists the characters that each part of a strip can be, in the order of the parts. */
function listCandidates(
  slantedStrip: GrayImage,
  direction: WritingDirection,
  classifier: ShapeClassifier,
): Candidate[] {
  if (!canContainText(slantedStrip)) return [];
  const uprightStrip = removeSlant(slantedStrip);
  const allStrokes = findStripStrokes(uprightStrip);
  // The Zhuyin of a vertical line is outside its strip.
  const strokes = direction === 'horizontal' ? removeZhuyinAnnotations(allStrokes) : allStrokes;
  const strip = isolateStrokes(uprightStrip, strokes);
  return listCells(strokes).flatMap((cell) =>
    classifier
      .findClosestCharacters(cropCell(strip, cell, direction), CANDIDATES_PER_CELL)
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .map(({ character, similarity }) => ({ cell, character, similarity })),
  );
}

/** Returns the region of `characters` alone. Han characters show best where its centre line is. */
function fitRegion(region: LineRegion, characters: readonly Candidate[]): LineRegion {
  const getGlyph = ({ cell }: Candidate) => mapStripBoxToLine(cell, region);
  const guideGlyphs = characters
    .filter((candidate) => isHan(candidate) && getHeight(candidate.cell) > MIN_GUIDE_HEIGHT)
    .map(getGlyph);
  const centerLine = guideGlyphs.length > 0 ? fitCenterLine(guideGlyphs) : region.centerLine;
  return { ...region, glyphs: characters.map(getGlyph), centerLine };
}

/** Reads `region`, and returns a reading for each of its entries. */
export function readRegion(
  region: LineRegion,
  classifier: ShapeClassifier,
  strip = extractStrip(region),
): LineReading[] {
  const { direction, centerLine, scale } = region;
  const candidates = listCandidates(strip, direction, classifier);
  const path = chooseCharacters(candidates, direction);
  if (!path) return [];

  const mapToInkMap = createLineMapping(region);
  /** `offset` is the distance from the centre line, in characters. */
  function mapToPhoto(along: number, offset: number): Point {
    const { x, y } = mapToInkMap(along, centerLine.getY(along) + offset * centerLine.characterSize);
    return { x: scale * x, y: scale * y };
  }

  return splitIntoEntries(path.characters).map((characters) => {
    const fittedRegion = fitRegion(region, characters);
    const { left, right } = getBounds(fittedRegion.glyphs);
    return {
      ...rateCharacters(characters, path.style),
      text: joinCharacters(characters),
      direction,
      outline: [
        mapToPhoto(left, -0.5),
        mapToPhoto(right, -0.5),
        mapToPhoto(right, 0.5),
        mapToPhoto(left, 0.5),
      ],
      isDoubtful: hasDoubtfulCharacter(characters, candidates, path.style),
      fittedRegion,
      characterSize: getCharacterSize(fittedRegion),
      characterCenters: characters
        .filter(({ character }) => character.kind !== 'symbol')
        .map(({ cell }) => mapToPhoto(getCenterX(mapStripBoxToLine(cell, region)), 0)),
    };
  });
}
