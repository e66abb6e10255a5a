import type { TranslationCapabilities } from '../../../core/api/translation';
import type { AsyncValue } from '../../../ui/useAsyncValue';

/** Every language counts as supported until `capabilities` has loaded. */
export function isLanguageSupported(
  capabilities: AsyncValue<TranslationCapabilities>,
  languageCode: string,
): boolean {
  if (capabilities.status !== 'loaded') return true;
  const { dictionaryLanguages, hasModel } = capabilities.value;
  return hasModel || dictionaryLanguages.includes(languageCode);
}
