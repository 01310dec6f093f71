import type { Language } from '../common/language';
import type { FaultCode } from '../faultCode/types';
import { CAN_NETWORK, DERATE } from './componentTypes/electronics';
import { LEVEL_SENSOR, POSITION_SENSOR, PRESSURE_SENSOR, TEMPERATURE_SENSOR } from './componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CIRCUIT, ERRATIC, NETWORK } from './failureModes';
import { getFaultSeverity, getMinimumSeverity } from './faultSeverity';
import { renderAdvice } from './renderAdvice';
import { resolveFaultCode } from './resolveFaultCode';
import { selectTemplates } from './selectTemplates';
import { DERATE_FOLLOW_UP, SHARED_CAUSES } from './sharedCauses';
import { EMISSION_COMPONENTS, ENGINE_COMPONENTS } from './systems';
import type { AdviceTemplate, FaultAdvice, ResolvedFaultCode } from './types';

type CodePredicate = (code: ResolvedFaultCode) => boolean;

/** Applies if one code satisfies `isSource` and a code of another SPN satisfies `isEffect`. */
interface SharedCauseRule {
  isSource: CodePredicate;
  isEffect: CodePredicate;
  advice: AdviceTemplate;
}

const SUPPLY_VOLTAGE_SPNS = [158, 167, 168, 444, 627, 3597];
const SENSOR_SUPPLY_SPNS = [620, 1043, 3509, 3510, 3511, 3512, 3513, 3514, 5125];
const ANALOG_SENSOR_TYPES = [PRESSURE_SENSOR, TEMPERATURE_SENSOR, POSITION_SENSOR, LEVEL_SENSOR];
const TORQUE_DERATE_SPN = 1569;

function hasFmi({ fmi }: ResolvedFaultCode, fmis: readonly number[]): boolean {
  return fmi !== null && fmis.includes(fmi);
}

function matchCodes(spns: readonly number[], fmis: readonly number[]): CodePredicate {
  return (code) => spns.includes(code.spn) && hasFmi(code, fmis);
}

function isNetworkFault(code: ResolvedFaultCode): boolean {
  return code.component.type === CAN_NETWORK || hasFmi(code, NETWORK);
}

function isAftertreatmentNetworkFault(code: ResolvedFaultCode): boolean {
  return hasFmi(code, NETWORK) && ['exhaust', 'def'].includes(code.component.location);
}

function isDerate({ component }: ResolvedFaultCode): boolean {
  return component.type === DERATE;
}

/** Returns whether `source` can trigger `derate`. Emission derates follow only from emission faults. */
function canTriggerDerate(source: ResolvedFaultCode, derate: ResolvedFaultCode): boolean {
  if (isDerate(source) || !isDerate(derate)) return false;
  const isEmissionFault = EMISSION_COMPONENTS.includes(source.component);
  if (EMISSION_COMPONENTS.includes(derate.component)) return isEmissionFault;
  return (
    ENGINE_COMPONENTS.includes(source.component) || (isEmissionFault && derate.spn === TORQUE_DERATE_SPN)
  );
}

/** Ordered so that a cause precedes the causes that it can itself produce. */
const RULES: readonly SharedCauseRule[] = [
  {
    isSource: matchCodes([111], BELOW_NORMAL),
    isEffect: matchCodes([110, 175], ABOVE_NORMAL),
    advice: SHARED_CAUSES.coolantLoss,
  },
  {
    isSource: matchCodes([110, 175], ABOVE_NORMAL),
    isEffect: matchCodes([100], BELOW_NORMAL),
    advice: SHARED_CAUSES.overheatedOil,
  },
  {
    isSource: matchCodes(SUPPLY_VOLTAGE_SPNS, [...BELOW_NORMAL, 4]),
    isEffect: (code) => isNetworkFault(code) || hasFmi(code, [2, 4, 12]),
    advice: SHARED_CAUSES.lowSupplyVoltage,
  },
  {
    isSource: ({ spn }) => SENSOR_SUPPLY_SPNS.includes(spn),
    isEffect: (code) =>
      ANALOG_SENSOR_TYPES.includes(code.component.type) && hasFmi(code, [...CIRCUIT, ...ERRATIC]),
    advice: SHARED_CAUSES.sensorSupply,
  },
  {
    isSource: isAftertreatmentNetworkFault,
    isEffect: isAftertreatmentNetworkFault,
    advice: SHARED_CAUSES.aftertreatmentNetwork,
  },
  { isSource: isNetworkFault, isEffect: isNetworkFault, advice: SHARED_CAUSES.network },
];

/** Returns whether each high or critical code is in `explainedCodes` or is a derate that follows from one. */
function explainsSevereCodes(explainedCodes: ResolvedFaultCode[], codes: ResolvedFaultCode[]): boolean {
  return codes.every(
    (code) =>
      getMinimumSeverity(getFaultSeverity(code)) === 'info' ||
      explainedCodes.some((explainedCode) => explainedCode === code || canTriggerDerate(explainedCode, code)),
  );
}

function findRuleCause(codes: ResolvedFaultCode[], language: Language): FaultAdvice | null {
  for (const { isSource, isEffect, advice } of RULES) {
    const source = codes.find(isSource);
    if (source === undefined || !codes.some((code) => code.spn !== source.spn && isEffect(code))) continue;
    const explainedCodes = codes.filter((code) => isSource(code) || isEffect(code));
    if (explainsSevereCodes(explainedCodes, codes)) return renderAdvice(advice, source.component, language);
  }
  return null;
}

function findDerateTrigger(codes: ResolvedFaultCode[]): ResolvedFaultCode | undefined {
  const trigger = codes.find((source) => codes.some((derate) => canTriggerDerate(source, derate)));
  return trigger !== undefined && explainsSevereCodes([trigger], codes) ? trigger : undefined;
}

/**
 * Returns one cause for several of `codes`, which must be ordered most severe first. Returns `null` if there
 * is none, or if it would draw attention from a high or critical code that it does not explain.
 */
export function findSharedCause(codes: readonly FaultCode[], language: Language): FaultAdvice | null {
  const resolvedCodes = codes.flatMap((code) => resolveFaultCode(code) ?? []);
  const ruleCause = findRuleCause(resolvedCodes, language);
  if (ruleCause !== null) return ruleCause;

  const trigger = findDerateTrigger(resolvedCodes);
  if (trigger === undefined) return null;
  const { cause, checkFirst } = renderAdvice(selectTemplates(trigger)[0], trigger.component, language);
  const { causeSuffix, check } = DERATE_FOLLOW_UP[language];
  return { cause: `${cause}${causeSuffix}`, checkFirst: [...checkFirst, check] };
}
