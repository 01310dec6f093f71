import { type Collection, type CompanyDocument } from '../common/collection';
import { type Language } from '../common/language';
import { type Severity } from '../common/severity';
import { type FaultCode } from '../faultCode/types';
import { type AttachmentSummary } from '../media/attachment';
import { type AnswerErrorCode } from './errorCodes';

export type MessageState = 'pending' | 'streaming' | 'complete' | 'stopped' | 'failed';

interface MessageBase extends CompanyDocument {
  chatId: string;
  text: string;
  state: MessageState;
  language: Language;
  /** For an answer, the member who asked for it. */
  createdBy: string;
  /** Orders the thread. An answer's value is greater than its question's. */
  createdAt: number;
  searchTokens: string[];
}

export interface Question extends MessageBase {
  role: 'user';
  attachments: AttachmentSummary[];
}

export interface Citation {
  attachment: AttachmentSummary;
  pageNumber: number;
}

/** A confirmed fix of the same fault code in another chat of the company. */
export interface EarlierFix {
  outcomeId: string;
  chatId: string;
  chatTitle: string;
  /** The outcome's note, or else the confirmed cause. */
  summary: string;
  memberId: string;
  createdAt: number;
}

/** A fault code that earlier chats about the same vehicle also had. */
export interface Recurrence {
  faultCode: FaultCode;
  earlierChatCount: number;
  lastSeenAt: number;
  lastFixSummary: string | null;
}

/** `text` holds prose beside the structured fields: a remark, or the whole of an unparsed answer. */
export interface Answer extends MessageBase {
  role: 'assistant';
  questionId: string;
  source: 'catalog' | 'model';
  severity: Severity | null;
  cause: string | null;
  checkFirst: string[];
  /** The codes that the answer is about, typed or read from an attached report. */
  faultCodes: FaultCode[];
  citations: Citation[];
  earlierFixes: EarlierFix[];
  recurrence: Recurrence | null;
  errorCode: AnswerErrorCode | null;
  /** The one field that a client writes, and only the member in `createdBy`. */
  stopRequested: boolean;
  /** Starts at 1 and increases with each retry. A superseded attempt writes nothing. */
  attempt: number;
  leaseExpiresAt: number | null;
}

export type Message = Question | Answer;

export const messageCollection: Collection<Message> = { name: 'message' };

export function getAnswerId(questionId: string): string {
  return `${questionId}-answer`;
}

export function isFinalState(state: MessageState): boolean {
  return state !== 'pending' && state !== 'streaming';
}

/** Returns `answer.state`, or the final state that a stop request or an expired lease implies at `now`. */
export function getAnswerState(answer: Answer, now: number): MessageState {
  if (isFinalState(answer.state)) return answer.state;
  if (answer.stopRequested) return 'stopped';
  return answer.leaseExpiresAt !== null && answer.leaseExpiresAt <= now ? 'failed' : answer.state;
}

/** Returns `null` for an answer that was not assessed: unparsed output is stored as `info` with no cause. */
export function getAssessedSeverity(answer: Pick<Answer, 'severity' | 'cause'>): Severity | null {
  return answer.severity === 'info' && answer.cause === null ? null : answer.severity;
}
