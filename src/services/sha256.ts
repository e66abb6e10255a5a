/** Resolves to the 32 bytes of the SHA-256 digest of `bytes`. */
export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
