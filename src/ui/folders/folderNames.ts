import {
  type Folder,
  MAX_FOLDER_NAME_LENGTH,
  UNSORTED_FOLDER_ID,
  validateFolderName,
} from '../../core/words/folder';
import { t } from '../../i18n/i18n';

/** `folder` is undefined for Unsorted, which has no record. */
export function formatFolderName(folder: Folder | undefined): string {
  return folder?.name ?? t('folders.unsorted');
}

export function prependUnsorted(folders: readonly Folder[]): Pick<Folder, 'id' | 'name'>[] {
  return [{ id: UNSORTED_FOLDER_ID, name: t('folders.unsorted') }, ...folders];
}

/** Returns the message for the learner, or null if `name` can be used. */
export function getFolderNameError(name: string, otherFolders: readonly Folder[]): string | null {
  const usedNames = prependUnsorted(otherFolders).map((folder) => folder.name);
  const error = validateFolderName(name, usedNames);
  return error && t(`folders.nameErrors.${error}`, { maxLength: MAX_FOLDER_NAME_LENGTH });
}
