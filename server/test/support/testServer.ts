import type { UsageReport } from '../../../src/core/api/usage';
import { createLogger } from '../../src/logger';
import { type Environment, parseSettings } from '../../src/settings';
import { type RunningServer, startServer } from '../../src/startServer';
import { createTranslationProviders } from '../../src/translation/createTranslationProviders';
import type { TranslationProvider } from '../../src/translation/translationProvider';
import { createPostgresUsageRepository } from '../../src/usage/postgresUsageRepository';
import type { UsageRepository } from '../../src/usage/usageRepository';

export interface TestServerOptions {
  /** The server's settings. The process's own environment is not read. */
  readonly environment?: Environment;
  /** Defaults to the real providers for `environment`. */
  readonly translationProviders?: readonly TranslationProvider[];
}

export interface TestServer extends RunningServer {
  /** The accepted usage reports, unless `environment` has a DATABASE_URL. */
  readonly reports: readonly UsageReport[];
  readonly logLines: readonly string[];
}

function createMemoryRepository(reports: UsageReport[]): UsageRepository {
  return {
    prepareStorage: async () => {},
    addReport: async (report) => void reports.push(report),
    close: async () => {},
  };
}

/** Starts the real server in this process, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const reports: UsageReport[] = [];
  const logLines: string[] = [];
  const settings = parseSettings({ ...options.environment, HOST: '127.0.0.1', PORT: '0' });
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const server = await startServer({
    settings,
    logger,
    translationProviders:
      options.translationProviders ?? createTranslationProviders(settings.modelEndpoint),
    usageRepository: settings.databaseUrl
      ? createPostgresUsageRepository(settings.databaseUrl, logger)
      : createMemoryRepository(reports),
  });
  return { ...server, reports, logLines };
}
