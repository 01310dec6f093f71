import { pressButton } from '../pageActions';
import { type DemoUserKey, type Scene, type SceneContext } from '../Scene';

function selectTab({ page }: SceneContext, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).last().click();
}

function fillField({ page }: SceneContext, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label }).last().fill(text);
}

function openVehicles(context: SceneContext): Promise<void> {
  return pressButton(context, new RegExp(`^${context.t('fleet.title')}`));
}

async function openVehicle(context: SceneContext, name: string): Promise<void> {
  await openVehicles(context);
  await context.page.getByPlaceholder(context.t('fleet.list.search')).fill(name);
  await pressButton(context, name);
  await context.page.getByText(context.t('fleet.vehicle.details')).waitFor();
}

async function selectAction(context: SceneContext, label: string): Promise<void> {
  await pressButton(context, context.t('fleet.moreActions'));
  await pressButton(context, label);
  await context.page.getByRole('heading', { name: label }).last().waitFor();
}

function createListScene(name: string, user: DemoUserKey, getText: (context: SceneContext) => string): Scene {
  return {
    name,
    user,
    isMain: true,
    async run(context) {
      await openVehicles(context);
      await context.page.getByText(getText(context)).last().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture, setOffline } = context;
      await openVehicles(context);
      await page.getByText('Brake check').waitFor();
      await capture();
      await page.getByPlaceholder(t('fleet.list.search')).fill('zeppelin');
      await capture('no-results');
      await page.getByPlaceholder(t('fleet.list.search')).fill('');
      await selectTab(context, t('fleet.list.filter.due'));
      await setOffline(true);
      await capture('due-offline');
    },
  },
  createListScene('list-free', 'freeOwner', ({ t }) => t('fleet.upgrade.title')),
  createListScene('list-expired', 'expiredOwner', () => 'Volvo 9700'),
  {
    name: 'list-full',
    user: 'danishOwner',
    isMain: true,
    async run(context) {
      await openVehicles(context);
      await pressButton(context, context.t('fleet.list.add'));
    },
  },
  {
    name: 'vehicle',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openVehicle(context, 'Scania R450');
      await page.getByText(t('fleet.recall.open')).waitFor();
      await capture();
      await page.getByText(t('fleet.vehicle.vin')).scrollIntoViewIfNeeded();
      await capture('end');
      for (const tab of ['history', 'manuals', 'chats'] as const) {
        await selectTab(context, t(`fleet.vehicle.tab.${tab}`));
        await page.getByRole('progressbar', { name: t('ui.loading') }).waitFor({ state: 'hidden' });
        await capture(tab);
      }
    },
  },
  {
    name: 'vehicle-long',
    user: 'danishOwner',
    isMain: true,
    run: (context) => openVehicle(context, 'Mercedes-Benz'),
  },
  { name: 'vehicle-expired', user: 'expiredOwner', run: (context) => openVehicle(context, 'Setra') },
  {
    name: 'vehicle-empty',
    user: 'owner',
    async run(context) {
      const { page, t, capture } = context;
      await openVehicle(context, 'MAN TGX');
      await capture();
      await selectTab(context, t('fleet.vehicle.tab.manuals'));
      await page.getByText(t('fleet.manual.emptyTitle')).waitFor();
      await capture('manuals');
      await pressButton(context, t('fleet.recall.noneRecorded'));
      await page.getByText(t('fleet.recall.noneRecordedMessage')).waitFor();
      await capture('recalls');
      await pressButton(context, t('fleet.recall.add'));
      await capture('recall-form');
    },
  },
  {
    name: 'actions',
    user: 'owner',
    async run(context) {
      const { page, t, capture } = context;
      await openVehicle(context, 'Scania R450');
      await selectAction(context, t('fleet.vehicle.changeStatus'));
      await capture('status');
      await pressButton(context, new RegExp(`^${t('ui.close')}$`));
      await pressButton(context, t('fleet.moreActions'));
      await capture('menu');
      await pressButton(context, t('fleet.deletion.action'));
      await page.getByText(t('fleet.deletion.manuals', { count: 1 })).waitFor();
      await capture('delete');
    },
  },
  {
    name: 'reading',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openVehicle(context, 'Volvo FH 500');
      await selectAction(context, t('fleet.reading.update'));
      await fillField(context, t('fleet.meter.km'), '2.126.400');
      await pressButton(context, t('fleet.reading.save'));
      await page.getByText(t('fleet.reading.confirmJump')).waitFor();
      await capture('jump');
      await fillField(context, t('fleet.meter.km'), '211 460');
      await pressButton(context, t('fleet.reading.save'));
      await pressButton(context, t('fleet.reading.correct'));
      await page.getByText(t('fleet.reading.reasonLabel')).waitFor();
      await capture('correct');
      await pressButton(context, t('fleet.reading.saveCorrection'));
      await page.getByText(t('fleet.reading.corrected')).waitFor();
      await selectAction(context, t('fleet.reading.log'));
      await page.getByText(t('fleet.reading.logReason.typo')).waitFor();
      await capture('log');
    },
  },
  {
    name: 'vehicle-form',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { t, capture } = context;
      await openVehicles(context);
      await pressButton(context, t('fleet.list.add'));
      await capture();
      await fillField(context, t('fleet.form.plate'), 'ab12345');
      await fillField(context, t('fleet.form.year'), '21');
      await fillField(context, t('fleet.meter.km'), '15,65');
      await pressButton(context, t('fleet.form.save'));
      await capture('errors');
    },
  },
  {
    name: 'plan',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openVehicle(context, 'Volvo 8900');
      await pressButton(context, t('fleet.plan.add'));
      await fillField(context, t('fleet.plan.intervalReading.km'), '45000');
      await fillField(context, t('fleet.plan.intervalDays'), '180');
      await capture('schedule');
      await selectTab(context, t('fleet.plan.checklistTab', { itemCount: 0 }));
      await capture('checklist-empty');
      await pressButton(context, t('fleet.checklist.useStarter'));
      await capture('checklist');
      await pressButton(context, t('fleet.checklist.reorder'));
      await capture('reorder');
      await pressButton(context, t('ui.done'));
      await page.getByRole('button', { name: '°C' }).click();
      await fillField(context, t('fleet.checklist.max'), '-25');
      await capture('item');
    },
  },
  {
    name: 'defects',
    user: 'owner',
    async run(context) {
      await openVehicle(context, 'MAN TGX');
      await pressButton(context, new RegExp(`^${context.t('fleet.defect.title')}`));
      await context.page
        .getByRole('progressbar', { name: context.t('ui.loading') })
        .waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'past-service',
    user: 'owner',
    async run(context) {
      await openVehicle(context, 'CAT 320');
      await selectTab(context, context.t('fleet.vehicle.tab.history'));
      await pressButton(context, context.t('fleet.history.add'));
    },
  },
];
