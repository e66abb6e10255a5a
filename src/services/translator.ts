import type { Suggestions, Translation, TranslationRequest } from '../core/api/translation';

/** Only `failed` can succeed on a retry. The others mean that the server has no answer. */
type TranslationFailure = 'unsupportedLanguage' | 'unsupportedText' | 'failed';

export class TranslationError extends Error {
  readonly suggestions: Suggestions | undefined;

  constructor(
    readonly reason: TranslationFailure,
    options?: ErrorOptions & { suggestions?: Suggestions },
  ) {
    super(`Translation failed with reason "${reason}"`, options);
    this.suggestions = options?.suggestions;
  }

  static from(cause: unknown): TranslationError {
    return cause instanceof TranslationError ? cause : new TranslationError('failed', { cause });
  }
}

export interface Translator {
  /** Rejects with a `TranslationError`, at the latest after `TRANSLATION_TIMEOUT_MS`. */
  translate(request: TranslationRequest): Promise<Translation>;
}
