import { type Chat } from '@rigwright/domain';
import { useMemo, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { createChatQuery } from '../../services/chat/chatQueries';
import { useLiveQuery } from '../common/useLiveQuery';

interface ChatState {
  chat: Chat | null;
  /** `new` lasts until the first message has created the chat. */
  status: 'new' | 'loading' | 'existing' | 'deleted';
}

export function useChat(chatId: string, isOpenedAsNew: boolean): ChatState {
  const { scope } = useSession();
  const { data: chat, isConfirmed } = useLiveQuery(
    useMemo(() => createChatQuery(scope, chatId), [chatId, scope]),
  );
  const [isNew, setIsNew] = useState(isOpenedAsNew);
  if (chat && isNew) setIsNew(false);

  if (chat) return { chat, status: 'existing' };
  if (isNew) return { chat: null, status: 'new' };
  return { chat: null, status: isConfirmed ? 'deleted' : 'loading' };
}
