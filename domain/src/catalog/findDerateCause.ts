import type { Language, Localized } from '../common/language';
import { compareSeverities } from '../common/severity';
import { DERATE } from './componentTypes/electronics';
import { getFaultSeverity, isSevere } from './faultSeverity';
import { renderAdvice } from './renderAdvice';
import { selectTemplates } from './selectTemplates';
import { EMISSION_COMPONENTS, ENGINE_COMPONENTS } from './systems';
import type { FaultAdvice, ResolvedFaultCode } from './types';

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

/** A shutdown follows only from a severe engine fault, and an emission derate only from an emission fault. */
export function canTriggerDerate(source: ResolvedFaultCode, derate: ResolvedFaultCode): boolean {
  if (source.component.type === DERATE || derate.component.type !== DERATE) return false;
  const severity = getFaultSeverity(source);
  const isEngineFault = ENGINE_COMPONENTS.includes(source.component);
  if (isShutdown(derate)) return isEngineFault && isSevere(severity);
  if (compareSeverities(severity, 'medium') < 0) return false;
  return (
    EMISSION_COMPONENTS.includes(source.component) || (isEngineFault && derate.spn === TORQUE_DERATE_SPN)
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
    if (derate === undefined) continue;
    if (codes.some((code) => outranksTrigger(code, trigger))) return null;

    const { cause, checkFirst } = renderAdvice(selectTemplates(trigger)[0], trigger, language);
    const suffix = isShutdown(derate) ? SHUTDOWN_SUFFIX : DERATE_SUFFIX;
    return { cause: `${cause}${suffix[language]}`, checkFirst: [...checkFirst, FOLLOW_UP_CHECK[language]] };
  }
  return null;
}
