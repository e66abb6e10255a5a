import type { Language } from '../core/meanings/meanings';
import type { LanguageResources } from './translation';

/** In a browser, each language is a separate download. */
export const LANGUAGE_LOADERS: Readonly<Record<Language, () => Promise<LanguageResources>>> = {
  en: () => import('./en/resources'),
  ja: () => import('./ja/resources'),
  vi: () => import('./vi/resources'),
  id: () => import('./id/resources'),
};
