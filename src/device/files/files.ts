import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, TextFile } from '../../services/files';

const IOS_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
} as const;

/** Resolves to null if the learner closes the picker. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveFile({ name, mimeType, text }: TextFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  // If the name is taken, Android numbers the new file and keeps the existing one.
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file would look like a saved one.
    file.delete();
    throw error;
  }
  return 'saved';
}

export const files: Files = {
  async pickFile(maxBytes) {
    // Android would copy a file of any size on the main thread, so it reads the original.
    const isCopy = Platform.OS === 'ios';
    // There is no type filter, because Android providers report CSV under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: isCopy })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const file = new File(asset.uri);
    try {
      if (file.size > maxBytes) return { status: 'tooLarge', name: asset.name };
      return { status: 'picked', name: asset.name, bytes: await file.bytes() };
    } finally {
      if (isCopy) file.delete();
    }
  },

  async exportFile({ name, mimeType, text }) {
    // The receiving app can read the file after the sheet closes, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },

  // Android's share sheet lists only apps, and has no equivalent of "Save to Files".
  saveFile: Platform.OS === 'android' ? saveFile : undefined,
};
