import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { missingFilePlugin } from './missingFilePlugin';
import { handleNotificationClicks } from './notificationClicks';
import { registerRecognitionCache } from './recognitionCache';

// tools/build/buildServiceWorker.ts defines these from the exported files.
declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const RECOGNITION_URLS: string[];

const API_PATH = /^\/v1([/?]|$)/;

// Audio elements send Range requests, and Safari plays only from a 206 response.
addPlugins([new RangeRequestsPlugin(), missingFilePlugin]);
precacheAndRoute(PRECACHE_ENTRIES);
registerRecognitionCache(RECOGNITION_URLS);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API_PATH] }),
);
handleNotificationClicks();

// The first version takes control of the open page. An update never calls `skipWaiting`, so it
// activates, and deletes the previous version's files, only after every tab has closed.
clientsClaim();
