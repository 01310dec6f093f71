import { DEMO_USERS } from '../../demoUsers';
import { pressButton, typeText } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

async function openSetting(context: SceneContext, name: string): Promise<void> {
  await pressButton(context, context.t('chat.list.openSettings'));
  await pressButton(context, name);
}

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    user: null,
    isMain: true,
    async run(context) {
      const { page, t, capture, setOffline } = context;
      await page.getByText(t('account.forgotPassword.link')).waitFor();
      await capture();
      await typeText(context, t('account.email'), DEMO_USERS.owner.email);
      await typeText(context, t('account.password'), 'password');
      await pressButton(context, t('account.signIn'));
      await page.getByText(t('errors.wrong-credentials.title')).waitFor();
      await capture('refused');
      await setOffline(true);
      await pressButton(context, t('account.signIn'));
      await page.getByText(t('errors.no-connection.title')).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'forgot-password',
    user: null,
    async run(context) {
      const { page, t, capture } = context;
      await typeText(context, t('account.email'), DEMO_USERS.owner.email);
      await pressButton(context, t('account.forgotPassword.link'));
      await capture();
      await pressButton(context, t('account.forgotPassword.submit'));
      await page.getByText(t('account.forgotPassword.sentTitle')).waitFor();
      await capture('sent');
    },
  },
  {
    name: 'sign-up',
    user: null,
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await pressButton(context, t('account.signUp.title'));
      await capture();
      await typeText(context, t('account.companyName'), 'Berg Transport');
      await typeText(context, t('account.email'), 'anna@example');
      await typeText(context, t('account.password'), 'short');
      await pressButton(context, t('account.signUp.submit'));
      await capture('errors');

      await page.route('**/createCompany', (route) => route.abort());
      await typeText(context, t('account.displayName'), 'Anna Berg');
      await typeText(context, t('account.email'), 'anna@example.com');
      await typeText(context, t('account.password'), DEMO_USERS.owner.password);
      await pressButton(context, t('account.signUp.submit'));
      await page.getByText(t('account.createCompany.title')).waitFor();
      await page.getByText(t('errors.no-connection.title')).waitFor({ state: 'hidden' });
      await capture('resumed');

      await pressButton(context, t('account.deleteAccount.title'));
      await pressButton(context, t('account.deleteAccount.submit'));
      await typeText(context, t('account.deleteAccount.passwordLabel'), DEMO_USERS.owner.password);
      await page.getByRole('button', { name: t('ui.delete'), exact: true }).click();
      await page.getByText(t('account.signOutReason.account-deleted.title')).waitFor();
      await capture('deleted');
    },
  },
  {
    name: 'startup',
    user: null,
    async run(context) {
      const { page, t, capture, setOffline } = context;
      await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
      await typeText(context, t('account.email'), DEMO_USERS.mechanic.email);
      await typeText(context, t('account.password'), DEMO_USERS.mechanic.password);
      await pressButton(context, t('account.signIn'));
      await page.getByLabel(t('ui.loading')).waitFor();
      await capture();
      await setOffline(true);
      await page.getByText(t('account.startup.offline.nextStep')).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'settings',
    user: 'danishOwner',
    isMain: true,
    async run(context) {
      const { t, capture } = context;
      await pressButton(context, t('chat.list.openSettings'));
      await capture();
      await pressButton(context, t('common.signOut'));
      await capture('sign-out');
    },
  },
  {
    name: 'settings-mechanic',
    user: 'mechanic',
    async run(context) {
      const { t, capture } = context;
      await pressButton(context, t('chat.list.openSettings'));
      await capture();
      await pressButton(context, t('account.profile.title'));
      await capture('profile');
      await pressButton(context, t('ui.back'));
      await pressButton(context, t('account.changePassword.title'));
      await capture('password');
      await pressButton(context, t('ui.back'));
      await pressButton(context, t('account.deleteAccount.title'));
      await capture('delete');
    },
  },
  {
    name: 'company',
    user: 'owner',
    async run(context) {
      const { t, capture } = context;
      await openSetting(context, t('account.company.title'));
      await capture();
      await pressButton(context, t('account.company.timeZone'));
      await capture('time-zone');
    },
  },
  {
    name: 'delete-company',
    user: 'danishOwner',
    isMain: true,
    async run(context) {
      const { t, capture } = context;
      await openSetting(context, t('account.deleteAccount.title'));
      await capture();
      await pressButton(context, t('account.deleteAccount.submitWithCompany'));
      await typeText(context, t('account.deleteAccount.passwordLabel'), 'password');
      await capture('confirm');
    },
  },
];
