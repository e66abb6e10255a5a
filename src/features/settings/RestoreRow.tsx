import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { type Backup, BackupError, MAX_BACKUP_BYTES } from '../../storage/backup/backup';
import { parseBackupFile } from '../../storage/backup/parseBackupFile';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { TaskProgress } from '../../ui/TaskProgress';
import { useLongTask } from '../../ui/useLongTask';
import { RestoreDialog } from './RestoreDialog';

function describeRefusal(error: unknown): string {
  const isRefused = error instanceof BackupError;
  return isRefused ? t(`data.restore.errors.${error.reason}`) : t('common.readFailed');
}

export function RestoreRow() {
  const { files } = useServices();
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function pickBackup(): Promise<void> {
    try {
      const result = await files.pickFile(MAX_BACKUP_BYTES);
      if (result.status === 'tooLarge') setRefusal(t('data.restore.errors.tooLarge'));
      if (result.status !== 'picked') return;
      await runTask(async (task) => setBackup(await parseBackupFile(result.bytes, task)));
    } catch (error) {
      setRefusal(describeRefusal(error));
    }
  }

  return (
    <>
      {progressRatio === null ? (
        <ListRow icon={Upload} title={t('data.restore.title')} onPress={() => void pickBackup()} />
      ) : (
        <TaskProgress
          label={t('data.restore.checking')}
          ratio={progressRatio}
          onCancel={cancelTask}
        />
      )}
      {refusal !== null && (
        <Dialog
          title={t('data.restore.refused')}
          dismissLabel={t('data.restore.dismiss')}
          onDismiss={() => setRefusal(null)}
        >
          <Notice isError message={refusal} />
        </Dialog>
      )}
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
