import {
  AppError,
  getAnswerState,
  messageCollection,
  retryAnswerContract,
  type Answer,
  type Chat,
  type Question,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { getAnswer, getChat } from './chatAccess';
import { scoreLanguages, selectLanguage } from './context/detectLanguage';
import { loadDiagnosis, type Diagnosis } from './context/loadDiagnosis';
import { readEarlierMessages } from './context/readEarlierMessages';
import { generateAnswer } from './generation/generateAnswer';
import { reserveMessageQuota } from './messageQuota';
import { createPendingAnswer } from './pendingAnswer';

interface Retry {
  chat: Chat;
  question: Question;
  answer: Answer;
}

/** Replaces `attempt` with the next. Returns `null` if it is already replaced, complete or still running. */
function startNextAttempt(context: MemberContext, answerId: string, attempt: number): Promise<Retry | null> {
  const { firestore, getTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const previousAnswer = await getAnswer(context, answerId, transaction);
    const state = getAnswerState(previousAnswer, getTime());
    if (previousAnswer.attempt !== attempt || (state !== 'failed' && state !== 'stopped')) return null;

    const [chat, question, countMessage] = await Promise.all([
      getChat(context, previousAnswer.chatId, transaction),
      getCompanyDocument(context, messageCollection, previousAnswer.questionId, transaction),
      reserveMessageQuota(context, transaction),
    ]);
    if (question.role !== 'user') throw new AppError('not-found', `message ${question.id} is not a question`);
    const answer = createPendingAnswer(context, question, previousAnswer.faultCodes, attempt + 1);
    transaction.set(getCollection(firestore, messageCollection).doc(answerId), answer);
    countMessage();
    return { chat, question, answer };
  });
}

async function reloadDiagnosis(context: MemberContext, { chat, question }: Retry): Promise<Diagnosis> {
  const [earlierMessages, languageScores] = await Promise.all([
    readEarlierMessages(context, chat.id, question.createdAt),
    scoreLanguages(question.text),
  ]);
  const { foreignLanguage } = selectLanguage(languageScores, question.language);
  return loadDiagnosis(context, { chat, question, earlierMessages, foreignLanguage });
}

export const retryAnswer = defineCallable(
  retryAnswerContract,
  { access: 'member', secrets: 'model', memory: '1GiB' },
  async ({ answerId, attempt }, context) => {
    const retry = await startNextAttempt(context, answerId, attempt);
    if (retry !== null) await generateAnswer(context, retry.answer, reloadDiagnosis(context, retry));
  },
);
