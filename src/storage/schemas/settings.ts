import { z } from 'zod';

import { VOICES } from '../../core/course/courseItem';
import { KEYBOARD_ARRANGEMENTS } from '../../core/zhuyin/keyboardGeometry';
import type { Table } from '../table';

export const HINT_LEVELS = ['always', 'afterError', 'never'] as const;

/** A missing or invalid field takes the value in its `catch`, and the other fields are kept. */
const settingsSchema = z.object({
  introDone: z.boolean().catch(false),
  voice: z.enum(VOICES).catch('female'),
  hints: z.enum(HINT_LEVELS).catch('always'),
  showPinyin: z.boolean().catch(true),
  keyGuidance: z.boolean().catch(true),
  autoplay: z.boolean().catch(true),
  /** Null follows the device. */
  keyboardArrangement: z.enum(KEYBOARD_ARRANGEMENTS).nullable().catch(null),
  /** Chats use the device's own keyboard instead of the app's. */
  systemKeyboardOn: z.boolean().catch(false),
  /** The source language of "From my language". Null follows the device. */
  translationLanguage: z.string().nullable().catch(null),
  reminderOn: z.boolean().catch(false),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).catch('20:00'),
  /** A lost value may have been an opt-out, so only a new install defaults to true. */
  analyticsOn: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

const FALLBACK_SETTINGS = settingsSchema.parse({});

export const DEFAULT_SETTINGS: Settings = { ...FALLBACK_SETTINGS, analyticsOn: true };

export const SETTINGS_TABLE: Table<Settings> = {
  prefix: 'settings:',
  schema: settingsSchema,
  replacement: FALLBACK_SETTINGS,
};
export const SETTINGS_RECORD_ID = 'current';
