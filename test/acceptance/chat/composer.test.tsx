import { describeFaultCode, messageCollection } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { readCompanyDocuments } from '../../support/backend';
import { expectText, pressButton, typeText } from '../../support/screenActions';
import { COMPOSER_LABEL, launchNewChat, sendText } from './chatActions';

it('shows the question before the server has it', async () => {
  await launchNewChat();

  await sendText('White smoke at start');

  expect(screen.getByText('White smoke at start')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await screen.findByTestId('answer-complete');
});

it('keeps a draft across a restart', async () => {
  const { device } = await launchNewChat();
  await typeText(COMPOSER_LABEL, 'Half a sentence');

  await device.close();
  await device.launch();
  await pressButton('New diagnosis');

  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

it('deletes the draft once the message is delivered', async () => {
  const { device } = await launchNewChat();

  await sendText('SPN 100 FMI 1');
  await screen.findByTestId('answer-complete');

  expect((await device.storage.getAllKeys()).filter((key) => key.startsWith('draft:'))).toEqual([]);
});

it('keeps a message that could not be sent, and sends it once on Retry', async () => {
  const { company, device } = await launchNewChat();
  device.cutConnection();
  await sendText('SPN 100 FMI 1');
  await screen.findByText('No connection.');
  expect(screen.getByDisplayValue('SPN 100 FMI 1')).toBeOnTheScreen();

  device.goOffline();
  device.goOnline();
  await pressButton('Retry');

  await screen.findByTestId('answer-complete');
  expect(await readCompanyDocuments(messageCollection, company.id)).toHaveLength(2);
});

it('disables Send offline and says why', async () => {
  const { device } = await launchNewChat();
  await typeText(COMPOSER_LABEL, 'SPN 100 FMI 1');

  device.goOffline();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/Your message is kept/)).toBeOnTheScreen();
});

it('explains a typed code offline', async () => {
  const { device } = await launchNewChat();
  device.goOffline();

  await typeText(COMPOSER_LABEL, 'spn110/fmi0');
  await pressButton(/SPN 110 FMI 0/);

  const { cause } = describeFaultCode({ kind: 'j1939', spn: 110, fmi: 0 }, 'en');
  await expectText(cause);
});

it('offers a symptom guide offline', async () => {
  const { device } = await launchNewChat();
  device.goOffline();

  await typeText(COMPOSER_LABEL, 'engine overheats');
  await pressButton(/Built-in guide/);

  expect(await screen.findByTestId('severity-chip')).toBeOnTheScreen();
});

it('replaces an ambiguous pair with one tap', async () => {
  await launchNewChat();
  await typeText(COMPOSER_LABEL, 'shows 3226-2 again');

  await pressButton('SPN 3226 FMI 2?');

  expect(screen.getByDisplayValue('shows SPN 3226 FMI 2 again')).toBeOnTheScreen();
});

it('points out an FMI that is out of range', async () => {
  await launchNewChat();

  await typeText(COMPOSER_LABEL, 'SPN 100 FMI 45');

  expect(screen.getByText(/FMI 45 does not exist/)).toBeOnTheScreen();
});

it('keeps an overlong message and names the excess', async () => {
  await launchNewChat();

  await typeText(COMPOSER_LABEL, 'a'.repeat(8_002));

  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
