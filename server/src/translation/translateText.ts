import { uniq, without } from 'es-toolkit';

import type {
  Translation,
  TranslationCapabilities,
  TranslationRequest,
} from '../../../src/core/api/translation';
import { ApiError } from '../apiError';
import { ANY_LANGUAGE, type TranslationProvider } from './translationProvider';

export function getCapabilities(
  providers: readonly TranslationProvider[],
): TranslationCapabilities {
  const languages = uniq(providers.map(({ language }) => language));
  return {
    dictionaryLanguages: without(languages, ANY_LANGUAGE),
    hasModel: languages.includes(ANY_LANGUAGE),
  };
}

function getLanguageCode(languageTag: string): string {
  // Canonicalizes the legacy code "in", which Android reports for Indonesian.
  return new Intl.Locale(languageTag.replace(/-.*/, '')).language;
}

/** Returns the translation of the first provider that has one, or rejects with an `ApiError`. */
export async function translateText(
  providers: readonly TranslationProvider[],
  request: TranslationRequest,
): Promise<Translation> {
  const eligibleLanguages = [getLanguageCode(request.source), ANY_LANGUAGE];
  const eligibleProviders = providers.filter(({ language }) =>
    eligibleLanguages.includes(language),
  );
  if (eligibleProviders.length === 0) {
    throw new ApiError('unsupportedLanguage', 'This server cannot translate the source language');
  }
  for (const provider of eligibleProviders) {
    const translation = await provider.translate(request);
    if (translation) return translation;
  }
  const [suggestions] = eligibleProviders.flatMap(
    (provider) => provider.findSuggestions?.(request.text) ?? [],
  );
  throw new ApiError('unsupportedText', 'This server has no translation of the whole text', {
    suggestions,
  });
}
