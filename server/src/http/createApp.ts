import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { ApiError } from '../apiError';
import { type ApiOptions, registerApiRoutes } from './apiRoutes';
import { createErrorHandler } from './errorHandler';
import { registerWebAppRoutes } from './webAppRoutes';

export const HEALTH_PATH = '/health';

/** The longest valid request is under 1.6 kB, with every character written as JSON escapes. */
const MAX_BODY_BYTES = 4096;
/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 10_000;

export interface AppOptions extends ApiOptions {
  readonly logger: Logger;
}

export function createApp({ logger, ...apiOptions }: AppOptions): FastifyInstance {
  const { trustedProxies, webDirectory } = apiOptions.settings;
  const handleError = createErrorHandler(logger);
  const app = fastify({
    // Fastify's own log lines contain client addresses, URLs and error messages.
    logger: false,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node applies the longer of its two timeouts to the body, and checks every 30 s by default.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    frameworkErrors: handleError,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route or file matches the method and path');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'X-Content-Type-Options': 'nosniff', 'Referrer-Policy': 'no-referrer' });
    done();
  });
  app.addHook('onResponse', ({ id: requestId, method, routeOptions }, reply, done) => {
    // `route` is the registered pattern. The requested URL can contain any text.
    const route = routeOptions.url;
    const durationMs = Math.round(reply.elapsedTime);
    logger.info({ requestId, method, route, status: reply.statusCode, durationMs }, 'Request');
    done();
  });

  app.get(HEALTH_PATH, () => ({ status: 'ok' }));
  app.register(registerApiRoutes, apiOptions);
  if (webDirectory) app.register(registerWebAppRoutes, { webDirectory });
  return app;
}
