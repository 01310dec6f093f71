import {
  attachmentCollection,
  defectCollection,
  generateReportContract,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_EDITS_PER_REQUEST,
  MAX_ITEM_PHOTO_COUNT,
  MAX_JOB_NOTE_LENGTH,
  serviceJobCollection,
  servicePlanCollection,
  serviceRecordCollection,
  splitIntoGroups,
} from '@rigwright/domain';

import {
  backend,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../support/backend';
import { buildEdit, buildTemplateItem, getItem } from '../support/serviceJob/builders';
import {
  createOpenJob,
  createPlannedVehicle,
  finishTestJob,
  readJob,
  saveEdits,
  startTestJob,
  uploadTestPhoto,
} from '../support/serviceJob/operations';

const repeat = (count, createValue) => Array.from({ length: count }, (_, index) => createValue(index));

describe('concurrent and repeated requests', () => {
  it('advances a plan once for 10 concurrent finishes', async () => {
    const fixture = await createOpenJob();
    const companyId = fixture.company.id;
    await saveEdits(fixture, [buildEdit('belts', 'isFlagged', true)]);

    const responses = await Promise.all(
      repeat(10, (index) => finishTestJob(fixture, { reading: 120_000 + index })),
    );

    const { reading } = await readJob(fixture.jobId);
    expect(responses.filter(({ isSuperseded }) => !isSuperseded)).toHaveLength(1);
    expect((await readDocument(servicePlanCollection, fixture.planId)).nextDueReading).toBe(reading + 30_000);
    for (const collection of [serviceRecordCollection, defectCollection, attachmentCollection]) {
      expect(await readCompanyDocuments(collection, companyId)).toHaveLength(1);
    }
  });

  it('keeps the edits of three concurrent saves', async () => {
    const fixture = await createOpenJob();

    await Promise.all(
      ['oil', 'filter', 'belts'].map((id) => saveEdits(fixture, [buildEdit(id, 'ticked', true)])),
    );

    expect((await readJob(fixture.jobId)).items.filter(({ ticked }) => ticked)).toHaveLength(3);
  });

  it('creates one job when two devices start the same plan at once', async () => {
    const fixture = await createPlannedVehicle();

    const jobIds = await Promise.all(repeat(2, () => startTestJob(fixture)));

    const jobs = await readCompanyDocuments(serviceJobCollection, fixture.company.id);
    expect(jobs.map(({ id }) => id)).toEqual([...new Set(jobIds)]);
    expect(jobs).toHaveLength(1);
  });

  it('does not reopen a finished job for a repeated start', async () => {
    const fixture = await createOpenJob();
    await finishTestJob(fixture);

    await startTestJob(fixture, { jobId: fixture.jobId });

    expect(await readCompanyDocuments(serviceJobCollection, fixture.company.id)).toMatchObject([
      { state: 'finished' },
    ]);
  });

  it('keeps one report when a missing one is generated twice at once', async () => {
    const fixture = await createOpenJob();
    const { owner, jobId, company } = fixture;
    await finishTestJob(fixture);
    await backend.firestore.doc(`serviceJob/${jobId}`).update({ reportUrl: null });

    await Promise.all(repeat(2, () => backend.call(owner, generateReportContract, { jobId })));

    const { reportUrl } = await readJob(jobId);
    expect(await readCompanyDocuments(attachmentCollection, company.id)).toMatchObject([{ url: reportUrl }]);
  });
});

describe('limits', () => {
  const createTicks = (count) => repeat(count, () => buildEdit('oil', 'ticked', true));

  it.each([
    [MAX_JOB_NOTE_LENGTH, null],
    [MAX_JOB_NOTE_LENGTH + 1, 'invalid-request'],
    [MAX_JOB_NOTE_LENGTH * 10, 'invalid-request'],
  ])('gives a note of %i characters the error code %p', async (length, expectedCode) => {
    const edits = [buildEdit('remarks', 'note', 'x'.repeat(length))];

    expect(await getErrorCode(saveEdits(await createOpenJob(), edits))).toBe(expectedCode);
  });

  it.each([
    [MAX_EDITS_PER_REQUEST, null],
    [MAX_EDITS_PER_REQUEST + 1, 'invalid-request'],
    [MAX_EDITS_PER_REQUEST * 10, 'invalid-request'],
  ])('gives %i edits in one request the error code %p', async (count, expectedCode) => {
    expect(await getErrorCode(saveEdits(await createOpenJob(), createTicks(count)))).toBe(expectedCode);
  });

  it('refuses the photo past the limit of an item', async () => {
    const fixture = await createOpenJob();
    const edits = [];
    while (edits.length <= MAX_ITEM_PHOTO_COUNT)
      edits.push(buildEdit('pad', 'addPhoto', await uploadTestPhoto(fixture.owner)));

    const { refusals } = await saveEdits(fixture, edits);

    expect(refusals).toEqual([{ editId: edits.at(-1).editId, errorCode: 'job-photo-limit' }]);
    expect(getItem(await readJob(fixture.jobId), 'pad').photos).toHaveLength(MAX_ITEM_PHOTO_COUNT);
  });

  it.each([
    ['æ', 'ø', MAX_JOB_NOTE_LENGTH],
    ['€', '₤', 200],
  ])(
    'keeps 150 items under 1 MiB when every full note of %s is replaced by one of %s',
    async (firstCharacter, secondCharacter, expectedReplacedLength) => {
      const text = { section: firstCharacter.repeat(60), label: firstCharacter.repeat(120) };
      const checklistTemplate = repeat(MAX_CHECKLIST_ITEM_COUNT, (index) =>
        buildTemplateItem(`item-${index}`, text),
      );
      const fixture = await createOpenJob({ checklistTemplate });
      const mechanic = await createTestMember(fixture.company.id);
      for (const [member, character] of [
        [fixture.owner, firstCharacter],
        [mechanic, secondCharacter],
      ]) {
        const edits = checklistTemplate.map(({ id }) =>
          buildEdit(id, 'note', character.repeat(MAX_JOB_NOTE_LENGTH)),
        );
        for (const batch of splitIntoGroups(edits, MAX_EDITS_PER_REQUEST))
          await saveEdits(fixture, batch, member);
      }

      const job = await readJob(fixture.jobId);

      expect(Buffer.byteLength(JSON.stringify(job))).toBeLessThan(1024 * 1024);
      expect(new Set(job.items.map(({ note }) => note))).toEqual(
        new Set([secondCharacter.repeat(MAX_JOB_NOTE_LENGTH)]),
      );
      expect(new Set(job.items.map(({ replacedValues }) => replacedValues[0].value.length))).toEqual(
        new Set([expectedReplacedLength]),
      );
    },
  );
});
