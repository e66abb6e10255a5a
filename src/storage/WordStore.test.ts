import { seedLessonFolder } from '../../test/support/items';
import { openLearnerStores } from '../../test/support/stores';

test('two edits of different fields, made from the same version, are both kept', async () => {
  const { words } = await openLearnerStores({ seed: seedLessonFolder });
  const [original] = words.items;
  await words.updateItem(original, { ...original, meaning: 'hi' }, original.folderId);
  await words.updateItem(original, { ...original, zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] }, original.folderId);
  expect(words.items[0]).toMatchObject({ meaning: 'hi', zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] });
});

test('undoing a move to Unsorted returns the items to their folder', async () => {
  const { words } = await openLearnerStores({ seed: seedLessonFolder });
  const [folder] = words.folders;
  const undo = await words.deleteFolder(folder, 'moveToUnsorted');
  await undo();
  expect(words.listFolderItems(folder.id)).toHaveLength(2);
});
