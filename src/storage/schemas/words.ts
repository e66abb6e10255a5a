import { z } from 'zod/v3';

import { type CustomItem, ITEM_SOURCES, validateItem } from '../../core/words/customItem';
import { type Folder, validateFolderName } from '../../core/words/folder';
import type { Table } from '../table';
import { instantSchema } from './primitives';

export const FOLDER_TABLE: Table<Folder> = {
  prefix: 'folder:',
  schema: z.object({
    id: z.string().uuid(),
    name: z.string().refine((name) => validateFolderName(name, []) === null),
    createdAt: instantSchema,
  }),
};

export const ITEM_TABLE: Table<CustomItem> = {
  prefix: 'item:',
  schema: z
    .object({
      id: z.string().uuid(),
      folderId: z.string().uuid(),
      hanzi: z.string(),
      zhuyin: z.array(z.string()),
      meaning: z.string(),
      source: z.enum(ITEM_SOURCES),
      createdAt: instantSchema,
      updatedAt: instantSchema,
    })
    .refine((item) => validateItem(item) === null),
};
