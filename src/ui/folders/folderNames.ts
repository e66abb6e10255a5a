import { type Folder, MAX_FOLDER_NAME_LENGTH, validateFolderName } from '../../core/words/folder';
import { t } from '../../i18n/i18n';

/** `folder` is undefined for Unsorted, which has no record. */
export function formatFolderName(folder: Folder | undefined): string {
  return folder?.name ?? t('folders.unsorted');
}

/** Returns the message for the learner, or null if `name` can be used. */
export function getFolderNameError(name: string, otherFolders: readonly Folder[]): string | null {
  const error = validateFolderName(name, [undefined, ...otherFolders].map(formatFolderName));
  return error && t(`folders.nameErrors.${error}`, { maxLength: MAX_FOLDER_NAME_LENGTH });
}
