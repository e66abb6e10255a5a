import { z } from 'zod';

import { type CustomItem, ITEM_SOURCES, validateItem } from '../../core/words/customItem';
import { type Folder, validateFolderName } from '../../core/words/folder';
import type { Table } from '../table';
import { instantSchema } from './primitives';

export const FOLDER_TABLE: Table<Folder> = {
  prefix: 'folder:',
  getId: (folder) => folder.id,
  schema: z.object({
    id: z.guid(),
    name: z.string().refine((name) => validateFolderName(name, []) === null),
    createdAt: instantSchema,
  }),
};

const itemSchema = z
  .object({
    id: z.guid(),
    folderId: z.guid(),
    hanzi: z.string(),
    zhuyin: z.array(z.string()),
    meaning: z.string(),
    source: z.enum(ITEM_SOURCES),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((item) => validateItem(item) === null);

export const ITEM_TABLE: Table<CustomItem> = {
  prefix: 'item:',
  getId: (item) => item.id,
  schema: z.compile(itemSchema),
};
