import type { RecognizedLine } from '../../core/recognition/text/textLine';
import type { RecognitionOptions } from '../../services/textRecognizer';
import type { RecognitionEvent, RecognitionListener } from './engine/messages';

/** Starts a recognition that reports to `onEvent` and releases its resources when `signal` aborts. */
type RecognitionStarter = (
  onEvent: RecognitionListener,
  signal: AbortSignal,
) => Promise<void> | void;

/** Measured from the last event, so that a dense page on a slow phone still completes. */
export const INACTIVITY_TIMEOUT_MS = 30_000;
/** Inactivity is counted in ticks, so that the time for which the app is suspended is excluded. */
const TICK_INTERVAL_MS = 1000;

/** Converts a recognition's events into a promise that always settles, and then stops the work. */
export async function superviseRecognition(
  startRecognition: RecognitionStarter,
  { onProgress, signal }: RecognitionOptions,
): Promise<RecognizedLine[]> {
  const workController = new AbortController();
  let timer: ReturnType<typeof setInterval> | undefined;

  const result = new Promise<RecognizedLine[]>((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(new Error('Text recognition was aborted'));
    }

    function restartTimer(): void {
      let inactiveMs = 0;
      clearInterval(timer);
      timer = setInterval(() => {
        inactiveMs += TICK_INTERVAL_MS;
        if (inactiveMs < INACTIVITY_TIMEOUT_MS) return;
        reject(new Error(`Text recognition timed out: no event for ${INACTIVITY_TIMEOUT_MS} ms`));
      }, TICK_INTERVAL_MS);
    }

    function handleEvent(event: RecognitionEvent): void {
      if (workController.signal.aborted) return;
      switch (event.type) {
        case 'progress':
          restartTimer();
          return onProgress(event.ratio);
        case 'result':
          return resolve(event.lines);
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
    clearInterval(timer);
    workController.abort();
  }
}
