import {
  advanceServicePlan,
  DAY_MS,
  getDueStatus,
  getIsoDate,
  getReminderDate,
  HOUR_MS,
} from '@rigwright/domain';
import fc from 'fast-check';

const SETTINGS = { seed: 7, numRuns: 500 };
const TIME_ZONES = [
  'Europe/Copenhagen',
  'America/Nuuk',
  'America/Santiago',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const CLOCK_CHANGES = [
  '2027-03-14T10:00Z',
  '2027-03-28T01:00Z',
  '2027-09-05T04:00Z',
  '2027-10-31T01:00Z',
].map(Date.parse);

const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
const timestampArbitrary = fc.oneof(
  fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01') }),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -48, max: 48 }))
    .map(([change, hourCount]) => change + hourCount * HOUR_MS),
);
const intervalArbitrary = fc.integer({ min: 1, max: 3_660 });

function advancePlan(intervalDays, finishDate) {
  return advanceServicePlan(
    { intervalDays, intervalReading: null, reminderEmail: 'fleet@example.com' },
    finishDate,
    null,
  );
}

function addUtcDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

it('is due intervalDays calendar days after the local finish date', () => {
  fc.assert(
    fc.property(
      timestampArbitrary,
      timeZoneArbitrary,
      intervalArbitrary,
      (timestamp, timeZone, intervalDays) => {
        const localDate = new Date(timestamp).toLocaleDateString('sv-SE', { timeZone });

        const plan = advancePlan(intervalDays, getIsoDate(timestamp, timeZone));

        expect(plan.nextDueDate).toBe(addUtcDays(localDate, intervalDays));
        expect(getDueStatus(plan, null, localDate)).toMatchObject({ remaining: intervalDays, progress: 0 });
      },
    ),
    SETTINGS,
  );
});

it('needs a reminder on exactly the dates on which it shows as due', () => {
  fc.assert(
    fc.property(
      timestampArbitrary,
      timeZoneArbitrary,
      intervalArbitrary,
      fc.integer({ min: -240, max: 48 }),
      (timestamp, timeZone, intervalDays, hourOffset) => {
        const plan = advancePlan(intervalDays, getIsoDate(timestamp, timeZone));
        const today = getIsoDate(timestamp + intervalDays * DAY_MS + hourOffset * HOUR_MS, timeZone);

        const needsReminder = getReminderDate(plan, { status: 'active', lastReading: null }) <= today;

        expect(needsReminder).toBe(getDueStatus(plan, null, today).state !== 'scheduled');
      },
    ),
    SETTINGS,
  );
});

it('has no time zone whose date is ahead of the one that the reminder query uses', () => {
  fc.assert(
    fc.property(
      timestampArbitrary,
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      (timestamp, timeZone) => {
        expect(getIsoDate(timestamp, timeZone) <= getIsoDate(timestamp, 'Pacific/Kiritimati')).toBe(true);
      },
    ),
    SETTINGS,
  );
});
