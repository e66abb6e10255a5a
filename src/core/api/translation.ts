import { z } from 'zod';

import { countCodePoints, MAX_MEANING_LENGTH } from '../words/customItem';

export const TRANSLATE_PATH = '/v1/translate';
export const CAPABILITIES_PATH = '/v1/translate/capabilities';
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

const glossedTextSchema = z.object({ text: z.string().min(1), meaning: z.string() });

export const translationSchema = z.object({
  translatedText: z.string().min(1),
  /** Other candidates, best first, without `translatedText`. */
  alternatives: z.array(glossedTextSchema).optional(),
});

/** Entries that are related to a text. None of them is its translation. */
export const suggestionsSchema = z.object({
  words: z.array(glossedTextSchema),
  sentences: z.array(glossedTextSchema),
});

export const translationCapabilitiesSchema = z.object({
  /** The ISO 639 codes of the languages in which the server looks up words and set phrases. */
  dictionaryLanguages: z.array(z.string()),
  /** Whether a model translates all other text, from any language. */
  hasModel: z.boolean(),
});

/** Chinese text with its own meaning. */
export type GlossedText = z.infer<typeof glossedTextSchema>;
export type Suggestions = z.infer<typeof suggestionsSchema>;
export type TranslationCapabilities = z.infer<typeof translationCapabilitiesSchema>;
export type TranslationRequest = z.infer<typeof translationRequestSchema>;
export type Translation = z.infer<typeof translationSchema>;
