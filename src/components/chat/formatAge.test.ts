import { createI18n } from '../../locales/createI18n';
import { formatAge } from './formatAge';

const now = new Date(2027, 2, 15, 12, 0).getTime();

it.each([
  [new Date(2027, 2, 15, 11, 59, 30), 'en', 'Now'],
  [new Date(2027, 2, 15, 11, 58), 'en', '2 min'],
  [new Date(2027, 2, 15, 9, 0), 'da', '3 t.'],
  [new Date(2027, 2, 12, 9, 0), 'en', 'Fri'],
  [new Date(2027, 0, 6), 'en', '6 Jan'],
  [new Date(2026, 4, 6), 'da', '6. maj 2026'],
])('formats %s in %s as %s', (date, language, expected) => {
  expect(formatAge(date.getTime(), now, language, createI18n(language).t)).toBe(expected);
});
