import { MISREAD_CODE, NETWORK_FAULTS } from './componentTypes/common';
import { UNSPECIFIC } from './failureModes';
import { type AdviceTemplate, type Fault, type ResolvedFaultCode } from './types';

/** The advice for an SPN/FMI pair from which no cause can be inferred. */
export const UNDEFINED_PAIR: AdviceTemplate = {
  en: [
    'No known cause for this FMI on this part: the maker’s text for the code is needed',
    'Check the SPN and FMI on the tool, and note which control unit reports them.',
    'Read the code’s text and freeze-frame data with the maker’s tool.',
    'Start with any other active code in that unit. If the red lamp is on, do not drive.',
  ],
  da: [
    'Ingen kendt årsag til denne FMI på denne del: brug producentens tekst til koden',
    'Kontrollér SPN og FMI på testeren, og notér, hvilken styreenhed der melder koden.',
    'Udlæs kodens tekst og freeze frame-data med producentens tester.',
    'Begynd med eventuelle andre aktive koder i enheden. Kør ikke, hvis den røde lampe lyser.',
  ],
};

/** Returns the faults that apply to the FMI of `code`: the component's own, then those of its type. */
function findMatchingFaults({ component: { faults, type }, fmi }: ResolvedFaultCode): Fault[] {
  if (fmi === null) return [];
  return [
    ...faults.filter(({ fmis }) => fmis?.includes(fmi)),
    ...faults.filter(({ fmis }) => fmis === undefined && type.defaultFmis.includes(fmi)),
    ...type.faults.filter(({ fmis }) => fmis?.includes(fmi)),
  ];
}

/** Returns whether `code` names no failure, so that the component's first fault is assumed. */
export function assumesTypicalFault(code: ResolvedFaultCode): boolean {
  return code.fmi === null || (UNSPECIFIC.includes(code.fmi) && findMatchingFaults(code).length === 0);
}

/** Returns the advice for `code`, most likely first. */
export function selectTemplates(code: ResolvedFaultCode): [AdviceTemplate, ...AdviceTemplate[]] {
  const { faults, type } = code.component;
  const [firstFault, ...otherFaults] = assumesTypicalFault(code)
    ? faults.slice(0, 2)
    : findMatchingFaults(code);
  if (firstFault === undefined) return [UNDEFINED_PAIR, MISREAD_CODE];

  const alternatives = new Set<AdviceTemplate>([...otherFaults, ...type.alternatives]);
  alternatives.delete(firstFault);
  return [firstFault, ...alternatives];
}

/** Returns whether `template` is a hands-on test that was written without knowing the component's hazards. */
export function needsPrecaution(template: AdviceTemplate, { component }: ResolvedFaultCode): boolean {
  const { faults, alternatives } = component.type;
  return [...faults, ...alternatives].includes(template) && !NETWORK_FAULTS.includes(template);
}
