import { GREEN_TEA, HELLO, seedLessonFolder } from '../../test/support/items';
import { createItemSession } from '../../test/support/sessions';
import { openLearnerStores } from '../../test/support/stores';
import { UNSORTED_FOLDER_ID } from '../core/words/folder';
import { countMistakes } from './queries';

let stores, words, folder, hello;

const listHanzi = (folderId) => words.listFolderItems(folderId).map(({ hanzi }) => hanzi);

beforeEach(async () => {
  stores = await openLearnerStores({ seed: seedLessonFolder });
  ({ words } = stores);
  [folder] = words.folders;
  [hello] = words.items;
});

describe('an edit', () => {
  test('is kept with another of a different field, made from the same version', async () => {
    await words.updateItem(hello, { ...hello, meaning: 'hi' }, folder.id);
    await words.updateItem(hello, { ...hello, zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] }, folder.id);
    expect(words.items[0]).toMatchObject({ meaning: 'hi', zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] });
  });

  test('of the Chinese replaces the item at the same index', async () => {
    await words.updateItem(hello, { ...hello, hanzi: '妳好' }, folder.id);
    expect(listHanzi(folder.id)).toEqual(['妳好', '綠茶']);
  });

  test.each([
    [{ hanzi: '妳好' }, 0],
    [{ zhuyin: ['ㄋㄧˇ', 'ㄏㄠˋ'] }, 0],
    [{ meaning: 'hi' }, 1],
    [{ folderId: UNSORTED_FOLDER_ID }, 1],
  ])('to %j leaves %i mistakes', async (patch, expectedCount) => {
    await stores.sessions.saveSession(createItemSession([hello], { substitutions: { ㄋ: 'ㄌ' } }));
    const edited = { ...hello, ...patch };
    await words.updateItem(hello, edited, edited.folderId);
    expect(countMistakes(stores)).toBe(expectedCount);
  });
});

describe('with the same Chinese in a folder and in Unsorted', () => {
  beforeEach(() => words.addItems([HELLO], UNSORTED_FOLDER_ID, 'typed'));

  test('a move leaves the duplicate where it was', async () => {
    const result = await words.moveItems(words.listFolderItems(folder.id), UNSORTED_FOLDER_ID);
    expect(result).toEqual({ movedCount: 1, duplicateCount: 1 });
    expect(listHanzi(folder.id)).toEqual(['你好']);
  });

  test('moving both to a third folder moves one', async () => {
    const folderId = await words.createFolder('Lesson 2');
    await words.moveItems(words.items, folderId);
    expect(listHanzi(folderId).sort()).toEqual(['你好', '綠茶']);
  });

  test('deleting the folder and moving its items loses none', async () => {
    await words.deleteFolder(folder, 'moveToUnsorted');
    expect(listHanzi(UNSORTED_FOLDER_ID)).toHaveLength(3);
  });

  test('undo restores a duplicate that existed before the deletion', async () => {
    await words.deleteFolder(folder, 'moveToUnsorted');
    const undo = await words.deleteItems([words.findItem(hello.id)]);
    await undo();
    expect(words.itemCount).toBe(3);
  });
});

describe('undo', () => {
  test('of a move to Unsorted returns the items to their folder', async () => {
    const undo = await words.deleteFolder(folder, 'moveToUnsorted');
    await undo();
    expect(listHanzi(folder.id)).toEqual(['你好', '綠茶']);
  });

  test('leaves an item that has since been moved to another folder', async () => {
    const undo = await words.deleteFolder(folder, 'moveToUnsorted');
    await words.moveItems([hello], await words.createFolder('Greetings'));
    await undo();
    expect(listHanzi(folder.id)).toEqual(['綠茶']);
  });

  test('does not duplicate an item that has since been added again', async () => {
    const undo = await words.deleteItems(words.items);
    await words.addItems([GREEN_TEA], folder.id, 'typed');
    expect(await undo()).toEqual({ duplicateCount: 1 });
    expect(words.itemCount).toBe(2);
  });

  test.each([
    ['Drinks', 'DRINKS', 'Drinks (2)'],
    ['x'.repeat(40), 'x'.repeat(40), `${'x'.repeat(36)} (2)`],
  ])('restores the folder "%s" beside a new "%s" as "%s"', async (name, newName, expectedName) => {
    await words.renameFolder(folder, name);
    const undo = await words.deleteFolder(words.findFolder(folder.id), 'delete');
    await words.createFolder(newName);
    expect(await undo()).toMatchObject({ newFolderName: expectedName });
    expect(words.findFolder(folder.id).name).toBe(expectedName);
  });
});
