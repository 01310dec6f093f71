import { act, screen, waitFor } from '@testing-library/react-native';

import { createManualPdf } from '../../../dev/media/samplePdfs';
import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { createTestCompany } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { storeTestFile } from '../../support/media/uploads';
import { pressButton } from '../../support/screenActions';

/** Opens a chat whose attachment was sent from another device. */
async function openChatWith(kind, bytes) {
  const { owner } = await createTestCompany();
  const { id } = await storeTestFile(owner, kind, bytes, { name: 'Engine.pdf' });
  await askQuestion(owner, 'SPN 3226 FMI 2', { attachmentIds: [id] });
  const device = await launchDevice(owner);
  await pressButton(/Olivia Owner/);
  await screen.findByTestId('answer-complete');
  return device;
}

it('opens a photo and shares its bytes', async () => {
  const { dependencies } = await openChatWith('photo', readBrakePadPhoto());
  await pressButton('Open photo');

  await pressButton('Share');

  await waitFor(() => expect(dependencies.sharing.shareFile).toHaveBeenCalled());
  const [file] = dependencies.sharing.shareFile.mock.calls[0];
  expect(dependencies.readFile(file).equals(readBrakePadPhoto())).toBe(true);
});

it('opens a cited page', async () => {
  await openChatWith('pdf', await createManualPdf(30, { 21: 'SPN 3226 FMI 2\nDry the plug.' }));

  await pressButton(/Engine\.pdf.* 21/);

  expect(await screen.findByTestId('pdf-viewer')).toHaveProp('initialPageNumber', 21);
});

it('says that a PDF is not on the device while offline, and opens it when online', async () => {
  const device = await openChatWith('pdf', await createManualPdf(2));
  device.goOffline();
  await pressButton('Open Engine.pdf');
  await screen.findByText('Not saved on this phone');

  device.goOnline();

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('opens a PDF offline once it has been opened', async () => {
  const device = await openChatWith('pdf', await createManualPdf(2));
  await pressButton('Open Engine.pdf');
  await screen.findByTestId('pdf-viewer');
  await pressButton('Back');
  device.goOffline();

  await pressButton('Open Engine.pdf');

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('offers sharing for a PDF that the viewer cannot show', async () => {
  await openChatWith('pdf', await createManualPdf(2));
  await pressButton('Open Engine.pdf');
  const viewer = await screen.findByTestId('pdf-viewer');

  act(() => viewer.props.onError());

  expect(screen.getByText('This PDF cannot be shown here.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
