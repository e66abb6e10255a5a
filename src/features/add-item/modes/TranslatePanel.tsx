import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { MAX_SOURCE_TEXT_LENGTH, type Translation } from '../../../core/api/translation';
import { countCodePoints } from '../../../core/words/customItem';
import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { TranslationError } from '../../../services/translator';
import { useStores } from '../../../storage/stores';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { showStorageError } from '../../../ui/storageErrors';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useIsOnline } from '../../../ui/useIsOnline';
import type { AddItemForm } from '../AddItemForm';
import type { ReviewInput } from '../review/Review';
import { getLanguageName } from './languages';
import { LanguageSelect } from './LanguageSelect';

function createReviewInputs(translation: Translation, sourceText: string): ReviewInput[] {
  const alternatives = (translation.alternatives ?? []).map((alternative) => ({
    hanzi: alternative.text,
    meaning: sourceText,
    alternativeMeaning: alternative.meaning,
  }));
  return [{ hanzi: translation.translatedText, meaning: sourceText }, ...alternatives];
}

export const TranslatePanel = observer(function TranslatePanel({ form }: { form: AddItemForm }) {
  const { translator, getDeviceLanguage } = useServices();
  const { settings } = useStores();
  const isOffline = useIsOnline() === false;
  const [isTranslating, setIsTranslating] = useState(false);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const source = settings.current.translationLanguage ?? getDeviceLanguage();
  const text = form.fields.sourceText.trim();
  const isTooLong = countCodePoints(text) > MAX_SOURCE_TEXT_LENGTH;
  const canSubmit = text !== '' && !isTooLong && !isOffline && !isTranslating;

  async function translateText(): Promise<void> {
    setIsTranslating(true);
    setErrorMessage(null);
    try {
      const translation = await translator.translate({ text, source, target: 'zh-TW' });
      // The learner may have moved to another mode while waiting.
      if (form.mode !== 'translate') return;
      form.startReview(createReviewInputs(translation, text), 'translate');
    } catch (error) {
      const reason = error instanceof TranslationError ? error.reason : 'failed';
      setErrorMessage(
        t(`addItem.translate.errors.${reason}`, { language: getLanguageName(source) }),
      );
    } finally {
      setIsTranslating(false);
    }
  }

  function submitText(): void {
    if (!canSubmit) return;
    if (settings.current.translationAllowed) void translateText();
    else setIsAskingConsent(true);
  }

  function allowTranslation(): void {
    setIsAskingConsent(false);
    settings.updateSettings({ translationAllowed: true }).catch(showStorageError);
    void translateText();
  }

  function selectLanguage(translationLanguage: string): void {
    setErrorMessage(null);
    settings.updateSettings({ translationLanguage }).catch(showStorageError);
  }

  return (
    <>
      <LanguageSelect value={source} onChange={selectLanguage} />
      <TextField
        label={t('addItem.translate.text')}
        value={form.fields.sourceText}
        onChangeText={(value) => form.setField('sourceText', value)}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        returnKeyType="go"
        error={
          isTooLong ? t('addItem.translate.tooLong', { maxLength: MAX_SOURCE_TEXT_LENGTH }) : null
        }
      />
      <Text preset="small" color="muted">
        {t('addItem.translate.privacy')}
      </Text>
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      <Button
        label={isTranslating ? t('addItem.translate.working') : t('addItem.translate.submit')}
        disabled={!canSubmit}
        onPress={submitText}
      />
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
