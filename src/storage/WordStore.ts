import { computed, makeObservable } from 'mobx';

import type { LongTask } from '../core/scheduling/LongTask';
import type { CustomItem, ItemContent, ItemSource } from '../core/words/customItem';
import { listMovableItems, listRestorableItems } from '../core/words/duplicates';
import { createUniqueFolderName, type Folder, UNSORTED_FOLDER_ID } from '../core/words/folder';
import type { StorageChange } from '../services/keyValueStore';
import { Collection } from './Collection';
import type { Database } from './Database';
import { FOLDER_TABLE, ITEM_TABLE } from './schemas/words';
import { createDelete, createPut } from './table';

/** What happens to the items of a deleted folder. */
export type FolderItemAction = 'moveToUnsorted' | 'delete';

export interface UndoResult {
  /** The items that were left deleted, because their folder now has the same Chinese. */
  readonly duplicateCount: number;
  /** Present if the folder was restored under a new name, because another one now has its name. */
  readonly newFolderName?: string;
}

/** Reverses a deletion. */
export type Undo = () => Promise<UndoResult>;

export interface MoveResult {
  readonly movedCount: number;
  /** The items that stayed where they were, because the folder already has their Chinese. */
  readonly duplicateCount: number;
}

function sortByCreation<T extends { createdAt: string }>(records: Iterable<T>): T[] {
  return [...records].sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1));
}

function createItemPut(item: CustomItem): StorageChange {
  return createPut(ITEM_TABLE, item.id, item);
}

function createItemDelete(item: CustomItem): StorageChange {
  return createDelete(ITEM_TABLE, item.id);
}

/** The learner's folders and own items. Each method is one atomic commit. */
export class WordStore {
  private constructor(
    private readonly database: Database,
    private readonly folderCollection: Collection<Folder>,
    private readonly itemCollection: Collection<CustomItem>,
    private readonly createUuid: () => string,
  ) {
    const cached = computed({ keepAlive: true });
    makeObservable<this, 'itemsByFolderId'>(this, {
      folders: cached,
      items: cached,
      itemsByFolderId: cached,
    });
  }

  static async load(
    database: Database,
    createUuid: () => string,
    task: LongTask,
  ): Promise<WordStore> {
    const [folders, items] = await Promise.all([
      Collection.load(database, FOLDER_TABLE),
      Collection.load(database, ITEM_TABLE, task),
    ]);
    return new WordStore(database, folders, items, createUuid);
  }

  /** The folders that the learner created, oldest first. */
  get folders(): readonly Folder[] {
    return sortByCreation(this.folderCollection.records.values());
  }

  /** Unsorted, then `folders`. */
  get folderIds(): readonly string[] {
    return [UNSORTED_FOLDER_ID, ...this.folders.map(({ id }) => id)];
  }

  /** Every item, oldest first. */
  get items(): readonly CustomItem[] {
    return sortByCreation(this.itemCollection.records.values());
  }

  get itemCount(): number {
    return this.itemCollection.records.size;
  }

  /** An item whose folder was quarantined, or deleted in another tab, is listed in Unsorted. */
  private get itemsByFolderId(): ReadonlyMap<string, readonly CustomItem[]> {
    const groups = new Map(this.folderIds.map((folderId) => [folderId, [] as CustomItem[]]));
    for (const item of this.items) {
      (groups.get(item.folderId) ?? groups.get(UNSORTED_FOLDER_ID))?.push(item);
    }
    return groups;
  }

  listFolderItems(folderId: string): readonly CustomItem[] {
    return this.itemsByFolderId.get(folderId) ?? [];
  }

  findItem(itemId: string): CustomItem | undefined {
    return this.itemCollection.records.get(itemId);
  }

  findFolder(folderId: string): Folder | undefined {
    return this.folderCollection.records.get(folderId);
  }

  /** Returns `folderId` if that folder exists, and Unsorted otherwise. */
  resolveFolderId(folderId: string | undefined): string {
    return this.findFolder(folderId ?? '')?.id ?? UNSORTED_FOLDER_ID;
  }

