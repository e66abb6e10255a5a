/** Returns a function that shares one call of `load`. A call after a rejection tries again. */
export function cacheUntilRejected<T>(load: () => Promise<T>): () => Promise<T> {
  let promise: Promise<T> | undefined;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}
