import { messageCollection, type Message } from '@rigwright/domain';

import { queryCompanyDocuments, readDocuments, type CompanyScope } from '../../common/documents';

const MAX_EARLIER_MESSAGE_COUNT = 20;

/** Returns the last messages of `chatId` that were created before `endTime`, oldest first. */
export async function readEarlierMessages(
  scope: CompanyScope,
  chatId: string,
  endTime = Number.MAX_SAFE_INTEGER,
): Promise<Message[]> {
  const messages = await readDocuments(
    queryCompanyDocuments(scope, messageCollection)
      .where('chatId', '==', chatId)
      .where('createdAt', '<', endTime)
      .orderBy('createdAt', 'desc')
      .limit(MAX_EARLIER_MESSAGE_COUNT),
  );
  return messages.reverse();
}
