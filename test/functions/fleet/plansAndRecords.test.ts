import { randomUUID } from 'node:crypto';

import {
  addDays,
  closeDefectContract,
  closeRecallContract,
  defectCollection,
  deleteServicePlanContract,
  deleteServiceRecordContract,
  getIsoDate,
  saveRecallContract,
  serviceRecordCollection,
} from '@rigwright/domain';

import { loadVehicleContext } from '../../../functions/src/fleet/loadVehicleContext';
import { backend, createTestMember, getErrorCode, readDocument } from '../../support/backend';
import {
  addPlan,
  addRecord,
  addVehicle,
  createTestFleet,
  insertDefect,
  readPlan,
  readVehicle,
} from '../../support/fleet/operations';

const COMBINED_SCHEDULE = {
  intervalDays: 180,
  nextDueDate: '2020-04-01',
  intervalReading: 30_000,
  nextDueReading: 110_000,
};

describe('service plans', () => {
  it('refuses a plan without an interval', async () => {
    const { owner, vehicle } = await createTestFleet();

    expect(await getErrorCode(addPlan(owner, vehicle, { schedule: {} }))).toBe('invalid-request');
  });

  it('refuses a reading interval for a vehicle without a meter', async () => {
    const { owner, vehicle } = await createTestFleet({ readingUnit: null });

    expect(await getErrorCode(addPlan(owner, vehicle))).toBe('meter-missing');
  });

  it('keeps an advance that happened while the checklist was edited', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: planId } = await addPlan(owner, vehicle);
    await addRecord(owner, vehicle, { planId, reading: 119_000 });

    const plan = await addPlan(owner, vehicle, { planId, isNew: false, name: 'Renamed', schedule: null });

    expect(plan).toMatchObject({ name: 'Renamed', nextDueReading: 149_000 });
  });

  it('does not recreate a deleted plan through an edit', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: planId } = await addPlan(owner, vehicle);
    await backend.call(owner, deleteServicePlanContract, { planId });

    expect(await getErrorCode(addPlan(owner, vehicle, { planId, isNew: false }))).toBe('not-found');
  });

  it('does not move a plan to another vehicle', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: planId } = await addPlan(owner, vehicle);

    expect(await getErrorCode(addPlan(owner, await addVehicle(owner), { planId }))).toBe('not-found');
  });
});

describe('past services', () => {
  it('keeps a later reading of the vehicle', async () => {
    const { owner, vehicle } = await createTestFleet();

    const record = await addRecord(owner, vehicle, { reading: 60_000 });

    expect(record).toMatchObject({ reading: 60_000, readingUnit: 'km', jobId: null });
    expect(await readVehicle(vehicle)).toEqual(vehicle);
  });

  it("raises the vehicle's reading to a higher one", async () => {
    const { owner, vehicle } = await createTestFleet();

    await addRecord(owner, vehicle, { reading: 104_000 });

    expect((await readVehicle(vehicle)).lastReading).toBe(104_000);
  });

  it('advances its plan from its own date and reading', async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle, { schedule: COMBINED_SCHEDULE });

    await addRecord(owner, vehicle, { planId: plan.id, date: '2020-03-02', reading: 98_000 });

    expect(await readPlan(plan)).toMatchObject({ nextDueDate: '2020-08-29', nextDueReading: 128_000 });
  });

  it('does not move a plan back behind a later service', async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle, {
      schedule: COMBINED_SCHEDULE,
      lastServiceDate: '2019-10-04',
    });

    await addRecord(owner, vehicle, { planId: plan.id, date: '2019-04-01', reading: 50_000 });

    expect(await readPlan(plan)).toEqual(plan);
  });

  it('does not move a plan without a service date back behind its start reading', async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle);

    await addRecord(owner, vehicle, { planId: plan.id, reading: 60_000 });

    expect(await readPlan(plan)).toEqual(plan);
  });

  it('needs a reading to advance a reading plan', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: planId } = await addPlan(owner, vehicle);

    expect(await getErrorCode(addRecord(owner, vehicle, { planId }))).toBe('reading-required');
  });

  it('refuses a date in the future', async () => {
    const { company, owner, vehicle } = await createTestFleet();
    const date = addDays(getIsoDate(Date.now(), company.timeZone), 2);

    expect(await getErrorCode(addRecord(owner, vehicle, { date }))).toBe('service-date-in-future');
  });

  it('refuses a date that does not exist', async () => {
    const { owner, vehicle } = await createTestFleet();

    expect(await getErrorCode(addRecord(owner, vehicle, { date: '2021-02-29' }))).toBe('invalid-request');
  });

  it('does not delete the record of a job', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: recordId } = await addRecord(owner, vehicle);
    await backend.firestore.doc(`serviceRecord/${recordId}`).update({ jobId: randomUUID() });

    expect(await getErrorCode(backend.call(owner, deleteServiceRecordContract, { recordId }))).toBe(
      'record-has-report',
    );
    expect(await readDocument(serviceRecordCollection, recordId)).toBeDefined();
  });
});

it('keeps the member who first closed a defect', async () => {
  const { company, owner, vehicle } = await createTestFleet();
  const { id: defectId } = await insertDefect(vehicle, owner);
  const mechanic = await createTestMember(company.id);

  await backend.call(mechanic, closeDefectContract, { defectId });
  await backend.call(owner, closeDefectContract, { defectId });

  expect(await readDocument(defectCollection, defectId)).toMatchObject({
    state: 'closed',
    closedBy: mechanic.id,
  });
});

describe('loadVehicleContext', () => {
  function loadContext({ id, companyId }) {
    return loadVehicleContext({ firestore: backend.firestore, companyId }, id);
  }

  it('returns the 10 latest records by date', async () => {
    const { owner, vehicle } = await createTestFleet();
    for (let day = 21; day >= 11; day--) await addRecord(owner, vehicle, { date: `2020-03-${day}` });

    const dates = (await loadContext(vehicle)).serviceRecords.map(({ date }) => date);

    expect([dates.length, dates[0], dates[9]]).toEqual([10, '2020-03-21', '2020-03-12']);
  });

  it('omits closed recalls and defects', async () => {
    const { owner, vehicle } = await createTestFleet();
    const [openRecallId, closedRecallId] = [randomUUID(), randomUUID()];
    for (const recallId of [openRecallId, closedRecallId]) {
      await backend.call(owner, saveRecallContract, { recallId, vehicleId: vehicle.id, title: 'Bolt' });
    }
    await backend.call(owner, closeRecallContract, { recallId: closedRecallId });
    const openDefect = await insertDefect(vehicle, owner);
    await insertDefect(vehicle, owner, { state: 'closed' });

    expect(await loadContext(vehicle)).toMatchObject({
      openRecalls: [{ id: openRecallId }],
      openDefects: [openDefect],
    });
  });

  it('returns null for a deleted vehicle', async () => {
    expect(await loadContext({ id: randomUUID(), companyId: randomUUID() })).toBeNull();
  });
});
