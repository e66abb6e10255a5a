import { z } from 'zod';

export const API_ERROR_CODES = [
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
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
