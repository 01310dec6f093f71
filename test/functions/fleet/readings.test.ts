import { randomUUID } from 'node:crypto';

import {
  correctReadingContract,
  finishJobContract,
  getIsoDate,
  readingLogCollection,
  serviceJobCollection,
  serviceRecordCollection,
  startJobContract,
} from '@rigwright/domain';

import { backend, getErrorCode, readCompanyDocuments, readDocument } from '../../support/backend';
import {
  addPlan,
  addRecord,
  createTestFleet,
  enterReading,
  readPlan,
  readVehicle,
} from '../../support/fleet/operations';

function correctReading(member, vehicle, previousReading, reading, fields = {}) {
  const request = { entryId: randomUUID(), vehicleId: vehicle.id, reason: 'typo', previousReading, reading };
  return backend.call(member, correctReadingContract, { ...request, ...fields });
}

async function readRecordReading({ id }) {
  return (await readDocument(serviceRecordCollection, id)).reading;
}

async function readLogEntry(companyId, reason) {
  return (await readCompanyDocuments(readingLogCollection, companyId)).find(
    (entry) => entry.reason === reason,
  );
}

describe('updateReading', () => {
  it('stores the reading and logs who changed what', async () => {
    const { company, owner, vehicle } = await createTestFleet();

    await enterReading(owner, vehicle, 101_500);

    expect((await readVehicle(vehicle)).lastReading).toBe(101_500);
    expect(await readLogEntry(company.id, 'update')).toMatchObject({
      previousReading: 100_000,
      reading: 101_500,
      createdBy: owner.id,
    });
  });

  it('refuses a lower reading and names the last one', async () => {
    const { owner, vehicle } = await createTestFleet();

    await expect(enterReading(owner, vehicle, 99_999)).rejects.toMatchObject({
      details: { errorCode: 'reading-too-low', values: { lastReading: 100_000, readingUnit: 'km' } },
    });
  });

  it('accepts an implausible jump only when it is confirmed', async () => {
    const { owner, vehicle } = await createTestFleet();

    expect(await getErrorCode(enterReading(owner, vehicle, 1_010_000))).toBe('reading-implausible');
    expect(await getErrorCode(enterReading(owner, vehicle, 1_010_000, { isJumpConfirmed: true }))).toBeNull();
  });

  it('is refused for a vehicle without a meter', async () => {
    const { owner, vehicle } = await createTestFleet({ readingUnit: null });

    expect(await getErrorCode(enterReading(owner, vehicle, 10))).toBe('meter-missing');
  });
});

