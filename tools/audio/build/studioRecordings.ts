import fs from 'node:fs';
import path from 'node:path';

import { findCourseItem } from '../../../src/core/course/course';
import { decodeAudioFiles } from '../programs/ffmpeg';
import type { ScratchDirectory } from '../programs/ScratchDirectory';
import { measurePeak, type Samples } from '../signal/samples';
import { readWavFile } from '../signal/wavFile';

interface StudioRecording {
  readonly itemId: string;
  readonly filePath: string;
}

/** Throws unless each file in `directory`, hidden files aside, names a different course item. */
export function listStudioRecordings(directory: string): StudioRecording[] {
  if (!fs.existsSync(directory)) return [];

  const recordings: StudioRecording[] = [];
  for (const fileName of fs.readdirSync(directory).sort()) {
    if (fileName.startsWith('.')) continue;
    const itemId = path.parse(fileName).name;
    const filePath = path.join(directory, fileName);
    if (!findCourseItem(itemId)) throw new Error(`${filePath}: no course item has id "${itemId}"`);
    if (recordings.some((recording) => recording.itemId === itemId)) {
      throw new Error(`${filePath}: item "${itemId}" has more than one recording`);
    }
    recordings.push({ itemId, filePath });
  }
  return recordings;
}

/** Returns the decoded recordings in `directory`, by item id. */
export function loadStudioRecordings(
  directory: string,
  scratch: ScratchDirectory,
): Map<string, Samples> {
  const recordings = decodeAudioFiles(listStudioRecordings(directory), scratch);
  return new Map(
    recordings.map(({ itemId, filePath, wavPath }) => {
      const samples = readWavFile(wavPath);
      if (measurePeak(samples) === 0) throw new Error(`${filePath} contains only silence`);
      return [itemId, samples];
    }),
  );
}
