import {
  attachmentCollection,
  chatCollection,
  createSearchTokens,
  findMakes,
  getAttachmentSummary,
  getSearchableTexts,
  normalizeMake,
  vehicleCollection,
  type Chat,
  type Question,
  type SendMessageRequest,
  type Vehicle,
} from '@rigwright/domain';

import { findCompanyDocument } from '../common/documents';
import { requirePro, type MemberContext } from '../common/memberContext';
import { createChatTitle, createTitleFields } from './chatFields';
import { scoreLanguages, selectLanguage } from './context/detectLanguage';
import { type Turn } from './context/loadDiagnosis';
import { readEarlierMessages } from './context/readEarlierMessages';

function createChat(question: Question, vehicle: Vehicle | null): Chat {
  return {
    id: question.chatId,
    companyId: question.companyId,
    ...createTitleFields(createChatTitle(question)),
    vehicleId: vehicle?.id ?? null,
    make: vehicle && normalizeMake(vehicle.make),
    severity: null,
    faultCodes: [],
    faultCodeKeys: [],
    isFixed: false,
    language: question.language,
    createdBy: question.createdBy,
    createdAt: question.createdAt,
    updatedAt: 0,
  };
}

/** Returns the make of the linked vehicle, or else the make that `question` or an earlier message names. */
export function getChatMake(chat: Chat, question: Question): string | null {
  const namedMake = findMakes(question.text)[0] ?? null;
  return chat.vehicleId === null ? (namedMake ?? chat.make) : (chat.make ?? namedMake);
}

/** Builds the question and its chat from one round of parallel reads. Writes nothing. */
export async function draftTurn(context: MemberContext, request: SendMessageRequest): Promise<Turn> {
  const { companyId, member, getTime } = context;
  const { chatId, messageId, text, attachmentIds, vehicleId } = request;
  const [storedChat, earlierMessages, attachments, vehicle, languageScores] = await Promise.all([
    findCompanyDocument(context, chatCollection, chatId),
    readEarlierMessages(context, chatId),
    Promise.all(
      [...new Set(attachmentIds)].map((id) => findCompanyDocument(context, attachmentCollection, id)),
    ),
    vehicleId === null ? null : findCompanyDocument(context, vehicleCollection, vehicleId),
    scoreLanguages(text),
    // The plan check and the quota check need the company next.
    context.getCompany(),
  ]);
  if (storedChat === null && vehicleId !== null) await requirePro(context);

  const { language, foreignLanguage } = selectLanguage(
    languageScores,
    storedChat?.language ?? member.language,
  );
  const question: Question = {
    id: messageId,
    companyId,
    chatId,
    role: 'user',
    state: 'complete',
    text,
    // Claiming the attachments refuses one that is missing.
    attachments: attachments.filter((attachment) => attachment !== null).map(getAttachmentSummary),
    language,
    searchTokens: [],
    createdBy: member.id,
    createdAt: getTime(),
  };
  // A vehicle that was deleted while the question was typed leaves the chat unlinked.
  const chat = storedChat ?? createChat(question, vehicle);
  return {
    chat: { ...chat, make: getChatMake(chat, question) },
    question: { ...question, searchTokens: createSearchTokens(getSearchableTexts(question)) },
    earlierMessages,
    foreignLanguage,
  };
}
