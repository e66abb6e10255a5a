import { countCodePoints } from './customItem';

export const MAX_FOLDER_NAME_LENGTH = 40;

/** The default folder always exists and has no stored record. */
export const UNSORTED_FOLDER_ID = '00000000-0000-0000-0000-000000000000';

export interface Folder {
  readonly id: string;
  readonly name: string;
  /** An ISO 8601 instant. */
  readonly createdAt: string;
}

type FolderNameError = 'empty' | 'tooLong' | 'duplicate';

/** `name` must already be trimmed. Names that differ only in case are duplicates. */
export function validateFolderName(
  name: string,
  otherNames: readonly string[],
): FolderNameError | null {
  if (name === '') return 'empty';
  if (countCodePoints(name) > MAX_FOLDER_NAME_LENGTH) return 'tooLong';
  const isDuplicate = otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'duplicate' : null;
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not in `otherNames`. */
export function createUniqueFolderName(name: string, otherNames: readonly string[]): string {
  let candidate = name;
  for (let number = 2; validateFolderName(candidate, otherNames) === 'duplicate'; number++) {
    const suffix = ` (${number})`;
    const prefixLength = MAX_FOLDER_NAME_LENGTH - suffix.length;
    candidate = Array.from(name).slice(0, prefixLength).join('') + suffix;
  }
  return candidate;
}
