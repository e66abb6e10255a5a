import { sumBy } from 'es-toolkit';

/** Mono audio at `SAMPLE_RATE`, with values from -1 to 1. */
export type Samples = Float32Array;

export const SAMPLE_RATE = 24_000;

/** The step of every envelope and pitch track, in seconds. Frame `i` is centred on `i` steps. */
export const FRAME_STEP = 0.005;

/** In seconds. */
export interface TimeRange {
  readonly start: number;
  readonly end: number;
}

export function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function countFrames(seconds: number): number {
  return Math.round(seconds / FRAME_STEP);
}

export function getDuration(samples: Samples): number {
  return samples.length / SAMPLE_RATE;
}

export function sliceSamples(samples: Samples, { start, end }: TimeRange): Samples {
  return samples.subarray(Math.max(0, countSamples(start)), countSamples(end));
}

export function convertToDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureRms(samples: Samples): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / Math.max(1, samples.length));
}

export function measurePeak(samples: Samples): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the RMS of each frame. */
export function measureFrameRms(samples: Samples, windowSeconds = 0.02): number[] {
  return Array.from({ length: countFrames(getDuration(samples)) + 1 }, (_, frame) => {
    const start = frame * FRAME_STEP - windowSeconds / 2;
    return measureRms(sliceSamples(samples, { start, end: start + windowSeconds }));
  });
}

/** Returns the level of each frame, in decibels relative to the loudest frame. */
export function measureEnvelope(samples: Samples, windowSeconds?: number): number[] {
  const frames = measureFrameRms(samples, windowSeconds);
  const maximum = Math.max(...frames, Number.MIN_VALUE);
  return frames.map((rms) => convertToDecibels(rms / maximum));
}

export function applyGain(samples: Samples, gain: number): Samples {
  return samples.map((sample) => sample * gain);
}

function getFadeGain(sampleIndex: number, fadeSeconds: number): number {
  const fadeLength = countSamples(fadeSeconds);
  return sampleIndex >= fadeLength ? 1 : (1 - Math.cos((Math.PI * sampleIndex) / fadeLength)) / 2;
}

export function applyFades(samples: Samples, inSeconds: number, outSeconds: number): Samples {
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample * getFadeGain(index, inSeconds) * getFadeGain(lastIndex - index, outSeconds),
  );
}

interface SpacedSamples {
  /** Seconds of silence before `samples`. A negative gap overlaps the previous part. */
  readonly gap: number;
  readonly samples: Samples;
}

export function concatenateSamples(parts: readonly SpacedSamples[]): Samples {
  const length = sumBy(parts, ({ gap, samples }) => countSamples(gap) + samples.length);
  const output = new Float32Array(length);
  let offset = 0;
  for (const { gap, samples } of parts) {
    offset += countSamples(gap);
    const existing = output.subarray(offset);
    existing.set(samples.map((sample, index) => sample + (existing[index] ?? 0)));
    offset += samples.length;
  }
  return output;
}
