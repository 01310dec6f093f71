import { type Localized } from '../common/language';
import { type Severity } from '../common/severity';
import { type FaultCode } from '../faultCode/types';

export interface FaultAdvice {
  cause: string;
  /** One to five checks, cheapest first. */
  checkFirst: string[];
}

export interface FaultCodeDescription extends FaultAdvice {
  component: string;
  /** `null` if the code has no FMI. */
  failureMode: string | null;
  severity: Severity;
  /** The lower bound for any answer about the code; `info` if there is none. */
  minimumSeverity: Severity;
  /** The next most likely causes, for use after `cause` has been ruled out. */
  alternatives: FaultAdvice[];
}

export interface DescribedFaultCode {
  code: FaultCode;
  description: FaultCodeDescription;
}

export interface FaultCodeDiagnosis {
  /** Most severe first. */
  describedCodes: DescribedFaultCode[];
  unknownCodes: FaultCode[];
  sharedCause: FaultAdvice | null;
  severity: Severity;
  minimumSeverity: Severity;
}

/** A cause followed by its checks. `{part}` and `{inspection}` are replaced per component. */
export type AdviceTemplate = Localized<readonly [cause: string, ...checks: string[]]>;

export interface Fault extends AdviceTemplate {
  /** Defaults to the `defaultFmis` of the component's type. */
  fmis?: readonly number[];
}

export interface ComponentType {
  /** The FMIs of a component's fault that lists none. */
  defaultFmis: readonly number[];
  /** The standard test for each failure mode that has one on this type of component. */
  faults: readonly Fault[];
  /** Causes that remain after those of `faults` have been ruled out. */
  alternatives: readonly AdviceTemplate[];
}

export type HarnessLocation = 'engine' | 'exhaust' | 'def' | 'gearbox' | 'axle' | 'chassis' | 'cab';

/** `position` is a cylinder or wheel, which the cause repeats. */
export type SpnName = readonly [spn: number, en: string, da: string, position?: Localized<string>];

/** The SPNs that refer to one kind of part and therefore share their advice. */
export interface Component {
  names: readonly SpnName[];
  /** A singular noun phrase in the definite form; replaces `{part}`. */
  part: Localized<string>;
  type: ComponentType;
  /** Selects the text that replaces `{inspection}`. */
  location: HarnessLocation;
  /** Applies to each FMI that `fmisBySeverity` does not list. */
  severity: Severity;
  fmisBySeverity?: Partial<Record<Severity, readonly number[]>>;
  /** Precedes the checks of each hands-on test of `type`. */
  precaution?: Localized<string>;
  /** Most likely first. The first is the typical fault, which is assumed if the code names no failure. */
  faults: readonly [Fault, ...Fault[]];
}

/** A fault code matched to its catalog entry. `spn` and `fmi` are J1939 values, also for a J1587 code. */
export interface ResolvedFaultCode {
  spn: number;
  fmi: number | null;
  name: Localized<string>;
  position: Localized<string> | undefined;
  component: Component;
}
