/// <reference lib="webworker" />

import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

import { CACHE_RECOGNITION_MESSAGE, isRecognitionUrl } from '../serviceWorkerContract';
import { missingFilePlugin } from './missingFilePlugin';

declare const self: ServiceWorkerGlobalScope;

const CACHE_NAME = 'recognition-engine';

const strategy = new CacheFirst({ cacheName: CACHE_NAME, plugins: [missingFilePlugin] });

async function cacheFiles(urls: readonly string[], event: ExtendableEvent): Promise<void> {
  for (const url of urls) await Promise.all(strategy.handleAll({ request: url, event }));
}

/** Keeps recognition available offline across an update that changes the engine's files. */
async function cacheFilesIfUsed(urls: readonly string[], event: ExtendableEvent): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  if ((await cache.keys()).length > 0) await cacheFiles(urls, event);
}

async function deleteStaleFiles(currentUrls: readonly string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    if (!currentUrls.includes(request.url)) await cache.delete(request);
  }
}

/** Caches the recognition engine on first use, so that only photo import downloads it. */
export function registerRecognitionCache(relativeUrls: readonly string[]): void {
  const urls = relativeUrls.map((url) => new URL(url, self.location.href).href);
  registerRoute(({ url }) => isRecognitionUrl(url.pathname), strategy);
  self.addEventListener('message', (event) => {
    if (event.data === CACHE_RECOGNITION_MESSAGE) event.waitUntil(cacheFiles(urls, event));
  });
  self.addEventListener('install', (event) => event.waitUntil(cacheFilesIfUsed(urls, event)));
  self.addEventListener('activate', (event) => event.waitUntil(deleteStaleFiles(urls)));
}
