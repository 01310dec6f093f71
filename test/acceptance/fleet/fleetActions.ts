import { fireEvent, screen } from '@testing-library/react-native';

import { launchDevice } from '../../support/device';
import { pressButton } from '../../support/screenActions';

export async function launchVehicles(member) {
  const device = await launchDevice(member);
  await pressButton(/^Vehicles/);
  return device;
}

export async function openVehicle() {
  await pressButton(/Scania R450/);
  await screen.findByText('Service plans');
}

export async function launchVehicle(member) {
  const device = await launchVehicles(member);
  await openVehicle();
  return device;
}

export async function selectMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function selectDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}
