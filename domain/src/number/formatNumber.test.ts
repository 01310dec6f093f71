import { formatMeasurementInput, formatNumber } from '.';

describe('formatNumber', () => {
  it.each([
    [120_000, 'en', '120,000'],
    [120_000, 'da', '120.000'],
    [3.5, 'en', '3.5'],
    [3.5, 'da', '3,5'],
    [0.00125, 'da', '0,00125'],
    [0.1 + 0.2, 'en', '0.3'],
  ])('formats %d in %s as %j', (value, language, expected) => {
    expect(formatNumber(value, language)).toBe(expected);
  });
});

describe('formatMeasurementInput', () => {
  it('omits thousands separators', () => {
    expect(formatMeasurementInput(1250.5, 'da')).toBe('1250,5');
  });
});
