import type { WordPrefix } from './wordPrefix';

/** Paid once in a path, because someone who abbreviates one syllable tends to abbreviate more. */
export const ABBREVIATION_PENALTY = 35;

/** A conversion of the input up to `prefix.end`, as a linked list from its last word. */
export interface Path {
  readonly word: number;
  readonly prefix: WordPrefix;
  readonly previous: Path | null;
  /** The first and last tokens of `word`. */
  readonly firstToken: number;
  readonly lastToken: number;
  readonly isAbbreviated: boolean;
  readonly cost: number;
}

export function compareCosts(left: Path, right: Path): number {
  return left.cost - right.cost;
}

export function isSingleWord(path: Path): boolean {
  return path.previous === null;
}

/** Returns the cost of `previous` plus the penalties for continuing it with `prefix`. */
export function getBaseCost(previous: Path | null, prefix: WordPrefix): number {
  const isFirstAbbreviation = prefix.isAbbreviated && !previous?.isAbbreviated;
  return (previous?.cost ?? 0) + prefix.penalty + (isFirstAbbreviation ? ABBREVIATION_PENALTY : 0);
}
