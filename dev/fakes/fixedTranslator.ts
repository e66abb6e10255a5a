import type { TranslationCapabilities } from '../../src/core/api/translation';
import { TranslationError, type Translator } from '../../src/services/translator';

const TRANSLATIONS: ReadonlyMap<string, string> = new Map([
  ['hello', '你好'],
  ['thank you', '謝謝'],
  ['taxi', '計程車'],
  ['bicycle', '腳踏車'],
  ['cat', '貓'],
]);

/** Translates a few English words from a fixed map. */
export const fixedTranslator: Translator = {
  translate({ text }) {
    const translatedText = TRANSLATIONS.get(text.toLowerCase());
    if (!translatedText) return Promise.reject(new TranslationError('unsupportedText'));
    return Promise.resolve({ translatedText });
  },
};

export function fetchFixedCapabilities(): Promise<TranslationCapabilities> {
  return Promise.resolve({ dictionaryLanguages: ['en'], hasModel: false });
}
