import {
  createTextMatcher,
  formatFaultCode,
  getVehicleSearchTexts,
  searchChatsContract,
  type Chat,
  type ChatSearchResult,
} from '@rigwright/domain';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDependencies } from '../../context/DependenciesContext';
import { readCachedChatTexts } from '../../services/chat/chatQueries';
import { callFunction } from '../../services/common/callFunction';
import { useMemberName } from '../account/useMembers';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useVehicles } from '../fleet/useVehicles';

export interface ChatSearch {
  /** Newest first. */
  results: ChatSearchResult[];
  isSearching: boolean;
  isTruncated: boolean;
  error: Error | null;
  retry: () => void;
}

const SERVER_SEARCH_DELAY_MS = 300;

function useCachedResults(query: string, chats: Chat[]): ChatSearchResult[] {
  const { deviceCache } = useAuth();
  const { data: vehicles } = useVehicles();
  const getMemberName = useMemberName();
  const chatIds = useMemo(() => chats.map(({ id }) => id), [chats]);
  const { data: textsByChatIndex } = useQuery({
    queryKey: ['cachedChatTexts', chatIds],
    queryFn: () =>
      Promise.all(chatIds.map((chatId) => (deviceCache ? readCachedChatTexts(deviceCache, chatId) : []))),
    enabled: query !== '',
    gcTime: 0,
  });

  return useMemo(() => {
    if (query === '') return [];
    const matcher = createTextMatcher(query);
    return chats.flatMap((chat, chatIndex) => {
      const texts = textsByChatIndex?.[chatIndex] ?? [];
      const vehicle = vehicles?.find(({ id }) => id === chat.vehicleId);
      const isMatch = matcher.matchesAll([
        chat.title,
        chat.make ?? '',
        getMemberName(chat.createdBy),
        ...(vehicle ? getVehicleSearchTexts(vehicle) : []),
        ...chat.faultCodes.map(formatFaultCode),
        ...texts,
      ]);
      return isMatch ? [{ chat, matchingLine: matcher.findMatchingLine(texts) }] : [];
    });
  }, [chats, getMemberName, query, textsByChatIndex, vehicles]);
}

/** Matches `loadedChats` on the device as `query` is typed, and adds the server's matches among all chats. */
export function useChatSearch(query: string, loadedChats: Chat[]): ChatSearch {
  const { firebase } = useDependencies();
  const isOnline = useIsOnline();
  const cachedResults = useCachedResults(useDeferredValue(query), loadedChats);

  const serverQuery = useDebouncedValue(query, SERVER_SEARCH_DELAY_MS);
  const isServerSearch = isOnline && query !== '';
  const { data, error, refetch } = useQuery({
    queryKey: ['chatSearch', serverQuery],
    queryFn: () => callFunction(firebase, searchChatsContract, { query: serverQuery }),
    enabled: isServerSearch && serverQuery !== '',
    gcTime: 0,
  });
  const response = serverQuery === query ? data : undefined;

  const results = useMemo(() => {
    const resultsByChatId = new Map(response?.results.map((result) => [result.chat.id, result]));
    for (const { chat, matchingLine } of cachedResults) {
      resultsByChatId.set(chat.id, {
        chat,
        matchingLine: resultsByChatId.get(chat.id)?.matchingLine ?? matchingLine,
      });
    }
    return [...resultsByChatId.values()].sort(
      (first, second) => second.chat.updatedAt - first.chat.updatedAt,
    );
  }, [cachedResults, response]);

  return {
    results,
    isSearching: isServerSearch && response === undefined && error === null,
    isTruncated: response?.isTruncated ?? false,
    error: isServerSearch ? error : null,
    retry: () => void refetch(),
  };
}
