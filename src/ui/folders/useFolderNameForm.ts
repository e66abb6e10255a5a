import { useState } from 'react';

import type { Folder } from '../../core/words/folder';
import { useSaveAction } from '../useSaveAction';
import { getFolderNameError } from './folderNames';

/** Returns the props of a folder name's `TextField`, and a function that validates and saves it. */
export function useFolderNameForm(
  initialName: string,
  otherFolders: readonly Folder[],
  saveName: (name: string) => Promise<void>,
) {
  const [name, setName] = useState(initialName);
  const [nameError, setNameError] = useState<string | null>(null);
  const { saveError, runSave } = useSaveAction();

  function changeName(newName: string): void {
    setName(newName);
    setNameError(null);
  }

  function submitName(): void {
    const error = getFolderNameError(name.trim(), otherFolders);
    setNameError(error);
    if (!error) runSave(() => saveName(name.trim()));
  }

  const fieldProps = {
    value: name,
    error: nameError ?? saveError,
    onChangeText: changeName,
    onSubmitEditing: submitName,
    returnKeyType: 'done',
  } as const;
  return { fieldProps, submitName };
}
