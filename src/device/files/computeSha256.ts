import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { ComputeSha256 } from '../../services/sha256';

/** Native, because even a CRC in JavaScript would take most of a backup's time without a JIT. */
export const computeSha256: ComputeSha256 = async (bytes) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
