import type { UsageReport } from '../core/api/usage';

export interface UsageSink {
  /** Resolves only if the report was accepted. */
  sendReport(report: UsageReport): Promise<void>;
}
