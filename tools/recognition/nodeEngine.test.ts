import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { PROJECT_ROOT, resolveProjectPath } from '../paths';
import { readExpectedLines, splitLines } from './photoLabels';

const FONT_FILE =
  'node_modules/@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'photos-'));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

const getFixture = (name) => resolveProjectPath('test/fixtures/photos', name);

/** Uses a child process, because Jest's sandbox slows the pixel loops by an order of magnitude. */
function inspectPhotos(...commandArguments) {
  const args = ['--import', 'tsx', 'tools/inspect/main.ts', 'photo', ...commandArguments];
  return spawnSync(process.execPath, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    timeout: 200_000,
  });
}

function readLinesByFile(...commandArguments) {
  const results = splitLines(inspectPhotos(...commandArguments).stdout).map((line) =>
    JSON.parse(line),
  );
  return Object.fromEntries(results.map(({ file, lines }) => [file, lines]));
}

describe('a whole picture', () => {
  const FIXTURES = [
    ['a tilted page with EXIF rotation', 'lines-kai-photo.jpg'],
    ['a menu with a light title and prices', 'menu.png'],
    ['vertical text in shadow', 'vertical-photo.jpg'],
    ['nothing from a picture with a window and a fence', 'notext-photo.jpg'],
    ['characters without the Zhuyin beside them', 'ruby-h.png'],
    ['lines with bullets', 'emoji-bullets.png'],
    ['lines with number emoji', 'emoji-numbers.png'],
    ['condensed type', 'narrow-spaced-type.png'],
    ['a price inside a sentence', 'price-in-sentence.png'],
    ['the cells of a ruled table', 'ruled-order-form.png'],
    ['outlined text on a dark panel', 'subtitle.png'],
    ['a vertical menu whose rows are closer than its columns', 'vertical-menu.png'],
  ];
  let linesByFile;
  beforeAll(() => {
    linesByFile = readLinesByFile(...FIXTURES.map(([, name]) => getFixture(name)));
  });

  test.each(FIXTURES)('reads %s', (_, name) => {
    expect(linesByFile[getFixture(name)]).toEqual(readExpectedLines(getFixture(name)));
  });
});

describe('one clean line', () => {
  const TEXTS = ['3天後見', '我想去唱KTV', '我們9:30見面。', '中國人', '回國了', '入口', '山'];
  const getFile = (text) => path.join(temporaryDirectory, `${TEXTS.indexOf(text)}.png`);
  let linesByFile;
  beforeAll(() => {
    GlobalFonts.registerFromPath(resolveProjectPath(FONT_FILE), 'TestFont');
    for (const text of TEXTS) {
      const canvas = createCanvas(500, 120);
      const context = canvas.getContext('2d');
      context.font = '44px TestFont';
      context.fillText(text, 30, 75);
      fs.writeFileSync(getFile(text), canvas.toBuffer('image/png'));
    }
    linesByFile = readLinesByFile(...TEXTS.map(getFile));
  });

  test.each(TEXTS)('reads %s', (text) => {
    expect(linesByFile[getFile(text)]).toEqual([text]);
  });
});

test('reads only the box, in the given direction', () => {
  const file = getFixture('vertical-menu.png');
  const linesByFile = readLinesByFile(file, '--box', '0.765,0,0.2,1', '--direction', 'vertical');
  expect(linesByFile[file]).toEqual(['蛋炒飯', '蝦仁炒飯']);
});

test('refuses a truncated file and continues with the next', () => {
  const truncatedFile = path.join(temporaryDirectory, 'truncated.jpg');
  fs.writeFileSync(
    truncatedFile,
    fs.readFileSync(getFixture('vertical-photo.jpg')).subarray(0, 5000),
  );
  expect(inspectPhotos(truncatedFile, getFixture('emoji-bullets.png'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('truncated.jpg'),
    stdout: expect.stringContaining('emoji-bullets.png'),
  });
});
