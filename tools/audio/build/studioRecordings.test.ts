import fs from 'node:fs';
import path from 'node:path';

import { withScratchDirectory } from '../programs/ScratchDirectory';
import { listStudioRecordings } from './studioRecordings';

function listItemIds(...fileNames) {
  return withScratchDirectory((scratch) => {
    for (const fileName of fileNames) fs.writeFileSync(path.join(scratch.path, fileName), '');
    return listStudioRecordings(scratch.path).map(({ itemId }) => itemId);
  });
}

test('reads the item id from a file name with any extension', () => {
  expect(listItemIds('symbol-b.flac', 'word-hello.wav')).toEqual(['symbol-b', 'word-hello']);
});

test('ignores hidden files', () => {
  expect(listItemIds('.DS_Store')).toEqual([]);
});

test('throws if a file name is not an item id', () => {
  expect(() => listItemIds('word-helo.wav')).toThrow('no course item has id "word-helo"');
});

test('throws if an item has two recordings', () => {
  expect(() => listItemIds('word-hello.mp3', 'word-hello.wav')).toThrow('more than one recording');
});
