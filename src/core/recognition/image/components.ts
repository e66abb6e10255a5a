import { sumBy } from 'es-toolkit/math/sumBy';

import { type Box, getBounds, getWidth } from '../box';
import { DisjointSets } from '../DisjointSets';
import type { GrayImage } from './grayImage';

/** Consecutive foreground pixels of one row. */
export interface Run extends Box {
  readonly peakValue: number;
}

/** An 8-connected region of foreground pixels, with its bounding box. */
export interface Component extends Box {
  readonly runs: readonly Run[];
  readonly pixelCount: number;
  readonly peakValue: number;
}

function listRuns({ width, height, pixels }: GrayImage, threshold: number): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((pixels[y * width + x] ?? 0) <= threshold) continue;
      const left = x;
      let peakValue = 0;
      for (; x < width && (pixels[y * width + x] ?? 0) > threshold; x++) {
        peakValue = Math.max(peakValue, pixels[y * width + x] ?? 0);
      }
      runs.push({ left, top: y, right: x, bottom: y + 1, peakValue });
    }
  }
  return runs;
}

function createComponent(runs: readonly Run[]): Component {
  // Spreading the bounds would give each component its own hidden class in V8, which is slow.
  const { left, top, right, bottom } = getBounds(runs);
  const pixelCount = sumBy(runs, getWidth);
  const peakValue = runs.reduce((peak, run) => Math.max(peak, run.peakValue), 0);
  return { left, top, right, bottom, runs, pixelCount, peakValue };
}

/** Whether `run` ends, in row-major order, before the pixels of the previous row that touch `other`. */
function isBeforeNeighbors(run: Run | undefined, other: Run): boolean {
  if (!run) return false;
  return run.bottom < other.top || (run.bottom === other.top && run.right < other.left);
}

function isUpperNeighbor(run: Run | undefined, other: Run): boolean {
  return run?.bottom === other.top && run.left <= other.right;
}

/** Labels the pixels whose value exceeds `threshold`. */
export function findComponents(image: GrayImage, threshold = 0): Component[] {
  const runs = listRuns(image, threshold);
  const sets = new DisjointSets(runs.length);
  let firstNeighborIndex = 0;
  runs.forEach((run, runIndex) => {
    while (isBeforeNeighbors(runs[firstNeighborIndex], run)) firstNeighborIndex++;
    for (let index = firstNeighborIndex; isUpperNeighbor(runs[index], run); index++) {
      sets.mergeSets(index, runIndex);
    }
  });
  return sets.groupItems(runs).map(createComponent);
}
