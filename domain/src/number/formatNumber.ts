import { type Language } from '../common/language';

/** With the seven digits of `MAX_NUMBER`, this is the 15 digits that a double holds exactly. */
export const MAX_FRACTION_DIGITS = 8;

/** Constructing an `Intl.NumberFormat` is slow on Hermes, and lists format a number per row. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, useGrouping: boolean): Intl.NumberFormat {
  const key = `${language}:${useGrouping}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { useGrouping, maximumFractionDigits: MAX_FRACTION_DIGITS });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Formats `value` for display: "120,000" and "3.5" in English, "120.000" and "3,5" in Danish. */
export function formatNumber(value: number, language: Language): string {
  return getNumberFormat(language, true).format(value);
}

/** Formats `value` without thousands separators, so that `parseMeasurement` returns `value` again. */
export function formatMeasurementInput(value: number, language: Language): string {
  return getNumberFormat(language, false).format(value);
}
