import type { Point } from './box';

/** Returns a function that rotates a point clockwise around the origin by `angle` radians. */
export function createRotation(angle: number): (x: number, y: number) => Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return (x, y) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
}
