import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { ImportError, MAX_IMPORT_BYTES } from '../../../core/importing/importLimits';
import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { AddItemForm } from '../AddItemForm';

interface FileFailure {
  readonly message: string;
  /** The file's content, if it can be opened as Big5 instead. */
  readonly undecodedBytes?: Uint8Array;
}

export function FilePanel({ form }: { form: AddItemForm }) {
  const { files } = useServices();
  const [failure, setFailure] = useState<FileFailure | null>(null);
  const undecodedBytes = failure?.undecodedBytes;

  function importBytes(bytes: Uint8Array, encoding?: 'big5'): void {
    const { decodeFile, parseImport } = form.tools.importer;
    try {
      form.startReview(parseImport(decodeFile(bytes, encoding), 'file'), 'file');
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      const message = t(`addItem.importErrors.${error.reason}`);
      if (error.reason !== 'notUnicode') setFailure({ message });
      else if (encoding) setFailure({ message: t('addItem.file.notBig5') });
      else setFailure({ message, undecodedBytes: bytes });
    }
  }

  async function importFile(): Promise<void> {
    const result = await files.pickFile(MAX_IMPORT_BYTES);
    if (result.status === 'picked') importBytes(result.bytes);
    if (result.status === 'tooLarge') setFailure({ message: t('addItem.importErrors.tooLarge') });
  }

  return (
    <>
      <Text color="muted">{t('addItem.file.help')}</Text>
      <Button
        icon={FileText}
        label={t('addItem.file.choose')}
        onPress={() =>
          void importFile().catch(() => setFailure({ message: t('common.readFailed') }))
        }
      />
      {failure && (
        <Notice isError message={failure.message}>
          {undecodedBytes && (
            <Button
              label={t('addItem.file.openAsBig5')}
              onPress={() => importBytes(undecodedBytes, 'big5')}
            />
          )}
        </Notice>
      )}
    </>
  );
}
