/** Returns 0, step, -step, 2 * step and so on, so that a search resolves ties towards 0. */
export function listSymmetricSteps(step: number, stepCount: number): number[] {
  const positiveSteps = Array.from({ length: stepCount }, (_, index) => (index + 1) * step);
  return [0, ...positiveSteps.flatMap((value) => [value, -value])];
}
