import { z } from 'zod/v3';

import { VOICES } from '../../core/course/courseItem';
import { KEYBOARD_ARRANGEMENTS } from '../../core/zhuyin/keyboardGeometry';
import type { Table } from '../table';

export const HINT_LEVELS = ['always', 'afterError', 'never'] as const;

const settingsSchema = z.object({
  introDone: z.boolean(),
  voice: z.enum(VOICES),
  hints: z.enum(HINT_LEVELS),
  showPinyin: z.boolean(),
  keyGuidance: z.boolean(),
  autoplay: z.boolean(),
  /** Null follows the device. */
  keyboardArrangement: z.enum(KEYBOARD_ARRANGEMENTS).nullable(),
  /** The source language of "From my language". Null follows the device. */
  translationLanguage: z.string().nullable(),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  analyticsOn: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  introDone: false,
  voice: 'female',
  hints: 'always',
  showPinyin: true,
  keyGuidance: true,
  autoplay: true,
  keyboardArrangement: null,
  translationLanguage: null,
  reminderOn: false,
  reminderTime: '20:00',
  analyticsOn: true,
};

export const SETTINGS_TABLE: Table<Settings> = {
  prefix: 'settings:',
  schema: settingsSchema,
  // The unreadable settings may have held an opt-out.
  replacement: { ...DEFAULT_SETTINGS, analyticsOn: false },
};
export const SETTINGS_RECORD_ID = 'current';
