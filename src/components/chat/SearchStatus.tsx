import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChatSearch } from '../../hooks/chat/useChatSearch';
import { AppText, NoResultsState } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface SearchStatusProps {
  query: string;
  search: ChatSearch;
  onClear: () => void;
}

/** Follows the results of a search and says whether they are complete. */
export function SearchStatus({ query, search, onClear }: SearchStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (search.error)
    return <ErrorBanner error={search.error} action={{ label: t('ui.retry'), onPress: search.retry }} />;
  if (search.isSearching || search.isTruncated) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        {t(search.isSearching ? 'chat.list.searching' : 'chat.list.searchTruncated')}
      </AppText>
    );
  }
  return search.results.length === 0 ? <NoResultsState query={query} onClear={onClear} /> : null;
}
