import { attachmentCollection, completeUploadContract, startUploadContract } from '@rigwright/domain';

import {
  createDamagedPdf,
  createEncryptedPdf,
  createManualPdf,
  createScannedPdf,
  createScanReportPdf,
} from '../../../dev/media/samplePdfs';
import { readDashDisplayPhoto } from '../../../dev/media/samplePhotos';
import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readDocument,
  setPlanState,
} from '../../support/backend';
import {
  buildUploadRequest,
  getStartErrorCode,
  insertVehicleStub,
  listMediaDocuments,
  readUsedBytes,
  sendChunks,
} from '../../support/media/uploads';

async function uploadFile(member, bytes, fields) {
  return backend.call(member, completeUploadContract, await sendChunks(member, bytes, fields));
}

describe('startUpload', () => {
  it('refuses the kind report', async () => {
    const { owner } = await createTestCompany('pro');

    expect(await getStartErrorCode(owner, { kind: 'report' })).toBe('invalid-request');
  });

  it.each([
    ['a manual without a vehicleId', { kind: 'manual' }],
    ['a photo with a vehicleId', { kind: 'photo', vehicleId: 'truck' }],
  ])('refuses %s', async (_title, fields) => {
    const { owner } = await createTestCompany('pro');

    expect(await getStartErrorCode(owner, fields)).toBe('invalid-request');
  });

  it.each(['free', 'expired'])('refuses a manual on the %s plan', async (planState) => {
    const { company, owner } = await createTestCompany(planState);
    const vehicleId = await insertVehicleStub(company.id);

    expect(await getStartErrorCode(owner, { kind: 'manual', vehicleId })).toBe('pro-required');
  });

  it("refuses a manual for another company's vehicle", async () => {
    const { owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub('other-company');

    expect(await getStartErrorCode(owner, { kind: 'manual', vehicleId })).toBe('not-found');
  });

  it("refuses the id of another company's upload", async () => {
    const [first, second] = await Promise.all([createTestCompany(), createTestCompany()]);
    await getStartErrorCode(first.owner, { attachmentId: first.company.id });

    expect(await getStartErrorCode(second.owner, { attachmentId: first.company.id })).toBe('not-found');
  });

  it('refuses an id that is in use for a file of another size', async () => {
    const { company, owner } = await createTestCompany();
    await getStartErrorCode(owner, { attachmentId: company.id, sizeBytes: 10 });

    expect(await getStartErrorCode(owner, { attachmentId: company.id, sizeBytes: 20 })).toBe(
      'invalid-request',
    );
  });
});

describe('completeUpload', () => {
  it('creates no attachment while a chunk is missing', async () => {
    const { owner } = await createTestCompany();
    const request = buildUploadRequest();
    await backend.call(owner, startUploadContract, request);

    expect(await getErrorCode(backend.call(owner, completeUploadContract, request))).toBe(
      'upload-incomplete',
    );
    expect(await readDocument(attachmentCollection, request.attachmentId)).toBeUndefined();
  });

  it("refuses a colleague's upload", async () => {
    const { company, owner } = await createTestCompany();
    const request = await sendChunks(owner, await createScanReportPdf());
    const mechanic = await createTestMember(company.id);

    expect(await getErrorCode(backend.call(mechanic, completeUploadContract, request))).toBe('not-found');
  });

  it('takes the MIME type of a photo from its bytes', async () => {
    const { owner } = await createTestCompany();

    const attachment = await uploadFile(owner, readDashDisplayPhoto(), { kind: 'photo' });

    expect(attachment).toMatchObject({ mime: 'image/jpeg', textStatus: null, pageCount: null });
  });

  it.each([
    ['pdf', 'file-not-pdf'],
    ['photo', 'file-not-photo'],
  ])('refuses a renamed archive as a %s and keeps nothing of it', async (kind, expectedErrorCode) => {
    const { company, owner } = await createTestCompany();

    expect(await getErrorCode(uploadFile(owner, Buffer.from('PK\x03\x04'), { kind }))).toBe(
      expectedErrorCode,
    );
    expect(await listMediaDocuments(company.id)).toEqual([]);
    expect(await readUsedBytes(company.id)).toBe(0);
  });

  it('stores the fault codes of a scan report', async () => {
    const { owner } = await createTestCompany();

    const attachment = await uploadFile(owner, await createScanReportPdf(), {
      name: 'Udlæsning på værksted.PDF',
    });

    expect(attachment).toMatchObject({
      name: 'Udlæsning på værksted.PDF',
      textStatus: 'extracted',
      pageCount: 1,
      faultCodes: [
        { kind: 'j1939', spn: 3226, fmi: 2 },
        { kind: 'j1939', spn: 110, fmi: 16 },
      ],
    });
  });

  it('stores no fault codes for a manual that is attached to a message', async () => {
    const { owner } = await createTestCompany();

    const attachment = await uploadFile(
      owner,
      await createManualPdf(4, { 2: 'SPN 100 FMI 1\nOil pressure' }),
    );

    expect(attachment.faultCodes).toEqual([]);
  });

  it.each([
    ['scanned', createScannedPdf],
    ['encrypted', createEncryptedPdf],
    ['damaged', createDamagedPdf],
  ])('keeps a PDF with the textStatus %s', async (textStatus, createPdf) => {
    const { owner } = await createTestCompany();

    const { id } = await uploadFile(owner, await createPdf());

    expect(await readDocument(attachmentCollection, id)).toMatchObject({ textStatus, faultCodes: [] });
  });

  it('links a manual to its vehicle', async () => {
    const { company, owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub(company.id);

    const { id } = await uploadFile(owner, await createManualPdf(2), { kind: 'manual', vehicleId });

    expect(await readDocument(attachmentCollection, id)).toMatchObject({ kind: 'manual', vehicleId });
  });

  it('keeps nothing of a manual whose vehicle was deleted during the upload', async () => {
    const { company, owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub(company.id);
    const request = await sendChunks(owner, await createManualPdf(2), { kind: 'manual', vehicleId });
    await backend.firestore.doc(`vehicle/${vehicleId}`).delete();

    expect(await getErrorCode(backend.call(owner, completeUploadContract, request))).toBe('not-found');
    expect(await listMediaDocuments(company.id)).toEqual([]);
  });

  it('refuses a manual if Pro expired during the upload', async () => {
    const { company, owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub(company.id);
    const request = await sendChunks(owner, await createManualPdf(2), { kind: 'manual', vehicleId });
    await setPlanState(company.id, 'expired');

    expect(await getErrorCode(backend.call(owner, completeUploadContract, request))).toBe('pro-required');
  });
});
