import { randomUUID } from 'node:crypto';

import {
  deleteVehicleContract,
  finishJobContract,
  readingLogCollection,
  saveRecallContract,
  saveVehicleContract,
  startJobContract,
  vehicleCollection,
} from '@rigwright/domain';

import { createManualPdf } from '../../../dev/media/samplePdfs';
import { backend, createTestCompany, getErrorCode, readCompanyDocuments } from '../../support/backend';
import {
  addPlan,
  addRecord,
  addVehicle,
  addVehicles,
  buildVehicleRequest,
  createTestFleet,
  insertDefect,
  readVehicle,
} from '../../support/fleet/operations';

function editVehicle(member, vehicle, fields) {
  return backend.call(member, saveVehicleContract, {
    ...vehicle,
    vehicleId: vehicle.id,
    isNew: false,
    ...fields,
  });
}

function startJob(member, vehicle) {
  return backend.call(member, startJobContract, {
    jobId: randomUUID(),
    vehicleId: vehicle.id,
    planId: null,
    language: 'en',
  });
}

describe('saveVehicle', () => {
  it('stores trimmed text, upper-case identifiers and a serial number that is not a VIN', async () => {
    const { vehicle } = await createTestFleet({ make: ' CAT ', plate: ' ab  12 345', vin: 'hex-10482' });

    expect(vehicle).toMatchObject({ make: 'CAT', plate: 'AB 12 345', vin: 'HEX-10482', status: 'active' });
  });

  it('logs the first reading with its author', async () => {
    const { company, owner } = await createTestFleet();

    expect(await readCompanyDocuments(readingLogCollection, company.id)).toMatchObject([
      { reason: 'initial', reading: 100_000, createdBy: owner.id },
    ]);
  });

  it('stores no reading for a vehicle without a meter', async () => {
    const { vehicle } = await createTestFleet({ readingUnit: null, lastReading: 5 });

    expect(vehicle).toMatchObject({ readingUnit: null, lastReading: null });
  });

  it("requires a name for a customer's vehicle", async () => {
    const { owner } = await createTestCompany('pro');

    expect(await getErrorCode(addVehicle(owner, { owner: 'customer', customerName: ' ' }))).toBe(
      'invalid-request',
    );
  });

  it('refuses the 26th vehicle', async () => {
    const { company, owner } = await createTestCompany('pro');
    await addVehicles(owner, 25);

    expect(await getErrorCode(addVehicle(owner))).toBe('vehicle-limit');
    expect(await readCompanyDocuments(vehicleCollection, company.id)).toHaveLength(25);
  });

  it('edits a vehicle of a full fleet', async () => {
    const { company, owner } = await createTestCompany('pro');
    await addVehicles(owner, 25);
    const [vehicle] = await readCompanyDocuments(vehicleCollection, company.id);

    await editVehicle(owner, vehicle, { model: 'S730' });

    expect((await readVehicle(vehicle)).model).toBe('S730');
  });

  it.each([
    ['plate', 'AB 12 345', 'ab-12345'],
    ['vin', 'YS2R4X20005612345', 'ys2r4x2000 5612345'],
  ])('refuses a duplicate %s until it is confirmed', async (field, storedValue, typedValue) => {
    const { owner } = await createTestFleet({ [field]: storedValue });

    expect(await getErrorCode(addVehicle(owner, { [field]: typedValue }))).toBe(`duplicate-${field}`);
    expect(
      await getErrorCode(addVehicle(owner, { [field]: typedValue, isDuplicateConfirmed: true })),
    ).toBeNull();
  });

  it('does not ask again about a confirmed duplicate', async () => {
    const { owner } = await createTestFleet({ plate: 'AB 12 345' });
    const duplicate = await addVehicle(owner, { plate: 'AB 12 345', isDuplicateConfirmed: true });

    expect(await getErrorCode(editVehicle(owner, duplicate, { year: 2020 }))).toBeNull();
  });

  it('keeps the reading when an edit carries another one', async () => {
    const { owner, vehicle } = await createTestFleet();

    await editVehicle(owner, vehicle, { lastReading: 5 });

    expect((await readVehicle(vehicle)).lastReading).toBe(100_000);
  });

  it('takes the changed reading of a creation that is sent again', async () => {
    const { owner, vehicle } = await createTestFleet();

    await addVehicle(owner, { vehicleId: vehicle.id, lastReading: 10_000 });

    expect((await readVehicle(vehicle)).lastReading).toBe(10_000);
  });

  it('takes the reading of a changed meter', async () => {
    const { owner, vehicle } = await createTestFleet();

    await editVehicle(owner, vehicle, { readingUnit: 'hours', lastReading: 900 });

    expect(await readVehicle(vehicle)).toMatchObject({ readingUnit: 'hours', lastReading: 900 });
  });

  it('refuses to change a meter by which a plan counts', async () => {
    const { owner, vehicle } = await createTestFleet();
    await addPlan(owner, vehicle);

    expect(await getErrorCode(editVehicle(owner, vehicle, { readingUnit: 'hours' }))).toBe('meter-in-use');
  });

  it('does not recreate a deleted vehicle through an edit', async () => {
    const { owner } = await createTestCompany('pro');

    expect(
      await getErrorCode(backend.call(owner, saveVehicleContract, buildVehicleRequest({ isNew: false }))),
    ).toBe('not-found');
  });
});

