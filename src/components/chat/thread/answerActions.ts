import { type Answer } from '@rigwright/domain';

/** The identity of this object is stable, so that a streamed batch renders only its own card. */
export interface AnswerActions {
  reportOutcome: (answer: Answer, worked: boolean) => void;
  showEarlierFixes: (answer: Answer) => void;
}
