import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { GrayImage } from '../image/grayImage';
import {
  type CharacterEntry,
  type CharacterModel,
  TEMPLATE_LENGTH,
  TEMPLATE_NORM,
  TEMPLATES_PER_CHARACTER,
} from './characterModel';
import { extractShapeFeatures, FEATURE_COUNT } from './shapeFeatures';

/** An image's projected features, with a norm of 1. */
type Shape = Float32Array;

export interface ShapeMatch {
  readonly character: CharacterEntry;
  /** The cosine similarity of the shape and the character's template. */
  readonly similarity: number;
}

/** Only the templates that are closest in this many leading dimensions are compared in full. */
const COARSE_LENGTH = 32;
const SHORTLIST_MARGIN = 0.25;
const MAX_SHORTLIST_LENGTH = 50;

/** `length` must be a multiple of 4: the loop is unrolled, because most of the time is spent in it. */
function getDotProduct(
  vector: Float32Array,
  matrix: Float32Array,
  offset: number,
  length: number,
): number {
  let sum = 0;
  for (let index = 0; index < length; index += 4) {
    sum +=
      (vector[index] ?? 0) * (matrix[offset + index] ?? 0) +
      (vector[index + 1] ?? 0) * (matrix[offset + index + 1] ?? 0) +
      (vector[index + 2] ?? 0) * (matrix[offset + index + 2] ?? 0) +
      (vector[index + 3] ?? 0) * (matrix[offset + index + 3] ?? 0);
  }
  return sum;
}

function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(getDotProduct(vector, vector, 0, vector.length));
  return vector.map((value) => value / norm);
}

function listTemplateOffsets(characterIndex: number): number[] {
  const firstRow = characterIndex * TEMPLATES_PER_CHARACTER;
  return range(firstRow, firstRow + TEMPLATES_PER_CHARACTER).map((row) => row * TEMPLATE_LENGTH);
}

export function projectFeatures(
  features: Float32Array,
  featureMeans: readonly number[],
  projection: Float32Array,
): Shape {
  const centered = features.map((value, index) => value - (featureMeans[index] ?? 0));
  const shape = new Float32Array(TEMPLATE_LENGTH).map((_, row) =>
    getDotProduct(centered, projection, row * FEATURE_COUNT, FEATURE_COUNT),
  );
  return normalizeVector(shape);
}

/** Compares the image of one character with a template of each character that it knows. */
export class ShapeClassifier {
  private readonly projection: Float32Array;
  private readonly templates: Float32Array;
  private readonly coarseTemplates: Float32Array;

  constructor(private readonly model: CharacterModel) {
    this.projection = new Float32Array(model.projection);
    this.templates = new Float32Array(model.templates);
    this.coarseTemplates = new Float32Array(model.characters.length * COARSE_LENGTH);
    for (const index of model.characters.keys()) {
      const offsets = listTemplateOffsets(index);
      const templateSum = new Float32Array(COARSE_LENGTH).map((_, dimension) =>
        sumBy(offsets, (offset) => this.templates[offset + dimension] ?? 0),
      );
      this.coarseTemplates.set(normalizeVector(templateSum), index * COARSE_LENGTH);
    }
  }

  /** Returns up to `count` characters, the most similar first. */
  findClosestCharacters(image: GrayImage, count: number): ShapeMatch[] {
    const shape = projectFeatures(
      extractShapeFeatures(image),
      this.model.featureMeans,
      this.projection,
    );
    return this.listShortlistIndexes(shape)
      .flatMap((index) => this.matchTemplate(shape, index) ?? [])
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, count);
  }

  private matchTemplate(shape: Shape, index: number): ShapeMatch | undefined {
    const character = this.model.characters[index];
    if (!character) return undefined;
    const products = listTemplateOffsets(index).map((offset) =>
      getDotProduct(shape, this.templates, offset, TEMPLATE_LENGTH),
    );
    return { character, similarity: Math.max(...products) / TEMPLATE_NORM };
  }

  private listShortlistIndexes(shape: Shape): number[] {
    const { coarseTemplates } = this;
    const coarseShape = normalizeVector(shape.subarray(0, COARSE_LENGTH));
    const shortlist: { index: number; similarity: number }[] = [];
    let threshold = -1;
    for (let index = 0; index < this.model.characters.length; index++) {
      const offset = index * COARSE_LENGTH;
      const similarity = getDotProduct(coarseShape, coarseTemplates, offset, COARSE_LENGTH);
      if (similarity < threshold) continue;
      shortlist.push({ index, similarity });
      threshold = Math.max(threshold, similarity - SHORTLIST_MARGIN);
    }
    return shortlist
      .filter(({ similarity }) => similarity >= threshold)
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, MAX_SHORTLIST_LENGTH)
      .map(({ index }) => index);
  }
}
