import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';

import { t } from '../i18n/i18n';
import type { TextFile } from '../services/files';
import { useServices } from '../services/services';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { showToast } from './toast';

interface FileExport {
  readonly exportFile: (file: TextFile) => void;
  /** The caller renders this. */
  readonly exportDialog: ReactNode;
}

export function showExportError(error: unknown): void {
  console.warn('The file could not be exported:', error);
  showToast(t('common.exportFailed'));
}

/** Hands a file to the learner. Where sharing and saving are separate, it asks which to do. */
export function useFileExport(): FileExport {
  const { files } = useServices();
  const [pendingFile, setPendingFile] = useState<TextFile | null>(null);
  const closeDialog = () => setPendingFile(null);

  function shareFile(file: TextFile): void {
    closeDialog();
    files.exportFile(file).catch(showExportError);
  }

  function saveFile(file: TextFile): void {
    closeDialog();
    files.saveFile?.(file).then((result) => {
      if (result === 'saved') showToast(t('data.export.saved', { name: file.name }));
      else setPendingFile(file);
    }, showExportError);
  }

  const exportDialog = pendingFile && (
    <Dialog title={t('data.export.title')} message={pendingFile.name} onDismiss={closeDialog}>
      <Button
        icon={FolderDown}
        label={t('data.export.save')}
        onPress={() => saveFile(pendingFile)}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('data.export.share')}
        onPress={() => shareFile(pendingFile)}
      />
    </Dialog>
  );

  return { exportFile: files.saveFile ? setPendingFile : shareFile, exportDialog };
}
