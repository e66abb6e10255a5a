import type { Translation, TranslationRequest } from '../../../src/core/api/translation';

export interface TranslationProvider {
  /** `source` is a BCP 47 language tag. */
  supportsLanguage(source: string): boolean;
  /** Resolves to null if the provider has no translation of the whole text. */
  translate(request: TranslationRequest): Promise<Translation | null>;
}
