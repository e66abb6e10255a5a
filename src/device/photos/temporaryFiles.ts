import { type Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ImagePickerResponse } from 'react-native-image-picker';

const ANDROID_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function listPickerFiles({ assets = [] }: ImagePickerResponse): (File | Directory)[] {
  // On Android the picker also caches a full-size copy, which its response does not name.
  if (Platform.OS === 'android') {
    return Paths.cache.list().filter(({ name }) => name.startsWith(ANDROID_FILE_PREFIX));
  }
  return assets.flatMap(({ uri }) => (uri ? new File(uri) : []));
}

/** Deletes the picker's temporary copies of a photo. A failure is logged, not thrown. */
export function deletePickerFiles(response: ImagePickerResponse): void {
  try {
    for (const file of listPickerFiles(response)) file.delete();
  } catch (error) {
    console.warn("Failed to delete the photo picker's temporary files:", error);
  }
}

/** A failure is logged, not thrown. */
export function deleteTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(`Failed to delete the temporary file "${uri}":`, error);
  }
}
