import { DEMO_USERS } from '../../demoUsers';
import { pressButton, typeText } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

async function openTeam(context: SceneContext): Promise<void> {
  await pressButton(context, `${context.t('team.title')},`);
  await context.page.getByText(context.t('account.roles.owner'), { exact: true }).waitFor();
}

async function sendInvite(context: SceneContext, email: string): Promise<void> {
  await typeText(context, context.t('team.inviteEmail'), email);
  await context.page.getByRole('button', { name: context.t('team.invite'), exact: true }).click();
}

/** Opens the sheet of the last invite and returns its code. */
async function openInviteLink(context: SceneContext): Promise<string> {
  await pressButton(context, context.t('team.shareLink'));
  return context.page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
}

export const scenes: Scene[] = [
  {
    name: 'members',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture, setOffline } = context;
      await openTeam(context);
      await capture();
      await pressButton(context, t('team.memberActions', { name: DEMO_USERS.mechanic.displayName }));
      await capture('menu');
      await pressButton(context, t('team.remove.action'));
      await page.getByText(t('team.remove.confirm'), { exact: true }).waitFor();
      await capture('remove');
      await pressButton(context, t('ui.cancel'));
      await setOffline(true);
      await capture('offline');
    },
  },
  { name: 'empty', user: 'freeOwner', run: openTeam },
  {
    name: 'invites',
    user: 'danishOwner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openTeam(context);
      await capture();
      const details = { errorCode: 'invite-email-failed', values: {} };
      await page.route('**/sendInvite', (route) =>
        route.fulfill({ status: 400, json: { error: { status: 'FAILED_PRECONDITION', details } } }),
      );
      await sendInvite(context, 'laerling@example.com');
      await page.getByText(t('errors.invite-email-failed.title')).waitFor();
      await capture('email-failed');
    },
  },
  {
    name: 'join',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openTeam(context);
      const code = await openInviteLink(context);
      await capture('share-link');

      await page.goto(new URL(`/?invite=${code}`, page.url()).href);
      await page.getByText(t('errors.invite-wrong-email.title')).waitFor();
      await capture('wrong-email');
      await pressButton(context, t('team.join.switchUser'));
      await page.getByText(t('team.join.newPassword')).waitFor();
      await capture();
    },
  },
  {
    name: 'join-page',
    user: 'owner',
    async run(context) {
      const { page, t } = context;
      await openTeam(context);
      await openInviteLink(context);
      await pressButton(context, t('team.link.copy'));
      await page.getByText(t('team.link.copied')).waitFor();
      const message = await page.evaluate(() => navigator.clipboard.readText());
      await page.goto(/http\S+/.exec(message)?.[0] ?? '');
    },
  },
  {
    name: 'code',
    user: null,
    async run(context) {
      const { page, t, capture } = context;
      await pressButton(context, t('account.haveInvite'));
      await capture();
      await typeText(context, t('team.code.label'), '7K9M-2QXA-4HTB-8RWC');
      await pressButton(context, t('team.code.submit'));
      await page.getByText(t('errors.invite-not-found.title')).waitFor();
      await capture('not-found');
    },
  },
];
