import { addDays, countDaysBetween, formatDate, getIsoDate, isIsoDate } from './date';

it('returns the date in the given time zone', () => {
  const timestamp = Date.parse('2027-01-11T23:30:00Z');

  expect(getIsoDate(timestamp, 'Europe/Copenhagen')).toBe('2027-01-12');
  expect(getIsoDate(timestamp, 'America/Chicago')).toBe('2027-01-11');
});

it("returns the runtime's own date for a time zone that it does not know", () => {
  expect(getIsoDate(new Date(2027, 0, 11, 23, 30).getTime(), 'Mars/Olympus')).toBe('2027-01-11');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-27', 3)).toBe('2028-03-01');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('rejects a day that the month lacks', () => {
  expect(isIsoDate('2027-02-30')).toBe(false);
});

it('formats a date with the month name of each language', () => {
  expect(formatDate('2027-05-02', 'en')).toBe('2 May 2027');
  expect(formatDate('2027-05-02', 'da')).toBe('2. maj 2027');
});
