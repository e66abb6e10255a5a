import { NEUTRAL_TONE, type Tone } from '../../../src/core/zhuyin/syllable';
import { startsVoiceless } from '../initials';
import type { SpokenSyllable } from '../spokenSyllables';

/** Evenly spaced pitch targets, in semitones from the voice's first tone. */
type Contour = readonly number[];

export interface PitchTarget {
  /** A fraction of the syllable's voiced part. */
  readonly position: number;
  /** Relative to the voice's first tone. */
  readonly semitones: number;
}

const FULL_TONE_CONTOURS: Record<Exclude<Tone, 5>, Contour> = {
  1: [0, 0, 0, 0, -0.2],
  2: [-4, -4.8, -4.3, -2.3, 0],
  // In Taiwan the third tone stays low even in isolation. A final rise resembles the second tone.
  3: [-4, -6, -7.5, -8.5, -8.5],
  4: [2, 1.5, -0.5, -3, -5],
};
const FINAL_FOURTH_TONE_CONTOUR: Contour = [2.5, 1.5, -1.5, -5, -8];
const NEUTRAL_CONTOURS_BY_PREVIOUS_TONE: Record<Tone, Contour> = {
  1: [-3, -6.5],
  2: [-2, -5.5],
  3: [-4.5, -2.5],
  4: [-6, -8],
  5: [-6, -8],
};

/** The contour ends early, so that its last target is reached before the fade. */
const CONTOUR_END = 0.9;
const CONTOUR_START = 0.05;
const CONTOUR_START_AFTER_TRANSITION = 0.18;

/** The pitch's drift over a sentence. More makes a late fourth tone resemble a third. */
const DECLINATION_SEMITONES = 1;

/** An utterance with more syllables is spoken as a sentence. */
const MAXIMUM_WORD_LENGTH = 4;

function getToneContour({ tone, isPhraseFinal }: SpokenSyllable, previousTone: Tone = 1): Contour {
  if (tone === NEUTRAL_TONE) return NEUTRAL_CONTOURS_BY_PREVIOUS_TONE[previousTone];
  return tone === 4 && isPhraseFinal ? FINAL_FOURTH_TONE_CONTOUR : FULL_TONE_CONTOURS[tone];
}

function planContour(syllable: SpokenSyllable, utterance: readonly SpokenSyllable[]): Contour {
  const index = utterance.indexOf(syllable);
  const isSentence = utterance.length > MAXIMUM_WORD_LENGTH;
  const declination = isSentence ? (DECLINATION_SEMITONES * index) / utterance.length : 0;
  const contour = getToneContour(syllable, utterance[index - 1]?.tone);
  return contour.map((semitones) => semitones - declination);
}

function spreadContour(contour: Contour, start: number): PitchTarget[] {
  const step = (CONTOUR_END - start) / (contour.length - 1);
  return contour.map((semitones, index) => ({ position: start + index * step, semitones }));
}

/** `syllable` must be an element of `utterance`. */
export function planPitchTargets(
  syllable: SpokenSyllable,
  utterance: readonly SpokenSyllable[],
): PitchTarget[] {
  const contour = planContour(syllable, utterance);
  const previous = utterance[utterance.indexOf(syllable) - 1];
  if (!previous || previous.isPhraseFinal || startsVoiceless(syllable.toneless)) {
    return spreadContour(contour, CONTOUR_START);
  }

  // While voicing continues the pitch cannot jump, so it glides from the previous syllable's end.
  const entry = { position: 0, semitones: planContour(previous, utterance).at(-1) ?? 0 };
  return [entry, ...spreadContour(contour, CONTOUR_START_AFTER_TRANSITION)];
}
