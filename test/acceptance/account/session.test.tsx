import { setTimeout as sleep } from 'node:timers/promises';

import { deleteAccountContract, removeMemberContract } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { backend, createTestCompany } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { expectText } from '../../support/screenActions';
import { createTestTeam } from '../../support/team/operations';
import { waitUntil } from '../../support/waitUntil';
import { EMPTY_CHATS_TITLE, readStoredText, signOut, submitSignIn } from './accountActions';

const CHAT_TITLE = 'Tail lift is stuck';

/** Starts the app as a mechanic and waits until a chat is in the device cache. */
async function launchWithCachedChat() {
  const team = await createTestTeam();
  await askQuestion(team.owner, CHAT_TITLE);
  const device = await launchDevice(team.mechanic);
  await waitUntil(() => readStoredText(device).includes(CHAT_TITLE));
  return { ...team, device };
}

async function expectClearedCache(device) {
  await waitUntil(() => !readStoredText(device).includes('cache:v1'));
  expect(readStoredText(device)).not.toContain(CHAT_TITLE);
  expect(screen.queryByText(CHAT_TITLE)).toBeNull();
}

it('stays signed in across a restart', async () => {
  const { owner } = await createTestCompany();
  const device = await launchDevice(null);
  await submitSignIn(owner.email);
  await screen.findByText(EMPTY_CHATS_TITLE);

  await device.close();
  await device.launch();

  await expectText(EMPTY_CHATS_TITLE);
});

it('shows the next user of a shared tablet nothing of the previous one', async () => {
  const { device, mechanic } = await launchWithCachedChat();
  const { owner: nextUser } = await createTestCompany();
  const clearMediaCache = jest.spyOn(device.dependencies.mediaStore, 'clearCache');

  await signOut();
  await submitSignIn(nextUser.email);

  await screen.findByText(EMPTY_CHATS_TITLE);
  expect(readStoredText(device)).not.toMatch(new RegExp(`${CHAT_TITLE}|${mechanic.email}`));
  expect(clearMediaCache).toHaveBeenCalledWith(mechanic.id);
});

it('signs out without a network and stays signed out', async () => {
  const { device } = await launchWithCachedChat();
  device.goOffline();

  await signOut();
  await waitUntil(() => !readStoredText(device).includes('lastUser'));
  await device.close();
  await device.launch();

  await expectText('Forgot password?');
});

it('explains a start without a network or a cache, and opens when the network returns', async () => {
  const { device } = await launchWithCachedChat();
  await device.close();
  await device.storage.multiRemove(
    [...device.storage.entries.keys()].filter((key) => key.startsWith('cache:')),
  );
  device.goOffline();

  await device.launch();
  await screen.findByText(/not saved on this phone yet/);
  device.goOnline();

  await expectText(CHAT_TITLE);
});

describe('the end of a membership', () => {
  it('signs a removed member out of the open app and says why', async () => {
    const { device, owner, mechanic } = await launchWithCachedChat();

    await backend.call(owner, removeMemberContract, { memberId: mechanic.id });

    await expectText('You were removed from the company.');
    await expectClearedCache(device);
  });

  it('signs a member out of the open app when the company is deleted', async () => {
    const { device, owner } = await launchWithCachedChat();

    await backend.call(owner, deleteAccountContract, { deletesCompany: true });

    await expectText('Your company or your account was deleted.');
    await expectClearedCache(device);
  });

  it('clears the cache at the next start after a removal, which revokes the token', async () => {
    const { device, owner, mechanic } = await launchWithCachedChat();
    await device.close();
    // Revocation has a resolution of one second.
    await sleep(1_100);
    await backend.call(owner, removeMemberContract, { memberId: mechanic.id });

    await device.launch();

    await expectText('You were signed out.');
    await expectClearedCache(device);
  });

  it('clears the cache at the next start after a company deletion, which leaves the token valid', async () => {
    const { device, owner } = await launchWithCachedChat();
    await device.close();
    await backend.call(owner, deleteAccountContract, { deletesCompany: true });

    await device.launch();

    await expectText('Your company or your account was deleted.');
    await expectClearedCache(device);
  });
});
