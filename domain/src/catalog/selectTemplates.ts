import type { AdviceTemplate, ResolvedFaultCode } from './types';

/** Returns the advice for `fmi`, most likely first: the component's own, then that of its type. */
export function selectTemplates({
  component,
  fmi,
}: ResolvedFaultCode): [AdviceTemplate, ...AdviceTemplate[]] {
  const { faults, type } = component;
  const [firstMatch, ...otherMatches] = [...faults, ...type.faults].filter(
    (fault) => fmi !== null && fault.fmis?.includes(fmi),
  );
  if (firstMatch !== undefined) return [firstMatch, ...otherMatches, ...type.alternatives];

  const [typicalFault, ...otherFaults] = faults;
  return [typicalFault, ...otherFaults.slice(0, 1), ...type.alternatives];
}
