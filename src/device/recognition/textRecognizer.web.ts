import type { TextRecognizer } from '../../services/textRecognizer';
import { superviseRecognition } from './superviseRecognition';

export function createTextRecognizer(): TextRecognizer {
  return {
    recognizeText: (photo, options) =>
      superviseRecognition(async (onEvent, signal) => {
        const { startWorker } = await import('./startWorker');
        await startWorker(photo.uri, onEvent, signal);
      }, options),
  };
}
