import type { Tone } from '../../../src/core/zhuyin/syllable';
import { extractVowel, replaceConsonant } from './unitRepairs';
import type { Unit } from './units';

/** Level recordings take a new pitch best. The speaker's third tones creak. */
const TONE_PREFERENCE: readonly Tone[] = [1, 2, 4, 3, 5];
const SUFFICIENT_STEADINESS = 0.9;
const MINIMUM_FRICTION_SECONDS = 0.06;

/** Syllables whose steadiest recording has a fault, with the tone of a better recording. */
const PINNED_TONES: Readonly<Record<string, Tone>> = {
  // A breath on the microphone masks the consonant.
  ㄆㄛ: 2,
  ㄒㄩㄝ: 2,
  // Friction masks the vowel.
  ㄖ: 4,
  // The vowel is rough.
  ㄛ: 2,
  // The aspiration is so short that it resembles ㄐ.
  ㄑㄩ: 2,
  // The vowel's onset peaks so high that the clip cannot reach TARGET_SPEECH_LEVEL.
  ㄔㄤ: 2,
  ㄕㄣ: 2,
};

/** Vowels that are cut from a recording, between two fractions of its voiced part. */
const VOWEL_DONORS: Readonly<Record<string, { donor: string; start: number; end: number }>> = {
  // Not recorded.
  ㄟ: { donor: 'ㄅㄟ', start: 0.08, end: 1 },
  // The only recording is a few pitch periods long and drifts towards ㄟ.
  ㄝ: { donor: 'ㄧㄝ', start: 0.5, end: 0.9 },
  // The recording starts with creak, which cannot take a new pitch.
  ㄚ: { donor: 'ㄚ', start: 0.2, end: 1 },
};

const ASPIRATION_DONOR = 'ㄆㄛ';
const FRICTION_DONOR = 'ㄈ';

export const DONOR_SYLLABLES: readonly string[] = [
  ...Object.values(VOWEL_DONORS).map(({ donor }) => donor),
  ASPIRATION_DONOR,
  FRICTION_DONOR,
];

function rateUnit({ toneless, recordedTone, steadiness }: Unit): number {
  return PINNED_TONES[toneless] === recordedTone ? 1 : Math.min(steadiness, SUFFICIENT_STEADINESS);
}

function compareUnits(left: Unit, right: Unit): number {
  const getRank = (unit: Unit) => TONE_PREFERENCE.indexOf(unit.recordedTone);
  return rateUnit(right) - rateUnit(left) || getRank(left) - getRank(right);
}

function findBestUnit(units: readonly Unit[], toneless: string): Unit {
  const [unit] = units.filter((candidate) => candidate.toneless === toneless).sort(compareUnits);
  if (!unit) throw new Error(`gcin-voice has no recording of the syllable "${toneless}"`);
  return unit;
}

/** Returns the unit from which the syllable is spoken in every tone. */
export function selectUnit(units: readonly Unit[], toneless: string): Unit {
  const vowelDonor = VOWEL_DONORS[toneless];
  if (vowelDonor) {
    const { donor, start, end } = vowelDonor;
    return { ...extractVowel(findBestUnit(units, donor), start, end), toneless };
  }

  const unit = findBestUnit(units, toneless);
  // In the name of ㄆ, a breath on the microphone masks the aspiration and the vowel's start.
  if (toneless === 'ㄆ') {
    return replaceConsonant(extractVowel(unit, 0.12, 1), findBestUnit(units, ASPIRATION_DONOR));
  }
  // Many recordings with ㄈ start after the friction.
  if (toneless.startsWith('ㄈ') && unit.voiceOnset < MINIMUM_FRICTION_SECONDS) {
    return replaceConsonant(unit, findBestUnit(units, FRICTION_DONOR));
  }
  return unit;
}
