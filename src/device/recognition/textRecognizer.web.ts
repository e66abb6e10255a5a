import type { TextRecognizer } from '../../services/textRecognizer';
import { superviseRecognition } from './superviseRecognition';

export function createTextRecognizer(): TextRecognizer {
  return {
    recognizeText: (image, options) =>
      superviseRecognition(async (onEvent, signal) => {
        const { startWorker } = await import('./startWorker');
        await startWorker({ photoUri: image.uri, direction: options.direction }, onEvent, signal);
      }, options),
  };
}
