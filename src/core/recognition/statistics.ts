/** `fraction` runs from 0 to 1. Returns 0 if `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}

/** Returns 0, step, -step, 2 * step and so on, so that a search resolves ties towards 0. */
export function listSymmetricSteps(step: number, stepCount: number): number[] {
  const positiveSteps = Array.from({ length: stepCount }, (_, index) => (index + 1) * step);
  return [0, ...positiveSteps.flatMap((value) => [value, -value])];
}
