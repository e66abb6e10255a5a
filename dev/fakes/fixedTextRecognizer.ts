import type { TextRecognizer } from '../../src/services/textRecognizer';

const FIXED_PASSAGES: readonly string[] = ['珍珠奶茶', '滷肉飯', '請問捷運站在哪裡？'];

/** Returns `FIXED_PASSAGES` for every photo. */
export const fixedTextRecognizer: TextRecognizer = {
  recognizeText(_photo, { onProgress, signal }) {
    if (signal.aborted) return Promise.reject(new Error('Text recognition was aborted'));
    onProgress(1);
    return Promise.resolve([...FIXED_PASSAGES]);
  },
};
