import { chatCollection } from '@rigwright/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { readCompanyDocuments } from '../../support/backend';
import { addVehicle } from '../../support/fleet/operations';
import { pressButton } from '../../support/screenActions';
import { waitUntil } from '../../support/waitUntil';
import { launchNewChat, sendText } from './chatActions';

async function selectVehicle(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('links the vehicle that was picked before the first message', async () => {
  const { company, owner } = await launchNewChat('pro');
  const vehicle = await addVehicle(owner, { make: 'Volvo', model: 'FH16' });

  await pressButton(/Link a vehicle/);
  await selectVehicle(/Volvo FH16/);
  await sendText('SPN 100 FMI 1');

  await screen.findByTestId('answer-complete');
  expect(await readCompanyDocuments(chatCollection, company.id)).toMatchObject([{ vehicleId: vehicle.id }]);
});

it('links a vehicle to an existing chat', async () => {
  const { company, owner } = await launchNewChat('pro');
  const vehicle = await addVehicle(owner, { make: 'Volvo', model: 'FH16' });
  await sendText('SPN 100 FMI 1');
  await screen.findByTestId('answer-complete');

  await pressButton('Chat options');
  await pressButton('Link a vehicle');
  await selectVehicle(/Volvo FH16/);

  await waitUntil(
    async () => (await readCompanyDocuments(chatCollection, company.id))[0].vehicleId === vehicle.id,
  );
  expect(screen.getByRole('button', { name: 'Open Volvo FH16' })).toBeOnTheScreen();
});

it('offers no vehicle on Free', async () => {
  await launchNewChat('free');

  await screen.findByText('What is the fault?');

  expect(screen.queryByText('Link a vehicle')).toBeNull();
});
