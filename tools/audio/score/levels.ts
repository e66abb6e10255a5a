import { measureSpeechLevel, TARGET_SPEECH_LEVEL } from '../signal/levelling';
import { countSamples, measurePeak, SAMPLE_RATE, type Samples } from '../signal/samples';
import { findSoundRange } from '../signal/trimming';

const LEVEL_TOLERANCE_DECIBELS = 1.5;
const CLIPPING_AMPLITUDE = 0.99;
const MAXIMUM_LEADING_SILENCE_SECONDS = 0.05;

const MINIMUM_CLICK_STEP = 0.03;
const MINIMUM_CLICK_RATIO = 4;
const CLICK_RADIUS = countSamples(0.0005);

/** Longer than a pitch period, so that a glottal pulse is compared with the adjacent pulses. */
const CONTEXT_RADIUS = countSamples(0.015);

/**
 * Returns the time of the first click in seconds, or null. A click is a clip's edge that is not at
 * zero, or a step between two samples that is far larger than any other step near it.
 */
function findClick(samples: Samples): number | null {
  const steps = Float32Array.from(
    [...samples, 0],
    (sample, index) => sample - (samples[index - 1] ?? 0),
  );
  const clickIndex = steps.findIndex((step, index) => {
    if (Math.abs(step) < MINIMUM_CLICK_STEP) return false;
    if (index === 0 || index === samples.length) return true;

    const before = steps.subarray(
      Math.max(0, index - CONTEXT_RADIUS),
      Math.max(0, index - CLICK_RADIUS),
    );
    const after = steps.subarray(index + CLICK_RADIUS, index + CONTEXT_RADIUS);
    return Math.abs(step) > MINIMUM_CLICK_RATIO * Math.max(measurePeak(before), measurePeak(after));
  });
  return clickIndex === -1 ? null : clickIndex / SAMPLE_RATE;
}

function formatMilliseconds(seconds: number): string {
  return `${Math.round(seconds * 1000)} ms`;
}

export function listLevelFaults(samples: Samples): string[] {
  if (measurePeak(samples) === 0) return ['only silence'];

  const faults: string[] = [];
  const level = measureSpeechLevel(samples);
  if (Math.abs(level - TARGET_SPEECH_LEVEL) > LEVEL_TOLERANCE_DECIBELS) {
    faults.push(`level of ${level.toFixed(1)} dBFS`);
  }
  if (measurePeak(samples) >= CLIPPING_AMPLITUDE) faults.push('clipping');

  const clickTime = findClick(samples);
  if (clickTime !== null) faults.push(`click at ${formatMilliseconds(clickTime)}`);

  const { start } = findSoundRange(samples);
  if (start > MAXIMUM_LEADING_SILENCE_SECONDS) {
    faults.push(`${formatMilliseconds(start)} of leading silence`);
  }
  return faults;
}
