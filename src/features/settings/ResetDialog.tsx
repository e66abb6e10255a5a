import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useSaveAction } from '../../ui/useSaveAction';

export function ResetDialog({ onClose }: { onClose: () => void }) {
  const { data } = useStores();
  const { isSaving, saveError, runSave } = useSaveAction();
  const [text, setText] = useState('');
  const word = t('data.reset.confirmationWord');
  const isConfirmed = text.trim().toUpperCase() === word;

  async function resetProgress(): Promise<void> {
    await data.resetProgress();
    showToast(t('data.reset.done'));
    onClose();
  }

  return (
    <Dialog
      title={t('data.reset.question')}
      message={t('data.reset.warning')}
      onDismiss={onClose}
      action={{
        label: t('data.reset.confirm'),
        variant: 'danger',
        disabled: isSaving || !isConfirmed,
        onPress: () => runSave(resetProgress),
      }}
    >
      <TextField
        label={t('data.reset.prompt', { word })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={isConfirmed ? () => runSave(resetProgress) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        error={saveError}
      />
    </Dialog>
  );
}
