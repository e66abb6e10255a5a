import {
  applyFades,
  FRAME_STEP,
  measureEnvelope,
  type Samples,
  sliceSamples,
  type TimeRange,
} from './samples';

/** Decibels relative to the loudest frame. Low enough to keep ㄈ and a nasal ending. */
const SILENCE_THRESHOLD = -40;
const FADE_IN_SECONDS = 0.002;
const FADE_OUT_SECONDS = 0.01;

/** Returns the range from the first to the last frame that is not silent. */
export function findSoundRange(samples: Samples): TimeRange {
  const isAudible = measureEnvelope(samples, FRAME_STEP).map((level) => level > SILENCE_THRESHOLD);
  if (!isAudible.includes(true)) throw new Error('samples contains only silence');
  return {
    start: isAudible.indexOf(true) * FRAME_STEP,
    end: isAudible.lastIndexOf(true) * FRAME_STEP,
  };
}

/** Removes leading and trailing silence, and fades the cuts so that they do not click. */
export function trimSilence(samples: Samples): Samples {
  const { start, end } = findSoundRange(samples);
  const trimmed = sliceSamples(samples, { start: start - FRAME_STEP, end: end + FADE_OUT_SECONDS });
  return applyFades(trimmed, FADE_IN_SECONDS, FADE_OUT_SECONDS);
}
