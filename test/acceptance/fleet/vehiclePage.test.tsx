import { linkChatVehicleContract, saveOutcomeContract, setVehicleStatusContract } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { backend } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { addRecord, createTestFleet, insertDefect, readVehicle } from '../../support/fleet/operations';
import {
  expectText,
  pressButton,
  selectOption,
  typeText,
  waitForTextToDisappear,
} from '../../support/screenActions';
import { createOpenJob } from '../../support/serviceJob/operations';
import { waitUntil } from '../../support/waitUntil';
import { launchVehicle, selectDate, selectMenuAction } from './fleetActions';

const MANUAL_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

async function submitReading(text) {
  await pressButton(/^Reading,/);
  await typeText('Odometer', text);
  await pressButton('Save reading');
}

describe('readings', () => {
  it('asks for confirmation of an implausible jump', async () => {
    const { owner, vehicle } = await createTestFleet();
    await launchVehicle(owner);

    await submitReading('1 010 000');
    await expectText('That is 910,000 km more than the last reading.');
    await pressButton('Yes, it is right');

    await expectText('Reading saved');
    expect((await readVehicle(vehicle)).lastReading).toBe(1_010_000);
  });

  it('leads from a refused lower reading to a logged correction', async () => {
    await launchVehicle((await createTestFleet({ lastReading: 1_200_000 })).owner);

    await submitReading('120,500');
    await expectText('That is below the last reading, 1,200,000 km.');
    await pressButton('Correct reading');
    expect(await screen.findByLabelText('Right reading')).toHaveDisplayValue('120,500');
    await pressButton('Save correction');
    await expectText('Reading corrected');
    await selectMenuAction('Reading log');

    await expectText(/Typing error corrected · was 1,200,000 km.*Olivia Owner/s);
  });

  it("points out a service that is left above the vehicle's reading", async () => {
    const { owner, vehicle } = await createTestFleet();
    await addRecord(owner, vehicle, { reading: 1_200_000, isJumpConfirmed: true });
    await backend.firestore.doc(`vehicle/${vehicle.id}`).update({ lastReading: 120_500 });
    await launchVehicle(owner);
    await expectText(/The service on 2 Mar 2020 has a higher reading/);

    await pressButton('Correct reading');
    await typeText('Right reading', '120000');
    await pressButton('Save correction');

    await expectText('120,000 km · 2 Mar 2020');
    expect(screen.queryByText(/has a higher reading/)).toBeNull();
  });
});

