import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { ImportError, type ImportFailure } from '../../../core/importing/ImportError';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { TaskProgress } from '../../../ui/TaskProgress';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useLongTask } from '../../../ui/useLongTask';
import type { AddItemForm } from '../AddItemForm';

export const PastePanel = observer(function PastePanel({ form }: { form: AddItemForm }) {
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const { progressRatio, runTask, cancelTask } = useLongTask();

  function changeText(text: string): void {
    form.setField('pastedText', text);
    setFailure(null);
  }

  async function submitText(): Promise<void> {
    try {
      await runTask((task) => form.importText(form.fields.pastedText, 'paste', task));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setFailure(error.reason);
    }
  }

  return (
    <>
      <TextField
        lineCount={6}
        isChinese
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
      {progressRatio === null ? (
        <Button label={t('addItem.continue')} onPress={() => void submitText()} />
      ) : (
        <TaskProgress label={t('addItem.reading')} ratio={progressRatio} onCancel={cancelTask} />
      )}
    </>
  );
});
