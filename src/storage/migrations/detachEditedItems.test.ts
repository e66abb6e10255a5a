import fc from 'fast-check';

import { generateItems } from '../../../dev/sampleData/sampleWords';
import { GREEN_TEA, HELLO } from '../../../test/support/items';
import { createItemSession } from '../../../test/support/sessions';
import { LongTask } from '../../core/scheduling/LongTask';
import { ZHUYIN_KEYS } from '../../core/zhuyin/keys';
import { detachEditedItems } from './detachEditedItems';

function createUpdatedItem(content, id = 'id') {
  return { ...content, id, createdAt: '2027-01-02T00:00:00Z', updatedAt: '2027-01-01T00:00:00Z' };
}

async function listMigratedIds(practisedContents, currentContent) {
  const sessions = practisedContents.map((content) =>
    createItemSession([createUpdatedItem(content)]),
  );
  const items = [createUpdatedItem(currentContent)];
  return (await detachEditedItems(sessions, items, new LongTask())).flatMap(
    ({ itemIds }) => itemIds,
  );
}

test('a session after the edit stays attached to the item', async () => {
  expect(await listMigratedIds([HELLO, GREEN_TEA], GREEN_TEA)).toEqual(['id:before-edit', 'id']);
});

test('every session before a mismatch is detached', async () => {
  expect(await listMigratedIds([GREEN_TEA, HELLO], GREEN_TEA)).not.toContain('id');
});

test('a new tone is detected although another item of the session has that tone', async () => {
  const unchangedItem = { ...GREEN_TEA, createdAt: '', updatedAt: '' };
  const session = createItemSession([unchangedItem, createUpdatedItem(HELLO)]);
  const items = [unchangedItem, createUpdatedItem({ ...HELLO, zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] })];
  const [{ itemIds }] = await detachEditedItems([session], items, new LongTask());
  expect(itemIds).toEqual([GREEN_TEA.id, 'id:before-edit']);
});

test('a session on unchanged text is never detached', async () => {
  const allItems = generateItems(100).map((content) => createUpdatedItem(content, content.hanzi));
  const key = fc.constantFrom(...ZHUYIN_KEYS);
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(allItems, { minLength: 1, maxLength: 3 }),
      fc.dictionary(key, key),
      async (items, substitutions) => {
        const session = createItemSession(items, { substitutions });
        expect(await detachEditedItems([session], items, new LongTask())).toEqual([session]);
      },
    ),
  );
});
