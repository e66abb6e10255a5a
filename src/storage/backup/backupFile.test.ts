import { hash } from 'node:crypto';

import { range } from 'es-toolkit';

import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { generateItems } from '../../../dev/sampleData/sampleWords';
import { seedLessonFolder } from '../../../test/support/items';
import { createItemSession } from '../../../test/support/sessions';
import {
  createLearnerEntries,
  openLearnerStores,
  openTestStores,
} from '../../../test/support/stores';
import { computeSha256 } from '../../../tools/computeSha256';
import { UNSORTED_FOLDER_ID } from '../../core/words/folder';
import { parseBackupFile } from './parseBackupFile';

jest.mock('./backup', () => ({ ...jest.requireActual('./backup'), MAX_BACKUP_BYTES: 200_000 }));

const parseText = (text) => parseBackupFile(new TextEncoder().encode(text), computeSha256);

async function seedPractisedFolder(stores) {
  await seedLessonFolder(stores);
  await stores.sessions.saveSession(
    createItemSession(['symbol-b'], { substitutions: { ㄅ: 'ㄆ' } }),
  );
}

function openStoresWithItems(itemCount) {
  return openLearnerStores({
    seed: ({ words }) => words.addItems(generateItems(itemCount), UNSORTED_FOLDER_ID, 'file'),
  });
}

describe('a backup file', () => {
  let text;

  beforeAll(async () => {
    text = await (
      await openLearnerStores({ seed: seedPractisedFolder })
    ).data.createBackupText(computeSha256);
  });

  test('has the SHA-256 of its other fields as its checksum', () => {
    const { checksum, ...fields } = JSON.parse(text);
    expect(checksum).toBe(hash('sha256', JSON.stringify(fields)));
  });

  test('is refused after a flip of any one bit', async () => {
    const acceptedFlips = [];
    for (const byteIndex of range(Buffer.byteLength(text))) {
      for (const bitIndex of range(8)) {
        const bytes = Buffer.from(text);
        bytes[byteIndex] ^= 1 << bitIndex;
        const [{ status }] = await Promise.allSettled([parseBackupFile(bytes, computeSha256)]);
        if (status === 'fulfilled') acceptedFlips.push({ byteIndex, bitIndex });
      }
    }
    expect(acceptedFlips).toEqual([]);
  });

  test.each([
    ['added a byte order mark', () => `\ufeff${text}\r\n`],
    ['indented it', () => JSON.stringify(JSON.parse(text), null, 2)],
  ])('opens after an editor has %s', async (_change, getEditedText) => {
    expect(await parseText(getEditedText())).toEqual(await parseText(text));
  });

  const replaceFields = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields });
  const getFormat1Text = (fields) =>
    replaceFields({ formatVersion: 1, checksum: undefined, ...fields });

  test.each([
    ['that is truncated', () => text.slice(0, -20), 'damaged'],
    ['without its checksum', () => replaceFields({ checksum: undefined }), 'damaged'],
    ['whose version was lowered', () => replaceFields({ formatVersion: 1 }), 'damaged'],
    ['in format 1 with an invalid item', () => getFormat1Text().replace('你好', 'hi'), 'damaged'],
    ['from a newer version', () => replaceFields({ formatVersion: 99 }), 'newerFormat'],
    ['from another app', () => '{"items":[]}', 'notBackup'],
    ['that is empty', () => '', 'notBackup'],
  ])('%s is refused', async (_fault, getFaultyText, reason) => {
    await expect(parseText(getFaultyText())).rejects.toMatchObject({ reason });
  });

  test('with missing settings gives them their defaults, with usage counts off', async () => {
    const { settings } = await parseText(getFormat1Text({ settings: { voice: 'male' } }));
    expect(settings).toMatchObject({ voice: 'male', hints: 'always', analyticsOn: false });
  });
});

test('a file of many decoding chunks is read back unchanged', async () => {
  const { data, words } = await openStoresWithItems(500);
  expect((await parseText(await data.createBackupText(computeSha256))).items).toEqual(words.items);
});

test('a backup that is too large to restore is not written', async () => {
  const { data } = await openStoresWithItems(1000);
  await expect(data.createBackupText(computeSha256)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test.each(['session:', 'item:', 'folder:'])(
  'a store with one "%s" record under two keys writes a backup that is accepted',
  async (prefix) => {
    const entries = await createLearnerEntries({ seed: seedPractisedFolder });
    const [key, value] = [...entries].find(([candidate]) => candidate.startsWith(prefix));
    const { data } = await openTestStores(createMemoryStore(entries.set(`${key}0`, value)));
    expect((await parseText(await data.createBackupText(computeSha256))).items).toHaveLength(2);
  },
);
