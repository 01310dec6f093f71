import { describeFaultCode, findSymptomGuides, messageCollection } from '@rigwright/domain';
import { screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { getSeverityTone } from '../../../src/theme';
import { lightTheme } from '../../../src/theme/themes';
import { backend, createTestCompany, readCompanyDocuments } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { expectText, pressButton } from '../../support/screenActions';
import { waitUntil } from '../../support/waitUntil';
import { launchNewChat, sendText } from './chatActions';

const NOX_FAULT = describeFaultCode({ kind: 'j1939', spn: 3226, fmi: 2 }, 'en');

async function readFirstAnswer(companyId) {
  return (await readCompanyDocuments(messageCollection, companyId)).find(({ role }) => role === 'assistant');
}

async function openAnswerWith(fields) {
  const { owner } = await createTestCompany();
  const { id: answerId } = await askQuestion(owner, 'SPN 3226 FMI 2');
  await backend.firestore.doc(`message/${answerId}`).update(fields);
  await launchDevice(owner);
  await pressButton(/Olivia Owner/);
}

it('acceptance check 2: answers a fault code with a cause, checks and a coloured severity chip', async () => {
  await launchNewChat();

  await sendText('SPN 3226 FMI 2');

  const card = within(await screen.findByTestId('answer-complete'));
  expect(card.getByText(NOX_FAULT.cause)).toBeOnTheScreen();
  expect(card.getByText(NOX_FAULT.checkFirst[0])).toBeOnTheScreen();
  expect(card.getByTestId('severity-chip')).toHaveTextContent(new RegExp(NOX_FAULT.severity, 'i'));
  expect(card.getByTestId('severity-chip').findAllByType('View')[1]).toHaveStyle({
    backgroundColor: lightTheme.tones[getSeverityTone(NOX_FAULT.severity)].solid,
  });
});

it('acceptance check 4: stops a streaming answer and keeps its partial text', async () => {
  const { company } = await launchNewChat();
  await sendText('SPN 3226 FMI 2');
  await screen.findByTestId('advice-cause');

  await pressButton('Stop');

  expect(within(screen.getByTestId('answer-stopped')).getByText('Stopped')).toBeOnTheScreen();
  await waitUntil(async () => (await readFirstAnswer(company.id)).state === 'stopped');
  const { cause, checkFirst } = await readFirstAnswer(company.id);
  await expectText(cause);
  expect(checkFirst).not.toEqual(NOX_FAULT.checkFirst);
});

it('acceptance check 5: completes an answer after the app was closed', async () => {
  const { company, device } = await launchNewChat();
  await sendText('SPN 3226 FMI 2');
  await screen.findByTestId('answer-streaming');

  await device.close();
  await waitUntil(async () => (await readFirstAnswer(company.id)).state === 'complete');
  await device.launch();
  await pressButton(/Olivia Owner/);

  const card = within(await screen.findByTestId('answer-complete'));
  expect(card.getByText(NOX_FAULT.checkFirst.at(-1))).toBeOnTheScreen();
});

it('acceptance check 6: answers a Danish symptom in Danish', async () => {
  const symptom = 'Motoren bliver alt for varm, når vi kører op ad bakke';
  await launchNewChat();

  await sendText(symptom);

  const card = within(await screen.findByTestId('answer-complete'));
  expect(card.getByText(findSymptomGuides(symptom, 'da')[0].cause)).toBeOnTheScreen();
});

it('retries a failed answer', async () => {
  await openAnswerWith({ state: 'failed', errorCode: 'model-busy', cause: null, checkFirst: [] });
  await screen.findByText('The assistant is busy.');

  await pressButton('Retry');

  expect(within(await screen.findByTestId('answer-complete')).getByText(NOX_FAULT.cause)).toBeOnTheScreen();
});

it('shows an answer with an expired lease as interrupted', async () => {
  await openAnswerWith({ state: 'streaming', leaseExpiresAt: Date.now() - 1 });

  await expectText('The answer was interrupted.');
});

it('labels unparsed output as not assessed', async () => {
  await openAnswerWith({ severity: 'info', cause: null, checkFirst: [], text: 'Plain output' });

  expect(await screen.findByTestId('severity-chip')).toHaveTextContent(/Not assessed/);
});

it('copies the answer as plain text', async () => {
  await openAnswerWith({ severity: 'high', cause: 'Wet plug', checkFirst: ['Dry it', 'Seal it'], text: '' });

  await pressButton('Copy');

  await screen.findByText('Answer copied');
  expect(await getStringAsync()).toBe(
    'SPN 3226 FMI 2\n\nHigh: Repair before the next trip\n\nLikely cause: Wet plug\n\nCheck first:\n1. Dry it\n2. Seal it',
  );
});
