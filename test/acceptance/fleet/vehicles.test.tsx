import { vehicleCollection } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import {
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  setPlanState,
} from '../../support/backend';
import { launchDevice } from '../../support/device';
import {
  addPlan,
  addRecord,
  addVehicle,
  addVehicles,
  createTestFleet,
  readVehicle,
} from '../../support/fleet/operations';
import {
  expectText,
  pressButton,
  selectOption,
  typeText,
  waitForTextToDisappear,
} from '../../support/screenActions';
import { waitUntil } from '../../support/waitUntil';
import { launchVehicle, launchVehicles, openVehicle, selectMenuAction } from './fleetActions';

async function fillVehicleForm() {
  await pressButton('Add vehicle');
  await typeText('Make', 'Volvo');
  await typeText('Model', 'FH 500');
  await typeText('Odometer', '120.000');
}

it('acceptance check 8: shows the limit message at 25 vehicles and saves nothing', async () => {
  const { company, owner } = await createTestCompany('pro');
  await addVehicles(owner, 25);
  await launchVehicles(owner);
  await screen.findByText('25/25');

  await pressButton('Add vehicle');

  await expectText(/Pro allows up to 25 vehicles\./);
  expect(screen.queryByText('Save vehicle')).toBeNull();
  expect(await readCompanyDocuments(vehicleCollection, company.id)).toHaveLength(25);
});

it('keeps the form and shows the limit when another device has added the 25th vehicle', async () => {
  const { company, owner } = await createTestCompany('pro');
  await addVehicles(owner, 24);
  await launchVehicles(owner);
  await fillVehicleForm();
  await addVehicle(owner);

  await pressButton('Save vehicle');

  await expectText('Pro allows up to 25 vehicles.');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('FH 500');
  expect(await readCompanyDocuments(vehicleCollection, company.id)).toHaveLength(25);
});

it('acceptance check 11: shows a Free company the upgrade card, and no vehicle can be created', async () => {
  const { owner } = await createTestCompany('free');

  await launchVehicles(owner);

  await expectText("Keep the whole fleet's history with Pro");
  expect(screen.getByRole('button', { name: 'See the Pro plan' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
  expect(await getErrorCode(addVehicle(owner))).toBe('pro-required');
});

it('tells a mechanic of a Free company to ask the owner', async () => {
  const { company } = await createTestCompany('free');

  await launchVehicles(await createTestMember(company.id));

  await expectText("Ask your company's owner to turn on Pro.");
});

it('shows the data read-only after Pro has expired', async () => {
  const { company, owner, vehicle } = await createTestFleet();
  await addPlan(owner, vehicle);
  await setPlanState(company.id, 'expired');

  await launchVehicle(owner);

  await expectText('At 120,000 km');
  expect(screen.getByText('Pro has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit vehicle' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add service plan' })).toBeDisabled();
});

it('adds a vehicle with its reading as understood', async () => {
  const { company, owner } = await createTestCompany('pro');
  await launchVehicles(owner);
  await fillVehicleForm();
  await expectText('Read as 120,000 km');

  await pressButton('Save vehicle');

  await expectText('1/25');
  expect(await readCompanyDocuments(vehicleCollection, company.id)).toMatchObject([
    { make: 'Volvo', readingUnit: 'km', lastReading: 120_000 },
  ]);
});

it('names the cause of an ambiguous reading at its field', async () => {
  await launchVehicles((await createTestCompany('pro')).owner);
  await fillVehicleForm();
  await typeText('Odometer', '15,65');

  await pressButton('Save vehicle');

  await expectText(/can be read in two ways/);
});

it('points out a duplicate plate and saves it on request', async () => {
  const { owner } = await createTestFleet({ plate: 'AB 12 345' });
  await launchVehicles(owner);
  await fillVehicleForm();

  await typeText('Plate (optional)', 'ab12345');
  await expectText('Already used by Scania R450.');
  await pressButton('Save vehicle');
  await pressButton('Save anyway');

  await expectText('2/25');
});

it('asks before it discards what was typed', async () => {
  await launchVehicles((await createTestCompany('pro')).owner);
  await fillVehicleForm();

  await pressButton('Back');

  await expectText('Discard your changes?');
});

it("makes a vehicle a customer's", async () => {
  const { owner, vehicle } = await createTestFleet();
  await launchVehicle(owner);

  await pressButton('Edit vehicle');
  await selectOption('radio', 'A customer');
  await typeText('Customer', 'Nordvej Anlæg');
  await pressButton('Save vehicle');

  await expectText('Vehicle saved');
  expect(await readVehicle(vehicle)).toEqual({
    ...vehicle,
    owner: 'customer',
    customerName: 'Nordvej Anlæg',
  });
});

it('counts due vehicles on the tile and filters the list to them', async () => {
  const { owner, vehicle } = await createTestFleet({ lastReading: 118_200 });
  await addPlan(owner, vehicle);
  await addVehicle(owner, { make: 'MAN', model: 'TGX' });
  await launchDevice(owner);

  await pressButton('Vehicles, 2/25 · 1 due');
  await screen.findByText('MAN TGX');
  await selectOption('tab', 'Due');

  await waitForTextToDisappear('MAN TGX');
  await expectText('in 1,800 km');
});

it('finds a vehicle by a plate typed without spaces', async () => {
  const { owner } = await createTestFleet({ plate: 'AB 12 345' });
  await addVehicle(owner, { make: 'MAN', model: 'TGX' });
  await launchVehicles(owner);
  await screen.findByText('MAN TGX');

  await typeText('Search plate, make or customer', 'ab12345');

  await waitForTextToDisappear('MAN TGX');
  await expectText('Scania R450');
});

it('changes the status', async () => {
  await launchVehicle((await createTestFleet()).owner);

  await pressButton('Status: Active');
  await selectOption('radio', /Off road/);

  expect(await screen.findByRole('button', { name: 'Status: Off road' })).toBeOnTheScreen();
});

it('offers the export before it deletes a vehicle, and returns to the list', async () => {
  const { owner, vehicle } = await createTestFleet();
  const device = await launchVehicle(owner);

  await selectMenuAction('Delete vehicle');
  await pressButton('Export the history first');
  await waitUntil(() => device.dependencies.sharing.shareFile.mock.calls.length > 0);
  await pressButton('Delete vehicle');

  await expectText('Add your first vehicle');
  expect(await readVehicle(vehicle)).toBeUndefined();
});

it('shows a vehicle, its plan and its history after a restart without a network', async () => {
  const { owner, vehicle } = await createTestFleet();
  await addPlan(owner, vehicle);
  await addRecord(owner, vehicle);
  const device = await launchVehicle(owner);
  await screen.findByText('Oil change');
  await screen.findByText('At 120,000 km');
  device.goOffline();
  await device.close();

  await device.launch();
  await pressButton(/^Vehicles/);
  await openVehicle();

  await expectText('Oil change');
  await expectText('At 120,000 km');
  expect(screen.getByRole('button', { name: 'Edit vehicle' })).toBeDisabled();
});
