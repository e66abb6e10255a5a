import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { MAX_PHOTO_SIZE } from '../../core/recognition/photoSize';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../services/photoPicker';
import { deletePickerFiles } from './deletePickerFiles';

/** Reducing the photo natively keeps its full-size pixels out of JavaScript and the web view. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE,
  maxHeight: MAX_PHOTO_SIZE,
  quality: 0.9,
  includeBase64: true,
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

function convertResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return { status: STATUS_BY_ERROR_CODE[errorCode] };
  const { base64, type = 'image/jpeg' } = assets?.[0] ?? {};
  if (!base64) return { status: 'failed' };
  return { status: 'picked', photo: { uri: `data:${type};base64,${base64}` } };
}

export const photoPicker: PhotoPicker = {
  sources: ['camera', 'library'],
  async pickPhoto(source) {
    try {
      const response = await launchPicker(source);
      deletePickerFiles(response);
      return convertResponse(response);
    } catch (error) {
      console.warn(`The photo picker failed for source "${source}":`, error);
      return { status: 'failed' };
    }
  },
};
