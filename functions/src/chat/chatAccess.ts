import {
  AppError,
  chatCollection,
  messageCollection,
  type Answer,
  type Chat,
  type Collection,
  type CompanyDocument,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { findCompanyDocument, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';

/** A tombstone with the id of a deleted chat, so that a repeated first message cannot create it again. */
export const deletedChatCollection: Collection<CompanyDocument> = { name: 'deletedChat' };

/** Returns `null` if `chatId` is unused. Throws `chat-deleted`, or `not-found` for another company's id. */
export async function findChat(
  context: MemberContext,
  chatId: string,
  transaction: Transaction,
): Promise<Chat | null> {
  const [chat, tombstone] = await Promise.all([
    findCompanyDocument(context, chatCollection, chatId, transaction),
    findCompanyDocument(context, deletedChatCollection, chatId, transaction),
  ]);
  if (tombstone !== null) throw new AppError('chat-deleted', `chat ${chatId} has been deleted`);
  return chat;
}

export async function getChat(
  context: MemberContext,
  chatId: string,
  transaction: Transaction,
): Promise<Chat> {
  const chat = await findChat(context, chatId, transaction);
  if (chat === null) throw new AppError('not-found', `chat ${chatId} does not exist`);
  return chat;
}

export async function getAnswer(
  context: MemberContext,
  answerId: string,
  transaction?: Transaction,
): Promise<Answer> {
  const message = await getCompanyDocument(context, messageCollection, answerId, transaction);
  if (message.role !== 'assistant') throw new AppError('not-found', `message ${answerId} is not an answer`);
  return message;
}

export function requireAuthorOrOwner({ member }: MemberContext, chat: Chat): void {
  if (chat.createdBy !== member.id && member.role !== 'owner') {
    throw new AppError('author-required', `member ${member.id} is not the author of chat ${chat.id}`);
  }
}
