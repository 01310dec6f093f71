import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { DAY_MS, setVehicleStatusContract } from '@rigwright/domain';
import { SMTPServer } from 'smtp-server';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { createSmtpMailer } from '../../../functions/src/adapters/smtpMailer';
import { createTestCompany, createTestEmail } from '../../support/backend';
import { addPlan, addRecord, addVehicle, enterReading, readPlan } from '../../support/fleet/operations';

// A run reads the plans of every company. A clock in the past leaves those of other test files alone.
const START_TIME = Date.parse('2020-03-02T05:00:00Z');
const SOFT_LINE_BREAK_PATTERN = /(?<!\?)=\r\n/g;

const refusedAddresses = new Set();
const deliveries = [];
let now;
let onDelivery;

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, callback) =>
    callback(refusedAddresses.has(address) ? new Error('mailbox unavailable') : null),
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const source = (await readText(stream)).replace(SOFT_LINE_BREAK_PATTERN, '');
    deliveries.push({ recipients, source });
    await onDelivery?.(recipients);
    callback();
  },
});

const server = createInProcessBackend({
  getTime: () => now,
  mailer: createSmtpMailer(() => ({
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    from: 'no-reply@rigwright.example',
  })),
});

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));
beforeEach(() => {
  now = START_TIME;
  onDelivery = null;
});

function runReminders() {
  return server.functions.dailyReminders.run({});
}

function getDeliveries({ reminderEmail }) {
  return deliveries.filter(({ recipients }) => recipients.includes(reminderEmail));
}

function buildDateSchedule(nextDueDate) {
  return { intervalDays: 365, nextDueDate };
}

async function createPlan({
  schedule = buildDateSchedule('2020-03-09'),
  name = 'Inspection',
  companyFields,
} = {}) {
  const { company, owner } = await createTestCompany('pro', companyFields);
  const vehicle = await addVehicle(owner, { plate: 'AB 12 345' }, server);
  const plan = await addPlan(owner, vehicle, { name, schedule, reminderEmail: createTestEmail() }, server);
  return { company, owner, vehicle, plan };
}

it.each([
  ['in 8 days', 0, buildDateSchedule('2020-03-10')],
  ['in 7 days', 1, buildDateSchedule('2020-03-09')],
  ['a year ago', 1, buildDateSchedule('2019-03-02')],
  ['in more than 10% of the interval', 0, { intervalReading: 30_000, nextDueReading: 103_001 }],
  ['in 10% of the interval', 1, { intervalReading: 30_000, nextDueReading: 103_000 }],
  ['at a passed reading', 1, { intervalReading: 30_000, nextDueReading: 99_000 }],
])('for a plan due %s, sends %i emails', async (_, emailCount, schedule) => {
  const { plan } = await createPlan({ schedule });

  await runReminders();

  expect(getDeliveries(plan)).toHaveLength(emailCount);
});

it('sends once a new reading has made the plan due', async () => {
  const { owner, vehicle, plan } = await createPlan({
    schedule: { intervalReading: 30_000, nextDueReading: 120_000 },
  });
  await enterReading(owner, vehicle, 117_000, {}, server);

  await runReminders();

  expect(getDeliveries(plan)).toHaveLength(1);
});

it('records the reminder and takes the plan out of later runs', async () => {
  const { plan } = await createPlan();

  await runReminders();
  now += DAY_MS;
  await runReminders();

  expect(getDeliveries(plan)).toHaveLength(1);
  expect(await readPlan(plan)).toMatchObject({ lastRemindedAt: START_TIME, remindOn: null });
});

it('reminds again in the interval after a service', async () => {
  const { owner, vehicle, plan } = await createPlan({
    schedule: { intervalDays: 10, nextDueDate: '2020-03-03' },
  });
  await runReminders();
  await addRecord(owner, vehicle, { planId: plan.id, date: '2020-03-02' }, server);

  now += 3 * DAY_MS;
  await runReminders();

  expect(getDeliveries(plan)).toHaveLength(2);
});

