import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { validateItemText } from '../../../core/words/customItem';
import { formatValidationError } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { KeyboardGuideLink } from '../../../ui/KeyboardGuideLink';
import { TextField } from '../../../ui/TextField';
import type { AddItemForm } from '../AddItemForm';

export const TypedPanel = observer(function TypedPanel({ form }: { form: AddItemForm }) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = { hanzi: form.fields.chinese.trim(), meaning: form.fields.meaning.trim() };
  const error = validateItemText(input);
  const message = isSubmitted && error ? formatValidationError(error) : null;

  function submitText(): void {
    setIsSubmitted(true);
    if (!error) form.startReview([input], 'typed');
  }

  return (
    <>
      <TextField
        label={t('items.chinese')}
        placeholder={t('addItem.typed.placeholder')}
        value={form.fields.chinese}
        onChangeText={(text) => form.setField('chinese', text)}
        onSubmitEditing={submitText}
        error={error === 'meaningTooLong' ? null : message}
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
