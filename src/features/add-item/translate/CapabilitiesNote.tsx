import type { TranslationCapabilities } from '../../../core/api/translation';
import { t } from '../../../i18n/i18n';
import { getLanguageName } from '../../../i18n/languageNames';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { AsyncValue } from '../../../ui/useAsyncValue';

function listLines(capabilities: AsyncValue<TranslationCapabilities>): string[] {
  if (capabilities.status !== 'loaded') return [t(`translate.capabilities.${capabilities.status}`)];
  const { dictionaryLanguages, hasModel } = capabilities.value;
  if (hasModel) return [t('translate.capabilities.sentences')];
  const languages = dictionaryLanguages.map(getLanguageName).join(', ');
  return [t('translate.capabilities.words'), t('translate.capabilities.languages', { languages })];
}

interface CapabilitiesNoteProps {
  capabilities: AsyncValue<TranslationCapabilities>;
}

/** States the server's languages, and whether it translates sentences. */
export function CapabilitiesNote({ capabilities }: CapabilitiesNoteProps) {
  return (
    <Column gap="xs">
      {listLines(capabilities).map((line) => (
        <Text key={line} preset="small" color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}
