import { type Chat } from '@rigwright/domain';
import { useCallback } from 'react';

import { useSession } from '../../context/SessionContext';
import { createChatsQuery } from '../../services/chat/chatQueries';
import { usePagedLiveQuery, type PagedLiveQueryResult } from '../common/usePagedLiveQuery';

const CHAT_PAGE_SIZE = 30;

/** Returns the company's chats, newest first. */
export function useChats(): PagedLiveQueryResult<Chat> {
  const { scope } = useSession();
  return usePagedLiveQuery(
    useCallback((chatLimit) => createChatsQuery(scope, chatLimit), [scope]),
    CHAT_PAGE_SIZE,
  );
}
