import { observable, runInAction } from 'mobx';

import { type Language, LANGUAGES, type Meanings } from '../core/meanings/meanings';
import { i18n } from './i18n';
import { LANGUAGE_LOADERS } from './languageLoaders';

const current = observable.box<{ language: Language; meanings: Meanings }>(
  { language: 'en', meanings: {} },
  { deep: false },
);
let requestedLanguage: Language | undefined;

/** Observable. */
export function getLanguage(): Language {
  return current.get().language;
}

/** Observable, and empty until the first `setLanguage` has resolved. */
export function getMeanings(): Meanings {
  return current.get().meanings;
}

/** Returns English if the app does not speak the language with the ISO 639 code `languageCode`. */
export function resolveLanguage(languageCode: string): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

/**
 * Loads `language`, waits for `fontsPromise` and switches to it, unless another language is
 * requested in the meantime.
 */
export async function setLanguage(language: Language, fontsPromise?: Promise<void>): Promise<void> {
  requestedLanguage = language;
  const [{ strings, meanings }] = await Promise.all([LANGUAGE_LOADERS[language](), fontsPromise]);
  if (language !== requestedLanguage || meanings === getMeanings()) return;
  i18n.addResourceBundle(language, 'translation', strings);
  await i18n.changeLanguage(language);
  runInAction(() => current.set({ language, meanings }));
}
