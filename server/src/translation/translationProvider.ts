import type {
  Suggestions,
  Translation,
  TranslationRequest,
} from '../../../src/core/api/translation';

export interface TranslationProvider {
  /** An ISO 639 code, or `any` for a model. */
  readonly language: string;
  /** Resolves to null if the provider has no translation of the whole text. */
  translate(request: TranslationRequest): Promise<Translation | null>;
  /** Returns entries that are related to `text`, or undefined if there are none. */
  findSuggestions?(text: string): Suggestions | undefined;
}

export const ANY_LANGUAGE = 'any';
