import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { t } from '../i18n/i18n';
import { getLanguageName } from '../i18n/languageNames';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { SelectButton } from './SelectButton';

interface LanguageSelectProps {
  label: string;
  /** The dialog's title. */
  title?: string;
  languageCodes: readonly string[];
  value: string;
  onChange: (languageCode: string) => void;
}

export function LanguageSelect({
  label,
  title = t('translate.chooseLanguage'),
  languageCodes,
  value,
  onChange,
}: LanguageSelectProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(languageCode: string): void {
    setIsOpen(false);
    onChange(languageCode);
  }

  return (
    <>
      <SelectButton
        icon={Globe}
        label={label}
        value={getLanguageName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onDismiss={() => setIsOpen(false)}>
          <Row wrap role="radiogroup" aria-label={title}>
            {languageCodes.map((languageCode) => (
              <Chip
                key={languageCode}
                label={getLanguageName(languageCode)}
                selected={languageCode === value}
                onPress={() => selectLanguage(languageCode)}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </>
  );
}
