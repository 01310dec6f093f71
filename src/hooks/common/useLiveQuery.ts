import { type AppError } from '@rigwright/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { type LiveQuery } from '../../services/common/liveQuery';

export interface LiveQueryResult<Data> {
  /** `undefined` until the device cache or the server has answered. */
  data: Data | undefined;
  /** Whether the server has answered since the first render; until then `data` can be outdated. */
  isConfirmed: boolean;
  error: AppError | null;
  retry: () => void;
}

/**
 * Returns the cached data of `liveQuery` first and then follows the server. `liveQuery` must be memoized;
 * `null` subscribes to nothing. Unchanged parts of the data keep their identity between updates.
 */
export function useLiveQuery<Data>(liveQuery: LiveQuery<Data> | null): LiveQueryResult<Data> {
  const queryClient = useQueryClient();
  const { deviceCache } = useAuth();
  const [failure, setFailure] = useState<{ liveQuery: LiveQuery<Data>; error: AppError } | null>(null);
  const [confirmedKey, setConfirmedKey] = useState<string | null>(null);
  const error = failure?.liveQuery === liveQuery ? failure.error : null;
  const { data } = useQuery<Data>({ queryKey: ['live', liveQuery?.key], queryFn: skipToken });

  useEffect(() => {
    // A Firestore listener ends with its error; `retry` clears the error and so starts a new one.
    if (liveQuery === null || error !== null) return undefined;
    const queryKey = ['live', liveQuery.key];

    if (queryClient.getQueryData(queryKey) === undefined) {
      void deviceCache?.read<Data>(liveQuery.key).then((cachedData) => {
        if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, cachedData);
      });
    }
    return liveQuery.subscribe(
      (serverData) => {
        queryClient.setQueryData(queryKey, serverData);
        setConfirmedKey(liveQuery.key);
        void deviceCache?.write(liveQuery.key, serverData, liveQuery.isPinned);
      },
      (listenerError) => setFailure({ liveQuery, error: listenerError }),
    );
  }, [deviceCache, error, liveQuery, queryClient]);

  const retry = useCallback(() => setFailure(null), []);
  return { data, isConfirmed: confirmedKey === liveQuery?.key, error, retry };
}
