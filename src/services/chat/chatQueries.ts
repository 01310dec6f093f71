import {
  chatCollection,
  getSearchableTexts,
  messageCollection,
  outcomeCollection,
  type Chat,
  type Message,
  type Outcome,
} from '@rigwright/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { type DeviceCache } from '../common/deviceCache';
import { createItemQuery, createListQuery, type CompanyScope, type LiveQuery } from '../common/liveQuery';

const MAX_OUTCOME_COUNT = 200;

const getMessagesKey = (chatId: string): string => `chat/${chatId}/messages`;
const getOutcomesKey = (chatId: string): string => `chat/${chatId}/outcomes`;

export function createChatsQuery(scope: CompanyScope, chatLimit: number): LiveQuery<Chat[]> {
  return createListQuery(scope, chatCollection, {
    key: 'chats',
    isPinned: true,
    constraints: [orderBy('updatedAt', 'desc'), limit(chatLimit)],
  });
}

export function createChatQuery(scope: CompanyScope, chatId: string): LiveQuery<Chat | null> {
  return createItemQuery(scope, chatCollection, chatId);
}

/** Returns a query for the last `messageLimit` messages, newest first. */
export function createMessagesQuery(
  scope: CompanyScope,
  chatId: string,
  messageLimit: number,
): LiveQuery<Message[]> {
  return createListQuery(scope, messageCollection, {
    key: getMessagesKey(chatId),
    constraints: [where('chatId', '==', chatId), orderBy('createdAt', 'desc'), limit(messageLimit)],
  });
}

export function createOutcomesQuery(scope: CompanyScope, chatId: string): LiveQuery<Outcome[]> {
  return createListQuery(scope, outcomeCollection, {
    key: getOutcomesKey(chatId),
    constraints: [where('chatId', '==', chatId), limit(MAX_OUTCOME_COUNT)],
  });
}

/** Returns the texts of the messages and outcome notes of `chatId` that the device has cached. */
export async function readCachedChatTexts(deviceCache: DeviceCache, chatId: string): Promise<string[]> {
  const [messages = [], outcomes = []] = await Promise.all([
    deviceCache.read<Message[]>(getMessagesKey(chatId)),
    deviceCache.read<Outcome[]>(getOutcomesKey(chatId)),
  ]);
  return [...outcomes.flatMap(({ note }) => note ?? []), ...messages.flatMap(getSearchableTexts)];
}
