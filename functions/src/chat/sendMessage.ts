import {
  AppError,
  chatCollection,
  getAnswerId,
  MAX_MESSAGE_ATTACHMENT_COUNT,
  MAX_MESSAGE_LENGTH,
  messageCollection,
  sendMessageContract,
  type Answer,
  type SendMessageRequest,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { claimAttachments } from '../media/claimAttachments';
import { findChat } from './chatAccess';
import { addFaultCodes } from './chatFields';
import { loadDiagnosis, type Turn } from './context/loadDiagnosis';
import { selectFaultCodes } from './context/selectFaultCodes';
import { draftTurn, getChatMake } from './draftTurn';
import { generateAnswer } from './generation/generateAnswer';
import { reserveMessageQuota } from './messageQuota';
import { createPendingAnswer } from './pendingAnswer';

function validateMessage({ text, attachmentIds }: SendMessageRequest): void {
  if (text === '' && attachmentIds.length === 0) {
    throw new AppError('message-empty', 'text and attachmentIds are both empty');
  }
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new AppError('message-too-long', `text has ${text.length} characters`, {
      limit: MAX_MESSAGE_LENGTH,
    });
  }
  if (attachmentIds.length > MAX_MESSAGE_ATTACHMENT_COUNT) {
    throw new AppError('too-many-attachments', `attachmentIds has ${attachmentIds.length} elements`, {
      limit: MAX_MESSAGE_ATTACHMENT_COUNT,
    });
  }
}

/** Stores the chat, the question and a pending answer. Returns `null` for a repeated request. */
function storeTurn(
  context: MemberContext,
  turn: Turn,
  { isNewChat, attachmentIds }: SendMessageRequest,
): Promise<Answer | null> {
  const { firestore } = context;
  const { id: questionId, chatId, language } = turn.question;
  const messages = getCollection(firestore, messageCollection);
  const faultCodes = selectFaultCodes(turn.question, turn.earlierMessages);

  return firestore.runTransaction(async (transaction) => {
    const pendingQuota = reserveMessageQuota(context, transaction);
    const [storedChat, storedQuestion, storedAnswer] = await Promise.all([
      findChat(context, chatId, transaction),
      findCompanyDocument(context, messageCollection, questionId, transaction),
      findCompanyDocument(context, messageCollection, getAnswerId(questionId), transaction),
      // A repeated request succeeds even if the quota is used up, so its error is raised further down.
      Promise.allSettled([pendingQuota]),
    ]);
    if (storedQuestion?.role === 'user' && storedQuestion.chatId === chatId) return null;
    if (storedQuestion !== null || storedAnswer !== null) {
      throw new AppError('invalid-request', `messageId ${questionId} is already in use`);
    }
    if (storedChat === null && !isNewChat)
      throw new AppError('chat-deleted', `chat ${chatId} does not exist`);
    const countMessage = await pendingQuota;
    await claimAttachments(context, transaction, attachmentIds, { chatId, messageId: questionId });

    const chat = storedChat ?? turn.chat;
    const question = { ...turn.question, createdAt: Math.max(turn.question.createdAt, chat.updatedAt + 1) };
    const answer = createPendingAnswer(context, question, faultCodes, 1);
    transaction.set(getCollection(firestore, chatCollection).doc(chatId), {
      ...chat,
      ...addFaultCodes(chat, faultCodes),
      make: getChatMake(chat, question),
      language,
      updatedAt: answer.createdAt,
    });
    transaction.create(messages.doc(question.id), question);
    transaction.create(messages.doc(answer.id), answer);
    countMessage();
    return answer;
  });
}

export const sendMessage = defineCallable(
  sendMessageContract,
  { access: 'member', secrets: 'model', memory: '1GiB' },
  async (request, context) => {
    validateMessage(request);
    const turn = await draftTurn(context, request);

    // The reads overlap the transaction. Their failure matters only once `generateAnswer` can store it.
    const pendingDiagnosis = loadDiagnosis(context, turn);
    pendingDiagnosis.catch(() => undefined);
    const answer = await storeTurn(context, turn, request);
    if (answer !== null) await generateAnswer(context, answer, pendingDiagnosis);
  },
);
