import type { WorkboxPlugin } from 'workbox-core';

/** The host of a single-page app answers a missing file with index.html and status 200. */
function isFallbackPage(request: Request, response: Response): boolean {
  const isHtml = response.headers.get('Content-Type')?.startsWith('text/html') ?? false;
  return isHtml && !new URL(request.url).pathname.endsWith('.html');
}

/**
 * Refuses to cache the response for a file that the host does not have. During precaching this
 * fails the installation, which the browser repeats on the next visit.
 */
export const missingFilePlugin: WorkboxPlugin = {
  cacheWillUpdate({ request, response }) {
    const isCacheable = response.status === 200 && !isFallbackPage(request, response);
    return Promise.resolve(isCacheable ? response : null);
  },
};
