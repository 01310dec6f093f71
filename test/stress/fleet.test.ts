import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_PLANS_PER_VEHICLE,
  readingLogCollection,
  saveVehicleContract,
  vehicleCollection,
} from '@rigwright/domain';

import { backend, createTestCompany, getErrorCode, readCompanyDocuments } from '../support/backend';
import {
  addPlan,
  addVehicle,
  addVehicles,
  buildVehicleRequest,
  createTestFleet,
  enterReading,
  readVehicle,
} from '../support/fleet/operations';
import {
  callFleetFunction,
  createFilledFleet,
  FLEET_REQUEST_BUILDERS,
  readFleetDocuments,
} from '../support/fleet/requests';

function buildChecklist(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index}`,
    section: 'ø'.repeat(60),
    label: 'ø'.repeat(120),
    type: 'measure',
    unit: 'mm',
    min: 1,
    max: 2,
  }));
}

it('leaves exactly 25 vehicles after 20 concurrent additions at 24', async () => {
  const { company, owner } = await createTestCompany('pro');
  await addVehicles(owner, 24);

  const errorCodes = await Promise.all(Array.from({ length: 20 }, () => getErrorCode(addVehicle(owner))));

  expect(errorCodes.filter((errorCode) => errorCode !== 'vehicle-limit')).toEqual([null]);
  expect(await readCompanyDocuments(vehicleCollection, company.id)).toHaveLength(25);
});

it('creates one vehicle from the same request sent three times at once', async () => {
  const { company, owner } = await createTestCompany('pro');
  const request = buildVehicleRequest({ plate: 'AB 12 345' });

  await Promise.all([1, 2, 3].map(() => backend.call(owner, saveVehicleContract, request)));

  expect(await readCompanyDocuments(vehicleCollection, company.id)).toHaveLength(1);
  expect(await readCompanyDocuments(readingLogCollection, company.id)).toHaveLength(1);
});

it('ends at the highest of several concurrent readings', async () => {
  const { owner, vehicle } = await createTestFleet();

  await Promise.all(
    [100_300, 100_900, 100_600].map((reading) => getErrorCode(enterReading(owner, vehicle, reading))),
  );

  expect((await readVehicle(vehicle)).lastReading).toBe(100_900);
});

it.each(Object.entries(FLEET_REQUEST_BUILDERS))(
  '%s changes nothing when it is repeated',
  async (name, buildRequest) => {
    const fleet = await createFilledFleet();
    const request = buildRequest(fleet);
    await callFleetFunction(fleet.owner, name, request);
    const documents = await readFleetDocuments(fleet.company.id);

    await callFleetFunction(fleet.owner, name, request);

    expect(await readFleetDocuments(fleet.company.id)).toEqual(documents);
  },
);

it.each([
  [MAX_CHECKLIST_ITEM_COUNT, null],
  [MAX_CHECKLIST_ITEM_COUNT + 1, 'invalid-request'],
  [MAX_CHECKLIST_ITEM_COUNT * 10, 'invalid-request'],
])('gives a checklist of %i items the error code %s', async (itemCount, errorCode) => {
  const { owner, vehicle } = await createTestFleet();

  expect(await getErrorCode(addPlan(owner, vehicle, { checklistTemplate: buildChecklist(itemCount) }))).toBe(
    errorCode,
  );
});

it('refuses one plan more than MAX_PLANS_PER_VEHICLE', async () => {
  const { owner, vehicle } = await createTestFleet();
  for (let index = 0; index < MAX_PLANS_PER_VEHICLE; index++) await addPlan(owner, vehicle);

  expect(await getErrorCode(addPlan(owner, vehicle))).toBe('service-plan-limit');
});
