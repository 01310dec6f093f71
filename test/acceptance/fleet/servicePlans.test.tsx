import { servicePlanCollection } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { backend, readCompanyDocuments } from '../../support/backend';
import { addPlan, addRecord, createTestFleet, readPlan } from '../../support/fleet/operations';
import { expectText, pressButton, selectOption, typeText } from '../../support/screenActions';
import { launchVehicle, selectDate } from './fleetActions';

const CHECKLIST = [
  { id: 'oil', section: 'Engine', label: 'Oil', type: 'tick' },
  { id: 'belt', section: 'Engine', label: 'Belt', type: 'tick' },
];

async function openNewPlan(vehicleFields) {
  const fleet = await createTestFleet(vehicleFields);
  await launchVehicle(fleet.owner);
  await pressButton('Add service plan');
  await typeText('Name', 'Big service');
  return fleet;
}

async function openStoredPlan() {
  const fleet = await createTestFleet();
  const plan = await addPlan(fleet.owner, fleet.vehicle, { checklistTemplate: CHECKLIST });
  await launchVehicle(fleet.owner);
  await pressButton(/30,000 km service/);
  await screen.findByLabelText('Name');
  return { ...fleet, plan };
}

async function savePlan({ company }) {
  await pressButton('Save plan');
  await screen.findByText('Service plan saved');
  return (await readCompanyDocuments(servicePlanCollection, company.id))[0];
}

it('computes the first due values from the last service', async () => {
  const fleet = await openNewPlan();

  await typeText('Distance between services', '30.000');
  await typeText('Days between services', '180');
  await typeText('Reading at the last service', '90,000');
  await selectDate('Date of the last service', '2025-09-03');

  expect(await savePlan(fleet)).toMatchObject({
    nextDueReading: 120_000,
    nextDueDate: '2026-03-02',
    reminderEmail: fleet.owner.email,
  });
  await expectText('At 120,000 km or 2 Mar 2026');
});

it('plans a vehicle without a meter by days, to a chosen date', async () => {
  const fleet = await openNewPlan({ readingUnit: null });
  expect(screen.queryByLabelText('Distance between services')).toBeNull();

  await typeText('Days between services', '365');
  await selectDate('Due date', '2031-05-20');

  expect(await savePlan(fleet)).toMatchObject({ nextDueDate: '2031-05-20', intervalReading: null });
});

it('returns from the checklist to the missing interval', async () => {
  await openNewPlan();
  await selectOption('tab', /Checklist/);

  await pressButton('Save plan');

  await expectText('Enter at least one interval.');
});

it('does not read months as days', async () => {
  await openNewPlan();
  await typeText('Days between services', '6 months');

  await pressButton('Save plan');

  await expectText('That is not a number. Use digits only.');
});

it('saves the ready checklist with the limit that the workshop enters', async () => {
  const fleet = await openNewPlan();
  await typeText('Days between services', '90');
  await selectOption('tab', /Checklist/);

  await pressButton('Use the ready checklist');
  await pressButton(/^Pad, front left/);
  await typeText('Minimum (optional)', '3,5');
  await expectText('Read as 3.5 mm');
  await pressButton('Done');
  await expectText('Measurement · At least 3.5 mm');

  expect((await savePlan(fleet)).checklistTemplate).toContainEqual(
    expect.objectContaining({ id: 'pad-front-left', min: 3.5, max: null }),
  );
});

it('adds a section and reorders, keeping the ids of the items', async () => {
  const fleet = await openStoredPlan();
  await selectOption('tab', /Checklist/);

  await pressButton('Add section');
  await typeText('Section', 'Cab');
  await typeText('What to do or check', 'Horn');
  await pressButton('Done');
  await screen.findByText('Checklist · 3');
  await pressButton('Reorder');
  await pressButton('Move Belt up');
  await pressButton('Move Cab up');

  expect((await savePlan(fleet)).checklistTemplate).toMatchObject([
    { section: 'Cab', label: 'Horn' },
    { id: 'belt' },
    { id: 'oil' },
  ]);
});

it('moves the due reading with a changed interval', async () => {
  const fleet = await openStoredPlan();

  await typeText('Distance between services', '45000');

  expect((await savePlan(fleet)).nextDueReading).toBe(135_000);
});

it('keeps a service that was finished while the form was open', async () => {
  const fleet = await openStoredPlan();
  await typeText('Name', 'Renamed');
  await addRecord(fleet.owner, fleet.vehicle, { planId: fleet.plan.id, reading: 119_000 });

  expect(await savePlan(fleet)).toMatchObject({ name: 'Renamed', nextDueReading: 149_000 });
});

it('deletes a plan', async () => {
  const { plan } = await openStoredPlan();

  await pressButton('Delete plan');
  await pressButton('Delete');

  await expectText('No service plan yet');
  expect(await readPlan(plan)).toBeUndefined();
});

it('shows when the reminder went out', async () => {
  const { owner, vehicle } = await createTestFleet({ lastReading: 119_000 });
  const plan = await addPlan(owner, vehicle);
  await backend.firestore
    .doc(`servicePlan/${plan.id}`)
    .update({ lastRemindedAt: Date.parse('2026-11-14T12:00Z') });

  await launchVehicle(owner);

  await expectText('Reminder sent 14 Nov 2026');
});
