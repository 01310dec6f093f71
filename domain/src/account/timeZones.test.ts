import { COMMON_TIME_ZONES, isTimeZone } from './timeZones';

it('lists only valid time zones', () => {
  expect(COMMON_TIME_ZONES.filter((timeZone) => !isTimeZone(timeZone))).toEqual([]);
});

it('rejects an unknown time zone', () => {
  expect(isTimeZone('Europe/Aarhus')).toBe(false);
});
