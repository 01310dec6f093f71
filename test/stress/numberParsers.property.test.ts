import {
  formatMeasurementInput,
  formatNumber,
  LANGUAGES,
  NUMBER_PARSE_ERRORS,
  parseMeasurement,
  parseReading,
} from '@rigwright/domain';
import fc from 'fast-check';

const PARAMETERS = { seed: 120_000, numRuns: 2000 };

const language = fc.constantFrom(...LANGUAGES);
const reading = fc.nat(9_999_999);
const measurement = fc
  .tuple(fc.integer({ min: -9_999_999, max: 9_999_999 }), fc.nat(8))
  .map(([digits, fractionDigitCount]) => Number(`${digits}e-${fractionDigitCount}`));
const numberLikeText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0123456789., -kmh') }),
  fc.string({ unit: 'grapheme' }),
);

describe('parseReading', () => {
  it('reads a reading formatted in either language, in either locale', () => {
    fc.assert(
      fc.property(reading, language, language, (value, formatLanguage, locale) => {
        expect(parseReading(formatNumber(value, formatLanguage), locale)).toEqual({ value });
      }),
      PARAMETERS,
    );
  });

  it('never appends one or two decimals to the whole number', () => {
    fc.assert(
      fc.property(
        reading,
        fc.constantFrom('.', ','),
        fc.nat(99),
        language,
        (value, separator, decimals, locale) => {
          expect([{ value }, { error: 'ambiguousSeparator' }]).toContainEqual(
            parseReading(`${value}${separator}${decimals}`, locale),
          );
        },
      ),
      PARAMETERS,
    );
  });

  it('returns a non-negative integer or a listed error for any text', () => {
    fc.assert(
      fc.property(numberLikeText, language, (text, locale) => {
        const { value, error } = parseReading(text, locale);

        expect(NUMBER_PARSE_ERRORS.includes(error) || (Number.isInteger(value) && value >= 0)).toBe(true);
      }),
      PARAMETERS,
    );
  });
});

describe('parseMeasurement', () => {
  it('reads back the output of formatMeasurementInput', () => {
    fc.assert(
      fc.property(measurement, language, (value, locale) => {
        expect(parseMeasurement(formatMeasurementInput(value, locale), locale)).toEqual({ value });
      }),
      PARAMETERS,
    );
  });

  it("never reads the other language's decimal separator as a different value", () => {
    fc.assert(
      fc.property(measurement, language, language, (value, formatLanguage, locale) => {
        expect([{ value }, { error: 'ambiguousSeparator' }]).toContainEqual(
          parseMeasurement(formatMeasurementInput(value, formatLanguage), locale),
        );
      }),
      PARAMETERS,
    );
  });

  it('returns a finite number or a listed error for any text', () => {
    fc.assert(
      fc.property(numberLikeText, language, (text, locale) => {
        const { value, error } = parseMeasurement(text, locale);

        expect(NUMBER_PARSE_ERRORS.includes(error) || Number.isFinite(value)).toBe(true);
      }),
      PARAMETERS,
    );
  });
});
