import { getInviteContract, parseInviteToken } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { backend, createTestEmail } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { waitForEmail } from '../../support/mailCatcher';
import { expectText, pressButton, typeText, waitForTextToDisappear } from '../../support/screenActions';
import { createInviteToken, createTestTeam, readMembers, readOwnerIds } from '../../support/team/operations';

async function launchTeamScreen() {
  const team = await createTestTeam();
  const invitedEmail = createTestEmail();
  await createInviteToken(team.owner, invitedEmail);
  const device = await launchDevice(team.owner);
  await pressButton('Team, 2 members');
  await screen.findByText('Expires in 7 days');
  return { ...team, invitedEmail, device };
}

it('sends an invite again', async () => {
  const { invitedEmail } = await launchTeamScreen();

  await pressButton('Send again');

  expect((await waitForEmail(invitedEmail)).subject).toBe('Join Test Haulage on Rigwright');
});

it('shares a working link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { invitedEmail } = await launchTeamScreen();

  await pressButton('Share link');
  await pressButton('Share');

  const token = parseInviteToken(share.mock.calls[0][0].message);
  expect((await backend.call(null, getInviteContract, { token })).email).toBe(invitedEmail);
});

it('cancels an invite', async () => {
  const { company, invitedEmail } = await launchTeamScreen();

  await pressButton(`Cancel the invite for ${invitedEmail}`);
  await pressButton('Cancel invite');

  await waitForTextToDisappear(invitedEmail);
  expect(await readMembers(company.id, 'invited')).toEqual([]);
});

it('says at the field that an address is in the team', async () => {
  const { mechanic } = await launchTeamScreen();

  await typeText("Mechanic's email", mechanic.email);
  await pressButton('Invite');

  await expectText(/They are already in your team/);
});

it('removes a member', async () => {
  const { company, mechanic } = await launchTeamScreen();

  await pressButton('Options for Max Mechanic');
  await pressButton('Remove from team');
  await pressButton('Remove');

  await screen.findByText('Max Mechanic was removed');
  await waitForTextToDisappear(mechanic.email);
  expect(await readMembers(company.id, 'removed')).toHaveLength(1);
});

it('transfers ownership and takes the owner’s controls away', async () => {
  const { company, mechanic } = await launchTeamScreen();

  await pressButton('Options for Max Mechanic');
  await pressButton('Make owner');
  await pressButton('Transfer ownership');

  await screen.findByText('Only the owner can invite and remove members.');
  expect(screen.queryByRole('button', { name: /Invite|Options for|Share link/ })).toBeNull();
  expect(await readOwnerIds(company.id)).toEqual([mechanic.id]);
});

it('disables its actions without a network and says why', async () => {
  const { device } = await launchTeamScreen();

  device.goOffline();

  await expectText(/You can make changes here when you are online/);
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});
