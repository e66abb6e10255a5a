// The worker's entry point. tools/recognition bundles it into generated/recognition/worker/.

import { recognizeLines } from '../../../core/recognition/recognizeLines';
import type { RecognizedLine } from '../../../core/recognition/text/textLine';
import { decodePhoto } from './decodePhoto';
import { loadClassifier } from './loadClassifier';
import type { RecognitionEvent, RecognitionRequest } from './messages';

/** The progress after decoding the photo and loading the model. */
const STARTUP_PROGRESS = 0.1;
/** On phones, each event crosses the web view's bridge and renders the screen. */
const MIN_PROGRESS_INTERVAL_MS = 100;

let lastProgressTime = -Infinity;

function postEvent(event: RecognitionEvent): void {
  self.postMessage(event);
}

function postProgress(recognitionRatio: number): void {
  if (performance.now() - lastProgressTime < MIN_PROGRESS_INTERVAL_MS) return;
  lastProgressTime = performance.now();
  postEvent({
    type: 'progress',
    ratio: STARTUP_PROGRESS + (1 - STARTUP_PROGRESS) * recognitionRatio,
  });
}

async function recognizePhoto({
  photoUri,
  direction,
  model,
}: RecognitionRequest): Promise<RecognizedLine[]> {
  const [photo, classifier] = await Promise.all([decodePhoto(photoUri), loadClassifier(model)]);
  postProgress(0);
  return recognizeLines(photo, classifier, { direction, onProgress: postProgress });
}

self.addEventListener('message', ({ data }: MessageEvent<RecognitionRequest>) => {
  recognizePhoto(data).then(
    (lines) => postEvent({ type: 'result', lines }),
    (error: unknown) => postEvent({ type: 'error', message: String(error) }),
  );
});
