import { observer } from 'mobx-react-lite';

import { type Language, LANGUAGES } from '../core/meanings/meanings';
import { t } from '../i18n/i18n';
import { getLanguage, resolveLanguage } from '../i18n/language';
import { useServices } from '../services/services';
import { LanguageSelect } from './LanguageSelect';

interface AppLanguageSelectProps {
  /** Receives null for the device's own language, so that the app keeps following the device. */
  onChange: (language: Language | null) => void;
}

export const AppLanguageSelect = observer(function AppLanguageSelect({
  onChange,
}: AppLanguageSelectProps) {
  const { getDeviceLanguage } = useServices();
  return (
    <LanguageSelect
      label={t('settings.language')}
      title={t('settings.language')}
      languageCodes={LANGUAGES}
      value={getLanguage()}
      onChange={(code) => onChange(code === getDeviceLanguage() ? null : resolveLanguage(code))}
    />
  );
});
