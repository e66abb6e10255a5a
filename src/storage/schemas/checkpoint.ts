import { z } from 'zod';

import type { PracticeHistory } from '../../core/records/practiceHistory';
import type { Table } from '../table';
import { countSchema, instantSchema, localDateSchema, zhuyinKeySchema } from './primitives';
import { keyMissSchema } from './session';

/** The history of every session up to and including the record `lastRecordId`. */
export interface Checkpoint {
  readonly lastRecordId: string;
  readonly history: PracticeHistory;
}

const totalsSchema = z.object({
  sessionCount: countSchema,
  keystrokeCount: countSchema,
  errorCount: countSchema,
  activeMs: countSchema,
  chatMs: countSchema,
  characterCount: countSchema,
});

const keyHistorySchema = z.object({
  missCount: countSchema,
  recentMissRate: z.number(),
  substitutions: z.partialRecord(zhuyinKeySchema, countSchema),
});

const mistakeSchema = z.object({
  itemId: z.string(),
  lastMissedAt: instantSchema,
  missCount: countSchema,
  latestMisses: z.array(keyMissSchema),
});

const memorySchema = z.object({
  stability: z.number().positive(),
  difficulty: z.number().min(1),
  reviewDay: countSchema,
  dueDay: countSchema,
  isRecalled: z.boolean(),
});

const checkpointSchema = z.object({
  lastRecordId: z.string(),
  history: z.object({
    totals: totalsSchema,
    practiceDates: z.array(z.string()),
    totalsByDate: z.record(z.string(), totalsSchema),
    rounds: z.record(z.string(), z.object({ attemptCount: countSchema, best: totalsSchema })),
    keys: z.partialRecord(zhuyinKeySchema, keyHistorySchema),
    mistakesByItemId: z.record(z.string(), mistakeSchema),
    lastSessionNumberByItemId: z.record(z.string(), z.number()),
    memoriesByItemId: z.record(z.string(), memorySchema),
    reviewClock: z.object({ localDate: localDateSchema, day: countSchema }).nullable(),
    lastTodayDate: localDateSchema.nullable(),
    bestResultsByChatId: z.record(
      z.string(),
      z.object({ replyCount: countSchema, firstTryCount: countSchema }),
    ),
  }),
});

export const CHECKPOINT_TABLE: Table<Checkpoint> = {
  prefix: 'checkpoint:',
  isCache: true,
  schema: z.compile(checkpointSchema),
};
export const CHECKPOINT_RECORD_ID = 'history';
