import type { AdviceTemplate, Fault, ResolvedFaultCode } from './types';

/** Returns the faults that list the FMI of `code`: the component's own, then those of its type. */
export function findMatchingFaults({ component, fmi }: ResolvedFaultCode): Fault[] {
  if (fmi === null) return [];
  return [...component.faults, ...component.type.faults].filter(({ fmis }) => fmis?.includes(fmi));
}

/** Returns the advice for `code`, most likely first. Without a matching fault, the typical one leads. */
export function selectTemplates(code: ResolvedFaultCode): [AdviceTemplate, ...AdviceTemplate[]] {
  const { faults, type } = code.component;
  const matchingFaults = findMatchingFaults(code);
  const [firstFault = faults[0], ...otherFaults] =
    matchingFaults.length > 0 ? matchingFaults : faults.slice(0, 2);
  const alternatives = new Set<AdviceTemplate>([...otherFaults, ...type.alternatives]);
  alternatives.delete(firstFault);
  return [firstFault, ...alternatives];
}
