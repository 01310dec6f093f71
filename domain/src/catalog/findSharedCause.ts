import { type Language } from '../common/language';
import { type FaultCode } from '../faultCode/types';
import { BUS_DEVICE, CAN_NETWORK, CONTROLLER, POWER_SUPPLY } from './componentTypes/electronics';
import { INJECTOR } from './componentTypes/outputs';
import { ANALOG_SENSOR, POSITION_SENSOR, PRESSURE_SENSOR } from './componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CIRCUIT, ERRATIC, NETWORK } from './failureModes';
import { getFaultSeverity, isSevere } from './faultSeverity';
import { canTriggerDerate, findDerateCause } from './findDerateCause';
import { resolveFaultCode } from './resolveFaultCode';
import { SHARED_CAUSES } from './sharedCauses';
import { type AdviceTemplate, type FaultAdvice, type ResolvedFaultCode } from './types';

type CodePredicate = (code: ResolvedFaultCode) => boolean;

/** Applies if one code satisfies `isSource` and a code of another SPN satisfies `isEffect`. */
interface SharedCauseRule {
  isSource: CodePredicate;
  isEffect: CodePredicate;
  advice: AdviceTemplate;
}

const SUPPLY_VOLTAGE_SPNS = [158, 167, 168, 444, 627, 3597];
const SENSOR_SUPPLY_SPNS = [620, 1043, 3509, 3510, 3511, 3512, 3513, 3514, 5125];
/** The types that draw on a shared 5 V supply. A two-wire sensor does not. */
const THREE_WIRE_SENSOR_TYPES = [ANALOG_SENSOR, PRESSURE_SENSOR, POSITION_SENSOR];
const BATTERY_POWERED_TYPES = [BUS_DEVICE, CONTROLLER, POWER_SUPPLY];
const DEF_TANK_SPNS = [1761, 3031, 3364, 3515, 3516, 3521];
/** Tyre sensors transmit by radio, so their FMI 9 says nothing about a CAN bus. */
const TYRE_SENSOR_SPNS = [241, 242, 929];

function hasFmi({ fmi }: ResolvedFaultCode, fmis: readonly number[]): boolean {
  return fmi !== null && fmis.includes(fmi);
}

function matchCodes(spns: readonly number[], fmis: readonly number[]): CodePredicate {
  return (code) => spns.includes(code.spn) && hasFmi(code, fmis);
}

function isNetworkFault(code: ResolvedFaultCode): boolean {
  return (
    code.component.type === CAN_NETWORK || (hasFmi(code, NETWORK) && !TYRE_SENSOR_SPNS.includes(code.spn))
  );
}

function isAftertreatmentNetworkFault(code: ResolvedFaultCode): boolean {
  return hasFmi(code, NETWORK) && ['exhaust', 'def'].includes(code.component.location);
}

function isInjectorCircuitFault(code: ResolvedFaultCode): boolean {
  return code.component.type === INJECTOR && hasFmi(code, CIRCUIT);
}

/** Of two rules that explain equally many codes, the earlier one applies. */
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
    isEffect: (code) =>
      isNetworkFault(code) ||
      (BATTERY_POWERED_TYPES.includes(code.component.type) && hasFmi(code, [2, 4, 12, ...BELOW_NORMAL])),
    advice: SHARED_CAUSES.lowSupplyVoltage,
  },
  {
    isSource: ({ spn }) => SENSOR_SUPPLY_SPNS.includes(spn),
    isEffect: (code) =>
      THREE_WIRE_SENSOR_TYPES.includes(code.component.type) && hasFmi(code, [...CIRCUIT, ...ERRATIC]),
    advice: SHARED_CAUSES.sensorSupply,
  },
  {
    isSource: isInjectorCircuitFault,
    isEffect: isInjectorCircuitFault,
    advice: SHARED_CAUSES.injectorHarness,
  },
  {
    isSource: matchCodes(DEF_TANK_SPNS, NETWORK),
    isEffect: matchCodes(DEF_TANK_SPNS, NETWORK),
    advice: SHARED_CAUSES.defTankUnit,
  },
  {
    isSource: isAftertreatmentNetworkFault,
    isEffect: isAftertreatmentNetworkFault,
    advice: SHARED_CAUSES.aftertreatmentNetwork,
  },
  { isSource: isNetworkFault, isEffect: isNetworkFault, advice: SHARED_CAUSES.network },
];

/** Returns whether each severe code is in `explainedCodes` or is a derate that follows from one of them. */
function explainsSevereCodes(explainedCodes: ResolvedFaultCode[], codes: ResolvedFaultCode[]): boolean {
  return codes
    .filter((code) => isSevere(getFaultSeverity(code)))
    .every((code) => explainedCodes.some((source) => source === code || canTriggerDerate(source, code)));
}

/** Returns the codes that `rule` explains; empty if it does not apply. */
function getExplainedCodes(
  { isSource, isEffect }: SharedCauseRule,
  codes: ResolvedFaultCode[],
): ResolvedFaultCode[] {
  const source = codes.find(isSource);
  if (source === undefined || !codes.some((code) => code.spn !== source.spn && isEffect(code))) return [];
  const explainedCodes = codes.filter((code) => isSource(code) || isEffect(code));
  return explainsSevereCodes(explainedCodes, codes) ? explainedCodes : [];
}

/**
 * Returns the cause that explains most of `codes`, which must be ordered most severe first. Returns `null` if
 * there is none, or if it would draw attention from a severe code that it does not explain.
 */
export function findSharedCause(codes: readonly FaultCode[], language: Language): FaultAdvice | null {
  const resolvedCodes = codes.flatMap((code) => resolveFaultCode(code) ?? []);
  const [bestMatch] = RULES.map((rule) => ({
    rule,
    explainedCodes: getExplainedCodes(rule, resolvedCodes),
  })).sort((first, second) => second.explainedCodes.length - first.explainedCodes.length);
  if (bestMatch === undefined || bestMatch.explainedCodes.length === 0)
    return findDerateCause(resolvedCodes, language);
  const [cause, ...checkFirst] = bestMatch.rule.advice[language];
  return { cause, checkFirst };
}
