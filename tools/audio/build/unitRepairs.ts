import {
  applyFades,
  applyGain,
  concatenateSamples,
  countSamples,
  getDuration,
  measureRms,
  type Samples,
  sliceSamples,
} from '../signal/samples';
import type { Unit } from './units';

const CROSSFADE_SECONDS = 0.005;
const MAXIMUM_DONOR_CONSONANT_SECONDS = 0.09;

function getVoicedSamples({ samples, voiceOnset }: Unit): Samples {
  return samples.subarray(countSamples(voiceOnset));
}

/** Keeps the part of the voiced sound between two fractions of its duration. */
export function extractVowel(unit: Unit, startFraction: number, endFraction: number): Unit {
  const voiced = getVoicedSamples(unit);
  const duration = getDuration(voiced);
  const samples = sliceSamples(voiced, {
    start: duration * startFraction,
    end: duration * endFraction,
  });
  return { ...unit, samples, voiceOnset: 0 };
}

/** Gives `unit` the consonant of `donor`, at the donor's ratio of consonant to vowel level. */
export function replaceConsonant(unit: Unit, donor: Unit): Unit {
  const voiced = getVoicedSamples(unit);
  const gain = measureRms(voiced) / measureRms(getVoicedSamples(donor));
  const consonantEnd = Math.min(donor.voiceOnset, MAXIMUM_DONOR_CONSONANT_SECONDS);
  const consonant = sliceSamples(donor.samples, { start: 0, end: consonantEnd });
  const samples = concatenateSamples([
    { gap: 0, samples: applyFades(applyGain(consonant, gain), 0, CROSSFADE_SECONDS) },
    { gap: -CROSSFADE_SECONDS, samples: applyFades(voiced, CROSSFADE_SECONDS, 0) },
  ]);
  return { ...unit, samples, voiceOnset: consonantEnd - CROSSFADE_SECONDS };
}
