import { useEffect, useState } from 'react';

import type { Photo, PhotoSource } from '../../../services/photoPicker';
import { useServices } from '../../../services/services';
import type { AddItemForm } from '../AddItemForm';

type PhotoFailure = 'noText' | 'permissionDenied' | 'cameraUnavailable';

/** Picks a photo, recognises its text and starts the review. Unmounting cancels it. */
export function usePhotoImport(form: AddItemForm) {
  const { photoPicker, textRecognizer } = useServices();
  // Recognition runs for as long as this is set.
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  useEffect(() => {
    if (!photo) return;
    const controller = new AbortController();
    const { signal } = controller;
    const { importer, dictionary } = form.tools;
    textRecognizer
      .recognizeText(photo, { signal, onProgress: setProgress })
      .then((passages) => importer.parseImport(passages.join('\n'), 'paste', dictionary))
      .then(({ rows, leftOutLines }) => {
        if (!signal.aborted) form.startReview(rows, 'photo', leftOutLines);
      })
      .catch(() => {
        // An empty result, a damaged file and an engine failure all get the same message.
        if (signal.aborted) return;
        setFailure('noText');
        setPhoto(null);
      });
    return () => controller.abort();
  }, [form, photo, textRecognizer]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setFailure(null);
    setProgress(0);
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') setPhoto(result.photo);
    else if (result.status === 'failed') setFailure('noText');
    else if (result.status !== 'cancelled') setFailure(result.status);
  }

  return { photo, progress, failure, pickPhoto, cancelRecognition: () => setPhoto(null) };
}
