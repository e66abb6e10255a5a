import { buildWeb } from './buildWeb';
import { checkExports } from './checkExports';
import { exportPhones } from './exportPhones';
import { assertReleaseInputs } from './releaseInputs';

export async function buildRelease(): Promise<void> {
  assertReleaseInputs();
  await buildWeb({ clearCache: true });
  exportPhones({ clearCache: true });
  checkExports();
}
