import { uniq } from 'es-toolkit/array/uniq';

import { t } from './i18n';

/** Each language's name in that language, by ISO 639 code. These names are never translated. */
const LANGUAGE_NAMES: Readonly<Record<string, string>> = {
  en: 'English',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  cs: 'Čeština',
  de: 'Deutsch',
  es: 'Español',
  fil: 'Filipino',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  mn: 'Монгол',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
};

/** The device's language is first, and is offered even if it has no name here. */
export function listLanguageCodes(deviceLanguage: string): string[] {
  return uniq([deviceLanguage, ...Object.keys(LANGUAGE_NAMES)]);
}

export function getLanguageName(languageCode: string): string {
  return LANGUAGE_NAMES[languageCode] ?? t('translate.deviceLanguage', { languageCode });
}
