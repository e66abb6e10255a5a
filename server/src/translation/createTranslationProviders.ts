import { loadDictionary } from './english/dictionary';
import { createEnglishVocabulary, loadEnglishLexicons } from './english/englishVocabulary';
import { createForeignVocabulary, loadWordSources } from './foreign/foreignVocabulary';
import { FOREIGN_LANGUAGES } from './foreign/grammars/grammars';
import { createLocalProvider } from './localProvider';
import { createModelProvider, type ModelEndpoint } from './model/modelProvider';
import { numberProvider } from './numbers/numberProvider';
import type { TranslationProvider } from './translationProvider';

/** The local providers come first: they are faster and send the text to no third party. */
export function createTranslationProviders(modelEndpoint?: ModelEndpoint): TranslationProvider[] {
  // Loaded now, so that a server without its generated files does not start.
  const dictionary = loadDictionary();
  const providers = [
    numberProvider,
    createLocalProvider('en', (phrasebook) =>
      createEnglishVocabulary(loadEnglishLexicons(phrasebook, dictionary)),
    ),
    ...FOREIGN_LANGUAGES.map((language) =>
      createLocalProvider(language, (phrasebook) =>
        createForeignVocabulary(language, loadWordSources(language, phrasebook)),
      ),
    ),
  ];
  return modelEndpoint ? [...providers, createModelProvider(modelEndpoint)] : providers;
}
