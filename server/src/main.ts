import { runServer } from './runServer';
import { SettingsError } from './settings';
import { createPostgresUsageRepository } from './usage/postgresUsageRepository';

runServer(({ databaseUrl }, logger) => {
  if (!databaseUrl) throw new SettingsError('DATABASE_URL: Required to store usage counts');
  return createPostgresUsageRepository(databaseUrl, logger);
});
