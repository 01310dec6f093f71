import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  query: string;
  onClear: () => void;
}

/** Compact, so that its action stays visible above the keyboard. */
export function NoResultsState({ query, onClear }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact
      icon="search"
      tone="neutral"
      title={t('ui.noResults.title')}
      message={t('ui.noResults.message', { query: query.trim() })}
      action={{ label: t('ui.noResults.action'), onPress: onClear }}
    />
  );
}
