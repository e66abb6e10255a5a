import path from 'node:path';

import compress from '@fastify/compress';
import send from '@fastify/send';
import type { FastifyInstance } from 'fastify';

const API_PATH = /^\/v1(\/|$)/;
/** Expo puts an MD5 hash in the names of bundles and assets, before any scale such as `@2x`. */
const CONTENT_HASHED_PATH = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

/** The app's routes have no file extension, so a missing file is never answered with HTML. */
function resolveFilePath(urlPath: string): string {
  return path.posix.basename(urlPath).includes('.') ? urlPath : '/index.html';
}

function getCacheControl(filePath: string): string {
  return CONTENT_HASHED_PATH.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the single-page web build in `webDirectory`. */
export async function registerWebAppRoutes(
  app: FastifyInstance,
  { webDirectory }: { readonly webDirectory: string },
): Promise<void> {
  // With detection on, a file that is itself gzip data is sent as it is but labelled as encoded.
  await app.register(compress, { encodings: ['br', 'gzip'], detectAlreadyCompressed: false });

  app.get<{ Params: { '*': string } }>('/*', async (request, reply) => {
    const urlPath = `/${request.params['*']}`;
    if (API_PATH.test(urlPath)) return reply.callNotFound();

    const filePath = resolveFilePath(urlPath);
    // `send` handles Range and conditional requests, and rejects a path outside `root`.
    const { type, statusCode, headers, stream } = await send(request.raw, encodeURI(filePath), {
      root: webDirectory,
      cacheControl: false,
      dotfiles: 'ignore',
      index: false,
    });
    if (type === 'directory' || statusCode === 403 || statusCode === 404) {
      return reply.callNotFound();
    }
    if (type === 'file') reply.header('Cache-Control', getCacheControl(filePath));
    return reply.code(statusCode).headers(headers).send(stream);
  });
}
