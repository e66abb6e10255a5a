// The worker's entry point. tools/recognition bundles it into generated/recognition/worker.bin.

import { recognizeLines } from '../../../core/recognition/recognizeLines';
import { joinWrappedLines } from '../../../core/recognition/text/joinWrappedLines';
import { decodePhoto } from './decodePhoto';
import type { RecognitionEvent, RecognitionRequest } from './messages';
import { createTesseractLineReader } from './tesseractLineReader';

/** The progress after decoding the photo and starting the engine. */
const STARTUP_PROGRESS = 0.2;

function postEvent(event: RecognitionEvent): void {
  self.postMessage(event);
}

function postProgress(recognitionRatio: number): void {
  postEvent({
    type: 'progress',
    ratio: STARTUP_PROGRESS + (1 - STARTUP_PROGRESS) * recognitionRatio,
  });
}

async function recognizePassages(request: RecognitionRequest): Promise<string[]> {
  // In sequence, so that the full-size bitmap is released before the engine allocates its memory.
  const photo = await decodePhoto(request.photoUri);
  const readLine = await createTesseractLineReader(request);
  postProgress(0);
  return joinWrappedLines(recognizeLines(photo, readLine, postProgress));
}

self.addEventListener('message', ({ data }: MessageEvent<RecognitionRequest>) => {
  recognizePassages(data).then(
    (passages) => postEvent({ type: 'result', passages }),
    (error: unknown) => postEvent({ type: 'error', message: String(error) }),
  );
});
