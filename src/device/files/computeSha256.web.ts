import type { ComputeSha256 } from '../../services/sha256';

/** `crypto.subtle` is missing in a page that is served over plain HTTP. */
export const computeSha256: ComputeSha256 = async (bytes) => {
  const { sha256 } = await import('@noble/hashes/sha2');
  return sha256(bytes);
};
