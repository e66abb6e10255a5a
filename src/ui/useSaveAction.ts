import { useState } from 'react';

import { describeStorageError } from './storageErrors';

interface SaveAction {
  /** True while a save runs. Controls use it to prevent a second submission. */
  readonly isSaving: boolean;
  /** The message for the learner if the last save failed. */
  readonly saveError: string | null;
  readonly runSave: (save: () => Promise<void>) => void;
}

/** The state of a form's write to the store. After a failure, the form stays on screen. */
export function useSaveAction(): SaveAction {
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  function runSave(save: () => Promise<void>): void {
    if (isSaving) return;
    setIsSaving(true);
    setSaveError(null);
    save()
      .catch((error: unknown) => setSaveError(describeStorageError(error)))
      .finally(() => setIsSaving(false));
  }

  return { isSaving, saveError, runSave };
}
