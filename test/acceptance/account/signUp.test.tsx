import { companyCollection, memberCollection } from '@rigwright/domain';
import { screen } from '@testing-library/react-native';

import { DEMO_PROJECT_ID } from '../../../dev/ports';
import {
  backend,
  createTestCompany,
  createTestEmail,
  readDocument,
  TEST_PASSWORD,
} from '../../support/backend';
import { launchDevice } from '../../support/device';
import { expectText, pressButton, typeText } from '../../support/screenActions';
import { createTestUser } from '../../support/team/operations';
import { EMPTY_CHATS_TITLE, submitSignIn } from './accountActions';

async function submitSignUp(email, password = TEST_PASSWORD) {
  await pressButton('Create a company');
  await typeText('Company name', 'Test Haulage');
  await typeText('Your name', 'Mads Kjær');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Create company');
}

afterEach(() => jest.restoreAllMocks());

describe('sign-up', () => {
  it('acceptance check 1: a new company starts with an empty Chats list', async () => {
    const email = createTestEmail();
    await launchDevice(null, { deviceLocale: { language: 'en', timeZone: 'Atlantic/Faroe' } });

    await submitSignUp(` ${email.toUpperCase()} `);

    await expectText(EMPTY_CHATS_TITLE);
    const member = await readDocument(memberCollection, (await backend.auth.getUserByEmail(email)).uid);
    expect(await readDocument(companyCollection, member.companyId)).toMatchObject({
      name: 'Test Haulage',
      timeZone: 'Atlantic/Faroe',
    });
  });

  it('stays on its form until the company exists, and resumes after a restart with the typed names', async () => {
    const sendRequest = globalThis.fetch;
    const stalledRequest = new Promise((resolve) => {
      jest
        .spyOn(globalThis, 'fetch')
        .mockImplementation((url, options) =>
          String(url).endsWith('/createCompany')
            ? new Promise((_resolve, reject) => resolve(reject))
            : sendRequest(url, options),
        );
    });
    const device = await launchDevice(null);
    await submitSignUp(createTestEmail());
    const failRequest = await stalledRequest;
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);

    await device.close();
    failRequest(new Error('the app was closed'));
    jest.restoreAllMocks();
    await device.launch();

    expect(await screen.findByDisplayValue('Test Haulage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mads Kjær');
    await pressButton('Create company');
    await expectText(EMPTY_CHATS_TITLE);
  });

  it('continues with a user that a lost response has created', async () => {
    const { email } = await createTestUser();
    await launchDevice(null);

    await submitSignUp(email);

    await expectText(EMPTY_CHATS_TITLE);
  });

  it('reports an address that is in use and keeps the form', async () => {
    const { owner } = await createTestCompany();
    await launchDevice(null);

    await submitSignUp(owner.email, 'another-password');

    await expectText(/This email already has a login/);
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Test Haulage');
  });

  it('shows each invalid value at its field', async () => {
    await launchDevice(null);

    await submitSignUp('mads@example', 'short');

    await expectText(/Enter an email address/);
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('explains a wrong password', async () => {
    const { owner } = await createTestCompany();
    await launchDevice(null);

    await submitSignIn(owner.email, 'wrong-password');

    expect(
      await screen.findByText('Wrong email or password. Try again, or reset your password.'),
    ).toBeOnTheScreen();
  });

  it('says "No connection" without a network', async () => {
    const device = await launchDevice(null);
    await screen.findByLabelText('Email');
    device.goOffline();

    await submitSignIn(createTestEmail());

    await expectText('No connection.');
  });

  it('offers Create company and Join to a user without a company', async () => {
    await launchDevice(null);

    await submitSignIn((await createTestUser()).email);

    expect(await screen.findByRole('button', { name: 'Create company' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I have an invite' })).toBeOnTheScreen();
  });
});

describe('forgot password', () => {
  async function requestReset(email) {
    await launchDevice(null);
    await typeText('Email', email);
    await pressButton('Forgot password?');
    await pressButton('Send link');
  }

  it('requests a reset email for the address typed on Sign in', async () => {
    const { email } = await createTestUser();

    await requestReset(email);

    await screen.findByText('Check your email');
    const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`;
    const { oobCodes } = await (await fetch(url)).json();
    expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
  });

  it('gives the same result for an unknown address', async () => {
    await requestReset(createTestEmail());

    await expectText('Check your email');
  });
});
