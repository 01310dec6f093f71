import { AppError, attachmentCollection, MEBIBYTE, messageCollection } from '@rigwright/domain';
import { screen, within } from '@testing-library/react-native';

import { createScannedPdf, createScanReportPdf } from '../../../dev/media/samplePdfs';
import { readCompanyDocuments } from '../../support/backend';
import { listMediaDocuments } from '../../support/media/uploads';
import { expectText, pressButton, typeText } from '../../support/screenActions';
import { waitUntil } from '../../support/waitUntil';
import { COMPOSER_LABEL, launchNewChat } from '../chat/chatActions';

async function attachPdf(device, bytes, name) {
  device.dependencies.stubPickedPdf(bytes, name);
  await pressButton('Attach a photo or PDF');
  await pressButton(/Choose PDF/);
}

async function readQuestion(companyId) {
  return (await readCompanyDocuments(messageCollection, companyId)).find(({ role }) => role === 'user');
}

it('acceptance check 3: rejects a 30 MB PDF before upload with the 25 MB message', async () => {
  const { company, device } = await launchNewChat();

  await attachPdf(device, Buffer.concat([await createScanReportPdf()], 30 * MEBIBYTE));

  await expectText('File is larger than 25 MB. Split or compress it.');
  expect(screen.queryByText('Scan.pdf')).toBeNull();
  expect(await listMediaDocuments(company.id)).toEqual([]);
});

it.each([
  ['an empty file', Buffer.alloc(0), /“Tilbud.pdf” is empty/],
  ['a renamed document', Buffer.from('PK\x03\x04'), /“Tilbud.pdf” is not a PDF/],
])('refuses %s by name', async (_title, bytes, expectedText) => {
  const { device } = await launchNewChat();

  await attachPdf(device, bytes, 'Tilbud.pdf');

  await expectText(expectedText);
});

it('answers about the codes of a scan report that is sent without text', async () => {
  const { device } = await launchNewChat();
  await attachPdf(device, await createScanReportPdf(['SPN 3226 FMI 2']), 'Udlæsning på værksted.PDF');
  await screen.findByText('Udlæsning på værksted.PDF');

  await pressButton('Send');

  const card = within(await screen.findByTestId('answer-complete'));
  expect(card.getByText('SPN 3226 FMI 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

it('says that the text of a scanned PDF could not be read, and keeps the file', async () => {
  const { device } = await launchNewChat();

  await attachPdf(device, await createScannedPdf());

  await expectText('The text in “Scan.pdf” could not be read');
  expect(screen.getByRole('button', { name: 'Remove Scan.pdf' })).toBeOnTheScreen();
});

it('keeps the message and its photo after a failed upload, and sends both on Retry', async () => {
  const { company, device } = await launchNewChat();
  await typeText(COMPOSER_LABEL, 'Brakes squeal');
  device.cutConnection();
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Send');
  await screen.findByText('No connection.');
  expect(await screen.findByDisplayValue('Brakes squeal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not uploaded')).toBeOnTheScreen();

  device.goOnline();
  await pressButton('Retry');

  await screen.findByTestId('answer-complete');
  expect(await readQuestion(company.id)).toMatchObject({
    text: 'Brakes squeal',
    attachments: [{ kind: 'photo' }],
  });
  expect(await readCompanyDocuments(attachmentCollection, company.id)).toHaveLength(1);
});

it('keeps a photo that was taken offline across a restart, and uploads it when online', async () => {
  const { company, device } = await launchNewChat();
  device.goOffline();
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await device.close();
  await device.launch();
  await pressButton('New diagnosis');
  await screen.findByRole('button', { name: 'Remove photo' });

  device.goOnline();

  await waitUntil(async () => (await readCompanyDocuments(attachmentCollection, company.id)).length === 1);
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

it('offers Settings and the library when the camera is denied', async () => {
  const { device } = await launchNewChat();
  const { photoPicker, openSettings } = device.dependencies;
  photoPicker.takePhoto.mockRejectedValue(new AppError('camera-denied', 'denied'));

  await pressButton('Take a photo');
  await pressButton(/Open Settings/);
  await waitUntil(() => openSettings.mock.calls.length === 1);
  await pressButton('Take a photo');
  await pressButton(/Choose photo/);

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

it('refuses a sixth attachment before opening the camera', async () => {
  const { device } = await launchNewChat();
  device.goOffline();
  for (let photoCount = 1; photoCount <= 5; photoCount++) {
    await pressButton('Take a photo');
    await waitUntil(() => screen.queryAllByRole('button', { name: 'Remove photo' }).length === photoCount);
  }

  await pressButton('Take a photo');

  await expectText(/A message holds up to 5 files/);
  expect(device.dependencies.photoPicker.takePhoto).toHaveBeenCalledTimes(5);
});
