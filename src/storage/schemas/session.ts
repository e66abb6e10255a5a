import { z } from 'zod';

import { PRACTICE_MODE_NAMES } from '../../core/practice/practiceModes';
import {
  GRADES,
  type LoggedSession,
  RETIRED_MODE,
  SESSION_KINDS,
} from '../../core/records/session';
import type { Table } from '../table';
import { countSchema, instantSchema, localDateSchema, zhuyinKeySchema } from './primitives';

export const keyMissSchema = z.object({
  itemId: z.string(),
  syllableIndex: countSchema,
  expectedKey: zhuyinKeySchema,
  pressedKey: zhuyinKeySchema,
  activeMs: countSchema,
});

const keyStatisticsSchema = z.object({
  key: zhuyinKeySchema,
  attemptCount: countSchema.positive(),
  // Only sessions of format 1 have these two.
  timedCount: countSchema.optional(),
  totalLatencyMs: countSchema.optional(),
});

/** A field that older sessions lack needs `.default()` or `.optional()`. */
const sessionSchema = z.object({
  id: z.guid(),
  kind: z.enum(SESSION_KINDS),
  mode: z.enum([...PRACTICE_MODE_NAMES, RETIRED_MODE]),
  stageId: countSchema.nullable(),
  roundIndex: countSchema.nullable(),
  itemIds: z.array(z.string()),
  startedAt: instantSchema,
  endedAt: instantSchema,
  localDate: localDateSchema,
  keystrokeCount: countSchema.positive(),
  activeMs: countSchema,
  characterCount: countSchema,
  keyStatistics: z.array(keyStatisticsSchema),
  misses: z.array(keyMissSchema),
  recalls: z.array(z.object({ itemId: z.string(), grade: z.enum(GRADES) })).default([]),
});

const chatSessionSchema = sessionSchema
  .pick({ id: true, startedAt: true, endedAt: true, localDate: true, activeMs: true })
  .extend({
    kind: z.literal('chat'),
    chatId: z.string(),
    replyCount: countSchema.positive(),
    firstTryCount: countSchema,
    wrongPickCount: countSchema,
  });

export const SESSION_TABLE: Table<LoggedSession> = {
  prefix: 'session:',
  schema: z.compile(z.discriminatedUnion('kind', [sessionSchema, chatSessionSchema])),
};

const SEQUENCE_DIGITS = 7;

/**
 * Record ids sort in the order of saving, whatever the clock does. The UUID keeps two browser
 * tabs that use the same sequence number from overwriting each other.
 */
export function createSessionRecordId(sequenceNumber: number, session: LoggedSession): string {
  return `${String(sequenceNumber).padStart(SEQUENCE_DIGITS, '0')}:${session.id}`;
}

/** Returns 0 for the empty string, which stands for the start of the log. */
export function getSequenceNumber(recordId: string): number {
  return Number(recordId.slice(0, SEQUENCE_DIGITS));
}
