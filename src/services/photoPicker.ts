import type { Crop, Size } from '../core/recognition/photoArea';

export type PhotoSource = 'camera' | 'library';

/** An encoded image, which `Image` can show and a `TextRecognizer` can read. */
export interface PhotoImage extends Size {
  /** A `data:` URI, so that no file is left behind. */
  readonly uri: string;
}

/** An upright, decoded image in memory. */
export interface Photo extends Size {
  /** Returns a new photo: `crop` of this one, turned clockwise. */
  transformPhoto(crop: Crop, quarterTurnCount: number): Promise<Photo>;
  encodeImage(): Promise<PhotoImage>;
  /** Frees the pixels. The photo cannot be used afterwards. */
  releasePixels(): void;
}

export type PhotoPickFailure = 'permissionDenied' | 'cameraUnavailable' | 'failed' | 'undecodable';

export type PhotoPickResult =
  | { readonly status: 'picked'; readonly photo: Photo }
  | { readonly status: 'cancelled' | PhotoPickFailure };

export interface PhotoPicker {
  /** The sources that this device offers. */
  readonly sources: readonly PhotoSource[];
  /** A picked photo has its full resolution, and the caller must release it. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
