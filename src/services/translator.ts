import type { Translation, TranslationRequest } from '../core/api/translation';

/** Only `failed` can succeed on a retry. The others mean that the server has no answer. */
type TranslationFailure = 'unsupportedLanguage' | 'unsupportedText' | 'failed';

export class TranslationError extends Error {
  constructor(
    readonly reason: TranslationFailure,
    options?: ErrorOptions,
  ) {
    super(`Translation failed with reason "${reason}"`, options);
  }
}

export interface Translator {
  /** Rejects with a `TranslationError`, at the latest after `TRANSLATION_TIMEOUT_MS`. */
  translate(request: TranslationRequest): Promise<Translation>;
}
