import { useCallback, useMemo, useState } from 'react';

import { type LiveQuery } from '../../services/common/liveQuery';
import { useLiveQuery, type LiveQueryResult } from './useLiveQuery';

export interface PagedLiveQueryResult<Item> extends LiveQueryResult<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Follows the first `pageSize` items; `loadMore` raises the limit. `createQuery` must be memoized. */
export function usePagedLiveQuery<Item>(
  createQuery: (itemLimit: number) => LiveQuery<Item[]>,
  pageSize: number,
): PagedLiveQueryResult<Item> {
  const [itemLimit, setItemLimit] = useState(pageSize);
  const result = useLiveQuery(useMemo(() => createQuery(itemLimit), [createQuery, itemLimit]));
  const hasMore = (result.data?.length ?? 0) >= itemLimit;

  const loadMore = useCallback(() => {
    if (hasMore) setItemLimit(itemLimit + pageSize);
  }, [hasMore, itemLimit, pageSize]);

  return { ...result, hasMore, loadMore };
}
