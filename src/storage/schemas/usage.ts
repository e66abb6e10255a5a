import { type UsageReport, usageReportSchema } from '../../core/api/usage';
import type { Table } from '../table';
import { localDateSchema } from './primitives';

/** The unsent counts of one local day. The record id is the date. */
export const USAGE_TABLE: Table<UsageReport> = { prefix: 'usage:', schema: usageReportSchema };

/** The local date on which counts were last sent, successfully or not. */
export const UPLOAD_DATE_TABLE: Table<string> = {
  prefix: 'upload:',
  schema: localDateSchema,
  isCache: true,
};
export const UPLOAD_DATE_RECORD_ID = 'lastAttempt';
