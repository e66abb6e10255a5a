import { sumBy } from 'es-toolkit/math/sumBy';

import { type Stage, STAGES } from '../course/course';
import { PRACTICE_MODES, type PracticeMode } from '../practice/practiceModes';
import {
  findPathRoundId,
  getRoundId,
  type PracticeHistory,
  type RoundHistory,
} from './practiceHistory';
import type { Session } from './session';
import { addTotals, getAccuracy } from './totals';

export type StageState = 'locked' | 'available' | 'completed';

export interface StageProgress {
  readonly stage: Stage;
  readonly state: StageState;
  /** Pools the keystrokes of each finished round's best run. Null before the first run. */
  readonly bestAccuracy: number | null;
  /** The best accuracy of each round, or null if the round is unfinished. */
  readonly roundAccuracies: readonly (number | null)[];
  /** The first unfinished round, or null if the stage is completed. */
  readonly nextRoundIndex: number | null;
  readonly attemptCount: number;
}

function listRoundHistories(history: PracticeHistory, stage: Stage): (RoundHistory | undefined)[] {
  return stage.rounds.map((_, roundIndex) => history.rounds[getRoundId(stage.id, roundIndex)]);
}

function isStageCompleted(history: PracticeHistory, stage: Stage): boolean {
  return !listRoundHistories(history, stage).includes(undefined);
}

function getStageState(history: PracticeHistory, stage: Stage): StageState {
  if (isStageCompleted(history, stage)) return 'completed';
  // A later stage also unlocks this one, so a missing session leaves no locked gap in the path.
  const isUnlocked =
    stage.id === 1 ||
    STAGES.some((other) => other.id >= stage.id - 1 && isStageCompleted(history, other));
  return isUnlocked ? 'available' : 'locked';
}

export function listStageProgress(history: PracticeHistory): StageProgress[] {
  return STAGES.map((stage) => {
    const rounds = listRoundHistories(history, stage);
    const bestRuns = rounds.flatMap((round) => round?.best ?? []);
    return {
      stage,
      state: getStageState(history, stage),
      bestAccuracy: bestRuns.length > 0 ? getAccuracy(bestRuns.reduce(addTotals)) : null,
      roundAccuracies: rounds.map((round) => (round ? getAccuracy(round.best) : null)),
      nextRoundIndex: rounds.includes(undefined) ? rounds.indexOf(undefined) : null,
      attemptCount: sumBy(rounds, (round) => round?.attemptCount ?? 0),
    };
  });
}

/** Returns the stage whose only unfinished round in `previousHistory` is finished by `session`. */
export function findNewlyCompletedStage(
  session: Session,
  previousHistory: PracticeHistory,
): Stage | undefined {
  return STAGES.find((stage) => {
    const unfinishedRoundIds = stage.rounds
      .map((_, roundIndex) => getRoundId(stage.id, roundIndex))
      .filter((roundId) => !(roundId in previousHistory.rounds));
    return unfinishedRoundIds.length === 1 && unfinishedRoundIds[0] === findPathRoundId(session);
  });
}

export function isModeUnlocked({ state }: StageProgress, mode: PracticeMode): boolean {
  return state === 'completed' || (state === 'available' && PRACTICE_MODES[mode].advancesPath);
}

export function countUnfinishedRounds(stages: readonly StageProgress[]): number {
  return stages.flatMap((stage) => stage.roundAccuracies).filter((accuracy) => accuracy === null)
    .length;
}

/** Returns undefined once every stage is completed. */
export function findCurrentStage(stages: readonly StageProgress[]): StageProgress | undefined {
  return stages.find(({ state }) => state === 'available');
}
