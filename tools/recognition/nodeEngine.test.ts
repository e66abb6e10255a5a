import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, resolveProjectPath } from '../paths';
import { readExpectedLines } from './photoLabels';

const getFixture = (name) => resolveProjectPath('test/fixtures/photos', name);

/** Uses a child process, because Jest's sandbox slows the pixel loops by an order of magnitude. */
function inspectPhotos(...files) {
  const args = ['--import', 'tsx', 'tools/inspect/main.ts', 'photo', ...files];
  return spawnSync(process.execPath, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    timeout: 100_000,
  });
}

test.each([
  ['a tilted page with EXIF rotation', 'lines-kai-photo.jpg'],
  ['a menu with a light title and prices', 'menu.png'],
  ['vertical text in shadow', 'vertical-photo.jpg'],
  ['nothing from a picture with a window and a fence', 'notext-photo.jpg'],
])('reads %s', (_, name) => {
  const file = getFixture(name);
  expect(JSON.parse(inspectPhotos(file).stdout)).toEqual({ file, lines: readExpectedLines(file) });
});

test('refuses a truncated file and continues with the next', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'photos-'));
  const truncatedFile = path.join(directory, 'truncated.jpg');
  fs.writeFileSync(
    truncatedFile,
    fs.readFileSync(getFixture('vertical-photo.jpg')).subarray(0, 5000),
  );
  const result = inspectPhotos(truncatedFile, getFixture('notext-photo.jpg'));
  fs.rmSync(directory, { recursive: true });
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('truncated.jpg'),
    stdout: expect.stringContaining('notext-photo.jpg'),
  });
});
