import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import type {
  EncodingPreview,
  ImportFile,
  LegacyEncoding,
} from '../../../core/importing/decodeFile';
import { ImportError } from '../../../core/importing/ImportError';
import { MAX_IMPORT_BYTES } from '../../../core/importing/importLimits';
import { createFileError } from '../../../core/importing/refusals';
import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { TaskProgress } from '../../../ui/TaskProgress';
import { Text } from '../../../ui/Text';
import { useLongTask } from '../../../ui/useLongTask';
import type { AddItemForm } from '../AddItemForm';

const MAX_PREVIEW_LINE_LENGTH = 30;

/** A file that is not Unicode, whose encoding the learner chooses. */
interface UndecodedFile {
  readonly file: ImportFile;
  readonly previews: readonly EncodingPreview[];
}

function describeError(error: unknown): string {
  return error instanceof ImportError
    ? t(`addItem.importErrors.${error.reason}`)
    : t('common.readFailed');
}

export function FilePanel({ form }: { form: AddItemForm }) {
  const { files } = useServices();
  const { decodeFile, previewEncodings } = form.tools.importer;
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [undecoded, setUndecoded] = useState<UndecodedFile | null>(null);
  const showError = (error: unknown) => setErrorMessage(describeError(error));

  async function importFile(file: ImportFile, encoding?: LegacyEncoding): Promise<void> {
    try {
      await runTask((task) => form.importText(decodeFile(file, encoding), 'file', task));
    } catch (error) {
      showError(error);
      if (error instanceof ImportError && error.reason === 'notUnicode') {
        setUndecoded({ file, previews: previewEncodings(file.bytes) });
      }
    }
  }

  async function pickFile(): Promise<void> {
    const result = await files.pickFile(MAX_IMPORT_BYTES);
    if (result.status === 'cancelled') return;
    setErrorMessage(null);
    setUndecoded(null);
    if (result.status === 'tooLarge') showError(createFileError(result.name, 'tooLarge'));
    else await importFile(result);
  }

  if (progressRatio !== null) {
    return (
      <TaskProgress label={t('addItem.reading')} ratio={progressRatio} onCancel={cancelTask} />
    );
  }
  return (
    <>
      {!undecoded && <Text color="muted">{t('addItem.file.help')}</Text>}
      <Button
        icon={FileText}
        label={t('addItem.file.choose')}
        onPress={() => void pickFile().catch(showError)}
      />
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      {undecoded?.previews.map(({ encoding, lines }) => (
        <Card key={encoding}>
          <ListRow
            title={t(`addItem.file.encodings.${encoding}`)}
            isDescriptionChinese
            description={lines.map((line) => line.slice(0, MAX_PREVIEW_LINE_LENGTH)).join('\n')}
            onPress={() => void importFile(undecoded.file, encoding)}
          />
        </Card>
      ))}
    </>
  );
}
