import { chatCollection, outcomeCollection, renameChatContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/documents';
import { getChat, requireAuthorOrOwner } from './chatAccess';
import { createTitleFields } from './chatFields';
import { readChatOutcomes } from './chatOutcomes';

export const renameChat = defineCallable(
  renameChatContract,
  { access: 'member' },
  ({ chatId, title }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { firestore } = context;
      requireAuthorOrOwner(context, await getChat(context, chatId, transaction));
      for (const { id } of await readChatOutcomes(context, chatId, transaction)) {
        transaction.update(getCollection(firestore, outcomeCollection).doc(id), { chatTitle: title });
      }
      transaction.update(getCollection(firestore, chatCollection).doc(chatId), createTitleFields(title));
    }),
);
