import {
  cancelInviteContract,
  DAY_MS,
  formatInviteCode,
  getInviteDeepLink,
  removeMemberContract,
} from '@rigwright/domain';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { backend, createTestCompany, createTestEmail, TEST_PASSWORD } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { waitForEmail } from '../../support/mailCatcher';
import { expectText, pressButton, typeText } from '../../support/screenActions';
import {
  acceptInvite,
  createInviteToken,
  createShiftedBackend,
  createTestTeam,
  createTestUser,
  readMembers,
} from '../../support/team/operations';
import { EMPTY_CHATS_TITLE } from '../account/accountActions';

/** Makes the next start of the app a cold start from `url`. */
function setInitialUrl(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
}

function openLinkInRunningApp(token) {
  const event = { url: getInviteDeepLink(token) };
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener(event)));
}

async function submitJoin(passwordLabel) {
  await screen.findByText('Join Test Haulage');
  await typeText('Your name', 'Jonas');
  if (passwordLabel) await typeText(passwordLabel, TEST_PASSWORD);
  await pressButton('Join');
}

it('acceptance check 7: a mechanic who joins from the invite email opens a colleague’s chat', async () => {
  const { owner, mechanic } = await createTestTeam();
  await askQuestion(mechanic, 'Tail lift is stuck');
  const email = createTestEmail();
  const ownerDevice = await launchDevice(owner);
  await pressButton(/^Team/);
  await typeText("Mechanic's email", email);
  await pressButton('Invite');
  await screen.findByText(`Invite sent to ${email}`);
  await ownerDevice.close();

  const [link] = /http\S+/.exec((await waitForEmail(email)).text);
  const [, deepLink] = /href="([^"]+)"/.exec(await (await fetch(link)).text());
  setInitialUrl(deepLink);
  await launchDevice(null);
  await submitJoin('Choose a password');

  await screen.findByText(/Max Mechanic/);
  await pressButton(/Tail lift is stuck/);
  expect(await screen.findByTestId('answer-complete')).toBeOnTheScreen();
});

it('joins with a typed code and an existing user', async () => {
  const { owner } = await createTestCompany();
  const token = await createInviteToken(owner, (await createTestUser()).email);
  await launchDevice(null);

  await pressButton('I have an invite');
  await typeText('Invite code', formatInviteCode(token).toLowerCase());
  await pressButton('Continue');
  await submitJoin('Your Rigwright password');

  await expectText(EMPTY_CHATS_TITLE);
});

it('joins from a link while signed in without a company', async () => {
  const { owner } = await createTestCompany();
  const user = await createTestUser();
  await launchDevice(user);
  await screen.findByText('Create or join a company');

  openLinkInRunningApp(await createInviteToken(owner, user.email));
  await submitJoin();

  await expectText(EMPTY_CHATS_TITLE);
});

it('joins again from a cold start after a removal while the app was closed', async () => {
  const { owner, mechanic } = await createTestTeam();
  const device = await launchDevice(mechanic);
  await screen.findByText(EMPTY_CHATS_TITLE);
  await device.close();
  await backend.call(owner, removeMemberContract, { memberId: mechanic.id });

  setInitialUrl(getInviteDeepLink(await createInviteToken(owner, mechanic.email)));
  await device.launch();
  await screen.findByLabelText('Your Rigwright password');
  await submitJoin('Your Rigwright password');

  await expectText(EMPTY_CHATS_TITLE);
});

it('explains an invite for another address, and continues after signing out', async () => {
  const { owner, mechanic } = await createTestTeam();
  await launchDevice(mechanic);
  await screen.findByText(EMPTY_CHATS_TITLE);

  openLinkInRunningApp(await createInviteToken(owner));
  await screen.findByText('This invite is for another email.');
  await pressButton('Sign out and continue');

  expect(await screen.findByLabelText('Choose a password')).toBeOnTheScreen();
});

it('explains being in another company, and opens the same link again after closing', async () => {
  const { owner } = await createTestCompany();
  const { mechanic } = await createTestTeam();
  const token = await createInviteToken(owner, mechanic.email);
  setInitialUrl(getInviteDeepLink(token));
  await launchDevice(mechanic);
  await screen.findByText('You are already in a company.');

  await pressButton('Close');
  await screen.findByText(EMPTY_CHATS_TITLE);
  openLinkInRunningApp(token);

  await expectText('You are already in a company.');
});

it.each([
  [
    'This invite has expired.',
    (owner, user) => createInviteToken(owner, user.email, createShiftedBackend(-8 * DAY_MS)),
  ],
  [
    'This invite has been used.',
    async (owner, user) => {
      const token = await createInviteToken(owner, user.email);
      await acceptInvite(user, token);
      return token;
    },
  ],
  [
    'This invite was cancelled.',
    async (owner, user) => {
      const token = await createInviteToken(owner, user.email);
      const [{ id: inviteId }] = await readMembers(owner.companyId, 'invited');
      await backend.call(owner, cancelInviteContract, { inviteId });
      return token;
    },
  ],
])('says "%s"', async (message, createToken) => {
  const { owner } = await createTestCompany();
  setInitialUrl(getInviteDeepLink(await createToken(owner, await createTestUser())));

  await launchDevice(null);

  await expectText(message);
});

it.each([
  ['ABCD-1234', /A code has 16 letters and digits/],
  ['0000-0000-0000-0000', /This invite was not found/],
])('refuses the code %s at its field', async (code, message) => {
  await launchDevice(null);

  await pressButton('I have an invite');
  await typeText('Invite code', code);
  await pressButton('Continue');

  await expectText(message);
});
