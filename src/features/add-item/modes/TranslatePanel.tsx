import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type GlossedText, MAX_SOURCE_TEXT_LENGTH } from '../../../core/api/translation';
import { countCodePoints } from '../../../core/words/customItem';
import { t } from '../../../i18n/i18n';
import { getLanguageName, listLanguageCodes } from '../../../i18n/languageNames';
import { useServices } from '../../../services/services';
import { useStores } from '../../../storage/stores';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { LanguageSelect } from '../../../ui/LanguageSelect';
import { Notice } from '../../../ui/Notice';
import { showStorageError } from '../../../ui/storageErrors';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { useIsOnline } from '../../../ui/useIsOnline';
import type { AddItemForm } from '../AddItemForm';
import { CapabilitiesNote } from '../translate/CapabilitiesNote';
import { isLanguageSupported } from '../translate/isLanguageSupported';
import { SuggestionList } from '../translate/SuggestionList';
import { useTranslationRequest } from '../translate/useTranslationRequest';

export const TranslatePanel = observer(function TranslatePanel({ form }: { form: AddItemForm }) {
  const { fetchTranslationCapabilities, getDeviceLanguage } = useServices();
  const { settings } = useStores();
  const isOffline = useIsOnline() === false;
  const capabilities = useAsyncValue(fetchTranslationCapabilities);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const source =
    settings.current.translationLanguage ?? settings.current.language ?? getDeviceLanguage();
  const text = form.fields.sourceText.trim();
  const { isTranslating, error, translateText } = useTranslationRequest(form, text, source);
  const failureReason = isLanguageSupported(capabilities, source)
    ? error?.reason
    : 'unsupportedLanguage';
  const isTooLong = countCodePoints(text) > MAX_SOURCE_TEXT_LENGTH;
  const canSubmit = text !== '' && !isTooLong && !isOffline && !isTranslating;

  function submitText(): void {
    if (!canSubmit) return;
    Keyboard.dismiss();
    if (settings.current.translationAllowed) void translateText();
    else setIsAskingConsent(true);
  }

  function allowTranslation(): void {
    setIsAskingConsent(false);
    settings.updateSettings({ translationAllowed: true }).catch(showStorageError);
    void translateText();
  }

  function selectLanguage(translationLanguage: string): void {
    settings.updateSettings({ translationLanguage }).catch(showStorageError);
  }

  function reviewSuggestions(suggestions: readonly GlossedText[]): void {
    const inputs = suggestions.map(({ text: hanzi, meaning }) => ({ hanzi, meaning }));
    form.startReview(inputs, 'translate');
  }

  return (
    <>
      <LanguageSelect
        label={t('translate.language')}
        languageCodes={listLanguageCodes(getDeviceLanguage()).filter((languageCode) =>
          isLanguageSupported(capabilities, languageCode),
        )}
        value={source}
        onChange={selectLanguage}
      />
      <TextField
        label={t('translate.text')}
        value={form.fields.sourceText}
        onChangeText={(value) => form.setField('sourceText', value)}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        returnKeyType="go"
        error={isTooLong ? t('translate.tooLong', { maxLength: MAX_SOURCE_TEXT_LENGTH }) : null}
      />
      {error?.suggestions ? (
        <SuggestionList suggestions={error.suggestions} onSubmit={reviewSuggestions} />
      ) : (
        <>
          <Text preset="small" color="muted">
            {t('translate.privacy')}
          </Text>
          {failureReason && (
            <Notice
              isError
              message={t(`translate.errors.${failureReason}`, {
                language: getLanguageName(source),
              })}
            />
          )}
          <Button
            label={isTranslating ? t('translate.working') : t('translate.submit')}
            disabled={!canSubmit}
            onPress={submitText}
          />
          <CapabilitiesNote capabilities={capabilities} />
        </>
      )}
      {/* EDICT's licence requires a credit on the screen that looks up its words. */}
      {source === 'ja' && (
        <Text preset="caption" color="muted">
          {t('translate.edictCredit')}
        </Text>
      )}
      {isAskingConsent && (
        <Dialog
          title={t('privacy.consent.title')}
          message={t('privacy.consent.message')}
          onDismiss={() => setIsAskingConsent(false)}
          action={{ label: t('privacy.consent.allow'), onPress: allowTranslation }}
        />
      )}
    </>
  );
});
