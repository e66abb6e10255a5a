import type { Size } from '../../src/core/recognition/photoArea';
import type { RecognizedLine } from '../../src/core/recognition/text/textLine';
import type { TextRecognizer } from '../../src/services/textRecognizer';

const FIXED_TEXTS: readonly string[] = ['珍珠奶茶', '滷肉飯', '請問捷運站在哪裡？'];

/** Lays `texts` out as rows from the top left of an image of `size`. */
export function layOutLines(texts: readonly string[], size: Size): RecognizedLine[] {
  const characterSize = Math.min(size.width, size.height) / 12;
  return texts.map((text, index) => {
    const left = characterSize;
    const right = left + text.length * characterSize;
    const top = (1 + 2 * index) * characterSize;
    const bottom = top + characterSize;
    return {
      text,
      direction: 'horizontal',
      outline: [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ],
      isDoubtful: false,
    };
  });
}

/** Returns `FIXED_TEXTS` for every photo. */
export const fixedTextRecognizer: TextRecognizer = {
  recognizeText(image, { onProgress, signal }) {
    if (signal.aborted) return Promise.reject(new Error('Text recognition was aborted'));
    onProgress(1);
    return Promise.resolve(layOutLines(FIXED_TEXTS, image));
  },
};
