import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { t } from '../../../i18n/i18n';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { Row } from '../../../ui/layout';
import { SelectButton } from '../../../ui/SelectButton';
import { getLanguageName } from './languages';

interface LanguageSelectProps {
  languageCodes: readonly string[];
  value: string;
  onChange: (languageCode: string) => void;
}

export function LanguageSelect({ languageCodes, value, onChange }: LanguageSelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const title = t('translate.chooseLanguage');

  function selectLanguage(languageCode: string): void {
    setIsOpen(false);
    onChange(languageCode);
  }

  return (
    <>
      <SelectButton
        icon={Globe}
        label={t('translate.language')}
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
