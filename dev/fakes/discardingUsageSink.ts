import type { UsageSink } from '../../src/services/usageSink';

export const discardingUsageSink: UsageSink = { sendReport: () => Promise.resolve() };
