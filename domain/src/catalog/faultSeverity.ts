import { compareSeverities, getHighestSeverity, SEVERITIES, type Severity } from '../common/severity';
import { isSpecificFmi } from './failureModes';
import type { ResolvedFaultCode } from './types';

export function getFaultSeverity({ component, fmi }: ResolvedFaultCode): Severity {
  const { severity, fmisBySeverity = {} } = component;
  const listedSeverity = SEVERITIES.find((level) => fmi !== null && fmisBySeverity[level]?.includes(fmi));
  if (listedSeverity !== undefined) return listedSeverity;

  // A code that does not say how the component failed may stand for its most dangerous fault.
  const hasDangerousFault = fmisBySeverity.high !== undefined || fmisBySeverity.critical !== undefined;
  return hasDangerousFault && !isSpecificFmi(fmi) ? getHighestSeverity([severity, 'high']) : severity;
}

/** The catalog reserves `high` and `critical` for faults that no answer may rate lower. */
export function getMinimumSeverity(severity: Severity): Severity {
  return compareSeverities(severity, 'high') >= 0 ? severity : 'info';
}
