import type { ComponentType } from 'react';

import type { RecognizedLine, WritingDirection } from '../core/recognition/text/textLine';
import type { PhotoImage } from './photoPicker';

export interface RecognitionOptions {
  /** If absent, the recogniser chooses. */
  readonly direction?: WritingDirection;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress: (ratio: number) => void;
  readonly signal: AbortSignal;
}

/** Reads Traditional Chinese from a photo on the device. */
export interface TextRecognizer {
  /**
   * Returns the lines of `image` as they were read, in any order. Always settles: it rejects on
   * abort, on an engine failure and on a timeout.
   */
  recognizeText(image: PhotoImage, options: RecognitionOptions): Promise<RecognizedLine[]>;
  /** If present, this invisible component must be mounted while `recognizeText` runs. */
  readonly Host?: ComponentType;
}
