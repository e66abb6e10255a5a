import {
  CACHE_RECOGNITION_MESSAGE,
  isRecognitionUrl,
  SERVICE_WORKER_FILE,
} from './serviceWorkerContract';
import { waitForIdlePage } from './waitForIdlePage';

/**
 * Tells the service worker when the page has loaded a file of the recognition engine. During the
 * first visit, the worker does not see requests until its installation ends.
 */
function reportRecognitionUse(registration: ServiceWorkerRegistration): void {
  new PerformanceObserver((resources, observer) => {
    if (!resources.getEntries().some((resource) => isRecognitionUrl(resource.name))) return;
    observer.disconnect();
    const worker = registration.active ?? registration.waiting ?? registration.installing;
    worker?.postMessage(CACHE_RECOGNITION_MESSAGE);
  }).observe({ type: 'resource', buffered: true });
}

/** Makes the web app available offline. If registration fails, the app still works online. */
export async function registerServiceWorker(): Promise<void> {
  // Browsers omit the API on plain HTTP, except on localhost.
  if (!('serviceWorker' in navigator)) return;
  await waitForIdlePage();
  try {
    const registration = await navigator.serviceWorker.register(`/${SERVICE_WORKER_FILE}`);
    // Tools that block service workers resolve `register` without a registration.
    if (registration) reportRecognitionUse(registration);
  } catch (error) {
    console.warn('Service worker registration failed:', error);
  }
}
