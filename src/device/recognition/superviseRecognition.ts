import type { RecognitionOptions } from '../../services/textRecognizer';
import type { RecognitionEvent, RecognitionListener } from './engine/messages';

/** Starts a recognition that reports to `onEvent` and releases its resources when `signal` aborts. */
type RecognitionStarter = (
  onEvent: RecognitionListener,
  signal: AbortSignal,
) => Promise<void> | void;

/** Measured from the last event, so that a dense page on a slow phone still completes. */
export const INACTIVITY_TIMEOUT_MS = 30_000;

/** Converts a recognition's events into a promise that always settles, and then stops the work. */
export async function superviseRecognition(
  startRecognition: RecognitionStarter,
  { onProgress, signal }: RecognitionOptions,
): Promise<string[]> {
  const workController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const result = new Promise<string[]>((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(new Error('Text recognition was aborted'));
    }

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new Error(`Text recognition timed out: no event for ${INACTIVITY_TIMEOUT_MS} ms`));
      }, INACTIVITY_TIMEOUT_MS);
    }

    function handleEvent(event: RecognitionEvent): void {
      if (workController.signal.aborted) return;
      switch (event.type) {
        case 'progress':
          restartTimer();
          return onProgress(event.ratio);
        case 'result':
          return resolve(event.passages);
        case 'error':
          return reject(new Error(`Text recognition failed: ${event.message}`));
      }
    }

    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted, { once: true });
    restartTimer();
    Promise.resolve(startRecognition(handleEvent, workController.signal)).catch(reject);
  });

  try {
    return await result;
  } finally {
    clearTimeout(timer);
    workController.abort();
  }
}
