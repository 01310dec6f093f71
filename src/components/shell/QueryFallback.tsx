import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { type LiveQueryResult } from '../../hooks/common/useLiveQuery';
import { EmptyState, ErrorState, SkeletonList } from '../common';

interface QueryFallbackProps {
  result: Pick<LiveQueryResult<unknown>, 'error' | 'retry'>;
  /** A placeholder in the content's shape. The default is a list of cards. */
  skeleton?: ReactElement;
  compact?: boolean;
}

/** Shows the error, offline or loading state of a live query that has no data. */
export function QueryFallback({ result, skeleton, compact }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrors();
  const isOnline = useIsOnline();

  if (result.error)
    return <ErrorState {...describeError(result.error)} onRetry={result.retry} compact={compact} />;
  if (isOnline) return skeleton ?? <SkeletonList rowCount={compact ? 2 : undefined} />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title={t('common.notCached.title')}
      message={t('common.notCached.message')}
      compact={compact}
    />
  );
}
