import { createHash } from 'node:crypto';

import type { ComputeSha256 } from '../src/services/sha256';

export const computeSha256: ComputeSha256 = (bytes) =>
  Promise.resolve(createHash('sha256').update(bytes).digest());
