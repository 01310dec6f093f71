import { parseReading } from '.';

describe.each(['en', 'da'])('parseReading in locale %s', (locale) => {
  it.each([
    '120000',
    '120.000',
    '120,000',
    '120 000',
    '120\u202f000',
    "120'000",
    '120000 km',
    ' 120.000KM. ',
    '0120000',
    '120, 000',
  ])('reads %j as 120000', (text) => {
    expect(parseReading(text, locale)).toEqual({ value: 120_000 });
  });

  it.each([
    ['0', 0],
    ['1.234.567', 1_234_567],
    ['6412 timer', 6412],
  ])('reads %j as %d', (text, value) => {
    expect(parseReading(text, locale)).toEqual({ value });
  });

  it.each([
    ['6412,5 h', 6412],
    ['6.412,9', 6412],
    ['6,412.50', 6412],
    ['15,6', 15],
  ])('drops the fraction of %j', (text, value) => {
    expect(parseReading(text, locale)).toEqual({ value });
  });

  it.each([
    ['  ', 'empty'],
    ['abc', 'notANumber'],
    ['12O000', 'notANumber'],
    ['120k', 'notANumber'],
    ['1e5', 'notANumber'],
    ['-5', 'negative'],
    ['15,65', 'ambiguousSeparator'],
    ['120.00', 'ambiguousSeparator'],
    ['1200.000', 'ambiguousSeparator'],
    ['120 00', 'ambiguousSeparator'],
    ['1.234,567', 'ambiguousSeparator'],
    ['10000000', 'tooLarge'],
    ['120000 miles', 'wrongUnit'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseReading(text, locale)).toEqual({ error });
  });

  it('rejects a typed unit other than expectedUnit', () => {
    expect(parseReading('6412 h', locale, 'km')).toEqual({ error: 'wrongUnit' });
  });
});
