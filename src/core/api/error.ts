import { z } from 'zod';

import { suggestionsSchema } from './translation';

const API_ERROR_CODES = [
  'invalidRequest',
  'notFound',
  'bodyTooLarge',
  'unsupportedMediaType',
  'unsupportedLanguage',
  'unsupportedText',
  'rateLimited',
  'internalError',
  'translationFailed',
  'usageUnavailable',
  'translationTimedOut',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/** The body of every error response. `message` is for developers; the app does not show it. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(API_ERROR_CODES), message: z.string() }),
  /** Only with `unsupportedText`. In an error response, no client can take them for a translation. */
  suggestions: suggestionsSchema.optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
