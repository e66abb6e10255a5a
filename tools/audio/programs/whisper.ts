import fs from 'node:fs';
import path from 'node:path';

import { runProgram } from './runProgram';
import type { ScratchDirectory } from './ScratchDirectory';

/**
 * Returns each file's transcript from OpenAI's `whisper` program, which is told the language and
 * nothing about the text. The files must have distinct base names.
 */
export function transcribeFiles(
  filePaths: readonly string[],
  model: string,
  scratch: ScratchDirectory,
  programName = 'whisper',
): string[] {
  const options = {
    model,
    language: 'zh',
    temperature: '0',
    // Without this, an uncertain result is decoded again with random sampling.
    temperature_increment_on_fallback: 'None',
    output_format: 'txt',
    output_dir: scratch.path,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  runProgram([programName], [...filePaths, ...args]);

  return filePaths.map((filePath) => {
    const transcriptPath = path.join(scratch.path, `${path.parse(filePath).name}.txt`);
    // whisper skips a file that it cannot process, and still exits with status 0.
    if (!fs.existsSync(transcriptPath)) throw new Error(`whisper did not transcribe ${filePath}`);
    return fs.readFileSync(transcriptPath, 'utf8').trim();
  });
}
