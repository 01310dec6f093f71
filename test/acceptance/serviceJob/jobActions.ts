import { finishJobContract } from '@rigwright/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { callFunction } from '../../../src/services/common/callFunction';
import { createClient } from '../../support/client';
import { launchDevice } from '../../support/device';
import { pressButton, selectOption } from '../../support/screenActions';
import { getItem } from '../../support/serviceJob/builders';
import { buildFinishRequest, readJob } from '../../support/serviceJob/operations';
import { waitUntil } from '../../support/waitUntil';

export async function openService() {
  fireEvent.press(await screen.findByText('Service'));
}

export async function openJobFromChats() {
  await openService();
  await pressButton(/30,000 km service/);
  await screen.findByRole('checkbox', { name: 'Change oil' });
}

/** Starts a device as the fixture's owner, with the job on screen. */
export async function launchOnJob({ owner }, overrides) {
  const device = await launchDevice(owner, overrides);
  await openJobFromChats();
  await screen.findByText('Scania R450 · AB 12 345');
  return device;
}

export function tickItem(name) {
  return selectOption('checkbox', name);
}

export function waitForSavedItem({ jobId }, itemId, isExpected) {
  return waitUntil(async () => isExpected(getItem(await readJob(jobId), itemId)));
}

/** Finishes the job through the Functions emulator, because PDF code does not run under the app's preset. */
export async function finishOnAnotherDevice({ owner, jobId }) {
  const { firebase } = await createClient(owner);
  await callFunction(firebase, finishJobContract, buildFinishRequest(jobId));
}
