import { measureDistance, type Vector } from './vectors';

// Dynamic time warping in which each frame of the query advances the reference by 0, 1 or 2
// frames, so that no part of the reference can be skipped.
const REFERENCE_STEPS = [1, 0, 2];

/** Returns a function that gives the least cost of a path that ends at the two indices. */
function accumulateCosts(query: readonly Vector[], reference: readonly Vector[]) {
  const costs = new Array<number>(query.length * reference.length).fill(Infinity);

  function getCost(queryIndex: number, referenceIndex: number): number {
    if (queryIndex < 0) return referenceIndex === -1 ? 0 : Infinity;
    if (referenceIndex < 0) return Infinity;
    return costs[queryIndex * reference.length + referenceIndex] ?? Infinity;
  }

  query.forEach((queryFrame, row) => {
    reference.forEach((referenceFrame, column) => {
      const previousCost = Math.min(
        getCost(row - 1, column),
        getCost(row - 1, column - 1),
        getCost(row - 1, column - 2),
      );
      if (previousCost === Infinity) return;
      costs[row * reference.length + column] =
        previousCost + measureDistance(queryFrame, referenceFrame);
    });
  });
  return getCost;
}

/** Returns the index into `reference` of each frame of `query`. */
export function alignFrames(query: readonly Vector[], reference: readonly Vector[]): number[] {
  const getCost = accumulateCosts(query, reference);
  const path: number[] = [];
  let column = reference.length - 1;
  for (let row = query.length - 1; row >= 0; row--) {
    path.unshift(column);
    const stepCosts = REFERENCE_STEPS.map((step) => getCost(row - 1, column - step));
    column -= REFERENCE_STEPS[stepCosts.indexOf(Math.min(...stepCosts))] ?? 0;
  }
  return path;
}
