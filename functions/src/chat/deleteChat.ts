import { AppError, chatCollection, deleteChatContract, messageCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import {
  deleteDocuments,
  findCompanyDocument,
  getCollection,
  queryCompanyDocuments,
} from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { deleteAttachments } from '../media/deleteAttachments';
import { deletedChatCollection, requireAuthorOrOwner } from './chatAccess';
import { queryOutcomes } from './context/readOutcomes';

/** Replaces the chat with its tombstone. From then on, no function creates a document for the chat. */
function markChatDeleted(context: MemberContext, chatId: string): Promise<void> {
  const { firestore, companyId } = context;
  return firestore.runTransaction(async (transaction) => {
    const [chat, tombstone] = await Promise.all([
      findCompanyDocument(context, chatCollection, chatId, transaction),
      findCompanyDocument(context, deletedChatCollection, chatId, transaction),
    ]);
    if (tombstone !== null) return;
    if (chat === null) throw new AppError('not-found', `chat ${chatId} does not exist`);
    requireAuthorOrOwner(context, chat);
    transaction.delete(getCollection(firestore, chatCollection).doc(chatId));
    transaction.create(getCollection(firestore, deletedChatCollection).doc(chatId), {
      id: chatId,
      companyId,
    });
  });
}

/** Keeps the chat's confirmed outcomes. A repeated request completes an interrupted deletion. */
export const deleteChat = defineCallable(
  deleteChatContract,
  { access: 'member' },
  async ({ chatId }, context) => {
    await markChatDeleted(context, chatId);
    await Promise.all([
      deleteDocuments(queryCompanyDocuments(context, messageCollection).where('chatId', '==', chatId)),
      deleteAttachments(context, { chatId }),
      deleteDocuments(queryOutcomes(context, false).where('chatId', '==', chatId)),
    ]);
  },
);
