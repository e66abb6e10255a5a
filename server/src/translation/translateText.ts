import type { Translation, TranslationRequest } from '../../../src/core/api/translation';
import { ApiError } from '../apiError';
import type { TranslationProvider } from './translationProvider';

/** Returns the translation of the first provider that has one, or rejects with an `ApiError`. */
export async function translateText(
  providers: readonly TranslationProvider[],
  request: TranslationRequest,
): Promise<Translation> {
  const eligibleProviders = providers.filter((provider) =>
    provider.supportsLanguage(request.source),
  );
  if (eligibleProviders.length === 0) {
    throw new ApiError('unsupportedLanguage', 'This server cannot translate the source language');
  }
  for (const provider of eligibleProviders) {
    const translation = await provider.translate(request);
    if (translation) return translation;
  }
  throw new ApiError('unsupportedText', 'This server has no translation of the whole text');
}
