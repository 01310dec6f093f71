import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import * as checkboxModule from '../../../src/components/common/Checkbox';
import { createTestCompany, createTestMember, setPlanState } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { expectText, pressButton, typeText } from '../../support/screenActions';
import { buildEdit } from '../../support/serviceJob/builders';
import {
  createOpenJob,
  createPlannedVehicle,
  readJob,
  saveEdits,
  uploadTestPhoto,
} from '../../support/serviceJob/operations';
import { waitUntil } from '../../support/waitUntil';
import { launchOnJob, openService, tickItem, waitForSavedItem } from './jobActions';

afterEach(() => jest.restoreAllMocks());

it('starts a job without a plan for a chosen vehicle, and keeps the screen awake', async () => {
  const { owner } = await createPlannedVehicle();
  await launchDevice(owner);
  await openService();

  await pressButton('Start service');
  fireEvent.press(await screen.findByRole('radio', { name: /Scania R450/ }));
  await pressButton(/^Without a plan/);

  expect(await screen.findByRole('checkbox', { name: 'Change oil and filter' })).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
});

it('opens a started job when the listener reports it before the response arrives', async () => {
  const { owner } = await createPlannedVehicle();
  await launchDevice(owner);
  await openService();
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (String(url).endsWith('/startJob')) await waitUntil(() => screen.queryByText('Open jobs'));
    return response;
  });

  await pressButton(/^Start 30,000 km service/);

  expect(await screen.findByRole('checkbox', { name: 'Change oil' })).toBeOnTheScreen();
  expect(fetchSpy).toHaveBeenCalledWith(expect.stringMatching(/startJob$/), expect.anything());
});

it('renders only the ticked row, also when the server confirms the tick', async () => {
  const renderCheckbox = jest.spyOn(checkboxModule, 'Checkbox');
  const fixture = await createOpenJob();
  const device = await launchOnJob(fixture);
  await tickItem('Inspect belts');
  await screen.findByText('Saved');
  renderCheckbox.mockClear();

  await tickItem('Change oil');
  await screen.findByText('2 of 5 done');
  await screen.findByText('Saved');
  await waitFor(() => expect([...device.storage.entries.keys()].join()).not.toContain('jobEdit:'));

  expect(new Set(renderCheckbox.mock.calls.map(([{ label }]) => label))).toEqual(new Set(['Change oil']));
});

it('flags a value below its limit, and Diagnose opens a chat with the finding', async () => {
  await launchOnJob(await createOpenJob());

  await typeText('Front pad', '3,2');
  await screen.findByText('Below limit');
  await typeText('Describe the defect in Front pad', 'Worn unevenly');
  await pressButton('Diagnose Front pad');

  expect(
    await screen.findByDisplayValue(
      /Found during service: Front pad\.\sBelow limit · Measured 3.2 mm · At least 4 mm\sWorn unevenly/,
    ),
  ).toBeOnTheScreen();
});

it('explains text that is not a measurement, and saves no value for it', async () => {
  const fixture = await createOpenJob();
  await saveEdits(fixture, [buildEdit('pad', 'value', 9)]);
  await launchOnJob(fixture);

  await typeText('Front pad', '1,250');

  await expectText(/can be read in two ways/);
  await waitForSavedItem(fixture, 'pad', ({ value }) => value === null);
});

it("does not overwrite a focused field with a colleague's value, and shows the replaced one", async () => {
  const fixture = await createOpenJob();
  const mechanic = await createTestMember(fixture.company.id);
  await launchOnJob(fixture);
  const input = screen.getByLabelText('Front pad');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, '11,');
  await waitForSavedItem(fixture, 'pad', ({ value }) => value === 11);

  await saveEdits(fixture, [buildEdit('pad', 'value', 8)], mechanic);

  await screen.findByText('Olivia Owner had: 11 mm');
  expect(input).toHaveDisplayValue('11,');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('8');
});

it('names the limit of a note and keeps the whole text in the field', async () => {
  const fixture = await createOpenJob();
  await launchOnJob(fixture);

  await typeText('Remarks', 'x'.repeat(1_001));

  await screen.findByText(/^A note holds up to 1,000 characters/);
  expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('x'.repeat(1_001));
  await waitForSavedItem(fixture, 'remarks', ({ note }) => note?.length === 1_000);
});

it('removes a photo after a confirmation', async () => {
  const fixture = await createOpenJob();
  await saveEdits(fixture, [buildEdit('belts', 'addPhoto', await uploadTestPhoto(fixture.owner))]);
  await launchOnJob(fixture);

  await pressButton('Remove photo 1');
  await pressButton('Remove photo');

  expect(await waitForSavedItem(fixture, 'belts', ({ photos }) => photos.length === 0)).toBe(true);
});

it('discards a job after a confirmation', async () => {
  const fixture = await createOpenJob();
  await launchOnJob(fixture);

  await pressButton('More actions');
  await pressButton('Discard job');
  await screen.findByText('Discard this job?');
  await pressButton('Discard job');

  await screen.findByRole('button', { name: /^Start 30,000 km service/ });
  expect(await readJob(fixture.jobId)).toBeUndefined();
});

it('shows a job read-only after Pro has expired', async () => {
  const fixture = await createOpenJob();
  await setPlanState(fixture.company.id, 'expired');

  await launchOnJob(fixture);

  expect(screen.getByRole('checkbox', { name: 'Change oil' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Finish job' })).toBeDisabled();
});

it('shows the upgrade card to a Free company', async () => {
  const { owner } = await createTestCompany('free');
  await launchDevice(owner);

  await openService();

  await expectText('Run services from a checklist with Pro');
  expect(screen.queryByRole('button', { name: 'Start service' })).toBeNull();
});
