import {
  completeUploadContract,
  deleteManualContract,
  MAX_PDF_BYTES,
  MAX_PDF_PAGE_COUNT,
  MAX_PHOTO_BYTES,
  MEBIBYTE,
  startUploadContract,
} from '@rigwright/domain';

import { createManualPdf, createScannedPdf, createScanReportPdf } from '../../dev/media/samplePdfs';
import { backend, createTestCompany, getErrorCode } from '../support/backend';
import {
  buildUploadRequest,
  getStartErrorCode,
  insertVehicleStub,
  listMediaDocuments,
  readUsedBytes,
  sendChunks,
  setUsedBytes,
  storeTestFile,
} from '../support/media/uploads';

const GIBIBYTE = 1024 * MEBIBYTE;

describe('repeated requests', () => {
  it('counts the storage of a repeated startUpload once', async () => {
    const { company, owner } = await createTestCompany();
    const request = buildUploadRequest({ sizeBytes: 100 });

    await Promise.all([1, 2].map(() => backend.call(owner, startUploadContract, request)));
    await backend.call(owner, startUploadContract, request);

    expect(await readUsedBytes(company.id)).toBe(100);
  });

  it('gives repeated and concurrent completeUpload calls one attachment', async () => {
    const { company, owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub(company.id);
    const request = await sendChunks(owner, await createManualPdf(1), { kind: 'manual', vehicleId });
    const completeUpload = () => backend.call(owner, completeUploadContract, request);

    const [first, second] = await Promise.all([completeUpload(), completeUpload()]);

    expect([second, await completeUpload()]).toEqual([first, first]);
    expect(await listMediaDocuments(company.id)).toEqual([
      `attachment/${first.id}`,
      `mediaChunk/${first.id}-0`,
      `mediaPage/${first.id}-1`,
      `mediaIndexShard/${first.id}-0`,
    ]);
  });

  it('releases the storage of a repeated deleteManual once', async () => {
    const { company, owner } = await createTestCompany('pro');
    const vehicleId = await insertVehicleStub(company.id);
    const { id } = await storeTestFile(owner, 'manual', await createManualPdf(1), { vehicleId });
    const deleteManual = () => backend.call(owner, deleteManualContract, { attachmentId: id });

    await Promise.all([deleteManual(), deleteManual()]);
    await deleteManual();

    expect(await readUsedBytes(company.id)).toBe(0);
  });
});

describe.each([
  ['pdf', MAX_PDF_BYTES, 'pdf-too-large'],
  ['photo', MAX_PHOTO_BYTES, 'photo-too-large'],
])('the size limit of a %s', (kind, limit, errorCode) => {
  it.each([
    [limit, null],
    [limit + 1, errorCode],
    [limit * 10, errorCode],
  ])('gives %d bytes the error code %s', async (sizeBytes, expectedErrorCode) => {
    const { owner } = await createTestCompany();

    expect(await getStartErrorCode(owner, { kind, sizeBytes })).toBe(expectedErrorCode);
  });
});

describe('the page limit', () => {
  it('accepts 3,000 pages', async () => {
    const { owner } = await createTestCompany();

    const attachment = await storeTestFile(owner, 'pdf', await createManualPdf(MAX_PDF_PAGE_COUNT));

    expect(attachment).toMatchObject({ textStatus: 'extracted', pageCount: MAX_PDF_PAGE_COUNT });
  });

  it.each([MAX_PDF_PAGE_COUNT + 1, MAX_PDF_PAGE_COUNT * 10])('refuses %d pages', async (pageCount) => {
    const { company, owner } = await createTestCompany();
    const request = await sendChunks(owner, await createScannedPdf(pageCount));

    expect(await getErrorCode(backend.call(owner, completeUploadContract, request))).toBe(
      'pdf-too-many-pages',
    );
    expect(await listMediaDocuments(company.id)).toEqual([]);
  });
});

describe.each([
  ['free', GIBIBYTE],
  ['expired', GIBIBYTE],
  ['pro', 20 * GIBIBYTE],
])('the storage limit on the %s plan', (planState, limit) => {
  it.each([
    [limit, null],
    [limit + 1, 'storage-full'],
    [limit * 10, 'storage-full'],
  ])('gives a total of %d bytes the error code %s', async (totalBytes, expectedErrorCode) => {
    const { company, owner } = await createTestCompany(planState);
    await setUsedBytes(company.id, totalBytes - 100);

    expect(await getStartErrorCode(owner, { sizeBytes: 100 })).toBe(expectedErrorCode);
  });
});

describe('a company at its storage limit', () => {
  it('gets one of three concurrent uploads if one fits', async () => {
    const { company, owner } = await createTestCompany();
    await setUsedBytes(company.id, GIBIBYTE - 100);

    const errorCodes = await Promise.all([1, 2, 3].map(() => getStartErrorCode(owner, { sizeBytes: 100 })));

    expect(errorCodes.filter((errorCode) => errorCode === null)).toHaveLength(1);
    expect(await readUsedBytes(company.id)).toBe(GIBIBYTE);
  });

  it('still gets a service report', async () => {
    const { company, owner } = await createTestCompany('pro');
    await setUsedBytes(company.id, 20 * GIBIBYTE);

    const report = await storeTestFile(owner, 'report', await createScanReportPdf(), { jobId: 'job-1' });

    expect(report.kind).toBe('report');
  });
});
