import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

import { TRANSLATION_TIMEOUT_MS } from '../../src/core/api/translation';
import { createLogger } from './logger';
import { parseSettings, type Settings, SettingsError } from './settings';
import { startServer } from './startServer';
import { createTranslationProviders } from './translation/createTranslationProviders';
import type { UsageRepository } from './usage/usageRepository';

/** Long enough for a translation in progress to finish. */
const SHUTDOWN_TIMEOUT_MS = TRANSLATION_TIMEOUT_MS;

type UsageRepositoryFactory = (settings: Settings, logger: Logger) => UsageRepository;

async function startFromEnvironment(createUsageRepository: UsageRepositoryFactory): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    usageRepository: createUsageRepository(settings, logger),
    translationProviders: createTranslationProviders(settings.modelEndpoint),
  });

  // The library's own logging prints error messages, which the logs must not contain.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await server.close();
  });
  logger.info({ port: server.port, hasModel: settings.modelEndpoint !== undefined }, 'Listening');
}

/** Runs the server as this process's main task, until SIGINT or SIGTERM. */
export function runServer(createUsageRepository: UsageRepositoryFactory): void {
  startFromEnvironment(createUsageRepository).catch((error: unknown) => {
    console.error(error instanceof SettingsError ? `Invalid settings\n${error.message}` : error);
    process.exit(1);
  });
}
