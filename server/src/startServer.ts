import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { type AppOptions, createApp } from './http/createApp';

const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  readonly origin: string;
  readonly port: number;
  /** Finishes the requests in progress, then closes the usage repository. */
  readonly close: () => Promise<void>;
}

async function closeApp(app: FastifyInstance): Promise<void> {
  // `app.close` waits for each keep-alive connection that was busy when it was called.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  try {
    await app.close();
  } finally {
    clearInterval(timer);
  }
}

export async function startServer(options: AppOptions): Promise<RunningServer> {
  const { settings, usageRepository, logger } = options;
  const app = createApp(options);
  app.addHook('onClose', () => usageRepository.close());

  try {
    await usageRepository.prepareStorage();
  } catch (error) {
    logger.warn({ err: error }, 'The database is unavailable; usage reports will retry it');
  }

  const origin = await app.listen({ host: settings.host, port: settings.port });
  const { port } = app.server.address() as AddressInfo;
  return { origin, port, close: () => closeApp(app) };
}
