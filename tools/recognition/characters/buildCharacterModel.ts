import { setImmediate } from 'node:timers/promises';

import { clamp, mapValues, range, round } from 'es-toolkit';

import { getBounds, getCenterY, getHeight, getWidth } from '../../../src/core/recognition/box';
import { findComponents } from '../../../src/core/recognition/image/components';
import {
  getPixel,
  type GrayImage,
  renderImage,
} from '../../../src/core/recognition/image/grayImage';
import { CHARACTER_SIZE, INK_THRESHOLD } from '../../../src/core/recognition/line/strip';
import {
  type CharacterEntry,
  type CharacterModel,
  TEMPLATE_LENGTH,
  TEMPLATE_NORM,
  TEMPLATES_PER_CHARACTER,
} from '../../../src/core/recognition/shapes/characterModel';
import { projectFeatures } from '../../../src/core/recognition/shapes/ShapeClassifier';
import {
  extractShapeFeatures,
  FEATURE_COUNT,
} from '../../../src/core/recognition/shapes/shapeFeatures';
import { type AlphabetEntry, listAlphabet } from './alphabet';
import { findDiscriminantAxes } from './discriminantAnalysis';
import { type CharacterStyle, drawCharacter } from './drawCharacter';
import type { StyleSet } from './templateStyles';
import { WordStatistics } from './wordStatistics';

/** The variation within and between characters is measured on one character in this many. */
const SAMPLING_INTERVAL = 7;
/** A character is fully complex if a row and a column cross this many strokes between them. */
const COMPLEX_CROSSING_COUNT = 6;

/** Adds a photo's distortions. Multiples of square roots spread evenly, and need no random seed. */
function distortStyle({ font }: CharacterStyle, sampleIndex: number): CharacterStyle {
  const getFraction = (prime: number) => (sampleIndex * Math.sqrt(prime)) % 1;
  return {
    font,
    outlineWidth: (font === 'HeiBold' ? 2 : 3.5) * getFraction(2),
    widthScale: 0.65 + 0.55 * getFraction(3),
    shearX: 0.2 * getFraction(5) - 0.1,
    shearY: 0.24 * getFraction(7) - 0.14,
    blurRadius: 2.2 * getFraction(11),
  };
}

function addVectors(vectors: readonly Float32Array[], getWeight: (index: number) => number) {
  const total = new Float32Array(FEATURE_COUNT);
  vectors.forEach((vector, vectorIndex) => {
    const weight = getWeight(vectorIndex);
    for (let index = 0; index < FEATURE_COUNT; index++) {
      total[index] = (total[index] ?? 0) + weight * (vector[index] ?? 0);
    }
  });
  return total;
}

const getMeanVector = (vectors: readonly Float32Array[]) =>
  addVectors(vectors, () => 1 / vectors.length);

function subtractMean(vectors: readonly Float32Array[]): Float32Array[] {
  const mean = getMeanVector(vectors);
  return vectors.map((vector) => vector.map((value, index) => value - (mean[index] ?? 0)));
}

function measureCharacter(image: GrayImage) {
  const transposedImage = renderImage(image.height, image.width, (x, y) => getPixel(image, y, x));
  const strokes = findComponents(image, INK_THRESHOLD);
  const runs = [...strokes, ...findComponents(transposedImage, INK_THRESHOLD)].flatMap(
    (stroke) => stroke.runs,
  );
  const crossingCount = runs.length / CHARACTER_SIZE;
  return {
    width: round(getWidth(getBounds(strokes)) / CHARACTER_SIZE, 2),
    height: round(getHeight(getBounds(strokes)) / CHARACTER_SIZE, 2),
    centerY: round((getCenterY(getBounds(strokes)) - image.height / 2) / CHARACTER_SIZE, 2),
    complexity: round(clamp((crossingCount - 1) / (COMPLEX_CROSSING_COUNT - 1), 0, 1), 2),
  };
}

/** Returns the features of each of a character's templates, from its image in each style. */
function extractTemplateFeatures(images: readonly GrayImage[], styles: StyleSet): Float32Array[] {
  const samples = images.map(extractShapeFeatures);
  return range(TEMPLATES_PER_CHARACTER).map((templateIndex) =>
    addVectors(samples, (styleIndex) => styles[styleIndex]?.weights[templateIndex] ?? 0),
  );
}

/** Finds the projection in which characters differ most, and typefaces and distortions least. */
function findProjection(alphabet: readonly AlphabetEntry[]) {
  let sampleCount = 0;
  const sampleGroups = alphabet
    .filter((_, index) => index % SAMPLING_INTERVAL === 0)
    .map((entry) =>
      entry.styles.map((style) =>
        extractShapeFeatures(drawCharacter(entry.glyph, distortStyle(style, sampleCount++))),
      ),
    );
  const groupMeans = sampleGroups.map(getMeanVector);
  const axes = findDiscriminantAxes(
    sampleGroups.flatMap(subtractMean),
    subtractMean(groupMeans),
    TEMPLATE_LENGTH,
  );
  return {
    featureMeans: Array.from(getMeanVector(groupMeans), (value) => round(value, 4)),
    projection: axes.to1DArray().map((value) => round(value, 1)),
  };
}

export async function buildCharacterModel(): Promise<CharacterModel> {
  const statistics = new WordStatistics();
  const alphabet = listAlphabet(statistics);
  const { featureMeans, projection } = findProjection(alphabet);
  const projectionArray = new Float32Array(projection);
  const characters: CharacterEntry[] = [];
  const templates: number[] = [];
  for (const { glyph, styles, ...entry } of alphabet) {
    const [mainStyle, ...otherStyles] = styles;
    const mainImage = drawCharacter(glyph, mainStyle);
    const images = [mainImage, ...otherStyles.map((style) => drawCharacter(glyph, style))];
    characters.push({
      ...entry,
      ...measureCharacter(mainImage),
      frequencyScore: round(entry.frequencyScore, 1),
      pairScores: mapValues(statistics.getPairScores(entry.text), (score) => round(score, 1)),
    });
    for (const features of extractTemplateFeatures(images, styles)) {
      const shape = projectFeatures(features, featureMeans, projectionArray);
      templates.push(...shape.map((value) => Math.round(TEMPLATE_NORM * value)));
    }
    // The canvas library frees its pixel buffers only between turns of the event loop.
    await setImmediate();
  }
  return { characters, featureMeans, projection, templates };
}
