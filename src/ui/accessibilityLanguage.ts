import { getLanguage } from '../i18n/language';

/**
 * Returns the language in which VoiceOver reads interface text, which may differ from the device's.
 * Every voice reads English, so English keeps the user's own voice.
 */
export function getAccessibilityLanguage(): string | undefined {
  const language = getLanguage();
  return language === 'en' ? undefined : language;
}
