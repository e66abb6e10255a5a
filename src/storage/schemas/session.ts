import { z } from 'zod';

import { PRACTICE_MODES, type Session, SESSION_KINDS } from '../../core/records/session';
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
  attemptCount: countSchema,
  timedCount: countSchema,
  totalLatencyMs: countSchema,
});

/** A field that older sessions lack needs `.default()` or `.optional()`. */
const sessionSchema = z.object({
  id: z.guid(),
  kind: z.enum(SESSION_KINDS),
  mode: z.enum(PRACTICE_MODES),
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
});

export const SESSION_TABLE: Table<Session> = {
  prefix: 'session:',
  schema: z.compile(sessionSchema),
};

const SEQUENCE_DIGITS = 7;

/**
 * Record ids sort in the order of saving, whatever the clock does. The UUID keeps two browser
 * tabs that use the same sequence number from overwriting each other.
 */
export function createSessionRecordId(sequenceNumber: number, session: Session): string {
  return `${String(sequenceNumber).padStart(SEQUENCE_DIGITS, '0')}:${session.id}`;
}

/** Returns 0 for the empty string, which stands for the start of the log. */
export function getSequenceNumber(recordId: string): number {
  return Number(recordId.slice(0, SEQUENCE_DIGITS));
}