describe('deleteVehicle', () => {
  const DEPENDENT_COLLECTION_NAMES = [
    'servicePlan',
    'serviceRecord',
    'serviceJob',
    'readingLog',
    'recall',
    'defect',
    'attachment',
  ];

  async function listFilledCollections(vehicle) {
    const snapshots = await Promise.all(
      DEPENDENT_COLLECTION_NAMES.map((name) =>
        backend.firestore.collection(name).where('vehicleId', '==', vehicle.id).get(),
      ),
    );
    return DEPENDENT_COLLECTION_NAMES.filter((_, index) => !snapshots[index].empty);
  }

  it('deletes everything that belongs to the vehicle', async () => {
    const { owner, vehicle } = await createTestFleet();
    const vehicleId = vehicle.id;
    await addPlan(owner, vehicle);
    await insertDefect(vehicle, owner);
    await backend.call(owner, saveRecallContract, { recallId: randomUUID(), vehicleId, title: 'Bolt' });
    const manual = { kind: 'manual', name: 'Manual.pdf', bytes: await createManualPdf(1), vehicleId };
    await backend.storeFile(owner, manual);
    const { jobId } = await startJob(owner, vehicle);
    await backend.call(owner, finishJobContract, { jobId, reading: 101_000, reportLanguage: 'en' });
    expect(await listFilledCollections(vehicle)).toEqual(DEPENDENT_COLLECTION_NAMES);

    await backend.call(owner, deleteVehicleContract, { vehicleId });

    expect(await readVehicle(vehicle)).toBeUndefined();
    expect(await listFilledCollections(vehicle)).toEqual([]);
  });

  it("keeps the other vehicles' data", async () => {
    const { owner, vehicle } = await createTestFleet();
    const otherVehicle = await addVehicle(owner);
    await addRecord(owner, otherVehicle);

    await backend.call(owner, deleteVehicleContract, { vehicleId: vehicle.id });

    expect(await listFilledCollections(otherVehicle)).toEqual(['serviceRecord', 'readingLog']);
  });

  it('finishes an interrupted deletion when it is repeated', async () => {
    const { owner, vehicle } = await createTestFleet();
    await addPlan(owner, vehicle);
    await backend.firestore.doc(`vehicle/${vehicle.id}`).delete();

    await backend.call(owner, deleteVehicleContract, { vehicleId: vehicle.id });

    expect(await listFilledCollections(vehicle)).toEqual([]);
  });

  it('is refused while the vehicle has an open job', async () => {
    const { owner, vehicle } = await createTestFleet();
    await startJob(owner, vehicle);

    expect(await getErrorCode(backend.call(owner, deleteVehicleContract, { vehicleId: vehicle.id }))).toBe(
      'vehicle-has-open-job',
    );
    expect(await readVehicle(vehicle)).toEqual(vehicle);
  });
});
