import { z } from 'zod';

import { VOICES } from '../../core/course/courseItem';
import { LANGUAGES } from '../../core/meanings/meanings';
import { HINT_LEVELS } from '../../core/practice/cues';
import { KEYBOARD_ARRANGEMENTS } from '../../core/zhuyin/keyboardGeometry';
import type { Table } from '../table';

/** A missing or invalid field takes the value in its `catch`, and the other fields are kept. */
const settingsSchema = z.object({
  introDone: z.boolean().catch(false),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  voice: z.enum(VOICES).catch('female'),
  /** The device's voice speaks the course's words and sentences instead of their clips. */
  deviceVoiceOn: z.boolean().catch(false),
  hints: z.enum(HINT_LEVELS).catch('always'),
  pinyin: z.enum(HINT_LEVELS).catch('always'),
  keyGuidance: z.boolean().catch(true),
  autoplay: z.boolean().catch(true),
  /** Null follows the device. */
  keyboardArrangement: z.enum(KEYBOARD_ARRANGEMENTS).nullable().catch(null),
  /** Chats use the device's own keyboard instead of the app's. */
  systemKeyboardOn: z.boolean().catch(false),
  /** The source language of "From my language". Null follows the device. */
  translationLanguage: z.string().nullable().catch(null),
  /** The learner has agreed that "From my language" may send text off the device. */
  translationAllowed: z.boolean().catch(false),
  /** The packs and folders that do not feed Today. */
  disabledSourceIds: z.array(z.string()).catch([]),
  reminderOn: z.boolean().catch(false),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).catch('20:00'),
  /** A lost value may have been an opt-out, so only a new install defaults to true. */
  analyticsOn: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

const format1SettingsSchema = z.looseObject({ showPinyin: z.boolean() });

/** Format 1 showed Pinyin together with the hints, if `showPinyin` was true. */
function migrateFormat1Settings(record: unknown): unknown {
  const settings = format1SettingsSchema.safeParse(record).data;
  return settings
    ? { ...settings, pinyin: settings.showPinyin ? settings.hints : 'never' }
    : record;
}

const FALLBACK_SETTINGS = settingsSchema.parse({});

export const DEFAULT_SETTINGS: Settings = { ...FALLBACK_SETTINGS, analyticsOn: true };

export const SETTINGS_TABLE: Table<Settings> = {
  prefix: 'settings:',
  schema: z.preprocess(migrateFormat1Settings, settingsSchema),
  replacement: FALLBACK_SETTINGS,
};
export const SETTINGS_RECORD_ID = 'current';
