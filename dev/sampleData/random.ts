/** Returns a number from 0 up to, and excluding, 1. */
export type Random = () => number;

/** A Lehmer generator, so that sample data is the same on every run. */
export function createSeededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = 1 + ((seed * 1_000_003) % (modulus - 1));
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

export function pickRandom<T>(values: readonly T[], random: Random): T {
  const value = values[Math.floor(random() * values.length)];
  if (value === undefined) throw new Error('pickRandom requires at least one value');
  return value;
}
