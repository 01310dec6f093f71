import { getFaultCodeKey, type Answer, type Chat, type Message, type Question } from '@rigwright/domain';

import { type DiagnosisRequest } from '../../adapters/DiagnosticModel';
import { type MemberContext } from '../../common/memberContext';
import { loadVehicleContext } from '../../fleet/loadVehicleContext';
import { readDocumentsAndPhotos } from './readDocumentsAndPhotos';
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
  const pendingVehicleContext = chat.vehicleId === null ? null : loadVehicleContext(context, chat.vehicleId);
  const [vehicleContext, { pages, photos }, confirmedFixes, failedFixes, recurrence] = await Promise.all([
    pendingVehicleContext,
    readDocumentsAndPhotos(context, question, earlierMessages, faultCodes, pendingVehicleContext),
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
      vehicleContext,
      pages,
      photos,
    },
    earlierFixes: selectEarlierFixes(confirmedFixes, chat.id, faultCodeKeys),
    recurrence,
  };
}
