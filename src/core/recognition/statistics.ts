export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns 0 if `items` is empty. */
export function averageBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.length === 0 ? 0 : sumBy(items, getValue) / items.length;
}

/** Returns the first item with the highest score. */
export function findMaximum<T>(items: readonly T[], getScore: (item: T) => number): T | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** `fraction` runs from 0 to 1. Returns 0 if `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}

/** Returns 0, step, -step, 2 * step and so on, so that a search resolves ties towards 0. */
export function listSymmetricSteps(step: number, stepCount: number): number[] {
  const positiveSteps = Array.from({ length: stepCount }, (_, index) => (index + 1) * step);
  return [0, ...positiveSteps.flatMap((value) => [value, -value])];
}
