import { type Language } from '../common/language';
import { compareSeverities, getHighestSeverity } from '../common/severity';
import { type FaultCode } from '../faultCode/types';
import { describeFaultCode } from './describeFaultCode';
import { getMinimumSeverity } from './faultSeverity';
import { findSharedCause } from './findSharedCause';
import { type DescribedFaultCode, type FaultCodeDiagnosis } from './types';

/** Describes `codes` together. Codes of equal severity keep their input order. */
export function diagnoseFaultCodes(codes: readonly FaultCode[], language: Language): FaultCodeDiagnosis {
  const describedCodes: DescribedFaultCode[] = [];
  const unknownCodes: FaultCode[] = [];
  for (const code of codes) {
    const description = describeFaultCode(code, language);
    if (description === null) unknownCodes.push(code);
    else describedCodes.push({ code, description });
  }
  describedCodes.sort((first, second) =>
    compareSeverities(second.description.severity, first.description.severity),
  );

  const severity = getHighestSeverity(describedCodes.map(({ description }) => description.severity));
  return {
    describedCodes,
    unknownCodes,
    sharedCause: findSharedCause(
      describedCodes.map(({ code }) => code),
      language,
    ),
    severity,
    minimumSeverity: getMinimumSeverity(severity),
  };
}
