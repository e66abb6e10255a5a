import type { PhotoPicker, PhotoSource } from '../../services/photoPicker';
import { openBrowserPhoto } from './openBrowserPhoto';

/** Resolves with undefined if the user cancels. */
function chooseImageFile(source: PhotoSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari on iOS fires no `change` event on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose(): void {
      input.remove();
      resolve(input.files?.[0]);
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

/** Uses a file input, because react-native-image-picker's browser camera loads a CDN stylesheet. */
export const photoPicker: PhotoPicker = {
  // Only mobile browsers implement `capture`.
  sources: 'capture' in HTMLInputElement.prototype ? ['camera', 'library'] : ['library'],
  async pickPhoto(source) {
    const file = await chooseImageFile(source);
    if (!file) return { status: 'cancelled' };
    return openBrowserPhoto(file).then(
      (photo) => ({ status: 'picked', photo }),
      () => ({ status: 'undecodable' }),
    );
  },
};
