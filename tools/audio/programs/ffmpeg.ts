import { chunk } from 'es-toolkit';

import { SAMPLE_RATE, type Samples } from '../signal/samples';
import { runProgram } from './runProgram';
import type { ScratchDirectory } from './ScratchDirectory';

interface Conversion {
  readonly inputPath: string;
  readonly outputPath: string;
}

/** Starting ffmpeg takes longer than converting a clip, so each process converts many. */
const BATCH_SIZE = 60;

const WAV_OPTIONS = `-ac 1 -ar ${SAMPLE_RATE} -c:a pcm_s16le`;
const MP3_OPTIONS = '-c:a libmp3lame -b:a 48k -id3v2_version 0';

function convertFiles(conversions: readonly Conversion[], outputOptions: string): void {
  for (const batch of chunk(conversions, BATCH_SIZE)) {
    const inputs = batch.flatMap(({ inputPath }) => ['-i', inputPath]);
    const outputs = batch.flatMap(({ outputPath }, index) => [
      ...`-map ${index}:a:0 -map_metadata -1 -bitexact ${outputOptions}`.split(' '),
      outputPath,
    ]);
    runProgram(['ffmpeg'], ['-v', 'error', '-y', '-filter_threads', '1', ...inputs, ...outputs]);
  }
}

/** Decodes each file to a mono WAV file at `SAMPLE_RATE`, whose path is added as `wavPath`. */
export function decodeAudioFiles<File extends { readonly filePath: string }>(
  files: readonly File[],
  scratch: ScratchDirectory,
): (File & { readonly wavPath: string })[] {
  const decodedFiles = files.map((file) => ({ ...file, wavPath: scratch.createFilePath('wav') }));
  convertFiles(
    decodedFiles.map(({ filePath, wavPath }) => ({ inputPath: filePath, outputPath: wavPath })),
    WAV_OPTIONS,
  );
  return decodedFiles;
}

export function encodeMp3Files(
  clips: readonly { readonly samples: Samples; readonly outputPath: string }[],
  scratch: ScratchDirectory,
): void {
  convertFiles(
    clips.map(({ samples, outputPath }) => ({ inputPath: scratch.writeWav(samples), outputPath })),
    MP3_OPTIONS,
  );
}
