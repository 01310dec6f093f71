import { compareSeverities, getHighestSeverity, SEVERITIES, type Severity } from '../common/severity';
import { UNKNOWN_CAUSE } from './failureModes';
import { assumesTypicalFault } from './selectTemplates';
import { type Component, type ResolvedFaultCode } from './types';

function findListedSeverity({ fmisBySeverity }: Component, fmi: number | null): Severity | undefined {
  return SEVERITIES.find((severity) => fmi !== null && fmisBySeverity?.[severity]?.includes(fmi));
}

/** The catalog reserves `high` and `critical` for faults that no answer may rate lower. */
export function isSevere(severity: Severity): boolean {
  return compareSeverities(severity, 'high') >= 0;
}

export function getFaultSeverity(code: ResolvedFaultCode): Severity {
  const { component, fmi } = code;
  const listedSeverity = findListedSeverity(component, fmi);
  if (listedSeverity !== undefined) return listedSeverity;
  if (!assumesTypicalFault(code) || fmi === UNKNOWN_CAUSE) return component.severity;

  // The code gets the advice of the typical fault, so it must not be rated as a sensor fault if that fault can be
  // critical or, without an FMI to rule it out, high.
  const typicalSeverity = getHighestSeverity(
    (component.faults[0].fmis ?? []).flatMap((typicalFmi) => findListedSeverity(component, typicalFmi) ?? []),
  );
  const isRaised = fmi === null ? isSevere(typicalSeverity) : typicalSeverity === 'critical';
  return isRaised ? getHighestSeverity([component.severity, 'high']) : component.severity;
}

export function getMinimumSeverity(severity: Severity): Severity {
  return isSevere(severity) ? severity : 'info';
}