  /** Resolves to the id of the new folder. */
  async createFolder(name: string): Promise<string> {
    const folder = { id: this.createUuid(), name, createdAt: new Date().toISOString() };
    await this.database.commit([createPut(FOLDER_TABLE, folder.id, folder)]);
    return folder.id;
  }

  renameFolder(folder: Folder, name: string): Promise<void> {
    return this.database.commit([createPut(FOLDER_TABLE, folder.id, { ...folder, name })]);
  }

  async deleteFolder(folder: Folder, itemAction: FolderItemAction): Promise<Undo> {
    const items = this.listFolderItems(folder.id);
    const isMove = itemAction === 'moveToUnsorted';
    await this.database.commit([
      ...(isMove ? this.createMoves(items, UNSORTED_FOLDER_ID) : items.map(createItemDelete)),
      createDelete(FOLDER_TABLE, folder.id),
    ]);
    return async () => {
      const otherNames = this.folders.filter(({ id }) => id !== folder.id).map(({ name }) => name);
      const name = createUniqueFolderName(folder.name, otherNames);
      const unmovedItems = items.filter(
        ({ id }) => this.findItem(id)?.folderId === UNSORTED_FOLDER_ID,
      );
      await this.database.commit([
        createPut(FOLDER_TABLE, folder.id, { ...folder, name }),
        ...(isMove ? this.createMoves(unmovedItems, folder.id) : items.map(createItemPut)),
      ]);
      return { duplicateCount: 0, newFolderName: name === folder.name ? undefined : name };
    };
  }

  addItems(contents: readonly ItemContent[], folderId: string, source: ItemSource): Promise<void> {
    const nowMs = Date.now();
    const items = contents.map(({ hanzi, zhuyin, meaning }, index) => {
      // Distinct timestamps keep an imported list in its order.
      const createdAt = new Date(nowMs + index).toISOString();
      const id = this.createUuid();
      return { id, folderId, hanzi, zhuyin, meaning, source, createdAt, updatedAt: createdAt };
    });
    return this.database.commit(items.map(createItemPut));
  }

  /**
   * Writes only what differs from `original`, so that another tab's edit of the rest is kept. New
   * Chinese or a new reading gives the item a new id, which detaches it from its practice history.
   */
  updateItem(original: CustomItem, content: ItemContent, folderId: string): Promise<void> {
    const { hanzi, zhuyin, meaning } = content;
    const isTextEdited = hanzi !== original.hanzi || zhuyin.join() !== original.zhuyin.join();
    const put = createItemPut({
      ...(this.findItem(original.id) ?? original),
      ...(isTextEdited && { id: this.createUuid(), hanzi, zhuyin }),
      ...(meaning !== original.meaning && { meaning }),
      ...(folderId !== original.folderId && { folderId }),
      updatedAt: new Date().toISOString(),
    });
    return this.database.commit(isTextEdited ? [createItemDelete(original), put] : [put]);
  }

  async moveItems(items: readonly CustomItem[], folderId: string): Promise<MoveResult> {
    const movedItems = listMovableItems(items, this.listFolderItems(folderId));
    await this.database.commit(this.createMoves(movedItems, folderId));
    return { movedCount: movedItems.length, duplicateCount: items.length - movedItems.length };
  }

  async deleteItems(items: readonly CustomItem[]): Promise<Undo> {
    await this.database.commit(items.map(createItemDelete));
    const remainingItems = this.items;
    return async () => {
      const restoredItems = listRestorableItems(items, remainingItems, this.items);
      await this.database.commit(restoredItems.map(createItemPut));
      return { duplicateCount: items.length - restoredItems.length };
    };
  }

  /** Moves the current version of each item that still exists. */
  private createMoves(items: readonly CustomItem[], folderId: string): StorageChange[] {
    const updatedAt = new Date().toISOString();
    return items
      .flatMap(({ id }) => this.findItem(id) ?? [])
      .map((item) => createItemPut({ ...item, folderId, updatedAt }));
  }
}
