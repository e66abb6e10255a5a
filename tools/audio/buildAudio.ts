import fs from 'node:fs';

import { COURSE_ITEMS } from '../../src/core/course/course';
import { type Voice, VOICES } from '../../src/core/course/courseItem';
import { resolveProjectPath } from '../paths';
import { writeClipAssetsModule } from './build/clipAssetsModule';
import { loadStudioRecordings } from './build/studioRecordings';
import { synthesizeItems } from './build/synthesis';
import { loadUnits, type Unit } from './build/units';
import { DONOR_SYLLABLES } from './build/unitSelection';
import { getClipDirectory, getClipPath } from './clipPaths';
import { encodeMp3Files } from './programs/ffmpeg';
import { type ScratchDirectory, withScratchDirectory } from './programs/ScratchDirectory';
import { normalizeLevel } from './signal/levelling';
import { trimSilence } from './signal/trimming';
import { listSourceRecordings } from './sourceRecordings';
import { listSpokenSyllables } from './spokenSyllables';

function loadCourseUnits(scratch: ScratchDirectory): Unit[] {
  const courseSyllables = COURSE_ITEMS.flatMap(listSpokenSyllables).map(({ toneless }) => toneless);
  const requiredSyllables = new Set([...courseSyllables, ...DONOR_SYLLABLES]);
  // Both voices use the male speaker, because the female speaker's endings are cut off.
  const recordings = listSourceRecordings('male').filter(({ toneless }) =>
    requiredSyllables.has(toneless),
  );
  return loadUnits(recordings, scratch);
}

function buildVoice(voice: Voice, units: readonly Unit[], scratch: ScratchDirectory): void {
  const recorded = loadStudioRecordings(resolveProjectPath('assets/recordings', voice), scratch);
  const unrecordedItems = COURSE_ITEMS.filter(({ id }) => !recorded.has(id));
  const synthesized = synthesizeItems(unrecordedItems, voice, units, scratch);
  const clips = [...recorded, ...synthesized].map(([itemId, samples]) => ({
    samples: normalizeLevel(trimSilence(samples)),
    outputPath: resolveProjectPath(getClipPath(itemId, voice)),
  }));

  const outputDirectory = resolveProjectPath(getClipDirectory(voice));
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  encodeMp3Files(clips, scratch);
  console.log(`${voice}: ${synthesized.size} synthesized, ${recorded.size} from studio recordings`);
}

async function buildAudio(): Promise<void> {
  withScratchDirectory((scratch) => {
    const units = loadCourseUnits(scratch);
    for (const voice of VOICES) buildVoice(voice, units, scratch);
  });
  await writeClipAssetsModule(COURSE_ITEMS);
}

buildAudio().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
