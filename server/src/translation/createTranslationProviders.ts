import { loadDictionary } from './english/dictionary';
import { createEnglishProvider } from './english/englishProvider';
import { loadGlossary } from './english/glossary';
import { createModelProvider, type ModelEndpoint } from './model/modelProvider';
import type { TranslationProvider } from './translationProvider';

/** The English provider comes first: it is faster and sends the text to no third party. */
export function createTranslationProviders(modelEndpoint?: ModelEndpoint): TranslationProvider[] {
  const englishProvider = createEnglishProvider([loadGlossary(), loadDictionary()]);
  return modelEndpoint ? [englishProvider, createModelProvider(modelEndpoint)] : [englishProvider];
}
