import { runServer } from '../server/src/runServer';
import { createPostgresUsageRepository } from '../server/src/usage/postgresUsageRepository';
import { discardingUsageRepository } from './fakes/discardingUsageRepository';

runServer(({ databaseUrl }, logger) => {
  if (databaseUrl) return createPostgresUsageRepository(databaseUrl, logger);
  logger.warn('DATABASE_URL is not set; usage counts are discarded');
  return discardingUsageRepository;
});
