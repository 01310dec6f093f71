import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { type PagedLiveQueryResult } from '../../hooks/common/usePagedLiveQuery';
import { Button } from '../common';
import { QueryFallback } from '../shell/QueryFallback';

interface PagedListProps<Item> {
  result: PagedLiveQueryResult<Item>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** One paged list in a scrolling screen: its loading, error or empty state, or its items and "Show more". */
export function PagedList<Item>({ result, emptyState, children }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (result.data === undefined) return <QueryFallback compact result={result} />;
  return (
    <>
      {result.data.length === 0 ? emptyState : children(result.data)}
      {result.hasMore && (
        <Button
          compact
          variant="tonal"
          label={t('fleet.showMore')}
          disabled={!isOnline}
          onPress={result.loadMore}
        />
      )}
    </>
  );
}
