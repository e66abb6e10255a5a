import { countFrames, FRAME_STEP, measureEnvelope, sliceSamples } from '../signal/samples';
import type { Unit } from './units';

/** Several pitch periods, so that the envelope has no ripple. */
const ENVELOPE_WINDOW_SECONDS = 0.04;
const NASAL_FINAL = /[ㄢㄣㄤㄥ]$/;

// Decibels below the vowel's peak. A nasal ending is quieter than its vowel, and must be kept.
const MAXIMUM_ORAL_DECAY = 10;
const MAXIMUM_NASAL_DECAY = 15;

/**
 * Removes the decay with which a syllable ends in isolation. It has little energy above the lowest
 * harmonics, so inside a phrase it resembles a nasal ending: ㄞ becomes ㄢ, and ㄠ becomes ㄤ.
 */
export function trimDecay(unit: Unit): Unit {
  const envelope = measureEnvelope(unit.samples, ENVELOPE_WINDOW_SECONDS);
  const peakLevel = Math.max(...envelope.slice(countFrames(unit.voiceOnset)));
  const maximumDecay = NASAL_FINAL.test(unit.toneless) ? MAXIMUM_NASAL_DECAY : MAXIMUM_ORAL_DECAY;
  const end = envelope.findLastIndex((level) => level > peakLevel - maximumDecay) * FRAME_STEP;
  return { ...unit, samples: sliceSamples(unit.samples, { start: 0, end }) };
}
