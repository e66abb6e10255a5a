import { z } from 'zod/v3';

import { PRACTICE_MODES } from '../records/session';

const modeSchema = z.enum(PRACTICE_MODES).default('typing');

/** The query parameters of the practice route. They can come from a link, so they are validated. */
export const practiceRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('stage'),
    mode: modeSchema,
    stageId: z.coerce.number().int(),
    roundIndex: z.coerce.number().int(),
  }),
]);

export type PracticeRequest = z.output<typeof practiceRequestSchema>;

export function createPracticeHref(request: z.input<typeof practiceRequestSchema>) {
  return { pathname: '/practice', params: request } as const;
}
