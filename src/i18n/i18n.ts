// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { english } from './en/english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** English is built in, so that a failure to load a language can be reported. */
export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
