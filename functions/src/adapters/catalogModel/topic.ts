import {
  findSymptomGuides,
  namesMachine,
  parseFaultCodes,
  type Language,
  type Question,
} from '@rigwright/domain';

import { detectFollowUpIntent, findLoneFmi, type FollowUpIntent } from '../../chat/followUp';
import { type DiagnosisRequest } from '../DiagnosticModel';

/** What the question is about, read together with the earlier messages. */
export interface Topic {
  intent: FollowUpIntent | null;
  /** The question, or for a follow-up the earlier question that named the fault. */
  symptomText: string;
  /** Whether the question names a fault, or adds to or asks about the fault of the chat. */
  asksForDiagnosis: boolean;
  /** The causes that have been reported not to work in this chat, by outcome or by message. */
  rejectedCauses: string[];
}

function namesFault({ text, attachments }: Question, language: Language): boolean {
  return (
    parseFaultCodes(text).length > 0 ||
    attachments.some(({ faultCodes }) => faultCodes.length > 0) ||
    findSymptomGuides(text, language).length > 0
  );
}

function listRejectedCauses({ chatId, question, earlierMessages, failedFixes }: DiagnosisRequest): string[] {
  const causes = failedFixes.filter((outcome) => outcome.chatId === chatId).map(({ cause }) => cause);
  let lastCause: string | null = null;
  for (const message of [...earlierMessages, question]) {
    if (message.role === 'assistant') {
      if (message.state === 'complete') lastCause = message.cause ?? lastCause;
    } else if (lastCause !== null && detectFollowUpIntent(message.text) === 'nextCause') {
      causes.push(lastCause);
    }
  }
  return causes;
}

export function resolveTopic(request: DiagnosisRequest): Topic {
  const { question, earlierMessages, language, pages } = request;
  const intent = detectFollowUpIntent(question.text);
  const topicQuestion = [...earlierMessages, question].findLast(
    (message) => message.role === 'user' && namesFault(message, language),
  );
  const addsDetail =
    namesMachine(question.text) ||
    findLoneFmi(question.text) !== null ||
    pages.some((page) => page.isMatch && question.attachments.some(({ id }) => id === page.attachment.id));

  return {
    intent,
    symptomText: topicQuestion?.text ?? '',
    asksForDiagnosis:
      topicQuestion === question || intent === 'nextCause' || intent === 'severity' || addsDetail,
    rejectedCauses: listRejectedCauses(request),
  };
}
