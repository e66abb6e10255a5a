import { useState } from 'react';

import type { LongTask } from '../../core/scheduling/LongTask';
import { t } from '../../i18n/i18n';
import type { Backup } from '../../storage/backup/backup';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { StatTiles } from '../../ui/StatTiles';
import { describeStorageError } from '../../ui/storageErrors';
import { TaskProgress } from '../../ui/TaskProgress';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useLongTask } from '../../ui/useLongTask';

export function RestoreDialog({ backup, onClose }: { backup: Backup; onClose: () => void }) {
  const { data } = useStores();
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRestoring = progressRatio !== null;
  const statistics = (['sessions', 'items', 'folders'] as const).map((name) => ({
    label: t(`data.restore.${name}`, { count: backup[name].length }),
    value: backup[name].length,
  }));

  async function restoreBackup(task: LongTask): Promise<void> {
    await data.restoreBackup(backup, task);
    showToast(t('data.restore.done'));
  }

  function startRestore(): void {
    setErrorMessage(null);
    runTask(restoreBackup).then(onClose, (error: unknown) =>
      setErrorMessage(describeStorageError(error)),
    );
  }

  return (
    <Dialog
      title={t('data.restore.question')}
      message={t('data.restore.exportedAt', { date: new Date(backup.exportedAt) })}
      onDismiss={isRestoring ? cancelTask : onClose}
      action={{
        label: t('data.restore.confirm'),
        variant: 'danger',
        disabled: isRestoring,
        onPress: startRestore,
      }}
    >
      <StatTiles statistics={statistics} />
      {isRestoring ? (
        <TaskProgress label={t('data.restore.progress')} ratio={progressRatio} />
      ) : (
        <Text>{t('data.restore.warning')}</Text>
      )}
      {errorMessage !== null && <Notice isError message={errorMessage} />}
    </Dialog>
  );
}
