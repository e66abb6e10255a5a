interface Segment {
  readonly text: string;
  readonly cost: number;
}

interface Path<T> {
  readonly segment: T;
  readonly previous: Path<T> | undefined;
  readonly totalCost: number;
}

/**
 * Returns the segments that cover `text` at the lowest total cost (the Viterbi algorithm).
 * `listCandidates` must return at least one segment that starts at `index`.
 */
export function findBestSegments<T extends Segment>(
  text: string,
  listCandidates: (index: number) => readonly T[],
): T[] {
  const pathsByEnd = new Array<Path<T> | undefined>(text.length + 1).fill(undefined);
  for (let index = 0; index < text.length; index++) {
    const previous = pathsByEnd[index];
    // No path ends inside a surrogate pair.
    if (index > 0 && !previous) continue;
    for (const segment of listCandidates(index)) {
      const end = index + segment.text.length;
      const totalCost = (previous?.totalCost ?? 0) + segment.cost;
      if (totalCost < (pathsByEnd[end]?.totalCost ?? Infinity)) {
        pathsByEnd[end] = { segment, previous, totalCost };
      }
    }
  }

  const segments: T[] = [];
  for (let path = pathsByEnd[text.length]; path; path = path.previous) segments.push(path.segment);
  return segments.reverse();
}
