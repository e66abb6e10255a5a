import Download from 'lucide-react-native/icons/download';

import { formatLocalDate } from '../../core/records/localDate';
import type { LongTask } from '../../core/scheduling/LongTask';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { BackupError } from '../../storage/backup/backup';
import { useStores } from '../../storage/stores';
import { ListRow } from '../../ui/ListRow';
import { TaskProgress } from '../../ui/TaskProgress';
import { showToast } from '../../ui/toast';
import { showExportError, useFileExport } from '../../ui/useFileExport';
import { useLongTask } from '../../ui/useLongTask';

function showBackupError(error: unknown): void {
  if (error instanceof BackupError) showToast(t('data.backup.tooLarge'));
  else showExportError(error);
}

export function BackupRow() {
  const { computeSha256 } = useServices();
  const { data } = useStores();
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const { exportFile, exportDialog } = useFileExport();

  async function exportBackup(task: LongTask): Promise<void> {
    exportFile({
      name: `zhuyin-backup-${formatLocalDate(new Date())}.json`,
      mimeType: 'application/json',
      text: await data.createBackupText(computeSha256, task),
    });
  }

  return (
    <>
      {progressRatio === null ? (
        <ListRow
          icon={Download}
          title={t('data.backup.title')}
          description={t('data.backup.description')}
          onPress={() => void runTask(exportBackup).catch(showBackupError)}
        />
      ) : (
        <TaskProgress
          label={t('data.backup.progress')}
          ratio={progressRatio}
          onCancel={cancelTask}
        />
      )}
      {exportDialog}
    </>
  );
}
