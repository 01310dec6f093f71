import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/billing/fakeBilling';
import { storeBilling } from '../../../src/adapters/billing/storeBilling';
import { createTestCompany } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { createMemoryStorage } from '../../support/memoryStorage';
import { expectText, pressButton } from '../../support/screenActions';
import { openSetting } from '../account/accountActions';

async function launchPlanScreen(planState, overrides) {
  const { owner } = await createTestCompany(planState);
  const device = await launchDevice(owner, overrides);
  await openSetting(/^Plan/);
  return device;
}

function waitForPlan(text) {
  return waitFor(() => expect(screen.getByTestId('current-plan')).toHaveTextContent(text));
}

it.each(['free', 'expired'])('subscribes a %s company to Pro', async (planState) => {
  await launchPlanScreen(planState);

  await pressButton('Subscribe for €49 a month');

  await waitForPlan(/^Pro until/);
  await expectText('Thank you. Pro is on for the whole team.');
});

it('shows an expiry that happens while the screen is open', async () => {
  await launchPlanScreen('pro');

  await pressButton('Manage subscription');

  await waitForPlan(/^Pro expired/);
  expect(screen.getByText(/kept, read-only/)).toBeOnTheScreen();
});

it.each([
  ['cancel', 'You cancelled the purchase. Nothing was charged.'],
  ['decline', 'The payment did not go through.'],
])('stays Free after "%s" in the store', async (choice, message) => {
  await launchPlanScreen('free', {
    billing: createFakeBilling(null, createMemoryStorage(), async () => choice),
  });

  await pressButton(/^Subscribe/);

  await expectText(message);
  await waitForPlan('Free');
});

it('restores a purchase that did not reach the server, without offering to pay again', async () => {
  const device = await launchPlanScreen('free');
  await screen.findByRole('button', { name: /^Subscribe/ });
  device.cutConnection();
  await pressButton(/^Subscribe/);
  await screen.findByText(/You have paid, but Pro is not on yet/);
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();

  device.goOffline();
  device.goOnline();
  await pressButton('Restore purchase');

  await waitForPlan(/^Pro until/);
});

it('says that there is nothing to restore', async () => {
  await launchPlanScreen('free');

  await pressButton('Restore purchase');

  await expectText(/There is nothing to restore/);
});

it('says that Pro cannot be bought with the release adapter', async () => {
  await launchPlanScreen('free', { billing: storeBilling });

  await expectText('Pro cannot be bought in the app yet.');
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});
