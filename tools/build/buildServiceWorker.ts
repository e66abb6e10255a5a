import path from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import {
  isRecognitionUrl,
  SERVICE_WORKER_FILE,
} from '../../src/device/offline/serviceWorkerContract';
import { resolveProjectPath } from '../paths';

/** Files with Metro's content hash in their name can be precached from the HTTP cache. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Writes the service worker for the files in `outputDirectory`, with Workbox bundled into it. */
export async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The defaults skip assets/node_modules/ and every file over 2 MB.
    globIgnores: [SERVICE_WORKER_FILE],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: HASHED_FILE_NAME,
  });
  if (warnings.length > 0) throw new Error(`Incomplete precache manifest: ${warnings.join(' ')}`);

  const precacheEntries = manifestEntries.filter((entry) => !isRecognitionUrl(entry.url));
  const recognitionUrls = manifestEntries.map((entry) => entry.url).filter(isRecognitionUrl);
  await build({
    entryPoints: [resolveProjectPath('src/device/offline/worker/serviceWorker.ts')],
    outfile: path.join(outputDirectory, SERVICE_WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': JSON.stringify('production'),
      PRECACHE_ENTRIES: JSON.stringify(precacheEntries),
      RECOGNITION_URLS: JSON.stringify(recognitionUrls),
    },
  });
}
