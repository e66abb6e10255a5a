import { differenceBy } from 'es-toolkit/array/differenceBy';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { CustomItem } from './customItem';

// Two items are duplicates if they have the same Chinese in the same folder.

type Items = readonly CustomItem[];

function getHanzi({ hanzi }: CustomItem): string {
  return hanzi;
}

function getFolderAndHanzi({ folderId, hanzi }: CustomItem): string {
  return `${folderId}:${hanzi}`;
}

/** Returns how many of `items` have the Chinese of one of `folderItems`. */
export function countDuplicates(items: Items, folderItems: Items): number {
  return intersectionBy(items, folderItems, getHanzi).length;
}

/** Returns those of `items` that can join `folderItems` without creating a duplicate. */
export function listMovableItems(items: Items, folderItems: Items): CustomItem[] {
  return uniqBy(differenceBy(items, folderItems, getHanzi), getHanzi);
}

/**
 * Returns those of `deletedItems` that have not been added again since the deletion. A duplicate
 * that existed before the deletion is included, so that undoing it loses nothing.
 */
export function listRestorableItems(
  deletedItems: Items,
  itemsAfterDeletion: Items,
  currentItems: Items,
): CustomItem[] {
  const addedItems = differenceBy(currentItems, itemsAfterDeletion, getFolderAndHanzi);
  return differenceBy(deletedItems, addedItems, getFolderAndHanzi);
}
