import fs from 'node:fs';
import path from 'node:path';

import type { Voice } from '../../src/core/course/courseItem';
import type { Tone } from '../../src/core/zhuyin/syllable';

/** One syllable of the gcin-voice collection. */
export interface SourceRecording {
  readonly toneless: string;
  readonly tone: Tone;
  readonly filePath: string;
}

const SOURCE_DIRECTORY = process.env.GCIN_VOICE_PATH ?? '/usr/share/gcin-voice/ogg';
const SPEAKER_FILE_NAMES: Record<Voice, string> = { female: '5.ogg', male: '3.ogg' };

/** A directory name has no digit for the first tone, and 1 for the neutral tone. */
const TONES_BY_DIGIT: Readonly<Record<string, Tone>> = { 1: 5, 2: 2, 3: 3, 4: 4 };

export function listSourceRecordings(speaker: Voice): SourceRecording[] {
  if (!fs.existsSync(SOURCE_DIRECTORY)) {
    throw new Error(`${SOURCE_DIRECTORY} is missing: install gcin-voice or set GCIN_VOICE_PATH`);
  }
  return fs
    .readdirSync(SOURCE_DIRECTORY)
    .sort()
    .map((directoryName) => ({
      toneless: directoryName.replace(/\d$/, ''),
      tone: TONES_BY_DIGIT[directoryName.slice(-1)] ?? 1,
      filePath: path.resolve(SOURCE_DIRECTORY, directoryName, SPEAKER_FILE_NAMES[speaker]),
    }))
    .filter(({ filePath }) => fs.existsSync(filePath));
}
