// Values that the page, the service worker and the web build must agree on.

export const SERVICE_WORKER_FILE = 'sw.js';

/** The message that asks the service worker to cache every file of the recognition engine. */
export const CACHE_RECOGNITION_MESSAGE = 'cache-recognition-engine';

export function isRecognitionUrl(url: string): boolean {
  return url.includes('/generated/recognition/');
}
