import type { Folder } from '../../core/words/folder';
import { t } from '../../i18n/i18n';
import { Chip } from '../Chip';
import { Dialog } from '../Dialog';
import { Row } from '../layout';
import { TextField } from '../TextField';
import { prependUnsorted } from './folderNames';
import { useFolderNameForm } from './useFolderNameForm';

export interface FolderSource {
  readonly folders: readonly Folder[];
  /** Resolves to the id of the new folder. */
  createFolder(name: string): Promise<string>;
}

interface FolderChoiceDialogProps {
  title: string;
  source: FolderSource;
  selectedFolderId?: string;
  onSelect: (folderId: string) => void;
  onDismiss: () => void;
}

/** Picks an existing folder, or creates one. */
export function FolderChoiceDialog({
  title,
  source,
  selectedFolderId,
  onSelect,
  onDismiss,
}: FolderChoiceDialogProps) {
  const { fieldProps, submitName } = useFolderNameForm('', source.folders, async (name) =>
    onSelect(await source.createFolder(name)),
  );
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      action={{ label: t('folders.create'), onPress: submitName, disabled: !fieldProps.value }}
    >
      <Row wrap role="radiogroup" aria-label={title}>
        {prependUnsorted(source.folders).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === selectedFolderId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Row>
      <TextField label={t('folders.orNewFolder')} {...fieldProps} />
    </Dialog>
  );
}
