import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { PRACTICE_MODE_NAMES, type PracticeMode } from './practiceModes';

const modeSchema = z.enum(PRACTICE_MODE_NAMES).default('typing');
const typingModeSchema = z.literal('typing').default('typing');
const recallModeSchema = z.literal('recall').default('recall');

/** The query parameters of the practice route. They can come from a link, so they are validated. */
export const practiceRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('stage'),
    mode: modeSchema,
    stageId: z.coerce.number<number>().int(),
    roundIndex: z.coerce.number<number>().int(),
  }),
  z.object({
    kind: z.literal('custom'),
    mode: modeSchema,
    /** Separated by commas. */
    itemIds: z.string().transform((itemIds) => uniq(itemIds.split(','))),
  }),
  z.object({ kind: z.enum(['mistakes', 'weakKeys']), mode: typingModeSchema }),
  z.object({ kind: z.literal('pack'), mode: typingModeSchema, packId: z.string() }),
  z.object({ kind: z.literal('today'), mode: recallModeSchema }),
  z.object({
    kind: z.literal('check'),
    mode: recallModeSchema,
    stageId: z.coerce.number<number>().int(),
  }),
]);

export type PracticeRequest = z.output<typeof practiceRequestSchema>;

export function createPracticeHref(request: z.input<typeof practiceRequestSchema>) {
  return { pathname: '/practice', params: request } as const;
}

export function parsePracticeMode(queryValue: unknown): PracticeMode {
  return modeSchema.catch('typing').parse(queryValue);
}
