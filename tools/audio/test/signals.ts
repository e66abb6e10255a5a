import { countSamples, SAMPLE_RATE, type Samples } from '../signal/samples';

const SINE_HERTZ = 200;

export function createSine(seconds: number, amplitude: number): Samples {
  return Float32Array.from(
    { length: countSamples(seconds) },
    (_, index) => amplitude * Math.sin((2 * Math.PI * SINE_HERTZ * index) / SAMPLE_RATE),
  );
}

export function createSilence(seconds: number): Samples {
  return new Float32Array(countSamples(seconds));
}

export function joinSignals(...signals: Samples[]): Samples {
  return Float32Array.from(signals.flatMap((signal) => [...signal]));
}
