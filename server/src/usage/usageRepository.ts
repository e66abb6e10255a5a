import type { UsageReport } from '../../../src/core/api/usage';

export interface UsageRepository {
  /** Applies pending migrations. If it rejects, the next `addReport` call tries again. */
  prepareStorage(): Promise<void>;
  /** Atomically adds the report's counts to the totals of its date. */
  addReport(report: UsageReport): Promise<void>;
  close(): Promise<void>;
}
