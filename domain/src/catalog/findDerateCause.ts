import { type Language, type Localized } from '../common/language';
import { compareSeverities } from '../common/severity';
import { DERATE } from './componentTypes/electronics';
import { getFaultSeverity, isSevere } from './faultSeverity';
import { renderAdvice } from './renderAdvice';
import { selectTemplates, UNDEFINED_PAIR } from './selectTemplates';
import { EMISSION_COMPONENTS, ENGINE_COMPONENTS, NOX_COMPONENTS, PROTECTED_COMPONENTS } from './systems';
import { type FaultAdvice, type ResolvedFaultCode } from './types';

const TORQUE_DERATE_SPN = 1569;

const DERATE_SUFFIX: Localized<string> = {
  en: '; the derate follows from this',
  da: '; momentbegrænsningen er en følgefejl',
};

const SHUTDOWN_SUFFIX: Localized<string> = {
  en: '; the shutdown follows from this',
  da: '; motorstoppet er en følge af dette',
};

const FOLLOW_UP_CHECK: Localized<string> = {
  en: 'After the repair, confirm that full power returns. It may need a drive or a reset with the diagnostic tool.',
  da: 'Kontrollér efter reparationen, at motoren har fuld kraft. Det kan kræve en køretur eller nulstilling med testeren.',
};

function isShutdown({ spn, component }: ResolvedFaultCode): boolean {
  return spn !== TORQUE_DERATE_SPN && ENGINE_COMPONENTS.includes(component);
}

/** A shutdown follows only from a severe engine fault, and an emission derate only from a NOx fault. */
export function canTriggerDerate(source: ResolvedFaultCode, derate: ResolvedFaultCode): boolean {
  if (source.component.type === DERATE || derate.component.type !== DERATE) return false;
  const severity = getFaultSeverity(source);
  const { component } = source;
  const isSevereEngineFault =
    isSevere(severity) && ENGINE_COMPONENTS.includes(component) && component.location !== 'cab';
  if (isShutdown(derate)) return isSevereEngineFault;
  if (compareSeverities(severity, 'medium') < 0) return false;
  if (derate.spn !== TORQUE_DERATE_SPN) return NOX_COMPONENTS.includes(component);
  return (
    isSevereEngineFault || PROTECTED_COMPONENTS.includes(component) || EMISSION_COMPONENTS.includes(component)
  );
}

function outranksTrigger(code: ResolvedFaultCode, trigger: ResolvedFaultCode): boolean {
  const severity = getFaultSeverity(code);
  return (
    isSevere(severity) &&
    compareSeverities(severity, getFaultSeverity(trigger)) > 0 &&
    !canTriggerDerate(trigger, code)
  );
}

/** Returns the advice for the first of `codes` that explains a derate or shutdown among them, or `null`. */
export function findDerateCause(codes: readonly ResolvedFaultCode[], language: Language): FaultAdvice | null {
  for (const trigger of codes) {
    const derate = codes.find((code) => canTriggerDerate(trigger, code));
    const [template] = selectTemplates(trigger);
    if (derate === undefined || template === UNDEFINED_PAIR) continue;
    if (codes.some((code) => outranksTrigger(code, trigger))) return null;

    const { cause, checkFirst } = renderAdvice(template, trigger, language);
    const suffix = isShutdown(derate) ? SHUTDOWN_SUFFIX : DERATE_SUFFIX;
    return { cause: `${cause}${suffix[language]}`, checkFirst: [...checkFirst, FOLLOW_UP_CHECK[language]] };
  }
  return null;
}
