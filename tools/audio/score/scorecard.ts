import type { Voice } from '../../../src/core/course/courseItem';
import { alignSyllables } from './alignment';
import type { AnalyzedClip } from './analysis';
import { checkContrasts } from './contrasts';
import type { Check } from './corpus';
import { createInventory, type Inventory } from './inventory';
import { listLevelFaults } from './levels';
import { checkTones, listToneExamples, type RecordedToneExample } from './tones';

export interface Score {
  readonly name: string;
  readonly checks: readonly Check[];
  /** The fraction of `checks` that a shipped voice must pass. */
  readonly target: number;
}

/** What clips are compared with. All of it comes from untouched recordings. */
interface Reference {
  readonly inventory: Inventory;
  readonly toneExamples: readonly RecordedToneExample[];
}

export function createReference(recordings: Record<Voice, readonly AnalyzedClip[]>): Reference {
  // The female speaker's endings are cut off, so only her tones are used.
  const inventory = createInventory(recordings.male);
  const toneExamples = Object.values(recordings).flatMap((clips) =>
    listToneExamples(clips.flatMap((clip) => alignSyllables(clip, inventory))),
  );
  return { inventory, toneExamples };
}

function checkLevel({ id, samples }: AnalyzedClip): Check {
  const faults = listLevelFaults(samples);
  return { passed: faults.length === 0, description: `${id}: ${faults.join(', ') || 'no fault'}` };
}

export function scoreAcoustics(
  clips: readonly AnalyzedClip[],
  { inventory, toneExamples }: Reference,
): Score[] {
  const segments = clips.flatMap((clip) => alignSyllables(clip, inventory));
  return [
    { name: 'tones', checks: checkTones(segments, toneExamples), target: 0.98 },
    { name: 'contrasts', checks: checkContrasts(clips), target: 1 },
    { name: 'level', checks: clips.map(checkLevel), target: 1 },
  ];
}

function countPassed({ checks }: Score): number {
  return checks.filter(({ passed }) => passed).length;
}

export function meetsTarget(score: Score): boolean {
  return countPassed(score) / score.checks.length >= score.target;
}

export function formatScore(score: Score): string {
  const percentage = (100 * countPassed(score)) / score.checks.length;
  return `${percentage.toFixed(1)}% (${countPassed(score)}/${score.checks.length})`;
}
