import { MAX_SEARCH_LENGTH, type Chat, type ChatSearchResult } from '@rigwright/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChatCard } from '../../components/chat/ChatCard';
import { ChatsHeader } from '../../components/chat/ChatsHeader';
import { SearchStatus } from '../../components/chat/SearchStatus';
import {
  EmptyState,
  FloatingButton,
  ListCell,
  Screen,
  ScreenContent,
  SearchField,
  useListContentStyle,
  useScrollState,
} from '../../components/common';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useChats } from '../../hooks/chat/useChats';
import { useChatSearch } from '../../hooks/chat/useChatSearch';
import { type ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const NO_CHATS: Chat[] = [];

function renderChat({ item }: ListRenderItemInfo<ChatSearchResult>): ReactElement {
  return (
    <ScreenContent style={styles.row}>
      <ChatCard chat={item.chat} matchingLine={item.matchingLine} />
    </ScreenContent>
  );
}

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>): ReactElement {
  const { t } = useTranslation();
  const { isScrolled, onScroll } = useScrollState();
  const contentStyle = useListContentStyle({ hasFloatingButton: true, edgeToEdge: true });
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const chatsResult = useChats();
  const chats = chatsResult.data ?? NO_CHATS;
  const search = useChatSearch(query, chats);
  const allRows = useMemo(() => chats.map((chat) => ({ chat, matchingLine: null })), [chats]);
  const isEmpty = chatsResult.data?.length === 0;
  const newChatAction = { label: t('chat.newDiagnosis'), onPress: () => navigation.navigate('Chat') };

  function renderFooter(): ReactElement | null {
    if (query !== '') return <SearchStatus query={query} search={search} onClear={() => setSearchText('')} />;
    if (chatsResult.data === undefined || chatsResult.error) return <QueryFallback result={chatsResult} />;
    if (!isEmpty) return null;
    return (
      <EmptyState
        icon="engine"
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
        action={{ ...newChatAction, icon: 'add' }}
      />
    );
  }

  return (
    <Screen edgeToEdge scrollable={false} isScrolled={isScrolled}>
      <FlashList
        data={query === '' ? allRows : search.results}
        keyExtractor={({ chat }) => chat.id}
        renderItem={renderChat}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <>
            <ChatsHeader />
            <ScreenContent style={styles.controls}>
              <OfflineBanner text={t(query === '' ? 'chat.list.offline' : 'chat.list.searchOffline')} />
              {(!isEmpty || searchText !== '') && (
                <SearchField
                  value={searchText}
                  onChangeText={setSearchText}
                  placeholder={t('chat.list.search')}
                  maxLength={MAX_SEARCH_LENGTH}
                />
              )}
            </ScreenContent>
          </>
        }
        ListFooterComponent={<ScreenContent>{renderFooter()}</ScreenContent>}
        onEndReached={query === '' ? chatsResult.loadMore : undefined}
        onScroll={onScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {!isEmpty && query === '' && <FloatingButton {...newChatAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.lg, paddingBottom: spacing.cardGap },
  row: { paddingBottom: spacing.cardGap },
});
