import { getAnswerId, type Answer, type FaultCode, type Question } from '@rigwright/domain';

import { type MemberContext } from '../common/memberContext';
import { LEASE_DURATION_MS } from './generation/answerStore';

/** Returns the empty answer with which `attempt` starts. It belongs to the caller, who can then stop it. */
export function createPendingAnswer(
  { member, getModel, getTime }: MemberContext,
  question: Question,
  faultCodes: FaultCode[],
  attempt: number,
): Answer {
  return {
    id: getAnswerId(question.id),
    companyId: question.companyId,
    chatId: question.chatId,
    questionId: question.id,
    role: 'assistant',
    source: getModel().source,
    state: 'pending',
    language: question.language,
    text: '',
    severity: null,
    cause: null,
    checkFirst: [],
    faultCodes,
    citations: [],
    earlierFixes: [],
    recurrence: null,
    errorCode: null,
    stopRequested: false,
    attempt,
    leaseExpiresAt: getTime() + LEASE_DURATION_MS,
    searchTokens: [],
    createdBy: member.id,
    createdAt: question.createdAt + 1,
  };
}
