import { z } from 'zod';

export const USAGE_PATH = '/v1/usage';

/** An `items_added_*` event is one save, whatever its number of items. */
export const USAGE_EVENTS = [
  'app_opened',
  'stage_session_finished',
  'custom_session_finished',
  'mistakes_session_finished',
  'weak_keys_session_finished',
  'today_session_finished',
  'check_session_finished',
  'pack_session_finished',
  'chat_finished',
  'items_added_by_translation',
  'items_added_by_typing',
  'items_added_by_paste',
  'items_added_by_file',
  'items_added_by_photo',
] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

/** The largest count of one event that one device reports for one day. */
export const MAX_DAILY_COUNT = 1000;
/** The app discards unsent counts that are older than this. */
export const MAX_REPORT_AGE_DAYS = 7;

export const usageReportSchema = z.strictObject({
  date: z.iso.date(),
  counts: z.partialRecord(z.enum(USAGE_EVENTS), z.number().int().min(1).max(MAX_DAILY_COUNT)),
});

export type UsageReport = z.infer<typeof usageReportSchema>;
