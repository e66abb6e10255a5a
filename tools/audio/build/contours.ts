import { NEUTRAL_TONE, type Tone } from '../../../src/core/zhuyin/syllable';
import type { SpokenSyllable } from '../spokenSyllables';

/** Evenly spaced pitch targets, in semitones from the voice's first tone. */
export type Contour = readonly number[];

const FULL_TONE_CONTOURS: Record<Exclude<Tone, 5>, Contour> = {
  1: [0, 0, 0, 0, -0.2],
  2: [-4, -4.8, -4.3, -2.3, 0],
  3: [-4, -6, -7.5, -8.5, -8.5],
  4: [2, 1.5, -0.5, -3, -5],
};
const ISOLATED_THIRD_TONE_CONTOUR: Contour = [-4, -6.5, -8.5, -8.5, -6];
const FINAL_FOURTH_TONE_CONTOUR: Contour = [2.5, 1.5, -1.5, -5, -8];
const NEUTRAL_CONTOURS_BY_PREVIOUS_TONE: Record<Tone, Contour> = {
  1: [-3, -6.5],
  2: [-2, -5.5],
  3: [-4.5, -2.5],
  4: [-6, -8],
  5: [-6, -8],
};

/** How far the pitch drifts down over a sentence. */
const DECLINATION_SEMITONES = 1.5;

/** An utterance with more syllables is spoken as a sentence. */
export const MAXIMUM_WORD_LENGTH = 4;

function getToneContour(syllable: SpokenSyllable, previous: SpokenSyllable | undefined): Contour {
  const { tone, isPhraseFinal } = syllable;
  if (tone === NEUTRAL_TONE) return NEUTRAL_CONTOURS_BY_PREVIOUS_TONE[previous?.tone ?? 1];
  if (tone === 4 && isPhraseFinal) return FINAL_FOURTH_TONE_CONTOUR;
  if (tone === 3 && isPhraseFinal && !previous) return ISOLATED_THIRD_TONE_CONTOUR;
  return FULL_TONE_CONTOURS[tone];
}

/** `syllable` must be an element of `utterance`. */
export function planContour(
  syllable: SpokenSyllable,
  utterance: readonly SpokenSyllable[],
): Contour {
  const index = utterance.indexOf(syllable);
  const isSentence = utterance.length > MAXIMUM_WORD_LENGTH;
  const declination = isSentence ? (DECLINATION_SEMITONES * index) / utterance.length : 0;
  return getToneContour(syllable, utterance[index - 1]).map((semitones) => semitones - declination);
}
