import { randomUUID } from 'node:crypto';

import {
  addDays,
  attachmentCollection,
  correctReadingContract,
  DAY_MS,
  defectCollection,
  deleteServicePlanContract,
  deleteVehicleContract,
  finishJobContract,
  formatDate,
  generateReportContract,
  serviceJobCollection,
  servicePlanCollection,
  serviceRecordCollection,
  vehicleCollection,
} from '@rigwright/domain';
import PdfDocument from 'pdfkit';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { readAttachmentBytes } from '../../../functions/src/media/chunks';
import { editReceiptCollection } from '../../../functions/src/serviceJob/editReceipts';
import {
  backend,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import { loadContext } from '../../support/media/uploads';
import { buildEdit } from '../../support/serviceJob/builders';
import { extractPages } from '../../support/serviceJob/extractPages';
import {
  buildFinishRequest,
  createOpenJob,
  finishTestJob,
  readJob,
  saveEdits,
  uploadTestPhoto,
} from '../../support/serviceJob/operations';

async function readReportText({ owner, jobId }) {
  const { reportAttachment } = await readJob(jobId);
  return (await extractPages(await readAttachmentBytes(await loadContext(owner), reportAttachment))).join(
    ' ',
  );
}

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

it('records the reading, advances the plan and adds a record', async () => {
  const fixture = await createOpenJob();

  await finishTestJob(fixture);

  const [record] = await readCompanyDocuments(serviceRecordCollection, fixture.company.id);
  expect(record).toMatchObject({ jobId: fixture.jobId, reading: 120_000, summary: '30,000 km service' });
  expect((await readDocument(vehicleCollection, fixture.vehicleId)).lastReading).toBe(120_000);
  expect(await readDocument(servicePlanCollection, fixture.planId)).toMatchObject({
    nextDueReading: 150_000,
    nextDueDate: addDays(record.date, 180),
  });
});

it('stores a report that names everyone who worked on the job', async () => {
  const fixture = await createOpenJob();
  const mechanic = await createTestMember(fixture.company.id, { displayName: 'Freja Lund' });
  await saveEdits(fixture, [buildEdit('oil', 'ticked', true)], mechanic);

  await finishTestJob(fixture, { reportLanguage: 'da', signature: 'M10 10L200 90' });

  expect(await readReportText(fixture)).toContain('Udført af Freja Lund, Olivia Owner');
});

it('leaves flagged items and values outside their limits open on the vehicle', async () => {
  const fixture = await createOpenJob();
  const photoId = await uploadTestPhoto(fixture.owner);
  await saveEdits(fixture, [
    buildEdit('belts', 'isFlagged', true),
    buildEdit('belts', 'note', 'Cracked'),
    buildEdit('pad', 'value', 3.2),
    buildEdit('pad', 'addPhoto', photoId),
  ]);

  await finishTestJob(fixture);

  const defects = await readCompanyDocuments(defectCollection, fixture.company.id);
  expect(defects.sort((first, second) => first.label.localeCompare(second.label))).toMatchObject([
    {
      label: 'Front pad',
      value: 3.2,
      min: 4,
      photos: [{ id: photoId }],
      state: 'open',
      vehicleId: fixture.vehicleId,
    },
    { label: 'Inspect belts', note: 'Cracked', state: 'open' },
  ]);
});

it.each([
  [99_999, 'reading-too-low'],
  [null, 'reading-required'],
  [1_200_000, 'reading-implausible'],
])('refuses the reading %p with %s and leaves the job open', async (reading, expectedCode) => {
  const fixture = await createOpenJob();

  expect(await getErrorCode(finishTestJob(fixture, { reading }))).toBe(expectedCode);
  expect((await readJob(fixture.jobId)).state).toBe('draft');
});

it('finishes without a reading for a vehicle without a meter', async () => {
  const fixture = await createOpenJob({
    vehicle: { readingUnit: null, lastReading: null },
    schedule: { intervalReading: null, nextDueReading: null },
  });

  await finishTestJob(fixture, { reading: null });

  expect(await readJob(fixture.jobId)).toMatchObject({
    state: 'finished',
    reading: null,
    reportUrl: expect.any(String),
  });
});

it('finishes a job whose plan has been deleted', async () => {
  const fixture = await createOpenJob();
  await backend.call(fixture.owner, deleteServicePlanContract, { planId: fixture.planId });

  await finishTestJob(fixture);

  expect(await readReportText(fixture)).toContain('Next service Not scheduled');
});

it('tells a second request with another reading that it was superseded', async () => {
  const fixture = await createOpenJob();
  await finishTestJob(fixture);

  expect(await finishTestJob(fixture)).toEqual({ isSuperseded: false });
  expect(await finishTestJob(fixture, { reading: 121_000 })).toEqual({ isSuperseded: true });
  expect((await readJob(fixture.jobId)).reading).toBe(120_000);
});

it('keeps the job finished when the PDF fails, and generates the report on a retry', async () => {
  const fixture = await createOpenJob();
  jest.spyOn(PdfDocument.prototype, 'end').mockImplementationOnce(() => {
    throw new Error('expected test failure of the PDF');
  });
  await finishTestJob(fixture);
  expect(await readJob(fixture.jobId)).toMatchObject({ state: 'finished', reportUrl: null });

  await backend.call(fixture.owner, generateReportContract, { jobId: fixture.jobId });

  expect(await readReportText(fixture)).toContain('Odometer 120,000 km');
});

it('refuses a report for an open job', async () => {
  const { owner, jobId } = await createOpenJob();

  expect(await getErrorCode(backend.call(owner, generateReportContract, { jobId }))).toBe('job-not-finished');
});

it('replaces the report when its reading is corrected, and dates the correction', async () => {
  const fixture = await createOpenJob();
  const { owner, vehicleId, company, jobId } = fixture;
  await backend.call(owner, finishJobContract, buildFinishRequest(jobId));
  const [record] = await readCompanyDocuments(serviceRecordCollection, company.id);
  const laterBackend = createInProcessBackend({ getTime: () => record.createdAt + 2 * DAY_MS });

  await laterBackend.call(owner, correctReadingContract, {
    entryId: randomUUID(),
    vehicleId,
    recordId: record.id,
    reason: 'typo',
    previousReading: 120_000,
    reading: 102_000,
  });

  const text = await readReportText(fixture);
  expect(text).toMatch(/Odometer 102,000 km.*At 132,000 km/);
  expect(text).toContain(`Date ${formatDate(record.date, 'en')}`);
  expect(text).toContain(`corrected on ${formatDate(addDays(record.date, 2), 'en')}`);
  expect(await readCompanyDocuments(attachmentCollection, company.id)).toHaveLength(1);
});

it('deletes jobs, reports and receipts with their vehicle', async () => {
  const fixture = await createOpenJob();
  await saveEdits(fixture, [buildEdit('oil', 'ticked', true)]);
  await finishTestJob(fixture);

  await backend.call(fixture.owner, deleteVehicleContract, { vehicleId: fixture.vehicleId });

  for (const collection of [serviceJobCollection, attachmentCollection, editReceiptCollection]) {
    expect(await readCompanyDocuments(collection, fixture.company.id)).toEqual([]);
  }
});
