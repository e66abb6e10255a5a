import { meanBy } from 'es-toolkit';

export type Vector = readonly number[];

export function averageVectors(vectors: readonly Vector[]): Vector {
  return (vectors[0] ?? []).map((_, index) => meanBy(vectors, (vector) => vector[index] ?? 0));
}

export function measureDistance(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    sum += difference * difference;
  }
  return Math.sqrt(sum);
}

/** Splits `values` into `partCount` runs of equal length. Values repeat if there are too few. */
export function splitEvenly<Value>(values: readonly Value[], partCount: number): Value[][] {
  return Array.from({ length: partCount }, (_, part) => {
    const start = Math.floor((part * values.length) / partCount);
    const end = Math.floor(((part + 1) * values.length) / partCount);
    return values.slice(start, Math.max(end, start + 1));
  });
}

export function resampleVectors(vectors: readonly Vector[], length: number): Vector[] {
  return splitEvenly(vectors, length).map(averageVectors);
}
