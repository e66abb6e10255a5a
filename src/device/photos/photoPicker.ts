import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../services/photoPicker';
import { openPhoto } from './openPhoto';
import { deletePickerFiles } from './temporaryFiles';

/** Sets no maximum size, because a box is cut from the full-resolution photo. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'failed',
} as const;

/**
 * Only the iOS camera needs a permission: the other sources run in a system app. The picker does
 * not report that it is denied, so it is requested first.
 */
async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'library') return launchImageLibrary(PICKER_OPTIONS);
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
    if (status !== RESULTS.GRANTED) return { errorCode: 'permission' };
  }
  return launchCamera(PICKER_OPTIONS);
}

async function openPickedPhoto(response: ImagePickerResponse): Promise<PhotoPickResult> {
  const { didCancel, errorCode, assets } = response;
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return { status: STATUS_BY_ERROR_CODE[errorCode] };
  const { uri, type } = assets?.[0] ?? {};
  if (!uri) return { status: 'failed' };
  return openPhoto(uri, type).then(
    (photo) => ({ status: 'picked', photo }),
    () => ({ status: 'undecodable' }),
  );
}

export const photoPicker: PhotoPicker = {
  sources: ['camera', 'library'],
  async pickPhoto(source) {
    try {
      const response = await launchPicker(source);
      return await openPickedPhoto(response).finally(() => deletePickerFiles(response));
    } catch (error) {
      console.warn(`The photo picker failed for source "${source}":`, error);
      return { status: 'failed' };
    }
  },
};
