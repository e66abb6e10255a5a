import {
  applyGain,
  convertToDecibels,
  convertToGain,
  measureFrameRms,
  measurePeak,
  measureRms,
  type Samples,
} from './samples';

/** In dBFS. */
export const TARGET_SPEECH_LEVEL = -19;

/** In dBFS. Leaves headroom for the overshoot of MP3 decoding. */
const PEAK_LIMIT = -1.5;

/** Decibels relative to the loudest frame. Quieter frames are pauses or weak consonants. */
const SPEECH_GATE = -20;

/** Returns the RMS level of the speech without its pauses, in dBFS. */
export function measureSpeechLevel(samples: Samples): number {
  const frames = measureFrameRms(samples);
  const gate = Math.max(...frames) * convertToGain(SPEECH_GATE);
  return convertToDecibels(measureRms(Float32Array.from(frames.filter((rms) => rms >= gate))));
}

/** Scales `samples` to `TARGET_SPEECH_LEVEL`, or as near to it as `PEAK_LIMIT` allows. */
export function normalizeLevel(samples: Samples): Samples {
  const speechGain = convertToGain(TARGET_SPEECH_LEVEL - measureSpeechLevel(samples));
  const maximumGain = convertToGain(PEAK_LIMIT) / measurePeak(samples);
  return applyGain(samples, Math.min(speechGain, maximumGain));
}
