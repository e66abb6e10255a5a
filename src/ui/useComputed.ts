import { compareShallow, computed } from 'mobx';
import { useMemo } from 'react';

/**
 * Returns `select(source, argument)` in an observer component, which then renders again only if the
 * result or one of its fields changes. `select` must keep its identity between renders.
 */
export function useComputed<Source, Argument, Result>(
  select: (source: Source, argument: Argument) => Result,
  source: Source,
  argument: Argument,
): Result {
  return useMemo(
    () => computed(() => select(source, argument), { equals: compareShallow }),
    [select, source, argument],
  ).get();
}
