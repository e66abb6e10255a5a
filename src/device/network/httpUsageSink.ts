import { USAGE_PATH } from '../../core/api/usage';
import type { UsageSink } from '../../services/usageSink';
import { sendApiRequest } from './sendApiRequest';

const USAGE_TIMEOUT_MS = 10_000;

export function createHttpUsageSink(apiUrl: string | undefined): UsageSink {
  return {
    async sendReport({ date, counts }) {
      const { status } = await sendApiRequest({
        apiUrl,
        path: USAGE_PATH,
        body: { date, counts },
        timeoutMs: USAGE_TIMEOUT_MS,
      });
      // A captive portal or a static host answers any request with status 200.
      if (status !== 204) throw new Error(`POST ${USAGE_PATH} returned status ${status}`);
    },
  };
}
