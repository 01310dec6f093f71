import { companyCollection, memberCollection } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { createTestCompany, readDocument, TEST_PASSWORD } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { expectText, pressButton, selectOption, typeText } from '../../support/screenActions';
import { createTestTeam, hasAuthUser } from '../../support/team/operations';
import { waitUntil } from '../../support/waitUntil';
import { EMPTY_CHATS_TITLE, openSetting, readStoredText, submitSignIn } from './accountActions';

async function submitDeletion(buttonName, password = TEST_PASSWORD) {
  await openSetting('Delete account');
  await pressButton(buttonName);
  await typeText('Confirm with your password', password);
  await pressButton('Delete');
}

it('saves the profile and switches the language', async () => {
  const { mechanic } = await createTestTeam();
  await launchDevice(mechanic);

  await openSetting(/^Profile/);
  await typeText('Your name', ' Max Møller ');
  await selectOption('radio', 'Dansk');
  await pressButton('Save');

  await expectText('Indstillinger');
  expect(await readDocument(memberCollection, mechanic.id)).toMatchObject({
    displayName: 'Max Møller',
    language: 'da',
  });
});

it('saves the company’s name, time zone and language', async () => {
  const { company, owner } = await createTestCompany();
  await launchDevice(owner);

  await openSetting(/Company details/);
  await typeText('Company name', 'Nuuk Haulage');
  await selectOption('radio', 'Dansk');
  await pressButton(/Time zone/);
  await selectOption('radio', 'America / Nuuk');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readDocument(companyCollection, company.id)).toMatchObject({
    name: 'Nuuk Haulage',
    timeZone: 'America/Nuuk',
    language: 'da',
  });
});

it('shows a mechanic no way to Team, Plan or the company’s details', async () => {
  const { mechanic } = await createTestTeam();
  await launchDevice(mechanic);
  await screen.findByText(EMPTY_CHATS_TITLE);
  expect(screen.queryByText('Team')).toBeNull();

  await pressButton('Settings');

  await screen.findByText('Rigwright 1.0.0');
  expect(screen.queryByText(/^(Team|Plan|Company details)$/)).toBeNull();
});

describe('password change', () => {
  async function submitChange(currentPassword) {
    await openSetting('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', 'a-new-password');
    await pressButton('Save');
  }

  it('makes the new password sign in', async () => {
    const { owner } = await createTestCompany();
    const device = await launchDevice(owner);
    await submitChange(TEST_PASSWORD);
    await screen.findByText('Password changed');
    await device.close();

    await launchDevice(null);
    await submitSignIn(owner.email, 'a-new-password');

    await expectText(EMPTY_CHATS_TITLE);
  });

  it('refuses a wrong current password', async () => {
    await launchDevice((await createTestCompany()).owner);

    await submitChange('wrong-password');

    await expectText(/^Wrong password\./);
  });
});

describe('account deletion', () => {
  it('deletes a mechanic’s user and all that the device holds for it', async () => {
    const { mechanic } = await createTestTeam();
    const device = await launchDevice(mechanic);
    await device.storage.setItem(`draft:v1:${mechanic.id}:new`, 'own draft');
    await device.storage.setItem('draft:v1:other-uid:new', 'other draft');

    await submitDeletion('Delete my account');

    await screen.findByText('Your account was deleted.');
    await waitUntil(() => !readStoredText(device).includes(mechanic.id));
    expect(readStoredText(device)).toContain('other draft');
    expect(await hasAuthUser(mechanic.id)).toBe(false);
  });

  it('deletes the company with its owner', async () => {
    const { company, owner } = await createTestCompany();
    await launchDevice(owner);

    await submitDeletion('Delete company and account');

    await screen.findByText('Your account was deleted.');
    expect(await readDocument(companyCollection, company.id)).toBeUndefined();
  });

  it('completes on the device when the response is lost', async () => {
    const sendRequest = globalThis.fetch;
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      if (String(url).endsWith('/deleteAccount')) throw new TypeError('the response was lost');
      return response;
    });
    await launchDevice((await createTestTeam()).mechanic);

    await submitDeletion('Delete my account');

    await expectText('Your account was deleted.');
    fetchSpy.mockRestore();
  });

  it('deletes nothing with a wrong password', async () => {
    const { mechanic } = await createTestTeam();
    await launchDevice(mechanic);

    await submitDeletion('Delete my account', 'wrong-password');

    await screen.findByText(/^Wrong password\./);
    expect(await hasAuthUser(mechanic.id)).toBe(true);
  });
});
