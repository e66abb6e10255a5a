import { reaction } from 'mobx';
import { Platform } from 'react-native';

import type { Language } from '../../core/meanings/meanings';
import { t } from '../../i18n/i18n';
import { getLanguage, resolveLanguage, setLanguage } from '../../i18n/language';
import type { Services } from '../../services/services';
import type { SettingsStore } from '../../storage/SettingsStore';
import { showToast } from '../../ui/toast';

/** After a failure, the language is shown in the system's fonts. */
async function tryLoadFonts(language: Language, services: Services): Promise<void> {
  if (language !== 'ja') return;
  try {
    await services.loadJapaneseFonts();
  } catch (error) {
    console.warn('The Japanese fonts could not be loaded:', error);
  }
}

/** A `chosenLanguage` of null follows the device. */
export async function applyLanguage(
  chosenLanguage: Language | null,
  services: Services,
): Promise<void> {
  const language = chosenLanguage ?? resolveLanguage(services.getDeviceLanguage());
  await setLanguage(language, tryLoadFonts(language, services));
  if (Platform.OS === 'web') document.documentElement.lang = getLanguage();
}

/**
 * Follows later changes of the setting, and returns a function that stops it. A change on the device
 * waits for the next launch, because applying it would discard a running session.
 */
export function startLanguageSync(settings: SettingsStore, services: Services): () => void {
  return reaction(
    () => settings.current.language,
    (language) =>
      void applyLanguage(language, services).catch(() => showToast(t('settings.languageFailed'))),
  );
}
