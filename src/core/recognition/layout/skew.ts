import { maxBy } from 'es-toolkit/array/maxBy';

import type { Box, Point } from '../box';
import type { Component } from '../image/components';
import { listSymmetricSteps } from '../listSymmetricSteps';
import { createRotation } from '../rotation';
import type { WritingDirection } from '../text/textLine';
import { getProfileEnergy, projectInk, sampleInk } from './projectionProfile';

/** Every degree up to 30 in each direction, in radians. */
const CANDIDATE_ANGLES = listSymmetricSteps(Math.PI / 180, 30);
const FINE_WINDOW_SIZE = 3;
const COARSE_WINDOW_SIZE = 25;

/**
 * Returns the clockwise rotation of the lines that run in `direction`, in radians. Perspective tilts
 * the rows of a sign and leaves its columns upright, so each direction has its own.
 */
export function estimateSkew(strokes: readonly Component[], direction: WritingDirection): number {
  if (strokes.length === 0) return 0;
  const sample = sampleInk(strokes);
  // Subtracting the coarse score cancels the overall shape of the text and of pictures.
  const scoreAxis = (axis: Point) => {
    const profile = projectInk(sample, axis);
    return (
      getProfileEnergy(profile, FINE_WINDOW_SIZE) - getProfileEnergy(profile, COARSE_WINDOW_SIZE)
    );
  };
  const scoreAngle = (angle: number) =>
    direction === 'horizontal'
      ? scoreAxis({ x: -Math.sin(angle), y: Math.cos(angle) })
      : scoreAxis({ x: Math.cos(angle), y: Math.sin(angle) });
  // Small angles are likelier. Without this weight, the diagonal strokes of 入口 would decide.
  return maxBy(CANDIDATE_ANGLES, (angle) => scoreAngle(angle) * (1 - Math.abs(angle))) ?? 0;
}

/** Returns the bounding box of `stroke` in page coordinates: the photo's, with `skew` undone. */
export function getDeskewedBox(stroke: Component, skew: number): Box {
  const rotatePoint = createRotation(-skew);
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, right, top } of stroke.runs) {
    for (const endX of [left + 0.5, right - 0.5]) {
      const { x, y } = rotatePoint(endX, top + 0.5);
      box.left = Math.min(box.left, x - 0.5);
      box.top = Math.min(box.top, y - 0.5);
      box.right = Math.max(box.right, x + 0.5);
      box.bottom = Math.max(box.bottom, y + 0.5);
    }
  }
  return box;
}
