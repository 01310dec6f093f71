import {
  chatCollection,
  createSearchTokens,
  findMakes,
  getSearchableTexts,
  type Chat,
  type Question,
  type SendMessageRequest,
} from '@rigwright/domain';

import { findCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { createChatTitle, createTitleFields } from './chatFields';
import { scoreLanguages, selectLanguage } from './context/detectLanguage';
import { type Turn } from './context/loadDiagnosis';
import { readEarlierMessages } from './context/readEarlierMessages';

function createChat(question: Question): Chat {
  return {
    id: question.chatId,
    companyId: question.companyId,
    ...createTitleFields(createChatTitle(question)),
    vehicleId: null,
    make: null,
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
  const { chatId, messageId, text } = request;
  const [storedChat, earlierMessages, , languageScores] = await Promise.all([
    findCompanyDocument(context, chatCollection, chatId),
    readEarlierMessages(context, chatId),
    // The quota check needs the company next.
    context.getCompany(),
    scoreLanguages(text),
  ]);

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
    attachments: [],
    language,
    searchTokens: [],
    createdBy: member.id,
    createdAt: getTime(),
  };
  const chat = storedChat ?? createChat(question);
  return {
    chat: { ...chat, make: getChatMake(chat, question) },
    question: { ...question, searchTokens: createSearchTokens(getSearchableTexts(question)) },
    earlierMessages,
    foreignLanguage,
  };
}
