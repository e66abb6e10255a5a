'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import type { RecognitionInput, RecognitionListener } from './engine/messages';
import { startWorker } from './startWorker';

export interface RecognitionPageProps {
  /** A function, because Expo sends every data prop to the web view again on each render. */
  readonly getInput: () => Promise<RecognitionInput>;
  readonly onEvent: RecognitionListener;
  readonly dom?: DOMProps;
}

/** Runs in a web view on phones, and recognises one photo when it mounts. */
export default function RecognitionPage({ getInput, onEvent }: RecognitionPageProps) {
  // Expo replaces the function props on each update, which must not restart the work.
  const recognizePhoto = useEffectEvent(async (signal: AbortSignal) => {
    try {
      await startWorker(await getInput(), onEvent, signal);
    } catch (error) {
      if (!signal.aborted) onEvent({ type: 'error', message: String(error) });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void recognizePhoto(controller.signal);
    return () => controller.abort();
  }, []);

  return null;
}
