import { diagnoseFaultCodes, formatFaultCode, namesMachine } from '@rigwright/domain';

import { type DiagnosisRequest, type DiagnosticModel, type ModelAnswer } from '../DiagnosticModel';
import { assessFault, selectCandidate, type Assessment, type Candidate } from './candidates';
import { listInputRemarks } from './inputRemarks';
import { CATALOG_TEXTS } from './texts';
import { resolveTopic, type Topic } from './topic';

const MAX_CITATION_COUNT = 3;

/** Returns the remarks that go with `candidate`, most important first. */
function listDiagnosisRemarks(
  { question, faultCodes, language }: DiagnosisRequest,
  { intent, rejectedCauses, symptomText }: Topic,
  { candidates, severity, dangerousSymptom, leadsWithSymptom }: Assessment,
  candidate: Candidate,
): (string | false | undefined)[] {
  const texts = CATALOG_TEXTS[language];
  const [leadCode] = diagnoseFaultCodes(faultCodes, language).describedCodes;
  const isNextCause = candidates.some(({ translations }) =>
    translations.some((cause) => rejectedCauses.includes(cause)),
  );
  const coversDangerousSymptom = [dangerousSymptom, ...(dangerousSymptom?.alternatives ?? [])].some(
    (advice) => advice?.cause === candidate.cause,
  );
  return [
    intent === 'severity' && texts.severityAdvice[severity],
    dangerousSymptom !== null && !coversDangerousSymptom && texts.dangerousSymptom(dangerousSymptom),
    intent === 'nextCause' && isNextCause && texts.nextCause,
    candidate.remark,
    leadsWithSymptom &&
      leadCode &&
      texts.separateCode(formatFaultCode(leadCode.code), leadCode.description.cause),
    intent === null && symptomText !== question.text && namesMachine(question.text) && texts.sameForAllMakes,
  ];
}

/** Returns why there is no diagnosis, unless a remark on the input already says so. */
function explainMissingDiagnosis(
  { question, faultCodes, language }: DiagnosisRequest,
  { intent, symptomText }: Topic,
  hasOtherRemark: boolean,
): string | false {
  const texts = CATALOG_TEXTS[language];
  if (intent === 'fixed' || intent === 'thanks') return texts[intent];
  if (hasOtherRemark) return false;
  if (question.attachments.length > 0) return texts.documentWithoutCodes;
  return faultCodes.length > 0 || symptomText !== '' ? texts.unknownFollowUp : texts.noMatch;
}

function createAnswer(request: DiagnosisRequest): ModelAnswer {
  const texts = CATALOG_TEXTS[request.language];
  const topic = resolveTopic(request);
  const assessment = topic.asksForDiagnosis ? assessFault(request, topic.symptomText) : null;
  const candidate = selectCandidate(assessment?.candidates ?? [], topic.rejectedCauses, request.failedFixes);

  const isClosing = assessment === null && topic.intent !== null;
  const citedPages = isClosing
    ? []
    : request.pages.filter(({ isMatch }) => isMatch).slice(0, MAX_CITATION_COUNT);
  const citesManual = citedPages.some(({ attachment }) => attachment.faultCodes.length === 0);
  const inputRemarks = isClosing ? [] : listInputRemarks(request, candidate !== undefined);

  function buildAnswer(fields: Partial<ModelAnswer>, remarks: (string | false | undefined)[]): ModelAnswer {
    return {
      severity: 'info',
      cause: null,
      checkFirst: [],
      ...fields,
      remark: [...remarks, ...inputRemarks, citesManual && texts.citedPages].filter(Boolean).join('\n'),
      sources: citedPages.map((page) => request.pages.indexOf(page) + 1),
    };
  }

  if (assessment === null || assessment.candidates.length === 0) {
    return buildAnswer({}, [explainMissingDiagnosis(request, topic, inputRemarks.length > 0 || citesManual)]);
  }
  const { severity } = assessment;
  if (candidate === undefined) return buildAnswer({}, [texts.noOtherCause, texts.severityAdvice[severity]]);
  return buildAnswer(
    { severity, cause: candidate.cause, checkFirst: candidate.checkFirst },
    listDiagnosisRemarks(request, topic, assessment, candidate),
  );
}

/** Answers from the fault-code catalog, the symptom guides and the company's fixes. It invents no cause. */
export const catalogModel: DiagnosticModel = {
  source: 'catalog',
  async *streamAnswer(request) {
    yield JSON.stringify(createAnswer(request));
  },
};
