import { randomUUID } from 'node:crypto';

import { startJobContract } from '@rigwright/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { backend } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { addPlan, createTestFleet } from '../../support/fleet/operations';
import { pressButton } from '../../support/screenActions';
import { findRenderedText, listTextOutside } from './findRenderedText';

const CHECKLIST = ['Oil', 'Brakes', 'Lamps', 'Tyres'].map((label) => ({ id: label, label, type: 'tick' }));

function findAncestor(element, componentName) {
  return element.type.name === componentName ? element : findAncestor(element.parent, componentName);
}

async function tickAndWaitForServer(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  expect(screen.queryByText('Saved')).toBeNull();
  await screen.findByText('Saved');
}

it('renders only the row and the progress from a tick until the server has it', async () => {
  const { owner, vehicle } = await createTestFleet();
  const plan = await addPlan(owner, vehicle, { checklistTemplate: CHECKLIST });
  await backend.call(owner, startJobContract, {
    jobId: randomUUID(),
    vehicleId: vehicle.id,
    planId: plan.id,
    language: 'en',
  });
  await launchDevice(owner);
  fireEvent.press(await screen.findByText('Service'));
  await pressButton(/30,000 km service/);
  // The first edit also takes the job from `draft` to `in_progress`.
  await screen.findByText('Saved');
  await tickAndWaitForServer('Oil');

  const renderedText = await findRenderedText(() => tickAndWaitForServer('Brakes'));

  const row = findAncestor(screen.getByRole('checkbox', { name: 'Brakes' }), 'JobItemView');
  const progress = findAncestor(screen.getByText('Saved'), 'JobProgressHeader');
  expect(renderedText).not.toHaveLength(0);
  expect(listTextOutside(renderedText, [row, progress])).toEqual([]);
});
