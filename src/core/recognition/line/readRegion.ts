import { getBounds, getCenterX, type Point } from '../box';
import { getCharacterSize, type LineRegion } from '../layout/lineRegions';
import type { ShapeClassifier } from '../shapes/ShapeClassifier';
import type { RecognizedLine } from '../text/textLine';
import { cropCell, listCells } from './cells';
import type { Candidate } from './characterScores';
import { chooseCharacters } from './chooseCharacters';
import { joinCharacters, splitIntoEntries } from './entries';
import { hasDoubtfulCharacter, type LineRating, rateCharacters } from './rateCharacters';
import { removeSlant } from './slant';
import { createStripMapping, extractStrip, findStripStrokes, isolateStrokes } from './strip';
import { canContainText } from './stripFilter';
import { removeZhuyinAnnotations } from './zhuyinAnnotations';

/** One way to read some of a photo's ink. Positions and sizes are in photo pixels. */
export interface LineReading extends RecognizedLine, LineRating {
  readonly characterSize: number;
  /** Of its Han characters, letters and digits. */
  readonly characterCenters: readonly Point[];
}

const CANDIDATES_PER_CELL = 8;
const MIN_SIMILARITY = 0.42;

/** Lists the characters that each part of `region` can be, in the order of the parts. */
function listCandidates(region: LineRegion, classifier: ShapeClassifier): Candidate[] {
  const { direction } = region;
  const slantedStrip = extractStrip(region);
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

/** Reads `region`, and returns a reading for each of its entries. */
export function readRegion(region: LineRegion, classifier: ShapeClassifier): LineReading[] {
  const candidates = listCandidates(region, classifier);
  const path = chooseCharacters(candidates, region.direction);
  if (!path) return [];
  const mapToPhoto = createStripMapping(region);

  return splitIntoEntries(path.characters).map((characters) => {
    const { left, right } = getBounds(characters.map(({ cell }) => cell));
    return {
      ...rateCharacters(characters, path.style),
      text: joinCharacters(characters),
      direction: region.direction,
      outline: [
        mapToPhoto(left, -0.5),
        mapToPhoto(right, -0.5),
        mapToPhoto(right, 0.5),
        mapToPhoto(left, 0.5),
      ],
      isDoubtful: hasDoubtfulCharacter(characters, candidates, path.style),
      characterSize: getCharacterSize(region),
      characterCenters: characters
        .filter(({ character }) => character.kind !== 'symbol')
        .map(({ cell }) => mapToPhoto(getCenterX(cell), 0)),
    };
  });
}
