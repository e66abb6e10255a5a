import { type Box, getBounds } from '../box';
import type { Component } from '../image/components';
import { findMaximum, listSymmetricSteps, sumBy } from '../statistics';

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Every degree up to 30 in each direction, in radians. */
const CANDIDATE_ANGLES = listSymmetricSteps(Math.PI / 180, 30);
const MAX_SAMPLE_COUNT = 4000;
const BIN_COUNT = 2 ** 12;
const FINE_WINDOW_SIZE = 3;
const COARSE_WINDOW_SIZE = 25;

/** Returns evenly spaced pixels of `components`. */
export function samplePoints(components: readonly Component[]): Point[] {
  const stride = Math.ceil(sumBy(components, ({ pixelCount }) => pixelCount) / MAX_SAMPLE_COUNT);
  const points: Point[] = [];
  let offset = 0;
  for (const run of components.flatMap(({ runs }) => runs)) {
    let x = run.left + offset;
    for (; x < run.right; x += stride) points.push({ x, y: run.top });
    offset = x - run.right;
  }
  return points;
}

/** Returns the histogram of the positions of `points` along `axis`, with one bin per pixel. */
export function projectPoints(points: readonly Point[], axis: Point): Uint16Array {
  const profile = new Uint16Array(BIN_COUNT);
  for (const { x, y } of points) {
    // The offset makes the position positive, and the mask truncates it and wraps it around.
    const index = (x * axis.x + y * axis.y + BIN_COUNT / 3) & (BIN_COUNT - 1);
    profile[index] = (profile[index] ?? 0) + 1;
  }
  return profile;
}

/**
 * Returns the sum of squares of the moving average of `profile`, which is highest when the points
 * form lines perpendicular to the axis of projection.
 */
export function getProfileEnergy(profile: Uint16Array, windowSize: number): number {
  let windowSum = 0;
  let energy = 0;
  for (let index = 0; index < profile.length; index++) {
    windowSum += profile[index] ?? 0;
    if (index >= windowSize) windowSum -= profile[index - windowSize] ?? 0;
    energy += windowSum * windowSum;
  }
  return energy / windowSize ** 2;
}

/** Returns the clockwise rotation of the rows or columns of text, in radians. */
export function estimateSkew(strokes: readonly Component[]): number {
  const points = samplePoints(strokes);
  // Subtracting the coarse score cancels the overall shape of the text and of pictures.
  const scoreAxis = (axis: Point) => {
    const profile = projectPoints(points, axis);
    return (
      getProfileEnergy(profile, FINE_WINDOW_SIZE) - getProfileEnergy(profile, COARSE_WINDOW_SIZE)
    );
  };
  const scoreAngle = (angle: number) =>
    Math.max(
      scoreAxis({ x: -Math.sin(angle), y: Math.cos(angle) }),
      scoreAxis({ x: Math.cos(angle), y: Math.sin(angle) }),
    );
  return findMaximum(CANDIDATE_ANGLES, scoreAngle) ?? 0;
}

/** Returns a function that rotates a point clockwise around the origin by `angle` radians. */
export function createRotation(angle: number): (x: number, y: number) => Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return (x, y) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
}

/** Returns the bounding box of `stroke` in page coordinates: the photo's, with `skew` undone. */
export function getDeskewedBox(stroke: Component, skew: number): Box {
  const rotatePoint = createRotation(-skew);
  const endPoints = stroke.runs.flatMap(({ left, right, top }) => [
    rotatePoint(left + 0.5, top + 0.5),
    rotatePoint(right - 0.5, top + 0.5),
  ]);
  return getBounds(
    endPoints.map(({ x, y }) => ({ left: x - 0.5, top: y - 0.5, right: x + 0.5, bottom: y + 0.5 })),
  );
}
