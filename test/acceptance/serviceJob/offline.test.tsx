import { vehicleCollection } from '@rigwright/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestMember, readDocument } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { pressButton, typeText, waitForTextToDisappear } from '../../support/screenActions';
import { createOpenJob } from '../../support/serviceJob/operations';
import {
  finishOnAnotherDevice,
  launchOnJob,
  openJobFromChats,
  tickItem,
  waitForSavedItem,
} from './jobActions';

const TICK_LABELS = ['Change oil', 'Replace filter', 'Inspect belts'];

it('acceptance check 10: three offline ticks survive a restart and reach a second device', async () => {
  const fixture = await createOpenJob();
  const device = await launchOnJob(fixture);
  device.goOffline();
  for (const label of TICK_LABELS) await tickItem(label);
  await screen.findByText('Saved on device');

  await device.close();
  await device.launch();
  await openJobFromChats();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(screen.getByText('Saved on device')).toBeOnTheScreen();
  device.goOnline();
  await screen.findByText('Saved');
  await device.close();

  await launchOnJob({ owner: await createTestMember(fixture.company.id) });
  for (const name of TICK_LABELS) expect(screen.getByRole('checkbox', { name })).toBeChecked();
});

it('opens a job offline that was never opened on this device, and syncs it from the Chats screen', async () => {
  const fixture = await createOpenJob();
  const device = await launchDevice(fixture.owner);
  await screen.findByText('1 open job');
  device.goOffline();
  await device.close();

  await device.launch();
  await openJobFromChats();
  await tickItem('Change oil');
  await screen.findByText('Saved on device');
  await device.close();
  device.goOnline();
  await device.launch();

  expect(await waitForSavedItem(fixture, 'oil', ({ ticked }) => ticked)).toBe(true);
});

it('warns at sign-out, and sends the edit when the same user signs in again', async () => {
  const fixture = await createOpenJob();
  const device = await launchOnJob(fixture);
  device.goOffline();
  await tickItem('Change oil');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/Settings/);
  await pressButton('Sign out');
  await screen.findByText(/^Service job changes not sent yet: 1/);
  await pressButton(/^Sign out/);
  await screen.findByLabelText('Password');
  await device.close();

  device.goOnline();
  await device.launchAs(fixture.owner);

  expect(await waitForSavedItem(fixture, 'oil', ({ ticked }) => ticked)).toBe(true);
});

it("queues a defect's photo and the off-road status across a restart", async () => {
  const fixture = await createOpenJob();
  const device = await launchOnJob(fixture);
  device.goOffline();
  await pressButton('Flag Inspect belts as a defect');
  await pressButton('Add a photo to Inspect belts');
  await pressButton(/^Take photo/);
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Set vehicle off road');
  await screen.findByText('Set the vehicle off road?');
  await pressButton('Set vehicle off road');
  await screen.findByText('Saved on device');

  await device.close();
  device.goOnline();
  await device.launch();

  await waitForSavedItem(fixture, 'belts', ({ photos, isFlagged }) => isFlagged && photos.length === 1);
  expect((await readDocument(vehicleCollection, fixture.vehicleId)).status).toBe('off_road');
  await waitFor(() =>
    expect(device.dependencies.fileSystem.listFiles(`document/pending/${fixture.owner.id}`)).toEqual([]),
  );
});

it('does not claim that an edit is saved when the device write fails', async () => {
  const device = await launchOnJob(await createOpenJob());
  device.goOffline();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await tickItem('Change oil');

  await screen.findByText('Not saved');
  expect(screen.queryByText('Saved on device')).toBeNull();
  device.goOnline();
  await screen.findByText('Saved');
});

it('keeps an edit that arrives after Finish, with its reason, until the user discards it', async () => {
  const fixture = await createOpenJob();
  const device = await launchOnJob(fixture);
  device.goOffline();
  await typeText('Front pad', '3,5');
  await finishOnAnotherDevice(fixture);

  device.goOnline();

  await pressButton('Review');
  await screen.findByText('The job is already finished.');
  expect(screen.getByText('3.5 mm')).toBeOnTheScreen();
  await pressButton('Discard the change to Front pad');
  await waitForTextToDisappear(/was not accepted/);
});
