import { getFaultCodeKey, type Answer, type Chat, type Message, type Question } from '@rigwright/domain';

import { type DiagnosisRequest } from '../../adapters/DiagnosticModel';
import { type MemberContext } from '../../common/memberContext';
import { readConfirmedFixes, readFailedFixes, selectEarlierFixes } from './readOutcomes';
import { readRecurrence } from './readRecurrence';
import { selectFaultCodes } from './selectFaultCodes';

/** A question in its chat. */
export interface Turn {
  chat: Chat;
  question: Question;
  earlierMessages: Message[];
  foreignLanguage: string | null;
}

/** The model's input, and the fields of the answer that come from the company's history instead. */
export interface Diagnosis extends Pick<Answer, 'earlierFixes' | 'recurrence'> {
  request: DiagnosisRequest;
}

/** Reads what the answer needs, in parallel and with a bounded number of reads. Writes nothing. */
export async function loadDiagnosis(
  context: MemberContext,
  { chat, question, earlierMessages, foreignLanguage }: Turn,
): Promise<Diagnosis> {
  const faultCodes = selectFaultCodes(question, earlierMessages);
  const faultCodeKeys = faultCodes.map(getFaultCodeKey);
  const [confirmedFixes, failedFixes, recurrence] = await Promise.all([
    readConfirmedFixes(context, faultCodeKeys, chat.make),
    readFailedFixes(context, chat.id, chat.vehicleId),
    readRecurrence(context, chat, faultCodes),
  ]);

  return {
    request: {
      chatId: chat.id,
      question,
      language: question.language,
      foreignLanguage,
      earlierMessages,
      faultCodes,
      make: chat.make,
      confirmedFixes,
      failedFixes,
      pages: [],
      photos: [],
    },
    earlierFixes: selectEarlierFixes(confirmedFixes, chat.id, faultCodeKeys),
    recurrence,
  };
}