it('does not count a reminder for an interval that began during its delivery', async () => {
  const { owner, vehicle, plan } = await createPlan();
  onDelivery = (recipients) =>
    recipients.includes(plan.reminderEmail) &&
    addRecord(owner, vehicle, { planId: plan.id, date: '2020-03-02' }, server);

  await runReminders();

  expect(await readPlan(plan)).toMatchObject({ lastRemindedAt: null, remindOn: '2021-02-23' });
});

it("uses the date in the company's time zone", async () => {
  const { plan } = await createPlan({ companyFields: { timeZone: 'America/Los_Angeles' } });

  await runReminders();
  expect(getDeliveries(plan)).toHaveLength(0);
  now += DAY_MS;
  await runReminders();
  expect(getDeliveries(plan)).toHaveLength(1);
});

it("writes in the company's language", async () => {
  const { plan } = await createPlan({ companyFields: { language: 'da' } });

  await runReminders();

  const [{ source }] = getDeliveries(plan);
  expect(source).toContain('Senest den: 9. mar');
  expect(source).toContain('100.000 km');
});

it('keeps a line break in the name of a plan out of the headers', async () => {
  const { plan } = await createPlan({ name: 'Inspection\r\nBcc: other@example.com' });

  await runReminders();

  const [{ recipients, source }] = getDeliveries(plan);
  expect(recipients).toEqual([plan.reminderEmail]);
  expect(source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});

it('skips a retired vehicle until it is active again', async () => {
  const { owner, vehicle, plan } = await createPlan();

  await server.call(owner, setVehicleStatusContract, { vehicleId: vehicle.id, status: 'retired' });
  await runReminders();
  expect([getDeliveries(plan).length, (await readPlan(plan)).remindOn]).toEqual([0, null]);

  await server.call(owner, setVehicleStatusContract, { vehicleId: vehicle.id, status: 'active' });
  await runReminders();
  expect(getDeliveries(plan)).toHaveLength(1);
});

it.each([
  ['Free', { plan: 'free', planExpiresAt: null }, null],
  ['expired Pro', { planExpiresAt: START_TIME - 1 }, START_TIME + 30 * DAY_MS],
])(
  'suspends the reminders of a company on %s until it has Pro again',
  async (_, planFields, planExpiresAt) => {
    const { company, plan } = await createPlan();
    const companyReference = server.firestore.doc(`company/${company.id}`);

    await companyReference.update(planFields);
    await runReminders();
    expect([getDeliveries(plan).length, (await readPlan(plan)).remindOn]).toEqual([0, null]);

    await companyReference.update({ plan: 'pro', planExpiresAt });
    await runReminders();
    expect(getDeliveries(plan)).toHaveLength(1);
  },
);

it('sends once when runs overlap', async () => {
  const { plan } = await createPlan();

  await Promise.all([runReminders(), runReminders(), runReminders()]);

  expect(getDeliveries(plan)).toHaveLength(1);
});

it('takes over the expired lease of a run that was killed', async () => {
  const { plan } = await createPlan();
  await server.firestore.doc(`servicePlan/${plan.id}`).update({ reminderLeaseExpiresAt: now - 1 });

  await runReminders();

  expect(getDeliveries(plan)).toHaveLength(1);
});

it('delivers the others when SMTP refuses one, and retries that one in the next run', async () => {
  const { plan: refusedPlan } = await createPlan({ schedule: buildDateSchedule('2020-01-01') });
  const { plan: otherPlan } = await createPlan();
  refusedAddresses.add(refusedPlan.reminderEmail);

  await runReminders();
  expect((await readPlan(refusedPlan)).lastRemindedAt).toBeNull();
  expect(getDeliveries(otherPlan)).toHaveLength(1);

  refusedAddresses.clear();
  await runReminders();
  expect(getDeliveries(refusedPlan)).toHaveLength(1);
});
