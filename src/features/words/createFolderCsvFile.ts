import type { ItemContent } from '../../core/words/customItem';
import type { TextFile } from '../../services/files';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

export async function createFolderCsvFile(
  folderName: string,
  items: readonly ItemContent[],
): Promise<TextFile> {
  const { exportCsv } = await import('../../core/importing/importer');
  return {
    name: `${folderName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.csv`,
    mimeType: 'text/csv',
    text: exportCsv(items),
  };
}
