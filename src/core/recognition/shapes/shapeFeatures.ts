import type { GrayImage } from '../image/grayImage';

const GRID_SIZE = 7;
const DIRECTION_COUNT = 8;
export const FEATURE_COUNT = GRID_SIZE * GRID_SIZE * DIRECTION_COUNT;

/** The grid spans this many standard deviations of the ink along each axis. */
const GRID_SPAN = 3.9;
/** Keeps 一 thin, where other characters are stretched to fill the grid. */
const MIN_ASPECT_RATIO = 0.5;
/** A weaker Sobel response is noise. */
const MIN_GRADIENT = 60;

/** The distribution of the ink along one axis, in pixels. */
interface Moments {
  readonly mean: number;
  readonly deviation: number;
}

function getMoments(inkProfile: Float32Array): Moments {
  let total = 0;
  let sum = 0;
  let squareSum = 0;
  inkProfile.forEach((ink, position) => {
    total += ink;
    sum += ink * position;
    squareSum += ink * position ** 2;
  });
  const mean = sum / total;
  return { mean, deviation: Math.sqrt(Math.max(1, squareSum / total - mean ** 2)) };
}

/** Returns the grid coordinate of each of the `length` positions along `axis`. */
function mapAxisToGrid(length: number, axis: Moments, otherAxis: Moments): Float32Array {
  const span = GRID_SPAN * Math.max(axis.deviation, MIN_ASPECT_RATIO * otherAxis.deviation);
  return new Float32Array(length).map((_, position) => {
    const coordinate = ((position - axis.mean) / span + 0.5) * GRID_SIZE - 0.5;
    return Math.max(0, Math.min(GRID_SIZE - 1.001, coordinate));
  });
}

function getInkProfiles({ width, height, pixels }: GrayImage) {
  const columns = new Float32Array(width);
  const rows = new Float32Array(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const ink = pixels[y * width + x] ?? 0;
      columns[x] = (columns[x] ?? 0) + ink;
      rows[y] = (rows[y] ?? 0) + ink;
    }
  }
  return { columns, rows };
}

/** Shares `weight` among the four cells around `column`, `row` in the grid of `direction`. */
function addToGrid(
  features: Float32Array,
  direction: number,
  column: number,
  row: number,
  weight: number,
): void {
  const left = Math.floor(column);
  const top = Math.floor(row);
  const rightShare = column - left;
  const lowerWeight = weight * (row - top);
  const upperWeight = weight - lowerWeight;
  const upper = (direction * GRID_SIZE + top) * GRID_SIZE + left;
  const lower = upper + GRID_SIZE;
  features[upper] = (features[upper] ?? 0) + upperWeight * (1 - rightShare);
  features[upper + 1] = (features[upper + 1] ?? 0) + upperWeight * rightShare;
  features[lower] = (features[lower] ?? 0) + lowerWeight * (1 - rightShare);
  features[lower + 1] = (features[lower + 1] ?? 0) + lowerWeight * rightShare;
}

/**
 * Returns a histogram of edge directions for each cell of a grid over one character. The grid is
 * fitted to the ink, so condensed and wide type give the same features as square type. `image`
 * needs some ink, and a blank border of two pixels.
 */
export function extractShapeFeatures(image: GrayImage): Float32Array {
  const { width, height, pixels } = image;
  const profiles = getInkProfiles(image);
  const momentsX = getMoments(profiles.columns);
  const momentsY = getMoments(profiles.rows);
  const gridColumns = mapAxisToGrid(width, momentsX, momentsY);
  const gridRows = mapAxisToGrid(height, momentsY, momentsX);
  const features = new Float32Array(FEATURE_COUNT);
  const getDifference = (index: number, offset: number) =>
    (pixels[index + offset] ?? 0) - (pixels[index - offset] ?? 0);

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const falling = getDifference(index, width + 1);
      const rising = getDifference(index, 1 - width);
      const gradientX = 2 * getDifference(index, 1) + falling + rising;
      const gradientY = 2 * getDifference(index, width) + falling - rising;
      const sizeX = Math.abs(gradientX);
      const sizeY = Math.abs(gradientY);
      if (sizeX + sizeY < MIN_GRADIENT) continue;

      // The gradient is split between the nearest axis (0 to 3) and the nearest diagonal (4 to 7).
      const axis = sizeX > sizeY ? Number(gradientX > 0) : 2 + Number(gradientY > 0);
      const diagonal = 4 + Number(gradientX > 0) + 2 * Number(gradientY > 0);
      const column = gridColumns[x] ?? 0;
      const row = gridRows[y] ?? 0;
      addToGrid(features, axis, column, row, Math.abs(sizeX - sizeY));
      addToGrid(features, diagonal, column, row, Math.SQRT2 * Math.min(sizeX, sizeY));
    }
  }
  // Square roots of shares have unit length, and a variance that depends little on their size.
  const total = features.reduce((sum, value) => sum + value, Number.EPSILON);
  return features.map((value) => Math.sqrt(value / total));
}
