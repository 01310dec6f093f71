import { MEBIBYTE, type Localized } from '@rigwright/domain';

import {
  createEncryptedPdf,
  createManualPdf,
  createScannedPdf,
  createScanReportPdf,
} from '../../media/samplePdfs';
import { readBrakePadPhoto, readDashDisplayPhoto } from '../../media/samplePhotos';
import { pressButton, typeText } from '../pageActions';
import { type Scene, type SceneContext } from '../Scene';

const CHUNK_URL_PATTERN = '**/media/*/*';
const REPORT_NAME: Localized<string> = {
  en: 'Scan report.pdf',
  da: 'Fejlkodeudlæsning på værkstedet 11. januar.pdf',
};
const MANUAL_NAME: Localized<string> = { en: 'Engine manual.pdf', da: 'Værkstedshåndbog, motor.pdf' };
const MANUAL_PAGE = `SPN 3226 FMI 2
The signal of the outlet NOx sensor is erratic.
1. Switch off the ignition and let the silencer cool.
2. Open the sensor's plug and look for water or green pins.
3. Measure the supply with the ignition on.
4. Replace the sensor only if the wiring is sound.`;

async function attachFile(context: SceneContext, name: string, buffer: Buffer): Promise<void> {
  const { page, t } = context;
  const isPdf = name.endsWith('.pdf');
  await pressButton(context, t('chat.composer.attach'));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(context, t(isPdf ? 'media.source.choosePdf' : 'media.source.choosePhoto')),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: isPdf ? 'application/pdf' : 'image/jpeg' });
}

async function attachPhoto(context: SceneContext, bytes: Buffer, photoIndex = 0): Promise<void> {
  await attachFile(context, 'photo.jpg', bytes);
  await context.page
    .getByRole('button', { name: context.t('media.removePhoto') })
    .nth(photoIndex)
    .waitFor();
}

async function sendMessage(context: SceneContext, text: string): Promise<void> {
  await typeText(context, context.t('chat.composer.placeholder'), text);
  await pressButton(context, context.t('chat.composer.send'));
  await context.page.getByTestId('answer-complete').waitFor();
}

/** Returns a scene that starts in a new chat. */
function createScene(name: string, run: Scene['run'], isMain = false): Scene {
  return {
    name,
    user: 'owner',
    isMain,
    async run(context) {
      await pressButton(context, context.t('chat.newDiagnosis'));
      await run(context);
    },
  };
}

export const scenes: Scene[] = [
  createScene(
    'attach',
    async (context) => {
      const { page, t, language, capture } = context;
      await pressButton(context, t('chat.composer.attach'));
      await capture('sheet');
      await pressButton(context, t('ui.close'));
      await attachPhoto(context, readDashDisplayPhoto());
      await attachFile(context, REPORT_NAME[language], await createScanReportPdf());
      await page.getByText(t('media.singlePage')).waitFor();
      await capture('composer');
      await sendMessage(context, '');
      await page.getByRole('button', { name: t('media.openPhoto') }).scrollIntoViewIfNeeded();
      await capture('sent');
      await pressButton(context, t('media.openPhoto'));
      await page.getByRole('button', { name: t('media.share') }).waitFor();
      await capture('photo');
      await page
        .getByRole('img', { name: t('media.photo') })
        .last()
        .dblclick({ delay: 40 });
      await capture('photo-zoomed');
    },
    true,
  ),
  createScene('upload', async (context) => {
    const { page, t, language, capture, setOffline } = context;
    await page.route(CHUNK_URL_PATTERN, () => undefined);
    await attachFile(context, MANUAL_NAME[language], await createManualPdf(3));
    await page.getByRole('progressbar', { name: MANUAL_NAME[language] }).waitFor();
    await attachPhoto(context, readBrakePadPhoto());
    await capture('progress');
    await page.route(CHUNK_URL_PATTERN, (route) => route.abort());
    await pressButton(context, t('media.removeFile', { name: MANUAL_NAME[language] }));
    await page.getByRole('button', { name: t('media.upload.retry') }).waitFor();
    await capture('failed');
    await setOffline(true);
    await attachFile(context, REPORT_NAME[language], await createScanReportPdf());
    await page.getByText(t('media.upload.offline')).waitFor();
    await capture('offline');
  }),
  createScene(
    'refused',
    async (context) => {
      const { page, t, language, capture } = context;
      await attachFile(context, REPORT_NAME[language], await createScannedPdf());
      await page.getByText(t('media.unreadable.scanned')).waitFor();
      await capture('scanned');
      await attachFile(context, MANUAL_NAME[language], Buffer.alloc(26 * MEBIBYTE));
      await page.getByText(t('errors.pdf-too-large.title')).waitFor();
      await capture('too-large');
    },
    true,
  ),
  createScene(
    'pdf',
    async (context) => {
      const { page, t, language, capture, setOffline } = context;
      const openLabel = t('media.openFile', { name: MANUAL_NAME[language] });
      await attachFile(context, MANUAL_NAME[language], await createManualPdf(240, { 214: MANUAL_PAGE }));
      await page.getByText(t('media.pageCount', { pageCount: 240 })).waitFor();
      await sendMessage(context, 'SPN 3226 FMI 2');
      await pressButton(context, t('chat.answer.openPage', { name: MANUAL_NAME[language], pageNumber: 214 }));
      await page.getByTestId('pdf-page-214').waitFor();
      await capture();

      // A reload empties the browser's file cache.
      await page.reload();
      await page.getByRole('button', { name: 'SPN 3226 FMI 2' }).first().click();
      await page.getByRole('button', { name: openLabel }).last().waitFor();
      await page.route(CHUNK_URL_PATTERN, () => undefined);
      await pressButton(context, openLabel);
      await capture('loading');
      await pressButton(context, t('ui.back'));
      await page.route(CHUNK_URL_PATTERN, (route) => route.abort());
      await pressButton(context, openLabel);
      await page.getByRole('button', { name: t('ui.retry') }).waitFor();
      await capture('error');
      await setOffline(true);
      await capture('offline');
    },
    true,
  ),
  createScene('locked-pdf', async (context) => {
    const name = REPORT_NAME[context.language];
    await attachFile(context, name, await createEncryptedPdf());
    await context.page.getByText(context.t('media.unreadable.encrypted')).waitFor();
    await sendMessage(context, '');
    await context.capture();
    await pressButton(context, context.t('media.openFile', { name }));
    await context.page.getByText(context.t('media.viewer.failedTitle')).waitFor();
    await context.capture('viewer');
  }),
];
