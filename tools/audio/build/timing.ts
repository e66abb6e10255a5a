import { clamp } from 'es-toolkit';

import { NEUTRAL_TONE } from '../../../src/core/zhuyin/syllable';
import { getManner, type Manner, startsWithClosure } from '../initials';
import type { SpokenSyllable } from '../spokenSyllables';
import { MAXIMUM_WORD_LENGTH } from './contours';

/** Durations in seconds. */
export interface Timing {
  /** The silence before the syllable. A negative gap overlaps the previous syllable. */
  readonly gap: number;
  readonly consonant: number;
  readonly voiced: number;
}

export const OVERLAP_SECONDS = 0.012;
const CLOSURE_SECONDS = 0.03;
const PAUSE_SECONDS = 0.18;
const ISOLATED_VOICED_SECONDS = 0.38;
const WORD_SYLLABLE_SECONDS = 0.33;
const SENTENCE_SYLLABLE_SECONDS = 0.28;
const MINIMUM_VOICED_SECONDS = 0.12;
const NEUTRAL_TONE_FACTOR = 0.65;
const PHRASE_FINAL_FACTOR = 1.2;

/** The fraction of the consonant's duration by which the voiced part is shortened. */
const CONSONANT_COMPENSATION = 0.6;

/** The shortest and longest consonant. Aspirated and unaspirated ranges do not overlap. */
const CONSONANT_SECONDS: Record<Manner, readonly [minimum: number, maximum: number]> = {
  stop: [0, 0.02],
  aspiratedStop: [0.09, 0.2],
  affricate: [0, 0.055],
  aspiratedAffricate: [0.11, 0.2],
  fricative: [0.07, 0.2],
  sonorant: [0, 0],
  none: [0, 0],
};
const MAXIMUM_CONNECTED_CONSONANT_SECONDS = 0.12;

function getGap(syllable: SpokenSyllable, previous: SpokenSyllable | undefined): number {
  if (!previous) return 0;
  if (previous.isPhraseFinal) return PAUSE_SECONDS;
  return startsWithClosure(syllable.toneless) ? CLOSURE_SECONDS : -OVERLAP_SECONDS;
}

function getConsonantDuration(toneless: string, recorded: number, isIsolated: boolean): number {
  if (recorded === 0) return 0;
  const [minimum, maximum] = CONSONANT_SECONDS[getManner(toneless)];
  const duration = clamp(recorded, minimum, maximum);
  return isIsolated ? duration : Math.min(duration, MAXIMUM_CONNECTED_CONSONANT_SECONDS);
}

/** `syllable` must be an element of `utterance`. */
export function planTiming(
  syllable: SpokenSyllable,
  utterance: readonly SpokenSyllable[],
  recordedConsonantSeconds: number,
): Timing {
  const isIsolated = utterance.length === 1;
  const gap = getGap(syllable, utterance[utterance.indexOf(syllable) - 1]);
  const consonant = getConsonantDuration(syllable.toneless, recordedConsonantSeconds, isIsolated);
  const toneFactor = syllable.tone === NEUTRAL_TONE ? NEUTRAL_TONE_FACTOR : 1;
  if (isIsolated) return { gap, consonant, voiced: ISOLATED_VOICED_SECONDS * toneFactor };

  const baseDuration =
    utterance.length > MAXIMUM_WORD_LENGTH ? SENTENCE_SYLLABLE_SECONDS : WORD_SYLLABLE_SECONDS;
  const duration = baseDuration * toneFactor * (syllable.isPhraseFinal ? PHRASE_FINAL_FACTOR : 1);
  const onsetDuration = consonant + Math.min(gap, CLOSURE_SECONDS);
  const voiced = duration - onsetDuration * CONSONANT_COMPENSATION;
  return { gap, consonant, voiced: Math.max(MINIMUM_VOICED_SECONDS, voiced) };
}
