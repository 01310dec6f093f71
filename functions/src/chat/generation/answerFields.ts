import { diagnoseFaultCodes, getHighestSeverity, type Answer, type Citation } from '@rigwright/domain';

import { type ModelAnswer } from '../../adapters/DiagnosticModel';
import { type Diagnosis } from '../context/loadDiagnosis';

export type AnswerFields = Pick<
  Answer,
  'severity' | 'cause' | 'checkFirst' | 'text' | 'citations' | 'faultCodes' | 'earlierFixes' | 'recurrence'
>;

/** Applies the catalog's minimum severity, and keeps a citation only if its page was in the request. */
export function createAnswerFields(
  { request, earlierFixes, recurrence }: Diagnosis,
  { severity, cause, checkFirst, remark, sources }: ModelAnswer,
): AnswerFields {
  const { faultCodes, language, pages } = request;
  const { minimumSeverity } = diagnoseFaultCodes(faultCodes, language);
  const isAssessed = severity !== null && (severity !== 'info' || cause !== null);
  const citations: Citation[] = pages
    .filter((_page, index) => sources.includes(index + 1))
    .map(({ attachment, pageNumber }) => ({ attachment, pageNumber }));
  return {
    severity: isAssessed ? getHighestSeverity([severity, minimumSeverity]) : severity,
    cause,
    checkFirst,
    text: remark,
    citations,
    faultCodes,
    earlierFixes,
    recurrence,
  };
}
