import { requireOptionalNativeModule } from 'expo';

import type { RecognizedLine } from '../../core/recognition/text/textLine';
import { containsHan } from '../../core/zhuyin/han';
import type { PhotoImage } from '../../services/photoPicker';
import type { TextRecognizer } from '../../services/textRecognizer';
import { convertObservation, needsSecondReading, type VisionObservation } from './visionLines';
import { createWebViewRecognizer } from './webViewRecognizer';

/** modules/vision-text, which only iOS has. */
interface VisionTextModule {
  recognizeText(base64Image: string): Promise<VisionObservation[]>;
}

/** Returns the lines with Chinese, or none if Vision is absent or fails. */
async function recognizeWithVision(image: PhotoImage): Promise<RecognizedLine[]> {
  const vision = requireOptionalNativeModule<VisionTextModule>('VisionText');
  if (!vision) return [];
  try {
    const observations = await vision.recognizeText(image.uri.slice(image.uri.indexOf(',') + 1));
    return observations
      .filter(({ text }) => containsHan(text))
      .map((observation) => convertObservation(observation, image));
  } catch (error) {
    console.warn('The Vision text request failed:', error);
    return [];
  }
}

/** Asks Apple's Vision first. The app's own engine reads vertical text and what Vision misses. */
export function createTextRecognizer(): TextRecognizer {
  const webViewRecognizer = createWebViewRecognizer();
  return {
    Host: webViewRecognizer.Host,
    async recognizeText(image, options) {
      const visionLines = options.direction === 'vertical' ? [] : await recognizeWithVision(image);
      if (!needsSecondReading(visionLines)) return visionLines;
      const lines = await webViewRecognizer
        .recognizeText(image, options)
        .catch((error: unknown) => {
          if (options.signal.aborted || visionLines.length === 0) throw error;
          return [];
        });
      return lines.length > 0 ? lines : visionLines;
    },
  };
}
