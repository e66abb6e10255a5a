import type { Tone } from '../../../src/core/zhuyin/syllable';
import { applyFades, concatenateSamples, getDuration, sliceSamples } from '../signal/samples';
import type { Unit } from './units';

/** Level recordings take a new pitch best. The speaker's third tones creak. */
const TONE_PREFERENCE: readonly Tone[] = [1, 2, 4, 3, 5];
const SUFFICIENT_STEADINESS = 0.9;
const FRICTION_SECONDS = 0.09;
const CROSSFADE_SECONDS = 0.005;

/** The syllables that other units are cut from. */
export const DONOR_SYLLABLES: readonly string[] = ['ㄅㄟ', 'ㄈ'];

function compareUnits(left: Unit, right: Unit): number {
  const getRating = (unit: Unit) => Math.min(unit.steadiness, SUFFICIENT_STEADINESS);
  const getRank = (unit: Unit) => TONE_PREFERENCE.indexOf(unit.recordedTone);
  return getRating(right) - getRating(left) || getRank(left) - getRank(right);
}

function findSteadiestUnit(units: readonly Unit[], toneless: string): Unit {
  const [unit] = units.filter((candidate) => candidate.toneless === toneless).sort(compareUnits);
  if (!unit) throw new Error(`gcin-voice has no recording of the syllable "${toneless}"`);
  return unit;
}

function removeInitial(unit: Unit): Unit {
  const range = { start: unit.voiceOnset + 0.03, end: getDuration(unit.samples) };
  return {
    ...unit,
    samples: applyFades(sliceSamples(unit.samples, range), 0.02, 0),
    voiceOnset: 0,
  };
}

function removeOffglide(unit: Unit): Unit {
  const range = { start: 0, end: getDuration(unit.samples) * 0.7 };
  return { ...unit, samples: sliceSamples(unit.samples, range) };
}

function restoreFriction(unit: Unit, donor: Unit): Unit {
  if (unit.voiceOnset >= 0.06) return unit;
  const missingSeconds = FRICTION_SECONDS - unit.voiceOnset;
  const friction = sliceSamples(donor.samples, {
    start: 0.02,
    end: 0.02 + missingSeconds + CROSSFADE_SECONDS,
  });
  const samples = concatenateSamples([
    { gap: 0, samples: applyFades(friction, 0.015, CROSSFADE_SECONDS) },
    { gap: -CROSSFADE_SECONDS, samples: unit.samples },
  ]);
  return { ...unit, samples, voiceOnset: FRICTION_SECONDS };
}

/** Returns the unit from which the syllable is spoken in every tone. */
export function selectUnit(units: readonly Unit[], toneless: string): Unit {
  // ㄟ was not recorded.
  if (toneless === 'ㄟ') return { ...removeInitial(findSteadiestUnit(units, 'ㄅㄟ')), toneless };

  const unit = findSteadiestUnit(units, toneless);
  // The only recording of ㄝ drifts towards ㄟ.
  if (toneless === 'ㄝ') return removeOffglide(unit);
  // Many recordings with ㄈ start after the friction.
  if (toneless.startsWith('ㄈ')) return restoreFriction(unit, findSteadiestUnit(units, 'ㄈ'));
  return unit;
}