describe('correcting a typing error', () => {
  async function createFleetWithExtraDigit() {
    const fleet = await createTestFleet();
    const { owner, vehicle } = fleet;
    const advancedPlan = await addPlan(owner, vehicle);
    const otherPlan = await addPlan(owner, vehicle, {
      schedule: { intervalReading: 60_000, nextDueReading: 150_000 },
    });
    const record = await addRecord(owner, vehicle, {
      reading: 1_200_000,
      planId: advancedPlan.id,
      isJumpConfirmed: true,
    });
    return { ...fleet, advancedPlan, otherPlan, record };
  }

  it('lets later readings through again', async () => {
    const { owner, vehicle } = await createFleetWithExtraDigit();

    await correctReading(owner, vehicle, 1_200_000, 120_000);

    expect(await getErrorCode(enterReading(owner, vehicle, 120_500))).toBeNull();
  });

  it('recomputes only the plan that was advanced from the reading', async () => {
    const { owner, vehicle, advancedPlan, otherPlan } = await createFleetWithExtraDigit();

    await correctReading(owner, vehicle, 1_200_000, 120_000);

    expect((await readPlan(advancedPlan)).nextDueReading).toBe(150_000);
    expect(await readPlan(otherPlan)).toEqual(otherPlan);
  });

  it('corrects the record and logs it', async () => {
    const { company, owner, vehicle, record } = await createFleetWithExtraDigit();

    await correctReading(owner, vehicle, 1_200_000, 120_000);

    expect(await readRecordReading(record)).toBe(120_000);
    expect(await readLogEntry(company.id, 'typo')).toMatchObject({
      previousReading: 1_200_000,
      reading: 120_000,
      recordIds: [record.id],
    });
  });

  it('recomputes a plan that was created from the reading', async () => {
    const { owner, vehicle } = await createTestFleet({ lastReading: 1_000_000 });
    const plan = await addPlan(owner, vehicle, {
      schedule: { intervalReading: 30_000, nextDueReading: 1_030_000 },
    });

    await correctReading(owner, vehicle, 1_000_000, 100_000);

    expect((await readPlan(plan)).nextDueReading).toBe(130_000);
  });

  it('keeps an earlier record at the same reading when the correction is upwards', async () => {
    const { owner, vehicle } = await createTestFleet();
    const earlierRecord = await addRecord(owner, vehicle, { reading: 100_000 });
    await enterReading(owner, vehicle, 100_000);

    await correctReading(owner, vehicle, 100_000, 110_000);

    expect(await readRecordReading(earlierRecord)).toBe(100_000);
  });

  it('corrects an older record and its plan without changing the vehicle', async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle, { lastServiceDate: '2019-06-01' });
    const record = await addRecord(owner, vehicle, { reading: 9_500, planId: plan.id });

    await correctReading(owner, vehicle, 9_500, 95_000, { recordId: record.id });

    expect(await readRecordReading(record)).toBe(95_000);
    expect((await readPlan(plan)).nextDueReading).toBe(125_000);
    expect(await readVehicle(vehicle)).toEqual(vehicle);
  });

  it("corrects the vehicle too when the record's reading is its last one", async () => {
    const { owner, vehicle, record } = await createFleetWithExtraDigit();

    await correctReading(owner, vehicle, 1_200_000, 120_000, { recordId: record.id });

    expect((await readVehicle(vehicle)).lastReading).toBe(120_000);
  });

  it('corrects a finished job and replaces its report', async () => {
    const { owner, vehicle } = await createTestFleet();
    const jobId = randomUUID();
    await backend.call(owner, startJobContract, {
      jobId,
      vehicleId: vehicle.id,
      planId: null,
      language: 'en',
    });
    await backend.call(owner, finishJobContract, { jobId, reading: 121_000, reportLanguage: 'en' });
    const { reportUrl } = await readDocument(serviceJobCollection, jobId);

    await correctReading(owner, vehicle, 121_000, 112_000);

    const job = await readDocument(serviceJobCollection, jobId);
    expect(job).toMatchObject({ reading: 112_000, reportUrl: expect.any(String) });
    expect(job.reportUrl).not.toBe(reportUrl);
  });

  it('is refused if a colleague has changed the reading', async () => {
    const { owner, vehicle } = await createTestFleet();
    await enterReading(owner, vehicle, 100_400);

    expect(await getErrorCode(correctReading(owner, vehicle, 100_000, 10_000))).toBe('reading-changed');
  });
});

describe('replacing the meter', () => {
  it('offsets every due reading and keeps the history', async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle);
    const overduePlan = await addPlan(owner, vehicle, {
      schedule: { intervalReading: 10_000, nextDueReading: 99_000 },
    });
    const record = await addRecord(owner, vehicle, { reading: 100_000 });

    await correctReading(owner, vehicle, 100_000, 10, { reason: 'meterReplaced' });

    expect((await readPlan(plan)).nextDueReading).toBe(20_010);
    expect((await readPlan(overduePlan)).nextDueReading).toBe(-990);
    expect(await readRecordReading(record)).toBe(100_000);
  });

  it("follows the correction of a typing error in the new meter's reading", async () => {
    const { owner, vehicle } = await createTestFleet();
    const plan = await addPlan(owner, vehicle);
    await correctReading(owner, vehicle, 100_000, 5_000, { reason: 'meterReplaced' });

    await correctReading(owner, vehicle, 5_000, 500);

    expect((await readPlan(plan)).nextDueReading).toBe(20_500);
  });

  it('does not take the reading of a service from before the replacement', async () => {
    const { owner, vehicle } = await createTestFleet();
    await correctReading(owner, vehicle, 100_000, 10, { reason: 'meterReplaced' });

    await addRecord(owner, vehicle, { reading: 90_000 });

    expect((await readVehicle(vehicle)).lastReading).toBe(10);
  });

  it('advances a reading plan only from a service on the new meter', async () => {
    const { company, owner, vehicle } = await createTestFleet();
    const { id: planId } = await addPlan(owner, vehicle);
    await correctReading(owner, vehicle, 100_000, 10, { reason: 'meterReplaced' });
    const today = getIsoDate(Date.now(), company.timeZone);

    expect(await getErrorCode(addRecord(owner, vehicle, { reading: 90_000, planId }))).toBe(
      'service-before-meter-change',
    );
    expect(await getErrorCode(addRecord(owner, vehicle, { reading: 20, planId, date: today }))).toBeNull();
  });
});
