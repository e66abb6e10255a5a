import { countBy, maxBy, median } from 'es-toolkit';

import type { Tone } from '../../../src/core/zhuyin/syllable';
import { measureDistance, splitEvenly } from './vectors';

/** The median pitch of each fifth of a syllable, in semitones from the speaker's high level. */
export type MeasuredContour = readonly number[];

export interface ToneExample {
  readonly tone: Tone;
  readonly contour: MeasuredContour;
}

const POINT_COUNT = 5;
const MINIMUM_VOICED_FRAMES = 10;
const MAXIMUM_STEP_SEMITONES = 2;
const NEIGHBOR_COUNT = 5;

/** The start of a syllable carries over the pitch of the consonant or the syllable before it. */
const TRANSITION_FRACTION = 0.15;

const MAXIMUM_NEUTRAL_SEMITONES = -2.5;

/** Relative to a full-tone syllable in the same position. */
const MAXIMUM_NEUTRAL_DURATION = 0.85;

function measureInterval(hertz: number, referenceHertz: number): number {
  return 12 * Math.log2(hertz / referenceHertz);
}

/** A jump ends a run, which leaves out octave errors and the edges of adjacent syllables. */
function findLongestVoicedRun(pitch: readonly number[]): number[] {
  let longestRun: number[] = [];
  let run: number[] = [];
  for (const hertz of pitch.filter(Boolean)) {
    if (Math.abs(measureInterval(hertz, run.at(-1) ?? hertz)) > MAXIMUM_STEP_SEMITONES) run = [];
    run.push(hertz);
    if (run.length > longestRun.length) longestRun = run;
  }
  return longestRun;
}

/** `pitch` is in hertz, and 0 where unvoiced. Returns null if too little of it is voiced. */
export function measureContour(
  pitch: readonly number[],
  highHertz: number,
): MeasuredContour | null {
  const run = findLongestVoicedRun(pitch);
  if (run.length < MINIMUM_VOICED_FRAMES) return null;
  const body = run.slice(Math.round(run.length * TRANSITION_FRACTION));
  return splitEvenly(body, POINT_COUNT).map((part) => measureInterval(median(part), highHertz));
}

/** Returns the commonest tone among the nearest examples. The nearer example decides a tie. */
export function classifyTone(contour: MeasuredContour, examples: readonly ToneExample[]): Tone {
  const neighborTones = examples
    .map((example) => ({ tone: example.tone, distance: measureDistance(contour, example.contour) }))
    .sort((left, right) => left.distance - right.distance)
    .slice(0, NEIGHBOR_COUNT)
    .map(({ tone }) => tone);
  const voteCounts = countBy(neighborTones, (tone) => tone);
  const tone = maxBy(neighborTones, (candidate) => voteCounts[candidate]);
  if (!tone) throw new Error('classifyTone requires at least one example');
  return tone;
}

/** The neutral tone has no contour of its own: it is short, and stays below the high level. */
export function matchesNeutralTone(contour: MeasuredContour, relativeDuration: number): boolean {
  return (
    relativeDuration <= MAXIMUM_NEUTRAL_DURATION && median(contour) < MAXIMUM_NEUTRAL_SEMITONES
  );
}
