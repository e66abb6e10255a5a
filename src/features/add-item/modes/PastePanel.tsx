import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { ImportError, type ImportFailure } from '../../../core/importing/importLimits';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { AddItemForm } from '../AddItemForm';

export const PastePanel = observer(function PastePanel({ form }: { form: AddItemForm }) {
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  function changeText(text: string): void {
    form.setField('pastedText', text);
    setFailure(null);
  }

  function submitText(): void {
    try {
      form.startReview(form.tools.importer.parseImport(form.fields.pastedText, 'paste'), 'paste');
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setFailure(error.reason);
    }
  }

  return (
    <>
      <TextField
        lineCount={6}
        label={t('addItem.paste.text')}
        value={form.fields.pastedText}
        onChangeText={changeText}
        autoCapitalize="none"
        spellCheck={false}
        error={failure && t(`addItem.importErrors.${failure}`)}
      />
      <Text preset="small" color="muted">
        {t('addItem.paste.help')}
      </Text>
      <Button label={t('addItem.continue')} onPress={submitText} />
    </>
  );
});
