import { pressButton } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

async function openPlan(context: SceneContext): Promise<void> {
  await pressButton(context, context.t('chat.list.openSettings'));
  await pressButton(context, context.t('billing.title'));
  await context.page.getByText(context.t('billing.restore')).waitFor();
}

function pressSubscribe(context: SceneContext): Promise<void> {
  return pressButton(context, context.t('billing.subscribe', { price: '€49' }));
}

export const scenes: Scene[] = [
  {
    name: 'free',
    user: 'freeOwner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openPlan(context);
      await capture();
      await pressButton(context, t('billing.restore'));
      await page.getByText(t('billing.result.nothingToRestore')).waitFor();
      await capture('nothing-to-restore');
      await pressSubscribe(context);
      await capture('fake-store');
      await pressButton(context, 'Close the store');
      await capture('cancelled');
      await pressSubscribe(context);
      await pressButton(context, 'Decline the card');
      await capture('failed');
      await pressSubscribe(context);
      await pressButton(context, 'Be unavailable until reload');
      await capture('unavailable');
    },
  },
  { name: 'pro', user: 'owner', run: openPlan },
  {
    // The scene ends with Pro expired again, as the scenes of other areas expect.
    name: 'expired',
    user: 'expiredOwner',
    async run(context) {
      const { page, t, capture } = context;
      await openPlan(context);
      await capture();
      await pressSubscribe(context);
      await pressButton(context, 'Pay for 30 days');
      await page.getByText(t('billing.result.subscribed')).waitFor();
      await capture('subscribed');
      await pressButton(context, t('billing.manage'));
      await pressButton(context, 'Expire Pro now');
      await page.getByText(t('billing.description.expired')).waitFor();
    },
  },
];
