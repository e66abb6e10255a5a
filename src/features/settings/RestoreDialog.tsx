import { useEffect, useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { type Backup, BackupError } from '../../storage/backup/backup';
import { parseBackupFile } from '../../storage/backup/parseBackupFile';
import { useStores } from '../../storage/stores';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { StatTiles } from '../../ui/StatTiles';
import { describeStorageError } from '../../ui/storageErrors';
import { TaskProgress } from '../../ui/TaskProgress';
import { showToast } from '../../ui/toast';
import { useLongTask } from '../../ui/useLongTask';

export type RestoreStep =
  | { readonly status: 'checking'; readonly bytes: Uint8Array }
  | { readonly status: 'refused'; readonly message: string }
  | { readonly status: 'accepted'; readonly backup: Backup };

function describeRefusal(error: unknown): string {
  const isRefused = error instanceof BackupError;
  return isRefused ? t(`data.restore.errors.${error.reason}`) : t('common.readFailed');
}

function listStatistics(backup: Backup) {
  return (['sessions', 'items', 'folders'] as const).map((name) => ({
    label: t(`data.restore.${name}`, { count: backup[name].length }),
    value: backup[name].length,
  }));
}

interface RestoreDialogProps {
  step: RestoreStep;
  /** Null closes the dialog. It must keep its identity between renders. */
  onStepChange: (step: RestoreStep | null) => void;
}

/** Every step renders the same `Dialog`, because iOS cannot open one while another is closing. */
export function RestoreDialog({ step, onStepChange }: RestoreDialogProps) {
  const { computeSha256 } = useServices();
  const { data } = useStores();
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const closeDialog = () => onStepChange(null);

  useEffect(() => {
    if (step.status !== 'checking') return;
    runTask(async (task) => {
      const backup = await parseBackupFile(step.bytes, computeSha256, task);
      onStepChange({ status: 'accepted', backup });
    }).catch((error: unknown) => {
      onStepChange({ status: 'refused', message: describeRefusal(error) });
    });
  }, [computeSha256, onStepChange, runTask, step]);

  function restoreBackup(backup: Backup): void {
    setErrorMessage(null);
    runTask(async (task) => {
      await data.restoreBackup(backup, task);
      showToast(t('data.restore.done'));
    }).then(closeDialog, (error: unknown) => setErrorMessage(describeStorageError(error)));
  }

  if (step.status === 'checking') {
    return (
      <Dialog title={t('data.restore.title')} onDismiss={closeDialog}>
        <TaskProgress label={t('data.restore.checking')} ratio={progressRatio ?? 0} />
      </Dialog>
    );
  }
  if (step.status === 'refused') {
    return (
      <Dialog
        title={t('data.restore.refused')}
        dismissLabel={t('data.restore.dismiss')}
        onDismiss={closeDialog}
      >
        <Notice isError message={step.message} />
      </Dialog>
    );
  }

  const isRestoring = progressRatio !== null;
  return (
    <Dialog
      title={t('data.restore.question')}
      message={t('data.restore.exportedAt', { date: new Date(step.backup.exportedAt) })}
      onDismiss={isRestoring ? cancelTask : closeDialog}
      action={{
        label: t('data.restore.confirm'),
        variant: 'danger',
        disabled: isRestoring,
        onPress: () => restoreBackup(step.backup),
      }}
    >
      <StatTiles statistics={listStatistics(step.backup)} />
      {isRestoring ? (
        <TaskProgress label={t('data.restore.progress')} ratio={progressRatio} />
      ) : (
        <AnnouncedText>{t('data.restore.warning')}</AnnouncedText>
      )}
      {errorMessage !== null && <Notice isError message={errorMessage} />}
    </Dialog>
  );
}
