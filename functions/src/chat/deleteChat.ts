import { AppError, chatCollection, deleteChatContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { completeDeletion, startDeletion } from '../deletion/pendingDeletion';
import { deletedChatCollection, requireAuthorOrOwner } from './chatAccess';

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
    startDeletion(context, transaction, 'chat', chatId);
    transaction.create(getCollection(firestore, deletedChatCollection).doc(chatId), {
      id: chatId,
      companyId,
    });
  });
}

export const deleteChat = defineCallable(
  deleteChatContract,
  { access: 'member' },
  async ({ chatId }, context) => {
    await markChatDeleted(context, chatId);
    await completeDeletion(context, 'chat', chatId);
  },
);
