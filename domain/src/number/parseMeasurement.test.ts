import { parseMeasurement } from '.';

describe.each(['en', 'da'])('parseMeasurement in locale %s', (locale) => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    ['3,5 mm', 3.5],
    ['0.125', 0.125],
    ['0,125"', 0.125],
    [',5', 0.5],
    ['15,65', 15.65],
    ['−18 °C', -18],
    ['-0', 0],
    ['8.', 8],
    ['1 250', 1250],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1250.125', 1250.125],
  ])('reads %j as %d', (text, value) => {
    expect(parseMeasurement(text, locale)).toEqual({ value });
  });

  it.each([
    ['', 'empty'],
    ['ok', 'notANumber'],
    ['1O', 'notANumber'],
    ['3-5', 'notANumber'],
    ['5/32', 'notANumber'],
    ['3,5,1', 'ambiguousSeparator'],
    ['3 5', 'ambiguousSeparator'],
    ['99999999', 'tooLarge'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseMeasurement(text, locale)).toEqual({ error });
  });

  it.each([
    ['24 volt', 'V'],
    ['24 klik', 'klik'],
  ])('accepts %j for the expectedUnit %j', (text, expectedUnit) => {
    expect(parseMeasurement(text, locale, expectedUnit)).toEqual({ value: 24 });
  });

  it('rejects a typed unit other than expectedUnit', () => {
    expect(parseMeasurement('3 cm', locale, 'mm')).toEqual({ error: 'wrongUnit' });
  });
});

describe('parseMeasurement with three digits after one separator', () => {
  it.each([
    ['1.250', 'en'],
    ['1,250', 'da'],
  ])('reads %j as a decimal in locale %s', (text, locale) => {
    expect(parseMeasurement(text, locale)).toEqual({ value: 1.25 });
  });

  it.each([
    ['1,250', 'en'],
    ['1.250', 'da'],
  ])('rejects %j as ambiguous in locale %s', (text, locale) => {
    expect(parseMeasurement(text, locale)).toEqual({ error: 'ambiguousSeparator' });
  });
});
