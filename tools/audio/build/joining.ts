import type { Tone } from '../../../src/core/zhuyin/syllable';
import { getManner, startsWithClosure } from '../initials';
import {
  applyFades,
  applyGain,
  concatenateSamples,
  countSamples,
  measureRms,
  type Samples,
} from '../signal/samples';
import type { SpokenSyllable } from '../spokenSyllables';
import { OVERLAP_SECONDS, type Timing } from './timing';

interface RenderedSyllable {
  readonly syllable: SpokenSyllable;
  readonly timing: Timing;
  readonly samples: Samples;
}

/** Low and unstressed syllables are quieter in natural speech. */
const VOICED_RMS_BY_TONE: Record<Tone, number> = { 1: 0.1, 2: 0.1, 3: 0.075, 4: 0.1, 5: 0.065 };
const BURST_FADE_SECONDS = 0.001;
const PHRASE_FINAL_FADE_SECONDS = 0.05;

/** A vowel that starts abruptly after silence resembles a stop. */
const VOWEL_FADE_SECONDS = 0.03;

function getFadeInSeconds({ toneless }: SpokenSyllable, { gap }: Timing): number {
  if (startsWithClosure(toneless)) return BURST_FADE_SECONDS;
  return getManner(toneless) === 'none' && gap >= 0 ? VOWEL_FADE_SECONDS : OVERLAP_SECONDS;
}

function shapeAmplitude({ syllable, timing, samples }: RenderedSyllable): Samples {
  const faded = applyFades(
    samples,
    getFadeInSeconds(syllable, timing),
    syllable.isPhraseFinal ? PHRASE_FINAL_FADE_SECONDS : OVERLAP_SECONDS,
  );
  const voicedRms = measureRms(faded.subarray(countSamples(timing.consonant)));
  return applyGain(faded, VOICED_RMS_BY_TONE[syllable.tone] / voicedRms);
}

export function joinSyllables(syllables: readonly RenderedSyllable[]): Samples {
  return concatenateSamples(
    syllables.map((rendered) => ({ gap: rendered.timing.gap, samples: shapeAmplitude(rendered) })),
  );
}
