import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { buildServiceWorker } from '../../../tools/build/buildServiceWorker';
import { WEB_DIRECTORY } from '../../../tools/build/outputDirectories';
import { resolveProjectPath } from '../../../tools/paths';

/**
 * Serves a private copy of the production build, which a test can update or take offline.
 * The copy has the files whose name passes `isFileIncluded`.
 */
export async function createDeployment(isFileIncluded) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'deployment-'));
  fs.cpSync(resolveProjectPath(WEB_DIRECTORY), directory, {
    recursive: true,
    filter: (filePath) => isFileIncluded(path.basename(filePath)),
  });
  // `dev` rereads the files and sends `no-store`, so the HTTP cache cannot answer while offline.
  const server = createServer(sirv(directory, { single: true, dev: true, ignores: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const resolveUrl = (url) => path.join(directory, url);
  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stopServer,
    listUrls: () =>
      fs
        .readdirSync(directory, { recursive: true })
        .map((file) => `/${file.replaceAll(path.sep, '/')}`)
        .filter((url) => fs.statSync(resolveUrl(url)).isFile()),
    readFile: (url) => fs.readFileSync(resolveUrl(url)),
    removeFile: (url) => fs.rmSync(resolveUrl(url)),
    /** Writes the files and rebuilds the service worker, as a new release would. */
    async publishFiles(contentsByUrl) {
      for (const [url, contents] of Object.entries(contentsByUrl)) {
        fs.mkdirSync(path.dirname(resolveUrl(url)), { recursive: true });
        fs.writeFileSync(resolveUrl(url), contents);
      }
      await buildServiceWorker(directory);
    },
    dispose() {
      stopServer();
      fs.rmSync(directory, { recursive: true });
    },
  };
}
