import { clamp } from 'es-toolkit/math/clamp';

import { getDistance, type Point } from '../box';

/** The corners of a line, in pixels, in order around it. The first two are its start and its end. */
export type Outline = readonly [Point, Point, Point, Point];

export const getOutlineLength = (outline: Outline): number => getDistance(outline[0], outline[1]);
export const getOutlineThickness = (outline: Outline): number =>
  getDistance(outline[1], outline[2]);

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

export const getOutlineCenter = (outline: Outline): Point =>
  interpolatePoints(outline[0], outline[2], 0.5);

/** Returns how far `point` is outside `outline`, whose ends count as round. Negative inside it. */
export function getDistanceToOutline(point: Point, outline: Outline): number {
  const start = interpolatePoints(outline[0], outline[3], 0.5);
  const end = interpolatePoints(outline[1], outline[2], 0.5);
  const projection =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const nearest = interpolatePoints(
    start,
    end,
    clamp(projection / getDistance(start, end) ** 2, 0, 1),
  );
  return getDistance(point, nearest) - getOutlineThickness(outline) / 2;
}
