import { randomUUID } from 'node:crypto';

import {
  attachmentCollection,
  chatCollection,
  deleteChatContract,
  describeFaultCode,
} from '@rigwright/domain';

import { createManualPdf, createScannedPdf, createScanReportPdf } from '../../../dev/media/samplePdfs';
import { readDashDisplayPhoto } from '../../../dev/media/samplePhotos';
import {
  backend,
  createTestCompany,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import {
  askQuestion,
  captureModelRequest,
  createModelBackend,
  startMessage,
  storeFile,
} from '../../support/chat/operations';
import { createScriptedModel, formatModelAnswer } from '../../support/chat/scriptedModel';

const MANUAL_PAGES = {
  7: 'Outlet NOx sensor\nSPN 3226 FMI 2: dry the connector.',
  12: 'Wheels\nThe wheel nut torque is 600 Nm.',
};

let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
});

async function attachPdf(pendingBytes, name = 'Scan.pdf') {
  return { attachmentIds: [await storeFile(owner, { kind: 'pdf', name, bytes: await pendingBytes })] };
}

async function attachPhotos(photoCount = 1, member = owner) {
  const attachmentIds = [];
  while (attachmentIds.length < photoCount) {
    attachmentIds.push(
      await storeFile(member, { kind: 'photo', name: 'Dash.jpg', bytes: readDashDisplayPhoto() }),
    );
  }
  return { attachmentIds };
}

function getPageNumbers({ citations }) {
  return citations.map(({ pageNumber }) => pageNumber);
}

it('answers about the codes of a scan report that is sent without text', async () => {
  const criticalCode = { kind: 'j1939', spn: 100, fmi: 1 };

  const answer = await askQuestion(
    owner,
    '',
    await attachPdf(createScanReportPdf(['SPN 3226 FMI 2', 'SPN 100 FMI 1'])),
  );

  expect(answer).toMatchObject({
    severity: 'critical',
    cause: describeFaultCode(criticalCode, 'en').cause,
    faultCodes: [criticalCode, { spn: 3226, fmi: 2 }],
  });
  expect(await readDocument(chatCollection, answer.chatId)).toMatchObject({
    title: 'Engine oil pressure · SPN 100 FMI 1 +1',
  });
});

it('does not take the codes of a manual for the machine’s faults', async () => {
  const answer = await askQuestion(owner, '', await attachPdf(createManualPdf(20, MANUAL_PAGES)));

  expect(answer).toMatchObject({ state: 'complete', cause: null, faultCodes: [] });
});

it('cites the page of an earlier PDF that matches each follow-up', async () => {
  const { chatId } = await askQuestion(owner, '', await attachPdf(createManualPdf(20, MANUAL_PAGES)));

  expect(getPageNumbers(await askQuestion(owner, 'SPN 3226 FMI 2', { chatId }))).toEqual([7]);
  expect(getPageNumbers(await askQuestion(owner, 'What is the wheel nut torque?', { chatId }))).toEqual([12]);
});

it('keeps a citation only if its page was in the prompt', async () => {
  const modelBackend = createModelBackend(
    createScriptedModel(formatModelAnswer({ sources: [0, 1, 1, 2, 12] })),
  );

  const answer = await askQuestion(
    owner,
    'SPN 3226 FMI 2',
    await attachPdf(createManualPdf(20, MANUAL_PAGES)),
    modelBackend,
  );

  expect(getPageNumbers(answer)).toEqual([7]);
});

it('says that a scanned PDF could not be read', async () => {
  const answer = await askQuestion(owner, '', await attachPdf(createScannedPdf(), 'Udlæsning.pdf'));

  expect(answer.text).toContain('“Udlæsning.pdf” is a scan');
});

it('gives the model all five photos of a message', async () => {
  const { photos } = await captureModelRequest(owner, '', await attachPhotos(5));

  expect(photos.map(({ bytes }) => bytes.equals(readDashDisplayPhoto()))).toEqual(Array(5).fill(true));
});

it('gives the model an earlier photo with a follow-up', async () => {
  const fields = await attachPhotos();
  const { chatId } = await askQuestion(owner, '', fields);

  const { photos } = await captureModelRequest(owner, 'What does the display say?', { chatId });

  expect(photos.map(({ attachment }) => attachment.id)).toEqual(fields.attachmentIds);
});

it('refuses an attachment that is missing, in another chat or of another company', async () => {
  const model = createScriptedModel(formatModelAnswer());
  const claimedFields = await attachPhotos();
  await askQuestion(owner, '', claimedFields);
  const foreignFields = await attachPhotos(1, (await createTestCompany()).owner);

  const errorCodes = [];
  for (const fields of [{ attachmentIds: [randomUUID()] }, claimedFields, foreignFields]) {
    errorCodes.push(await getErrorCode(startMessage(owner, fields, createModelBackend(model)).completion));
  }

  expect(errorCodes).toEqual(['attachment-unavailable', 'attachment-unavailable', 'not-found']);
  expect(model.calls).toEqual([]);
});

it('deletes a chat’s media with it', async () => {
  const { chatId } = await askQuestion(owner, '', await attachPhotos());

  await backend.call(owner, deleteChatContract, { chatId });

  expect(await readCompanyDocuments(attachmentCollection, owner.companyId)).toEqual([]);
  expect(await readCompanyDocuments({ name: 'mediaChunk' }, owner.companyId)).toEqual([]);
});
