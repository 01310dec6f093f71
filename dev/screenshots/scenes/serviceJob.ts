import { pressButton, typeText } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

const SIGNATURE_POINTS = [
  [0.12, 0.75],
  [0.2, 0.2],
  [0.27, 0.7],
  [0.36, 0.25],
  [0.4, 0.72],
  [0.55, 0.5],
  [0.62, 0.7],
  [0.88, 0.45],
] as const;

async function openService(context: SceneContext): Promise<void> {
  await context.page
    .getByRole('button')
    .filter({ has: context.page.getByText('Service', { exact: true }) })
    .click();
  await context.page.getByRole('heading', { name: context.t('serviceJob.title'), exact: true }).waitFor();
}

async function openJob(context: SceneContext, plate: string): Promise<void> {
  await openService(context);
  await pressButton(context, new RegExp(`${plate}.*\\d{4}`));
  await context.page.getByRole('button', { name: context.t('serviceJob.finish.action') }).waitFor();
}

async function scrollChecklist({ page }: SceneContext, distance: number): Promise<void> {
  await page.mouse.move(30, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(400);
}

async function drawSignature({ page, t }: SceneContext): Promise<void> {
  const pad = page.getByLabel(t('serviceJob.finish.signaturePad'));
  await pad.hover();
  const box = await pad.boundingBox();
  if (box === null) throw new Error('the signature pad is not visible');
  for (const [index, [x, y]] of SIGNATURE_POINTS.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openService(context);
      await page.getByText('CAT 320').last().waitFor();
      await capture();
      await pressButton(context, t('serviceJob.start.action'));
      await page.getByRole('radio', { name: 'Scania R450' }).click();
      await page.getByText(t('serviceJob.start.withoutPlan')).waitFor();
      await capture('start');
    },
  },
  { name: 'upgrade', user: 'freeOwner', run: openService },
  { name: 'expired', user: 'expiredOwner', run: (context) => openJob(context, 'HC 10 516') },
  {
    name: 'long-names',
    user: 'danishOwner',
    isMain: true,
    async run(context) {
      await openJob(context, 'CX 48 217');
      await context.page
        .getByRole('button', { name: context.t('media.openPhoto') })
        .locator('img')
        .waitFor();
    },
  },
  {
    name: 'refused',
    user: 'danishOwner',
    async run(context) {
      const { page, t, capture } = context;
      const details = { errorCode: 'job-finished', values: {} };
      const error = { status: 'FAILED_PRECONDITION', message: 'the job is finished', details };
      await page.route('**/saveJobItems', (route) =>
        route.fulfill({ status: 400, headers: { 'access-control-allow-origin': '*' }, json: { error } }),
      );
      await openJob(context, 'CX 48 217');
      await typeText(context, 'Klods, venstre for', '12,5');
      await page.getByRole('button', { name: t('serviceJob.refused.review') }).waitFor();
      await capture();
      await pressButton(context, t('serviceJob.refused.review'));
      await page.getByText(t('serviceJob.refused.title')).waitFor();
      await capture('review');
    },
  },
  {
    name: 'job',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture, setOffline } = context;
      await openJob(context, 'AB 12 345');
      await capture('resumed');
      await setOffline(true);
      await typeText(context, 'Pad, front left', '11');
      await typeText(context, 'Pad, rear left', '1.2.3');
      await page.getByLabel('Pad, rear left', { exact: true }).blur();
      await capture('conflict');
      await scrollChecklist(context, -5000);
      await page.getByRole('checkbox', { name: 'Check air filter' }).click();
      await capture('offline');
      await scrollChecklist(context, 5000);
      await capture('end');
      await pressButton(context, t('serviceJob.finish.action'));
      await page.getByLabel(t('fleet.meter.km')).fill('120000');
      await capture('finish-offline');
    },
  },
  {
    name: 'discard',
    user: 'owner',
    async run(context) {
      await openJob(context, 'CD 4821');
      await pressButton(context, context.t('fleet.moreActions'));
      await pressButton(context, context.t('serviceJob.job.discard'));
      await context.page.getByText(context.t('serviceJob.job.discardTitle')).waitFor();
    },
  },
  {
    name: 'finish',
    user: 'owner',
    isMain: true,
    async run(context) {
      const { page, t, capture } = context;
      await openJob(context, 'AB 12 345');
      await pressButton(context, t('serviceJob.finish.action'));
      await page.getByLabel(t('fleet.meter.km')).fill('12000');
      await pressButton(context, t('serviceJob.finish.confirm'));
      await page.getByRole('button', { name: t('fleet.reading.correct') }).waitFor();
      await capture('too-low');
      await page.getByLabel(t('fleet.meter.km')).fill('120000');
      await capture();
      await pressButton(context, t('serviceJob.finish.addSignature'));
      await drawSignature(context);
      await capture('signature');
      await pressButton(context, t('ui.done'));
      await capture('signed');
      await pressButton(context, t('serviceJob.finish.confirm'));
      await page.locator('canvas').first().waitFor();
      await capture('report');
    },
  },
];
