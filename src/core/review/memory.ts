import { FSRSAlgorithm, Rating } from 'ts-fsrs';

import type { Grade } from '../records/session';

/** What the schedule knows about an item that has been asked from memory. Days are review days. */
export interface Memory {
  /** The number of days after which the chance of recall has fallen to 90%. */
  readonly stability: number;
  readonly difficulty: number;
  readonly reviewDay: number;
  readonly dueDay: number;
  /** Whether the latest attempt succeeded. */
  readonly isRecalled: boolean;
}

/** An item is due when its chance of recall has fallen to this. More would crowd out new items. */
const TARGET_RETENTION = 0.85;
const MAX_INTERVAL_DAYS = 180;
const RATINGS = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good } as const;

// Without short-term steps, a second success on the same day does not lengthen the interval.
const algorithm = new FSRSAlgorithm({
  enable_short_term: false,
  request_retention: TARGET_RETENTION,
  maximum_interval: MAX_INTERVAL_DAYS,
});

/** `day` must not be before `memory.reviewDay`. An item that was not recalled is due the next day. */
export function applyGrade(memory: Memory | undefined, grade: Grade, day: number): Memory {
  const elapsedDays = memory ? day - memory.reviewDay : 0;
  const { stability, difficulty } = algorithm.next_state(
    memory ?? null,
    elapsedDays,
    RATINGS[grade],
  );
  const isRecalled = grade !== 'again';
  const intervalDays = isRecalled ? algorithm.next_interval(stability, elapsedDays) : 1;
  return { stability, difficulty, reviewDay: day, dueDay: day + intervalDays, isRecalled };
}
