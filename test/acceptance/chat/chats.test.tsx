import {
  deleteChatContract,
  describeFaultCode,
  linkChatVehicleContract,
  renameChatContract,
  saveOutcomeContract,
} from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { backend, createTestCompany, createTestMember } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { createTestFleet } from '../../support/fleet/operations';
import { expectText, pressButton, typeText, waitForTextToDisappear } from '../../support/screenActions';

const SEARCH_LABEL = 'Search text or fault code';

async function launchWithChat() {
  const { company, owner } = await createTestCompany();
  const answer = await askQuestion(owner, 'SPN 3226 FMI 2 after the ferry crossing');
  await backend.call(owner, renameChatContract, { chatId: answer.chatId, title: 'Blue tipper' });
  const device = await launchDevice(owner);
  await screen.findByText('Blue tipper');
  return { company, owner, device, chatId: answer.chatId, answerId: answer.id };
}

async function openChat() {
  await pressButton(/Blue tipper/);
  await screen.findByTestId('answer-complete');
}

describe('list', () => {
  it('shows a colleague’s new chat with its author, live', async () => {
    const { company } = await launchWithChat();
    const colleague = await createTestMember(company.id, { displayName: 'Freja' });

    await askQuestion(colleague, 'Door will not close');

    expect(await screen.findByRole('button', { name: 'Door will not close' })).toHaveTextContent(/Freja/);
  });

  it('keeps an opened chat readable after a restart without a network', async () => {
    const { device } = await launchWithChat();
    await openChat();

    device.goOffline();
    await device.close();
    await device.launch();
    await openChat();

    expect(screen.getByText('SPN 3226 FMI 2 after the ferry crossing')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  it('renames a chat', async () => {
    await launchWithChat();
    await openChat();

    await pressButton('Chat options');
    await pressButton('Rename');
    await typeText('Title', 'Red tipper');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Red tipper' })).toBeOnTheScreen();
  });

  it('deletes a chat and returns to the list', async () => {
    await launchWithChat();
    await openChat();

    await pressButton('Chat options');
    await pressButton('Delete chat');
    await pressButton('Delete');

    await expectText('Start your first diagnosis');
  });

  it('says so when an open chat is deleted elsewhere', async () => {
    const { owner, chatId } = await launchWithChat();
    await openChat();

    await backend.call(owner, deleteChatContract, { chatId });

    await expectText('This chat was deleted');
  });
});

describe('outcomes', () => {
  it('marks the chat as fixed after a confirmed fix', async () => {
    await launchWithChat();
    await openChat();

    await pressButton('Fix worked');
    await typeText('What was repaired? (optional)', 'Dried the plug');
    await pressButton('Save');
    await screen.findByText('Dried the plug');
    await pressButton('Back');

    await expectText('Fixed');
  });

  it('offers the next cause after a failed fix', async () => {
    await launchWithChat();
    await openChat();
    await pressButton('Did not work');
    await pressButton('Save');

    await pressButton('Ask for the next likely cause');

    await screen.findByTestId('answer-streaming');
    await waitForTextToDisappear(/You can leave/);
    const [nextAdvice] = describeFaultCode({ kind: 'j1939', spn: 3226, fmi: 2 }, 'en').alternatives;
    expect(screen.getByText(nextAdvice.cause)).toBeOnTheScreen();
  });

  it('opens the earlier case from "Fixed here before"', async () => {
    const { owner, answerId } = await launchWithChat();
    await backend.call(owner, saveOutcomeContract, { answerId, worked: true, note: 'Dried the plug' });
    const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');
    await backend.call(owner, renameChatContract, { chatId, title: 'Second case' });
    await pressButton(/Second case/);

    await pressButton('Fixed here before');
    await pressButton(/Dried the plug/);

    expect(await screen.findByRole('heading', { name: 'Blue tipper' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds an unopened chat by a word in its message and shows the line', async () => {
    await launchWithChat();

    await typeText(SEARCH_LABEL, 'FERRY');

    await expectText(/after the ferry crossing/);
  });

  it('finds a cached chat offline by another spelling of its code', async () => {
    const { device } = await launchWithChat();
    device.goOffline();

    await typeText(SEARCH_LABEL, 'spn3226/fmi2');

    await expectText('Blue tipper');
  });

  it.each(['volvo', 'ab12345', 'AB 12 345', 'olivia 3226'])(
    'finds a listed chat by its vehicle or author with the query %j',
    async (query) => {
      const { owner, vehicle } = await createTestFleet({ make: 'Volvo', plate: 'AB 12 345' });
      const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2 after the ferry crossing');
      await backend.call(owner, linkChatVehicleContract, { chatId, vehicleId: vehicle.id });
      await askQuestion(owner, 'Door rattles');
      await launchDevice(owner);
      await screen.findByText('Door rattles');

      await typeText(SEARCH_LABEL, query);

      await waitForTextToDisappear('Door rattles');
      await expectText(/^Volvo/);
    },
  );

  it('names the query when nothing matches', async () => {
    await launchWithChat();

    await typeText(SEARCH_LABEL, 'zeppelin');

    await expectText(/Nothing matches “zeppelin”/);
  });
});
