import { useEffect, useState } from 'react';

export type AsyncValue<T> =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly value: T }
  | { readonly status: 'failed'; readonly retry: () => void };

/** Calls `load` on mount and on each retry. `load` must keep its identity between renders. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncValue<T> {
  const [result, setResult] = useState<AsyncValue<T>>({ status: 'loading' });
  useEffect(() => {
    if (result.status !== 'loading') return;
    load().then(
      (value) => setResult({ status: 'loaded', value }),
      (error: unknown) => {
        console.warn('useAsyncValue: load was rejected:', error);
        setResult({ status: 'failed', retry: () => setResult({ status: 'loading' }) });
      },
    );
  }, [load, result.status]);
  return result;
}
