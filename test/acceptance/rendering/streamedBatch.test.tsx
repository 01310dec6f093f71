import { screen } from '@testing-library/react-native';

import { createTestCompany } from '../../support/backend';
import { askQuestion, createModelBackend, startMessage } from '../../support/chat/operations';
import { createScriptedModel, PARTIAL_OUTPUT } from '../../support/chat/scriptedModel';
import { launchDevice } from '../../support/device';
import { pressButton } from '../../support/screenActions';
import { findRenderedText, listTextOutside } from './findRenderedText';

it('renders only the streaming card when a batch arrives', async () => {
  const { owner } = await createTestCompany();
  const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');
  await launchDevice(owner);
  await pressButton(/Olivia Owner/);
  await screen.findByTestId('answer-complete');
  const model = createScriptedModel();
  const { completion } = startMessage(owner, { chatId, text: 'It came back' }, createModelBackend(model));
  const call = await model.waitForCall();
  call.write(PARTIAL_OUTPUT);
  await screen.findByText('A chafed');

  const renderedText = await findRenderedText(async () => {
    call.write(' sensor harness');
    await screen.findByText('A chafed sensor harness');
  });

  expect(renderedText).not.toHaveLength(0);
  expect(listTextOutside(renderedText, [screen.getByTestId('answer-streaming')])).toEqual([]);
  call.end('.","checkFirst":["Inspect the harness."]}');
  await completion;
});
