import { range } from 'es-toolkit/math/range';

/** The number of lines from which a property of a whole list is inferred. */
export const SAMPLE_SIZE = 60;
const RUN_LENGTH = 4;

/** Returns at most `SAMPLE_SIZE` of `values`, from all over them and in order. */
export function selectSample<T>(values: readonly T[]): T[] {
  const step = Math.max(1, values.length / SAMPLE_SIZE);
  // Runs of consecutive values keep a list with one field a line from giving only one field.
  return range(0, Math.min(values.length, SAMPLE_SIZE), RUN_LENGTH).flatMap((position) => {
    const start = Math.floor(position * step);
    return values.slice(start, start + RUN_LENGTH);
  });
}

/** True if more than half of `values` satisfy `predicate`. */
export function isMajority<T>(values: readonly T[], predicate: (value: T) => boolean): boolean {
  return values.filter((value) => predicate(value)).length > values.length / 2;
}
