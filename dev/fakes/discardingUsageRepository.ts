import type { UsageRepository } from '../../server/src/usage/usageRepository';

/** Accepts every report and stores nothing, so that development needs no database. */
export const discardingUsageRepository: UsageRepository = {
  prepareStorage: () => Promise.resolve(),
  addReport: () => Promise.resolve(),
  close: () => Promise.resolve(),
};
