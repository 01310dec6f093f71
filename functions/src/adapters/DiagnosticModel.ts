import {
  type Answer,
  type AnswerErrorCode,
  type AttachmentSummary,
  type FaultCode,
  type Language,
  type Message,
  type Outcome,
  type Question,
  type Severity,
} from '@rigwright/domain';

import { type VehicleContext } from '../fleet/loadVehicleContext';
import { type MatchingPage } from '../media/findMatchingPages';

export interface Photo {
  attachment: AttachmentSummary;
  bytes: Buffer;
}

/** Everything that a model may base its answer on. Each list is bounded by its loader. */
export interface DiagnosisRequest {
  chatId: string;
  question: Question;
  /** The ISO 639-1 code of the question's language, if the app has no locale for it. */
  foreignLanguage: string | null;
  /** The language of the reply, unless the model can reply in `foreignLanguage`. */
  language: Language;
  /** The messages before `question`, oldest first. */
  earlierMessages: Message[];
  /** The codes of the question and its reports or, for a follow-up, those of the previous answer. */
  faultCodes: FaultCode[];
  make: string | null;
  /** Best match first. */
  confirmedFixes: Outcome[];
  /** The outcomes with `worked: false` in this chat or on its vehicle. */
  failedFixes: Outcome[];
  vehicleContext: VehicleContext | null;
  pages: MatchingPage[];
  photos: Photo[];
}

export const MAX_CHECK_COUNT = 5;

/** The JSON object that a model streams. Without a `cause` there is no diagnosis, and `remark` says why. */
export interface ModelAnswer {
  severity: Severity | null;
  cause: string | null;
  checkFirst: string[];
  remark: string;
  /** One-based indices into `DiagnosisRequest.pages`. */
  sources: number[];
}

export interface DiagnosticModel {
  source: Answer['source'];
  /** Yields a `ModelAnswer` as JSON text in chunks. Throws `ModelError`, and ends when `signal` aborts. */
  streamAnswer(request: DiagnosisRequest, signal: AbortSignal): AsyncIterable<string>;
}

export class ModelError extends Error {
  readonly errorCode: AnswerErrorCode;

  constructor(errorCode: AnswerErrorCode, message: string) {
    super(message);
    this.name = 'ModelError';
    this.errorCode = errorCode;
  }
}
