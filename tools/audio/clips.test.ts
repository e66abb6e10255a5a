import fs from 'node:fs';

import { sumBy } from 'es-toolkit';

import { COURSE_ITEMS } from '../../src/core/course/course';
import { VOICES } from '../../src/core/course/courseItem';
import { CLIP_ASSETS } from '../../src/device/audio/clipAssets.generated';
import { listFiles, resolveProjectPath } from '../paths';
import { getClipDirectory, getClipPath } from './clipPaths';

/** About 0.15 s at 48 kbit/s. */
const MINIMUM_CLIP_BYTES = 1000;
const MAXIMUM_TOTAL_BYTES = 6_000_000;

const expectedPaths = VOICES.flatMap((voice) =>
  COURSE_ITEMS.map(({ id }) => resolveProjectPath(getClipPath(id, voice))),
);

function getFileSize(filePath) {
  return fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;
}

test('every course item has a non-empty clip in both voices', () => {
  expect(expectedPaths.filter((filePath) => getFileSize(filePath) < MINIMUM_CLIP_BYTES)).toEqual(
    [],
  );
});

test('every clip belongs to a course item', () => {
  const actualPaths = VOICES.flatMap((voice) => listFiles(getClipDirectory(voice)));
  expect(actualPaths.filter((filePath) => !expectedPaths.includes(filePath))).toEqual([]);
});

test('the generated module lists exactly the course items', () => {
  expect(Object.keys(CLIP_ASSETS).sort()).toEqual(COURSE_ITEMS.map(({ id }) => id).sort());
});

test('all audio is within 6 MB', () => {
  const totalBytes = sumBy(listFiles('assets/audio'), getFileSize);
  expect(totalBytes).toBeLessThanOrEqual(MAXIMUM_TOTAL_BYTES);
});
