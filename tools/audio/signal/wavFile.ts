import fs from 'node:fs';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE, type Samples } from './samples';

/** Reads a 16-bit mono WAV file whose rate is `SAMPLE_RATE`. */
export function readWavFile(filePath: string): Samples {
  const integers = new WaveFile(fs.readFileSync(filePath)).getSamples();
  return new Float32Array(integers).map((sample) => sample / 2 ** 15);
}

export function writeWavFile(filePath: string, samples: Samples): void {
  const wavFile = new WaveFile();
  wavFile.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    samples.map((sample) => Math.round(sample * (2 ** 15 - 1))),
  );
  fs.writeFileSync(filePath, wavFile.toBuffer());
}
