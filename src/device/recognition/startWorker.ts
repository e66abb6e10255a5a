import { Asset } from 'expo-asset';

import modelAsset from '../../../generated/recognition/model/model.bin';
import workerAsset from '../../../generated/recognition/worker/worker.bin';
import type {
  RecognitionEvent,
  RecognitionInput,
  RecognitionListener,
  RecognitionRequest,
} from './engine/messages';

/** Uses XMLHttpRequest because Android's web view refuses `fetch` for `file://` URLs. */
function loadAsset(
  asset: number,
  onProgress: () => void,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  const { uri } = Asset.fromModule(asset);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.addEventListener('progress', onProgress);
    request.addEventListener('loadend', () => {
      // A `file://` response has status 0.
      if (request.response instanceof ArrayBuffer && request.status < 400)
        resolve(request.response);
      else reject(new Error(`Request for "${uri}" failed with status ${request.status}`));
    });
    signal.addEventListener('abort', () => request.abort());
    request.send();
  });
}

/**
 * Recognises one photo in a new worker, from a browser tab or a web view. Aborting `signal`
 * terminates the worker.
 */
export async function startWorker(
  input: RecognitionInput,
  onEvent: RecognitionListener,
  signal: AbortSignal,
): Promise<void> {
  // A signal that is already aborted fires no event, so nothing would stop the requests.
  if (signal.aborted) return;
  // Each event restarts the timeout, so that a slow first download can complete.
  const reportActivity = () => onEvent({ type: 'progress', ratio: 0 });
  const [script, model] = await Promise.all([
    loadAsset(workerAsset, reportActivity, signal),
    loadAsset(modelAsset, reportActivity, signal),
  ]);
  if (signal.aborted) return;

  const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  const worker = new Worker(scriptUrl);
  signal.addEventListener('abort', () => {
    worker.terminate();
    URL.revokeObjectURL(scriptUrl);
  });
  worker.addEventListener('message', ({ data }: MessageEvent<RecognitionEvent>) => onEvent(data));
  worker.addEventListener('error', ({ message }) => onEvent({ type: 'error', message }));
  const request: RecognitionRequest = { ...input, model };
  worker.postMessage(request, [model]);
}
