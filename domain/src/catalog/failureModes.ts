import { type Language, type Localized } from '../common/language';
import { type FaultCode } from '../faultCode/types';

export const ABOVE_NORMAL = [0, 15, 16];
export const BELOW_NORMAL = [1, 17, 18];
export const OUT_OF_RANGE = [...ABOVE_NORMAL, ...BELOW_NORMAL];
export const ERRATIC = [2, 8, 10];
export const CIRCUIT = [3, 4, 5, 6];
export const NETWORK = [9, 19];
export const DRIFTED = [13, 20, 21];
export const UNKNOWN_CAUSE = 11;
export const CONDITION_PRESENT = 31;
/** The FMIs that report a fault without naming the failure. */
export const UNSPECIFIC = [UNKNOWN_CAUSE, 14, CONDITION_PRESENT];

const MAX_J1939_FMI = 31;
const MAX_J1587_FMI = 14;
const RESERVED_FMI = 22;

export const ALL_FMIS = Array.from({ length: MAX_J1939_FMI + 1 }, (_, fmi) => fmi);

/** J1587 has one level in each direction, so its FMI 0 and 1 take the ungraded labels. */
const LABEL_FMIS_BY_J1587_FMI: Partial<Record<number, number>> = { 0: 16, 1: 18 };

const RESERVED_LABEL: Localized<string> = {
  en: 'failure mode not defined by the standard',
  da: 'fejltype ikke defineret i standarden',
};

const LABELS: Partial<Record<number, Localized<string>>> = {
  0: { en: 'far above normal', da: 'langt over normalen' },
  1: { en: 'far below normal', da: 'langt under normalen' },
  2: { en: 'signal erratic or implausible', da: 'ustabilt eller usandsynligt signal' },
  3: { en: 'voltage too high or short to supply', da: 'for høj spænding eller kortslutning til plus' },
  4: { en: 'voltage too low or short to ground', da: 'for lav spænding eller kortslutning til stel' },
  5: { en: 'current too low or open circuit', da: 'for lav strøm eller afbrydelse' },
  6: { en: 'current too high or grounded circuit', da: 'for høj strøm eller kortslutning' },
  7: { en: 'not responding mechanically', da: 'reagerer ikke mekanisk' },
  8: { en: 'abnormal frequency or pulse width', da: 'unormal frekvens eller pulsbredde' },
  9: { en: 'messages missing or late', da: 'data mangler eller kommer for sent' },
  10: { en: 'abnormal rate of change', da: 'ændrer sig for hurtigt eller for langsomt' },
  11: { en: 'root cause not identified', da: 'ukendt fejlårsag' },
  12: { en: 'internal fault', da: 'intern fejl' },
  13: { en: 'out of calibration', da: 'ude af kalibrering' },
  14: { en: 'see the maker’s special instructions', da: 'se producentens særlige anvisning' },
  15: { en: 'slightly above normal', da: 'lidt over normalen' },
  16: { en: 'above normal', da: 'over normalen' },
  17: { en: 'slightly below normal', da: 'lidt under normalen' },
  18: { en: 'below normal', da: 'under normalen' },
  19: { en: 'faulty data received over the network', da: 'fejl i data modtaget over netværket' },
  20: { en: 'reading drifted high', da: 'måler for højt' },
  21: { en: 'reading drifted low', da: 'måler for lavt' },
  31: { en: 'condition present', da: 'tilstanden er aktiv' },
};

/** Returns the J1939 FMI with the meaning of `code.fmi`, or `null` if that is absent or out of range. */
export function getJ1939Fmi(code: FaultCode): number | null {
  if (code.kind === 'manufacturer' || code.fmi === null) return null;
  if (!Number.isInteger(code.fmi) || code.fmi < 0 || code.fmi > MAX_J1939_FMI) return null;
  return code.kind === 'j1587' && code.fmi > MAX_J1587_FMI ? RESERVED_FMI : code.fmi;
}

/** Returns the meaning of the FMI of `code`, whether or not the catalog knows the component. */
export function describeFailureMode(code: FaultCode, language: Language): string | null {
  const fmi = getJ1939Fmi(code);
  if (fmi === null) return null;
  const labelFmi = code.kind === 'j1587' ? (LABEL_FMIS_BY_J1587_FMI[fmi] ?? fmi) : fmi;
  return (LABELS[labelFmi] ?? RESERVED_LABEL)[language];
}