describe('history', () => {
  it('adds a past service', async () => {
    await launchVehicle((await createTestFleet()).owner);
    await selectOption('tab', 'History');

    await pressButton('Add past service');
    await typeText('What was done', 'New clutch');
    await selectDate('Date', '2025-09-02');
    await typeText('Reading (optional)', '90 000');
    await pressButton('Save service');

    await expectText('90,000 km · 2 Sep 2025');
  });

  it('deletes a service that was entered by hand', async () => {
    const { owner, vehicle } = await createTestFleet();
    await addRecord(owner, vehicle);
    await launchVehicle(owner);

    await pressButton('Actions for Oil change');
    await pressButton('Delete from history');
    await pressButton('Delete');

    await expectText('Service deleted');
    await waitForTextToDisappear('Oil change');
  });

  it('opens the chat of a confirmed fix', async () => {
    const { owner, vehicle } = await createTestFleet();
    const { id: answerId, chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');
    await backend.call(owner, linkChatVehicleContract, { chatId, vehicleId: vehicle.id });
    await backend.call(owner, saveOutcomeContract, { answerId, worked: true, note: 'Plug dried and sealed' });
    await launchVehicle(owner);

    await expectText(/^Confirmed fix · .* · Olivia Owner/);
    await pressButton('Plug dried and sealed');

    expect(await screen.findByTestId('answer-complete')).toBeOnTheScreen();
  });

  it('shows older entries on request', async () => {
    const { owner, vehicle } = await createTestFleet();
    await addRecord(owner, vehicle, { date: '2019-01-01', summary: 'Oldest service' });
    for (let index = 0; index < 25; index++) await addRecord(owner, vehicle);
    await launchVehicle(owner);
    await selectOption('tab', 'History');
    await screen.findByText('Show more');
    expect(screen.queryByText('Oldest service')).toBeNull();

    await pressButton('Show more');

    await expectText('Oldest service');
  });

  it('exports a file for Danish Excel in which no cell is a formula', async () => {
    const { owner, vehicle } = await createTestFleet();
    await addRecord(owner, vehicle, { summary: '=1+1; højre hjul', reading: 90_000 });
    const { sharing, readFile } = (await launchVehicle(owner)).dependencies;

    await selectMenuAction('Export history');
    await pressButton(/For Danish Excel/);

    const [file] = await waitUntil(() => sharing.shareFile.mock.calls[0]);
    expect(readFile(file).toString('utf8').split('\r\n')).toEqual([
      '\uFEFF"Dato";"Køretøj";"Type";"Beskrivelse";"Aflæsning";"Enhed";"Udført af"',
      `"2020-03-02";"Scania R450";"Service";"'=1+1; højre hjul";90000;"km";"Olivia Owner"`,
      '',
    ]);
  });
});

it('records a recall and closes it', async () => {
  await launchVehicle((await createTestFleet()).owner);

  await pressButton('No open recall is recorded');
  await pressButton('Record recall');
  await typeText('What it concerns', 'Steering bolt');
  await pressButton('Save recall');
  await pressButton('Close recall');
  await screen.findByText(/is marked as carried out/);
  await pressButton('Close recall');

  await expectText(/^Closed .* · Olivia Owner/);
});

it('shows an open defect with its limit until it is closed', async () => {
  const { owner, vehicle } = await createTestFleet();
  await insertDefect(vehicle, owner);
  await launchVehicle(owner);
  await expectText('Measured 3.2 mm · At least 4 mm');

  await pressButton('Close defect');
  await screen.findByText(/is marked as repaired/);
  await pressButton('Close defect');
  await pressButton('Defects, 0');

  await expectText(/^Closed .* · Olivia Owner/);
});

it('offers a status change when the last defect of an off-road vehicle is closed', async () => {
  const { owner, vehicle } = await createTestFleet();
  await insertDefect(vehicle, owner);
  await backend.call(owner, setVehicleStatusContract, { vehicleId: vehicle.id, status: 'off_road' });
  await launchVehicle(owner);
  await pressButton('Close defect');
  await screen.findByText(/is marked as repaired/);
  await pressButton('Close defect');

  await pressButton('Change status');
  await selectOption('radio', /^Active/);

  await waitForTextToDisappear(/still off road/);
  expect((await readVehicle(vehicle)).status).toBe('active');
});

it('offers no status change while an off-road vehicle has an open job', async () => {
  const { owner, vehicleId } = await createOpenJob();
  await backend.call(owner, setVehicleStatusContract, { vehicleId, status: 'off_road' });

  await launchVehicle(owner);
  await screen.findByRole('button', { name: 'Continue job' });
  await screen.findByRole('button', { name: 'Defects, 0' });

  expect(screen.queryByText(/still off road/)).toBeNull();
});

it('lists the chats that are linked to the vehicle', async () => {
  const { owner, vehicle } = await createTestFleet();
  const { chatId } = await askQuestion(owner, 'Loses power on hills');
  await askQuestion(owner, 'Door rattles');
  await backend.call(owner, linkChatVehicleContract, { chatId, vehicleId: vehicle.id });
  await launchVehicle(owner);

  await selectOption('tab', 'Chats');

  await expectText('Loses power on hills');
  expect(screen.queryByText('Door rattles')).toBeNull();
});

describe('manuals', () => {
  async function uploadManual() {
    const device = await launchVehicle((await createTestFleet()).owner);
    await selectOption('tab', 'Manuals');
    device.dependencies.stubPickedPdf(MANUAL_BYTES, 'R450.pdf');
    await pressButton('Upload manual');
    await screen.findByRole('button', { name: 'Actions for R450.pdf' });
    return device;
  }

  it('renames a manual and deletes it', async () => {
    await uploadManual();

    await pressButton('Actions for R450.pdf');
    await pressButton('Rename');
    await typeText('Name', 'Engine manual');
    await pressButton('Save');
    await pressButton('Actions for Engine manual');
    await pressButton('Delete manual');
    await pressButton('Delete');

    await expectText('No manuals yet');
  });

  it('opens a manual again without a network', async () => {
    const device = await uploadManual();
    await pressButton(/^R450\.pdf/);
    await screen.findByTestId('pdf-viewer');
    await pressButton('Back');
    device.goOffline();

    await pressButton(/^R450\.pdf/);

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });
});
