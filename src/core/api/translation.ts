import { z } from 'zod';

import { countCodePoints, MAX_MEANING_LENGTH } from '../words/customItem';

export const TRANSLATE_PATH = '/v1/translate';
/** The app's timeout for a translation request. */
export const TRANSLATION_TIMEOUT_MS = 10_000;
/** The source text becomes the item's meaning, so it has the same limit. */
export const MAX_SOURCE_TEXT_LENGTH = MAX_MEANING_LENGTH;

export const translationRequestSchema = z.strictObject({
  text: z
    .string()
    .trim()
    .min(1)
    .refine((text) => countCodePoints(text) <= MAX_SOURCE_TEXT_LENGTH, {
      message: `Must contain at most ${MAX_SOURCE_TEXT_LENGTH} characters`,
    }),
  source: z.string().regex(/^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i, 'Must be a BCP 47 language tag'),
  target: z.literal('zh-TW'),
});

export const translationSchema = z.object({
  translatedText: z.string().min(1),
  /** Other candidates, best first, without `translatedText`. */
  alternatives: z.array(z.object({ text: z.string().min(1), meaning: z.string() })).optional(),
});

export type TranslationRequest = z.infer<typeof translationRequestSchema>;
export type Translation = z.infer<typeof translationSchema>;
