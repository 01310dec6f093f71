import { type LiveQueryResult } from './useLiveQuery';

/** Returns the result for `data` that is derived from several live queries. */
export function combineResults<Data>(
  data: Data | undefined,
  sources: LiveQueryResult<unknown>[],
): LiveQueryResult<Data> {
  return {
    data,
    isConfirmed: sources.every(({ isConfirmed }) => isConfirmed),
    error: sources.find(({ error }) => error !== null)?.error ?? null,
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}
