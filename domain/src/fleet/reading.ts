import { type Collection, type CompanyDocument } from '../common/collection';
import { DAY_MS } from '../common/date';
import { type Language, type Localized } from '../common/language';
import { formatNumber } from '../number/formatNumber';
import { type ReadingUnit, type Vehicle } from './vehicle';

export const CORRECTION_REASONS = ['typo', 'meterReplaced'] as const;

export type CorrectionReason = (typeof CORRECTION_REASONS)[number];

export interface ReadingLogEntry extends CompanyDocument {
  vehicleId: string;
  reason: 'initial' | 'update' | 'service' | CorrectionReason;
  previousReading: number | null;
  reading: number;
  readingUnit: ReadingUnit;
  /** The service records that this entry created or corrected. */
  recordIds: string[];
  createdBy: string;
  createdAt: number;
}

export const readingLogCollection: Collection<ReadingLogEntry> = { name: 'readingLog' };

const UNIT_SYMBOLS: Record<ReadingUnit, Localized<string>> = {
  km: { en: 'km', da: 'km' },
  hours: { en: 'h', da: 't' },
};

/** `tolerance` allows for a `lastReading` that was already out of date when it was entered. */
const USAGE_LIMITS: Record<ReadingUnit, { perDay: number; tolerance: number }> = {
  km: { perDay: 1_500, tolerance: 50_000 },
  hours: { perDay: 24, tolerance: 1_000 },
};

/** An extra digit multiplies a reading by at least this, wherever it is inserted after the first digit. */
const EXTRA_DIGIT_FACTOR = 5;

export function getReadingUnitSymbol(unit: ReadingUnit, language: Language): string {
  return UNIT_SYMBOLS[unit][language];
}

/** Returns for example "118,200 km". */
export function formatReading(reading: number, unit: ReadingUnit, language: Language): string {
  return `${formatNumber(reading, language)} ${getReadingUnitSymbol(unit, language)}`;
}

/** Compares `reading`, entered at `now`, with the vehicle's `lastReading`. */
export function assessReading(
  { lastReading, lastReadingAt, readingUnit }: Vehicle,
  reading: number,
  now: number,
): 'plausible' | 'tooLow' | 'implausible' {
  if (lastReading === null || readingUnit === null) return 'plausible';
  if (reading < lastReading) return 'tooLow';
  const { perDay, tolerance } = USAGE_LIMITS[readingUnit];
  const possibleUsage = perDay * (1 + Math.max(0, now - lastReadingAt) / DAY_MS);
  const mayHaveExtraDigit = lastReading > 0 && reading >= lastReading * EXTRA_DIGIT_FACTOR;
  const maxIncrease = mayHaveExtraDigit ? possibleUsage : possibleUsage + tolerance;
  return reading - lastReading > maxIncrease ? 'implausible' : 'plausible';
}
