import { MAX_REPORT_AGE_DAYS, type UsageReport } from '../../../src/core/api/usage';
import { ApiError } from '../apiError';
import type { UsageRepository } from './usageRepository';

const MS_PER_DAY = 86_400_000;
/** A report has the device's local date, which differs from the UTC date by at most one day. */
const TIME_ZONE_MARGIN_DAYS = 1;

function isRecentDate(date: string, now: Date): boolean {
  const ageDays = Math.floor((now.getTime() - Date.parse(date)) / MS_PER_DAY);
  return (
    ageDays >= -TIME_ZONE_MARGIN_DAYS && ageDays <= MAX_REPORT_AGE_DAYS + TIME_ZONE_MARGIN_DAYS
  );
}

/** Adds `report` to the daily totals, or rejects with an `ApiError`. */
export async function recordUsage(
  repository: UsageRepository,
  report: UsageReport,
  now: Date,
): Promise<void> {
  if (!isRecentDate(report.date, now)) {
    throw new ApiError('invalidRequest', `date: Must be in the last ${MAX_REPORT_AGE_DAYS} days`);
  }
  try {
    await repository.addReport(report);
  } catch (cause) {
    throw new ApiError('usageUnavailable', 'The usage database is unavailable', { cause });
  }
}
