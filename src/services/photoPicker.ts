export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** A URI that `Image` can show and a `TextRecognizer` can read. No file is left behind it. */
  readonly uri: string;
}

export type PhotoPickResult =
  | { readonly status: 'picked'; readonly photo: Photo }
  | { readonly status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed' };

export interface PhotoPicker {
  /** The sources that this device offers. */
  readonly sources: readonly PhotoSource[];
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
