import { sumBy } from 'es-toolkit/math/sumBy';

import { type Box, getBounds, getHeight, getWidth, type Point } from '../box';
import type { Component } from '../image/components';

/** Evenly spaced ink pixels. */
interface InkSample {
  readonly xValues: readonly number[];
  readonly yValues: readonly number[];
  readonly bounds: Box;
}

const MAX_SAMPLE_COUNT = 4000;

/** `components` must not be empty. */
export function sampleInk(components: readonly Component[]): InkSample {
  const stride = Math.ceil(sumBy(components, ({ pixelCount }) => pixelCount) / MAX_SAMPLE_COUNT);
  const xValues: number[] = [];
  const yValues: number[] = [];
  let offset = 0;
  for (const { runs } of components) {
    for (const run of runs) {
      let x = run.left + offset;
      for (; x < run.right; x += stride) {
        xValues.push(x);
        yValues.push(run.top);
      }
      offset = x - run.right;
    }
  }
  return { xValues, yValues, bounds: getBounds(components) };
}

/** Returns the histogram of the sample's positions along `axis`, with one bin per pixel. */
export function projectInk({ xValues, yValues, bounds }: InkSample, axis: Point): Uint16Array {
  const start =
    Math.min(bounds.left * axis.x, bounds.right * axis.x) +
    Math.min(bounds.top * axis.y, bounds.bottom * axis.y);
  const length = getWidth(bounds) * Math.abs(axis.x) + getHeight(bounds) * Math.abs(axis.y);
  const firstBin = Math.floor(start);
  const profile = new Uint16Array(Math.ceil(length) + 2);
  for (let index = 0; index < xValues.length; index++) {
    const position = (xValues[index] ?? 0) * axis.x + (yValues[index] ?? 0) * axis.y;
    const bin = Math.floor(position + 0.5) - firstBin;
    profile[bin] = (profile[bin] ?? 0) + 1;
  }
  return profile;
}

/**
 * Returns the sum of squares of the moving average of `profile`, which is highest when the ink
 * forms lines perpendicular to the axis of projection.
 */
export function getProfileEnergy(profile: Uint16Array, windowSize: number): number {
  let windowSum = 0;
  let energy = 0;
  for (let index = 0; index < profile.length + windowSize; index++) {
    if (index < profile.length) windowSum += profile[index] ?? 0;
    if (index >= windowSize) windowSum -= profile[index - windowSize] ?? 0;
    energy += windowSum * windowSum;
  }
  return energy / windowSize ** 2;
}
