import type { ItemContent } from '../../core/words/customItem';
import type { Files } from '../../services/files';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

export async function exportFolder(
  files: Files,
  folderName: string,
  items: readonly ItemContent[],
): Promise<void> {
  const { exportCsv } = await import('../../core/importing/importer');
  await files.exportFile({
    name: `${folderName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.csv`,
    mimeType: 'text/csv',
    text: exportCsv(items),
  });
}
