import { type Language, type Localized } from '../common/language';
import { type FaultCode } from '../faultCode/types';
import { NETWORK_FAULTS } from './componentTypes/common';
import { describeFailureMode } from './failureModes';
import { getFaultSeverity, getMinimumSeverity } from './faultSeverity';
import { renderAdvice } from './renderAdvice';
import { resolveFaultCode } from './resolveFaultCode';
import { assumesTypicalFault, selectTemplates } from './selectTemplates';
import { type AdviceTemplate, type FaultCodeDescription, type ResolvedFaultCode } from './types';

const MAX_ALTERNATIVE_COUNT = 2;

const READ_FMI_CHECK: Localized<string> = {
  en: 'Read the code again with its FMI: that number says how the part failed.',
  da: 'Udlæs koden igen med FMI: det tal fortæller, hvilken slags fejl det er.',
};

const READ_TEXT_CHECK: Localized<string> = {
  en: 'This FMI does not name the failure, so this is only the most common one. Read the code’s text with the maker’s tool.',
  da: 'Denne FMI angiver ikke fejltypen, så dette er blot den hyppigste fejl. Udlæs kodens tekst med producentens tester.',
};

const J1708_CHECK: Localized<string> = {
  en: 'The value may use the J1708 link instead, which has no 60 Ω to measure. Look for a SID 250 code.',
  da: 'Værdien kan i stedet gå over J1708-bussen, hvor der ikke er 60 Ω at måle. Se efter en SID 250-kode.',
};

/** Returns the check that states what `code` leaves open, or `null` if `template` fits it fully. */
function findClosingCheck(
  code: FaultCode,
  resolvedCode: ResolvedFaultCode,
  template: AdviceTemplate,
): Localized<string> | null {
  if (resolvedCode.fmi === null) return READ_FMI_CHECK;
  if (assumesTypicalFault(resolvedCode)) return READ_TEXT_CHECK;
  return code.kind === 'j1587' && NETWORK_FAULTS.includes(template) ? J1708_CHECK : null;
}

/** Returns the explanation of `code` in `language`, or `null` if the catalog does not know the code. */
export function describeFaultCode(code: FaultCode, language: Language): FaultCodeDescription | null {
  const resolvedCode = resolveFaultCode(code);
  if (resolvedCode === null) return null;

  const [template, ...alternativeTemplates] = selectTemplates(resolvedCode);
  const { cause, checkFirst } = renderAdvice(template, resolvedCode, language);
  const closingCheck = findClosingCheck(code, resolvedCode, template);
  const severity = getFaultSeverity(resolvedCode);
  return {
    component: resolvedCode.name[language],
    failureMode: describeFailureMode(code, language),
    severity,
    minimumSeverity: getMinimumSeverity(severity),
    cause,
    checkFirst: closingCheck === null ? checkFirst : [...checkFirst, closingCheck[language]],
    alternatives: alternativeTemplates
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map((alternative) => renderAdvice(alternative, resolvedCode, language)),
  };
}
