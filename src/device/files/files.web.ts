import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../../services/files';

/** Safari reads the object URL some time after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const files: Files = {
  async pickFile(maxBytes) {
    // With `base64` on, the picker would read the whole file before its size is checked.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge', name: file.name };
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  exportFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },
};
