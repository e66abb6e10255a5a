import { clamp } from 'es-toolkit';

import { NEUTRAL_TONE, type Tone } from '../../../src/core/zhuyin/syllable';
import { getManner, type Manner, startsWithClosure } from '../initials';
import type { SpokenSyllable } from '../spokenSyllables';

/** Durations in seconds. */
export interface Timing {
  /** The silence before the syllable. A negative gap overlaps the previous syllable. */
  readonly gap: number;
  readonly consonant: number;
  readonly voiced: number;
}

export const OVERLAP_SECONDS = 0.025;
const CLOSURE_SECONDS = 0.045;
const PAUSE_SECONDS = 0.18;
const ISOLATED_VOICED_SECONDS = 0.38;
const MINIMUM_VOICED_SECONDS = 0.12;
const NEUTRAL_TONE_FACTOR = 0.65;
const PHRASE_FINAL_FACTOR = 1.2;

/** A much longer diphthong resembles two syllables: ㄉㄞˋ becomes ㄉㄚˋ ㄧ. */
const CONNECTED_SYLLABLE_SECONDS = 0.28;

/** In connected speech the fourth tone is the shortest full tone. */
const CONNECTED_TONE_FACTORS: Record<Tone, number> = {
  1: 1,
  2: 1,
  3: 1,
  4: 0.88,
  5: NEUTRAL_TONE_FACTOR,
};

/** The fraction of the consonant's duration by which the voiced part is shortened. */
const CONSONANT_COMPENSATION = 0.6;

/** The shortest and longest consonant. Aspirated and unaspirated ranges do not overlap. */
const CONSONANT_SECONDS: Record<Manner, readonly [minimum: number, maximum: number]> = {
  stop: [0, 0.02],
  aspiratedStop: [0.09, 0.2],
  affricate: [0, 0.055],
  aspiratedAffricate: [0.11, 0.2],
  fricative: [0.1, 0.2],
  sonorant: [0, 0],
  none: [0, 0],
};
const MAXIMUM_CONNECTED_CONSONANT_SECONDS = 0.12;

/** A shortened fricative resembles an affricate: ㄒ becomes ㄑ, and ㄕ becomes ㄓ. */
const MAXIMUM_CONNECTED_FRICATIVE_SECONDS = 0.15;

function getGap(syllable: SpokenSyllable, previous: SpokenSyllable | undefined): number {
  if (!previous) return 0;
  if (previous.isPhraseFinal) return PAUSE_SECONDS;
  return startsWithClosure(syllable.toneless) ? CLOSURE_SECONDS : -OVERLAP_SECONDS;
}

function getConsonantDuration(
  { toneless, tone }: SpokenSyllable,
  recorded: number,
  isIsolated: boolean,
): number {
  if (recorded === 0) return 0;
  const manner = getManner(toneless);
  const duration = clamp(recorded, ...CONSONANT_SECONDS[manner]);
  if (isIsolated) return duration;
  const isStressedFricative = manner === 'fricative' && tone !== NEUTRAL_TONE;
  return Math.min(
    duration,
    isStressedFricative ? MAXIMUM_CONNECTED_FRICATIVE_SECONDS : MAXIMUM_CONNECTED_CONSONANT_SECONDS,
  );
}

/** `syllable` must be an element of `utterance`. */
export function planTiming(
  syllable: SpokenSyllable,
  utterance: readonly SpokenSyllable[],
  recordedConsonantSeconds: number,
): Timing {
  const isIsolated = utterance.length === 1;
  const gap = getGap(syllable, utterance[utterance.indexOf(syllable) - 1]);
  const consonant = getConsonantDuration(syllable, recordedConsonantSeconds, isIsolated);
  if (isIsolated) {
    const toneFactor = syllable.tone === NEUTRAL_TONE ? NEUTRAL_TONE_FACTOR : 1;
    return { gap, consonant, voiced: ISOLATED_VOICED_SECONDS * toneFactor };
  }

  const positionFactor = syllable.isPhraseFinal ? PHRASE_FINAL_FACTOR : 1;
  const duration =
    CONNECTED_SYLLABLE_SECONDS * CONNECTED_TONE_FACTORS[syllable.tone] * positionFactor;
  const onsetDuration = consonant + Math.min(gap, CLOSURE_SECONDS);
  const voiced = duration - onsetDuration * CONSONANT_COMPENSATION;
  return { gap, consonant, voiced: Math.max(MINIMUM_VOICED_SECONDS, voiced) };
}
