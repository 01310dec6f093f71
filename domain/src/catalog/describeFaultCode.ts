import type { Language, Localized } from '../common/language';
import type { FaultCode } from '../faultCode/types';
import { describeFailureMode } from './failureModes';
import { getFaultSeverity, getMinimumSeverity } from './faultSeverity';
import { renderAdvice } from './renderAdvice';
import { resolveFaultCode } from './resolveFaultCode';
import { selectTemplates } from './selectTemplates';
import type { FaultCodeDescription } from './types';

const MAX_ALTERNATIVE_COUNT = 2;

const READ_FMI_CHECK: Localized<string> = {
  en: 'Read the code again with its FMI: that number says how the part failed.',
  da: 'Udlæs koden igen med FMI: det tal fortæller, hvilken slags fejl det er.',
};

/** Returns the explanation of `code` in `language`, or `null` if the catalog does not know the code. */
export function describeFaultCode(code: FaultCode, language: Language): FaultCodeDescription | null {
  const resolvedCode = resolveFaultCode(code);
  if (resolvedCode === null) return null;

  const { fmi, name } = resolvedCode;
  const [template, ...alternativeTemplates] = selectTemplates(resolvedCode);
  const { cause, checkFirst } = renderAdvice(template, resolvedCode, language);
  const severity = getFaultSeverity(resolvedCode);
  return {
    component: name[language],
    failureMode: describeFailureMode(code, language),
    severity,
    minimumSeverity: getMinimumSeverity(severity),
    cause,
    checkFirst: fmi === null ? [...checkFirst, READ_FMI_CHECK[language]] : checkFirst,
    alternatives: alternativeTemplates
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map((alternative) => renderAdvice(alternative, resolvedCode, language)),
  };
}
