import {
  compareSeverities,
  diagnoseFaultCodes,
  findSymptomGuides,
  getFaultCodeKey,
  getHighestSeverity,
  LANGUAGES,
  type FaultAdvice,
  type FaultCode,
  type Language,
  type Outcome,
  type Severity,
  type SymptomGuide,
} from '@rigwright/domain';

import { MAX_CHECK_COUNT, type DiagnosisRequest } from '../DiagnosticModel';
import { CATALOG_TEXTS } from './texts';

/** A possible cause with its checks. */
export interface Candidate extends FaultAdvice {
  /** `cause` in each language, because an outcome holds it in the language of its own chat. */
  translations: string[];
  /** Says where the cause comes from, if that is the company's history. */
  remark?: string;
  /** The `translations` of the candidate whose checks this one includes. */
  includedCauses?: string[];
}

export interface Assessment {
  /** Most likely first. */
  candidates: Candidate[];
  severity: Severity;
  /** The most severe of the described symptoms, if it is a safety fault. */
  dangerousSymptom: SymptomGuide | null;
  /** Whether the candidates begin with the causes of a symptom rather than of a code. */
  leadsWithSymptom: boolean;
}

function createCandidates(
  listAdvice: (language: Language) => FaultAdvice[],
  language: Language,
): Candidate[] {
  const adviceLists = LANGUAGES.map(listAdvice);
  return listAdvice(language).map(({ cause, checkFirst }, index) => ({
    cause,
    checkFirst,
    translations: adviceLists.flatMap((adviceList) => adviceList[index]?.cause ?? []),
  }));
}

function listCodeAdvice(faultCodes: readonly FaultCode[], language: Language): FaultAdvice[] {
  const { describedCodes, sharedCause } = diagnoseFaultCodes(faultCodes, language);
  return [
    ...(sharedCause === null ? [] : [sharedCause]),
    ...describedCodes.flatMap(({ description }) => [description, ...description.alternatives]),
  ];
}

function listSymptomCandidates(text: string, guideId: string, language: Language): Candidate[] {
  return createCandidates((guideLanguage) => {
    const guide = findSymptomGuides(text, guideLanguage).find(({ id }) => id === guideId);
    return guide === undefined ? [] : [guide, ...guide.alternatives];
  }, language);
}

/** A fix with a note becomes a cause of its own. One without a note promotes the cause that it confirmed. */
function createFixCandidate(fix: Outcome, candidates: readonly Candidate[], language: Language): Candidate {
  const texts = CATALOG_TEXTS[language];
  const confirmedCandidate = candidates.find(({ translations }) => translations.includes(fix.cause));
  if (fix.note === null && confirmedCandidate !== undefined) {
    return { ...confirmedCandidate, remark: texts.confirmedBefore };
  }
  const { note, cause } = fix;
  const getCause = (causeLanguage: Language): string =>
    note === null ? cause : CATALOG_TEXTS[causeLanguage].confirmedFixCause(note);
  const catalogCandidate = confirmedCandidate ?? candidates[0];
  return {
    cause: getCause(language),
    checkFirst: [texts.confirmedFixCheck, ...(catalogCandidate?.checkFirst ?? [])].slice(0, MAX_CHECK_COUNT),
    translations: LANGUAGES.map(getCause),
    remark: catalogCandidate && texts.coveredCause(catalogCandidate.cause),
    includedCauses: catalogCandidate?.translations,
  };
}

/** A code is firmer evidence than matched words, so a dangerous symptom displaces only a clearly milder one. */
function outranksCode(symptomSeverity: Severity, codeSeverity: Severity): boolean {
  return symptomSeverity === 'critical'
    ? codeSeverity !== 'critical'
    : compareSeverities(codeSeverity, 'low') <= 0;
}

/** Orders the causes: a dangerous symptom, the company's fixes, the codes, and then any other symptom. */
export function assessFault(request: DiagnosisRequest, symptomText: string): Assessment {
  const { chatId, faultCodes, confirmedFixes, language } = request;
  const codeCandidates = createCandidates(
    (codeLanguage) => listCodeAdvice(faultCodes, codeLanguage),
    language,
  );
  const codeSeverity = diagnoseFaultCodes(faultCodes, language).severity;
  const guides = findSymptomGuides(symptomText, language);
  const highestGuideSeverity = getHighestSeverity(guides.map(({ severity }) => severity));
  const dangerousSymptom =
    guides.find(
      ({ severity }) => severity === highestGuideSeverity && compareSeverities(severity, 'high') >= 0,
    ) ?? null;

  const outranksCodes = dangerousSymptom !== null && outranksCode(dangerousSymptom.severity, codeSeverity);
  const leadsWithSymptom = codeCandidates.length === 0 || outranksCodes;
  const guide = codeCandidates.length > 0 && outranksCodes ? dangerousSymptom : guides[0];
  const symptomCandidates = guide ? listSymptomCandidates(symptomText, guide.id, language) : [];
  const catalogCandidates = leadsWithSymptom
    ? [...symptomCandidates, ...codeCandidates]
    : [...codeCandidates, ...symptomCandidates];

  // A fix fits if it is for the most severe code, or if it confirmed a cause of the leading symptom.
  const leadCodeKey = faultCodes[0] === undefined || outranksCodes ? null : getFaultCodeKey(faultCodes[0]);
  const fixes = confirmedFixes.filter(
    (fix) =>
      fix.chatId !== chatId &&
      (fix.faultCodeKeys.some((key) => key === leadCodeKey) ||
        (leadsWithSymptom && symptomCandidates.some(({ translations }) => translations.includes(fix.cause)))),
  );

  return {
    candidates: [
      ...fixes.map((fix) => createFixCandidate(fix, catalogCandidates, language)),
      ...catalogCandidates,
    ],
    severity: getHighestSeverity([
      codeSeverity,
      ...[guide, dangerousSymptom].flatMap((symptom) => symptom?.severity ?? []),
      ...(catalogCandidates.length === 0 ? fixes.map(({ severity }) => severity) : []),
    ]),
    dangerousSymptom,
    leadsWithSymptom,
  };
}

/** Returns the first candidate whose checks are not done. A cause that once failed on the vehicle comes last. */
export function selectCandidate(
  candidates: readonly Candidate[],
  rejectedCauses: readonly string[],
  failedFixes: readonly Outcome[],
): Candidate | undefined {
  const testedCauses = candidates
    .filter(({ translations }) => translations.some((cause) => rejectedCauses.includes(cause)))
    .flatMap(({ translations, includedCauses = [] }) => [...translations, ...includedCauses]);
  const openCandidates = candidates.filter(
    ({ translations }) => !translations.some((cause) => testedCauses.includes(cause)),
  );
  return (
    openCandidates.find(
      ({ translations }) => !failedFixes.some(({ cause }) => translations.includes(cause)),
    ) ?? openCandidates[0]
  );
}
