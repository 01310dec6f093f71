import { servicePlanCollection, vehicleCollection } from '@rigwright/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { backend, readDocument } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { pressButton, typeText } from '../../support/screenActions';
import { getItem } from '../../support/serviceJob/builders';
import { createOpenJob, createPlannedVehicle, readJob } from '../../support/serviceJob/operations';
import { finishOnAnotherDevice, launchOnJob, openJobFromChats, openService, tickItem } from './jobActions';

async function enterReading(text) {
  await pressButton('Finish job');
  await typeText('Odometer', text);
}

it('acceptance check 9: finishing a job records the reading, advances the plan, adds history and opens the report', async () => {
  const { owner, vehicleId, planId } = await createPlannedVehicle();
  const device = await launchDevice(owner);
  await openService();
  await pressButton(/^Start 30,000 km service/);
  await tickItem('Change oil');

  await enterReading('120.000');
  await screen.findByText(/^Next due at 150,000 km or /);
  await screen.findByText('4 items are reported as not checked');
  await pressButton('Finish and create report');

  await screen.findByTestId('pdf-viewer');
  expect((await readDocument(vehicleCollection, vehicleId)).lastReading).toBe(120_000);
  expect((await readDocument(servicePlanCollection, planId)).nextDueReading).toBe(150_000);
  await pressButton('Print');
  await pressButton('Download');
  const { sharing, readFile } = device.dependencies;
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledWith(sharing.printFile.mock.calls[0][0]));
  expect(Buffer.from(readFile(sharing.printFile.mock.calls[0][0])).toString('latin1', 0, 5)).toBe('%PDF-');

  await pressButton('Back');
  await pressButton('Back');
  fireEvent.press(await screen.findByText('Vehicles'));
  await pressButton(/Scania R450/);
  fireEvent.press(await screen.findByText(/^120,000 km · .*Report/));
  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('sends a queued edit and the signature with the finish', async () => {
  const fixture = await createOpenJob();
  await launchOnJob(fixture);
  await enterReading('120000');
  await pressButton('Add signature (optional)');
  const pad = await screen.findByLabelText(/^Signature pad/);
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(pad, 'responderGrant', { nativeEvent: { pageX: 30, pageY: 510, locationX: 10, locationY: 10 } });
  fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 120, pageY: 900 } });
  fireEvent(pad, 'responderRelease');
  await pressButton('Done');

  fireEvent.press(screen.getByLabelText('Change oil', { includeHiddenElements: true }));
  await pressButton('Finish and create report');

  await screen.findByTestId('pdf-viewer');
  const job = await readJob(fixture.jobId);
  expect(getItem(job, 'oil').ticked).toBe(true);
  expect(job.completion.signature.path).toBe('M20 20L20 20L200 240');
});

it('names the last reading for a lower one, and finishes after Correct reading', async () => {
  const fixture = await createOpenJob();
  await launchOnJob(fixture);
  await enterReading('90000');
  await pressButton('Finish and create report');
  await screen.findByText('That is below the last reading, 100,000 km.');

  await pressButton('Correct reading');
  await pressButton('Save correction');
  await pressButton('Finish and create report');

  await screen.findByTestId('pdf-viewer');
  expect((await readJob(fixture.jobId)).reading).toBe(90_000);
});

it('says offline that it needs a connection, and keeps the reading across a restart', async () => {
  const device = await launchOnJob(await createOpenJob());
  device.goOffline();
  await enterReading('120000');
  await screen.findByText('Finishing needs a connection. What you entered is kept.');
  expect(screen.getByRole('button', { name: 'Finish and create report' })).toBeDisabled();

  await device.close();
  await device.launch();
  await openJobFromChats();
  await pressButton('Finish job');

  expect(await screen.findByDisplayValue('120000')).toBeOnTheScreen();
});

it('generates a missing report when it is opened', async () => {
  const fixture = await createOpenJob();
  await launchOnJob(fixture);
  await finishOnAnotherDevice(fixture);
  await backend.firestore.doc(`serviceJob/${fixture.jobId}`).update({ reportUrl: null });

  await pressButton('Open report');

  await waitFor(async () => expect((await readJob(fixture.jobId)).reportUrl).not.toBeNull());
  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});
