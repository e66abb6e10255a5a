import type { ComponentType } from 'react';

import type { Photo } from './photoPicker';

export interface RecognitionOptions {
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress: (ratio: number) => void;
  readonly signal: AbortSignal;
}

/** Reads Traditional Chinese from a photo on the device. */
export interface TextRecognizer {
  /**
   * Returns the Chinese passages in reading order, with wrapped lines joined. Always settles: it
   * rejects on abort, on a damaged image, on an engine failure and on a timeout.
   */
  recognizeText(photo: Photo, options: RecognitionOptions): Promise<string[]>;
  /** If present, this invisible component must be mounted while `recognizeText` runs. */
  readonly Host?: ComponentType;
}
