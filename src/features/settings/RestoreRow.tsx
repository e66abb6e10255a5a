import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import {
  type Backup,
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackupFile,
} from '../../storage/backupFile';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { StatTiles } from '../../ui/StatTiles';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useSaveAction } from '../../ui/useSaveAction';

function RestoreDialog({ backup, onClose }: { backup: Backup; onClose: () => void }) {
  const { data } = useStores();
  const { isSaving, saveError, runSave } = useSaveAction();
  const statistics = (['sessions', 'items', 'folders'] as const).map((name) => ({
    label: t(`data.restore.${name}`, { count: backup[name].length }),
    value: backup[name].length,
  }));

  async function restoreBackup(): Promise<void> {
    await data.restoreBackup(backup);
    showToast(t('data.restore.done'));
    onClose();
  }

  return (
    <Dialog
      title={t('data.restore.question')}
      message={t('data.restore.exportedAt', { date: new Date(backup.exportedAt) })}
      onDismiss={onClose}
      action={{
        label: t('data.restore.confirm'),
        variant: 'danger',
        disabled: isSaving,
        onPress: () => runSave(restoreBackup),
      }}
    >
      <StatTiles statistics={statistics} />
      <Text>{t('data.restore.warning')}</Text>
      {saveError !== null && <Notice isError message={saveError} />}
    </Dialog>
  );
}

export function RestoreRow() {
  const { files } = useServices();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickBackup(): Promise<void> {
    setErrorMessage(null);
    try {
      const result = await files.pickFile(MAX_BACKUP_BYTES);
      if (result.status === 'picked') setBackup(parseBackupFile(result.bytes));
      if (result.status === 'tooLarge') setErrorMessage(t('data.restore.errors.tooLarge'));
    } catch (error) {
      const isRefused = error instanceof BackupError;
      setErrorMessage(
        isRefused ? t(`data.restore.errors.${error.reason}`) : t('common.readFailed'),
      );
    }
  }

  return (
    <>
      <ListRow icon={Upload} title={t('data.restore.title')} onPress={() => void pickBackup()} />
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
