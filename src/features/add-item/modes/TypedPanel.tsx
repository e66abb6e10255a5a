import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Candidate } from '../../../core/inputMethod/inputMethod';
import { validateItemText } from '../../../core/words/customItem';
import { formatValidationError } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { KeyboardGuideLink } from '../../../ui/KeyboardGuideLink';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import type { AddItemForm } from '../AddItemForm';
import { PinyinCandidates } from './PinyinCandidates';
import { usePinyinCandidates } from './usePinyinCandidates';

export const TypedPanel = observer(function TypedPanel({ form }: { form: AddItemForm }) {
  const { loadInputMethod } = useServices();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = { hanzi: form.fields.chinese.trim(), meaning: form.fields.meaning.trim() };
  const error = validateItemText(input);
  const pinyinCandidates = usePinyinCandidates(input.hanzi);
  const isPinyin = pinyinCandidates.length > 0;
  const errorMessage =
    error && (isPinyin ? t('addItem.typed.pickWord') : formatValidationError(error));
  const message = isSubmitted ? errorMessage : null;

  function submitText(): void {
    setIsSubmitted(true);
    const reading =
      form.lastPick?.text === input.hanzi ? form.lastPick.zhuyin.join(' ') : undefined;
    if (!error) form.startReview([{ ...input, reading }], 'typed');
  }

  function pickWord(candidate: Candidate): void {
    form.recordPick(candidate);
    form.setField('chinese', candidate.text);
  }

  function openKeyboard(): void {
    loadInputMethod().then(
      (inputMethod) => form.setActiveInputMethod(inputMethod),
      () => showToast(t('items.dictionaryFailed')),
    );
  }

  return (
    <>
      <TextField
        isChinese
        label={t('items.chinese')}
        placeholder={t('addItem.typed.placeholder')}
        value={form.fields.chinese}
        onChangeText={(text) => form.setField('chinese', text)}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        error={error === 'meaningTooLong' ? null : message}
      />
      {isPinyin && (
        <PinyinCandidates
          candidates={pinyinCandidates}
          dictionary={form.tools.dictionary}
          onPick={pickWord}
        />
      )}
      <Button
        variant="secondary"
        icon={KeyboardIcon}
        label={t('addItem.typed.openKeyboard')}
        onPress={openKeyboard}
      />
      <TextField
        label={t('addItem.typed.meaning')}
        value={form.fields.meaning}
        onChangeText={(text) => form.setField('meaning', text)}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        error={error === 'meaningTooLong' ? message : null}
      />
      <Button label={t('addItem.continue')} onPress={submitText} />
      <KeyboardGuideLink />
    </>
  );
});
