import { type Localized } from '@rigwright/domain';

import { pressButton, typeText } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

const CODES_QUESTION: Localized<string> = {
  en: 'Oil pressure drops when hot. SPN 100 FMI 1, SPN 110 FMI 16',
  da: 'Olietrykket falder, når den er varm. SPN 100 FMI 1, SPN 110 FMI 16',
};
const SYMPTOM_QUESTION: Localized<string> = {
  en: 'Engine overheats on hills',
  da: 'Motoren bliver for varm',
};

async function typeInNewChat(context: SceneContext, text: string): Promise<void> {
  await pressButton(context, context.t('chat.newDiagnosis'));
  await typeText(context, context.t('chat.composer.placeholder'), text);
}

async function sendInNewChat(context: SceneContext, text: string): Promise<void> {
  await typeInNewChat(context, text);
  await pressButton(context, context.t('chat.composer.send'));
}

async function openChat(context: SceneContext, title: string): Promise<void> {
  await context.page.getByPlaceholder(context.t('chat.list.search')).fill(title);
  await context.page.getByText(title, { exact: true }).first().click();
  await context.page.getByTestId('severity-chip').first().waitFor();
}

const SEEDED_CHAT_TITLES = {
  'scan-report': 'Readout from the customer',
  failed: 'Clutch slips under load on the DAF CF',
  thread: 'Brakes pull to the left',
};

export const scenes: Scene[] = [
  {
    name: 'list',
    user: 'owner',
    isMain: true,
    async run({ page, t, capture, setOffline }) {
      await page.getByText('SPN').first().waitFor();
      await capture();
      await page.getByPlaceholder(t('chat.list.search')).fill('plug');
      await page.getByText(t('chat.list.searching')).waitFor({ state: 'hidden' });
      await capture('search');
      await page.getByPlaceholder(t('chat.list.search')).fill('zeppelin');
      await page.getByText(t('ui.noResults.title')).waitFor();
      await capture('no-results');
      await page.getByPlaceholder(t('chat.list.search')).fill('');
      await setOffline(true);
      await capture('offline');
    },
  },
  {
    name: 'list-empty',
    user: 'freeOwner',
    run: ({ page, t }) => page.getByText(t('chat.list.emptyTitle')).waitFor(),
  },
  {
    name: 'list-long-names',
    user: 'danishOwner',
    run: ({ page }) => page.getByText('Mister kraft').first().waitFor(),
  },
  {
    name: 'photo',
    user: 'owner',
    async run(context) {
      await openChat(context, 'Oil pressure drops when hot');
      await context.page.locator('img').last().waitFor();
    },
  },
  {
    name: 'loading',
    user: 'owner',
    async run({ page, capture, setOffline }) {
      const chatTitle = page.getByText('ABS lamp stays on');
      await chatTitle.waitFor();
      // The handler never answers, so the chat's listeners stay pending.
      await page.route(/Listen\/channel/, () => undefined);
      await chatTitle.click();
      await capture();
      await setOffline(true);
      await capture('not-cached');
    },
  },
  {
    name: 'vehicle-answer',
    user: 'owner',
    isMain: true,
    async run(context) {
      await openChat(context, 'Loses power on hills');
      await context.capture();
      await pressButton(context, context.t('chat.answer.fixedBefore', { count: 2 }));
      await context.capture('earlier-fixes');
    },
  },
  ...Object.entries(SEEDED_CHAT_TITLES).map(([name, title]): Scene => ({
    name,
    user: 'owner',
    run: (context) => openChat(context, title),
  })),
  {
    name: 'new',
    user: 'owner',
    isMain: true,
    async run(context) {
      await typeInNewChat(context, '');
      await context.capture();
      await typeText(context, context.t('chat.composer.placeholder'), 'spn 110 fmi 0, 3226-2');
      await context.capture('typing');
      await pressButton(context, 'SPN 110 FMI 0');
      await context.capture('fault-code');
    },
  },
  {
    name: 'offline',
    user: 'owner',
    async run(context) {
      await typeInNewChat(context, SYMPTOM_QUESTION[context.language]);
      await context.setOffline(true);
      await context.capture();
      await pressButton(context, context.t('chat.composer.guide'));
      await context.capture('symptom-guide');
    },
  },
  {
    name: 'unknown-code',
    user: 'owner',
    async run(context) {
      await typeInNewChat(context, 'SPN 520372 FMI 16');
      await pressButton(context, 'SPN 520372');
    },
  },
  {
    name: 'streaming',
    user: 'owner',
    async run(context) {
      await sendInNewChat(context, CODES_QUESTION[context.language]);
      await context.page.getByTestId('advice-cause').waitFor();
      await context.capture();
      await pressButton(context, context.t('chat.composer.stop'));
      await context.capture('stopped');
    },
  },
  {
    name: 'answer',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await sendInNewChat(context, 'Scania, spn 3226/fmi 2');
      await page.getByTestId('answer-complete').waitFor();
      await capture();
      await pressButton(context, t('chat.outcome.failed'));
      await capture('outcome');
      await pressButton(context, t('ui.save'));
      await page.getByRole('button', { name: t('chat.outcome.askNext') }).waitFor();
      await capture('not-fixed');
      await pressButton(context, t('chat.menu.open'));
      await capture('menu');
      await pressButton(context, t('chat.menu.delete'));
      await page.getByText(t('chat.menu.deleteTitle')).waitFor();
      await capture('delete');
    },
  },
];
