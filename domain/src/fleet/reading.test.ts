import { assessReading, DAY_MS } from '..';

it.each([
  ['km', 100_000, 100_000, 0, 'plausible'],
  ['km', 100_000, 99_999, 0, 'tooLow'],
  ['km', 100_000, 120_000, 0, 'plausible'],
  ['km', 100_000, 190_000, 1, 'implausible'],
  ['km', 100_000, 250_000, 365, 'plausible'],
  ['km', 100_000, 1_200_000, 365, 'implausible'],
  ['km', 4_000, 41_000, 7, 'implausible'],
  ['km', 0, 20_000, 30, 'plausible'],
  ['hours', 6_412, 6_900, 0, 'plausible'],
  ['hours', 6_412, 64_200, 365, 'implausible'],
])(
  'assesses %s from %i to %i after %i days as %s',
  (readingUnit, lastReading, reading, dayCount, expectedAssessment) => {
    expect(assessReading({ readingUnit, lastReading, lastReadingAt: 0 }, reading, dayCount * DAY_MS)).toBe(
      expectedAssessment,
    );
  },
);
