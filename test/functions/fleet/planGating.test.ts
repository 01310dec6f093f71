import { fleetFunctions } from '../../../functions/src/fleet';
import { createTestCompany, createTestMember, getErrorCode, setPlanState } from '../../support/backend';
import { addVehicle } from '../../support/fleet/operations';
import {
  callFleetFunction,
  createFilledFleet,
  FLEET_REQUEST_BUILDERS,
  readFleetDocuments,
} from '../../support/fleet/requests';

const requestBuilders = Object.entries(FLEET_REQUEST_BUILDERS);

it('covers every fleet callable', () => {
  expect([...Object.keys(FLEET_REQUEST_BUILDERS), 'dailyReminders'].sort()).toEqual(
    Object.keys(fleetFunctions).sort(),
  );
});

it.each(requestBuilders)('%s is open to a mechanic on Pro', async (name, buildRequest) => {
  const fleet = await createFilledFleet();
  const documents = await readFleetDocuments(fleet.company.id);

  await callFleetFunction(await createTestMember(fleet.company.id), name, buildRequest(fleet));

  expect(await readFleetDocuments(fleet.company.id)).not.toEqual(documents);
});

it.each(['free', 'expired'])('refuses a new vehicle with planState %s', async (planState) => {
  const { owner } = await createTestCompany(planState);

  expect(await getErrorCode(addVehicle(owner))).toBe('pro-required');
});

describe.each([
  ['Free', 'pro-required', ({ company, owner }) => setPlanState(company.id, 'free').then(() => owner)],
  [
    'expired Pro',
    'pro-required',
    ({ company, owner }) => setPlanState(company.id, 'expired').then(() => owner),
  ],
  ['another company', 'not-found', async () => (await createTestCompany('pro')).owner],
])('as %s', (_, errorCode, prepareCaller) => {
  let fleet;
  let caller;

  beforeAll(async () => {
    fleet = await createFilledFleet();
    caller = await prepareCaller(fleet);
  });

  it.each(requestBuilders)(`%s fails with ${errorCode} and changes nothing`, async (name, buildRequest) => {
    const documents = await readFleetDocuments(fleet.company.id);

    expect(await getErrorCode(callFleetFunction(caller, name, buildRequest(fleet)))).toBe(errorCode);
    expect(await readFleetDocuments(fleet.company.id)).toEqual(documents);
  });
});
