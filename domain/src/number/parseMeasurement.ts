import { type Language, type Localized } from '../common/language';
import { MAX_FRACTION_DIGITS } from './formatNumber';
import { type NumberParseError, type NumberParseResult } from './numberParseResult';
import { MAX_NUMBER, normalizeUnit, splitNumberText } from './splitNumberText';

const DECIMAL_SEPARATORS: Localized<string> = { en: '.', da: ',' };

/** Each entry lists the spellings of one unit. Other trailing text may be a typing error ("1O"). */
const UNIT_SPELLINGS = [
  'mm millimeter millimetre millimeters millimetres',
  'cm',
  'm meter',
  'km',
  'µm um my',
  'in inch inches " tommer',
  'bar',
  'mbar',
  'psi',
  'pa',
  'kpa',
  'mpa',
  'v volt volts',
  'mv',
  'a amp amps ampere',
  'ma',
  'ah',
  'cca',
  'ω ohm ohms',
  'kω kohm',
  'hz',
  'kw',
  '°c c ° ºc º grader degrees deg',
  '°f f',
  '% pct procent percent',
  'ppm',
  'l ltr liter litre liters litres',
  'ml',
  'l/min',
  'l/h l/t',
  'g',
  'kg',
  't ton tons',
  'n',
  'kn',
  'dan',
  'nm',
  'rpm o/min omdr omdr/min',
  'km/h km/t',
  's sec sek',
  'min',
  'h t hours timer',
].map((spellings) => spellings.split(' '));

function validateUnit(unit: string, expectedUnit: string): NumberParseError | null {
  if (unit === '' || unit === expectedUnit) return null;
  const matchingUnits = UNIT_SPELLINGS.filter((spellings) => spellings.includes(unit));
  if (matchingUnits.length === 0) return 'notANumber';
  return expectedUnit === '' || matchingUnits.some((spellings) => spellings.includes(expectedUnit))
    ? null
    : 'wrongUnit';
}

/**
 * Parses a measured value, with a comma or a full stop as the decimal separator. `locale` matters
 * only for text like "1.250": it is 1.25 if the separator is the locale's decimal separator, and
 * ambiguous if not. A typed unit other than `expectedUnit` is an error.
 */
export function parseMeasurement(
  text: string,
  locale: Language,
  expectedUnit?: string | null,
): NumberParseResult {
  const parts = splitNumberText(text);
  if ('error' in parts) return parts;
  const unitError = validateUnit(parts.unit, normalizeUnit(expectedUnit ?? ''));
  if (unitError) return { error: unitError };
  if (parts.mayGroupThousands && parts.separator !== DECIMAL_SEPARATORS[locale])
    return { error: 'ambiguousSeparator' };

  const magnitude = Number(
    Number(`0${parts.leadingDigits}.${parts.trailingDigits}`).toFixed(MAX_FRACTION_DIGITS),
  );
  if (magnitude > MAX_NUMBER) return { error: 'tooLarge' };
  return { value: parts.isNegative && magnitude > 0 ? -magnitude : magnitude };
}
