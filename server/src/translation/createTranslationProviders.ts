import { loadDictionary } from './english/dictionary';
import { createEnglishProvider } from './english/englishProvider';
import { loadGlossary } from './english/glossary';
import { createModelProvider, type ModelEndpoint } from './model/modelProvider';
import { numberProvider } from './numbers/numberProvider';
import type { TranslationProvider } from './translationProvider';

/** The local providers come first: they are faster and send the text to no third party. */
export function createTranslationProviders(modelEndpoint?: ModelEndpoint): TranslationProvider[] {
  const providers = [numberProvider, createEnglishProvider([loadGlossary(), loadDictionary()])];
  return modelEndpoint ? [...providers, createModelProvider(modelEndpoint)] : providers;
}
