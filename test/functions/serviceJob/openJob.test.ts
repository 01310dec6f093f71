import { randomUUID } from 'node:crypto';

import {
  attachmentCollection,
  discardJobContract,
  finishJobContract,
  generateReportContract,
  getStarterChecklist,
  saveJobItemsContract,
  serviceJobCollection,
  startJobContract,
  vehicleCollection,
} from '@rigwright/domain';

import { editReceiptCollection } from '../../../functions/src/serviceJob/editReceipts';
import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
  setPlanState,
} from '../../support/backend';
import { buildEdit, CHECKLIST, getItem } from '../../support/serviceJob/builders';
import {
  buildFinishRequest,
  createOpenJob,
  createPlannedVehicle,
  finishTestJob,
  readJob,
  saveEdits,
  startTestJob,
  uploadTestPhoto,
} from '../../support/serviceJob/operations';

describe('startJob', () => {
  it("creates a draft with a copy of the plan's checklist", async () => {
    const { jobId, owner } = await createOpenJob();

    expect(await readJob(jobId)).toMatchObject({
      state: 'draft',
      title: '30,000 km service',
      memberId: owner.id,
      items: CHECKLIST,
    });
  });

  it('uses the ready checklist in the requested language without a plan', async () => {
    const jobId = await startTestJob(await createPlannedVehicle(), { planId: null, language: 'da' });

    expect((await readJob(jobId)).items).toMatchObject(getStarterChecklist('truck', 'da'));
  });

  it('gives a plan without a checklist one note', async () => {
    const { jobId } = await createOpenJob({ checklistTemplate: [] });

    expect((await readJob(jobId)).items).toMatchObject([{ type: 'note', label: 'Work done' }]);
  });

  it('returns the open job of the same plan instead of creating another', async () => {
    const fixture = await createOpenJob();

    expect(await startTestJob(fixture)).toBe(fixture.jobId);
  });

  it('copies each measurement from the last service that has it', async () => {
    const fixture = await createOpenJob();
    await saveEdits(fixture, [buildEdit('pad', 'value', 11.5)]);
    await finishTestJob(fixture);
    await finishTestJob({ ...fixture, jobId: await startTestJob(fixture) });

    const job = await readJob(await startTestJob(fixture));

    expect(getItem(job, 'pad')).toMatchObject({ value: null, previousValue: 11.5 });
  });

  it("refuses another company's plan", async () => {
    const [fixture, other] = await Promise.all([createPlannedVehicle(), createPlannedVehicle()]);

    expect(await getErrorCode(startTestJob(fixture, { planId: other.planId }))).toBe('not-found');
  });
});

describe('saveJobItems', () => {
  it("keeps two members' edits of different items", async () => {
    const fixture = await createOpenJob();
    const mechanic = await createTestMember(fixture.company.id);

    await saveEdits(fixture, [buildEdit('oil', 'ticked', true)]);
    await saveEdits(fixture, [buildEdit('pad', 'value', 5)], mechanic);

    expect((await readJob(fixture.jobId)).items).toMatchObject([{ ticked: true }, {}, {}, { value: 5 }, {}]);
  });

  it('does not apply a repeated edit over a later one', async () => {
    const fixture = await createOpenJob();
    const firstEdit = buildEdit('pad', 'value', 3);
    await saveEdits(fixture, [firstEdit]);
    await saveEdits(fixture, [buildEdit('pad', 'value', 5)]);

    await saveEdits(fixture, [firstEdit]);

    expect(getItem(await readJob(fixture.jobId), 'pad').value).toBe(5);
  });

  it('refuses single edits and applies the others', async () => {
    const fixture = await createOpenJob();
    const edits = [
      buildEdit('unknown', 'ticked', true),
      buildEdit('oil', 'value', 1),
      buildEdit('oil', 'ticked', true),
    ];

    const { refusals } = await saveEdits(fixture, edits);

    expect(refusals).toEqual([
      { editId: edits[0].editId, errorCode: 'not-found' },
      { editId: edits[1].editId, errorCode: 'invalid-request' },
    ]);
    expect(getItem(await readJob(fixture.jobId), 'oil').ticked).toBe(true);
  });

  it('confirms an applied edit and refuses a new one after Finish', async () => {
    const fixture = await createOpenJob();
    const [appliedEdit, lateEdit] = [buildEdit('oil', 'ticked', true), buildEdit('belts', 'ticked', true)];
    await saveEdits(fixture, [appliedEdit]);
    await finishTestJob(fixture);

    const { refusals } = await saveEdits(fixture, [appliedEdit, lateEdit]);

    expect(refusals).toEqual([{ editId: lateEdit.editId, errorCode: 'job-finished' }]);
  });

  it('sets the vehicle off road', async () => {
    const fixture = await createOpenJob();

    await saveEdits(fixture, [buildEdit('pad', 'offRoad', true)]);

    expect((await readDocument(vehicleCollection, fixture.vehicleId)).status).toBe('off_road');
  });

  it('deletes a photo that is removed', async () => {
    const fixture = await createOpenJob();
    const photoId = await uploadTestPhoto(fixture.owner);
    await saveEdits(fixture, [buildEdit('pad', 'addPhoto', photoId)]);

    await saveEdits(fixture, [buildEdit('pad', 'removePhoto', photoId)]);

    expect(await readDocument(attachmentCollection, photoId)).toBeUndefined();
  });

  it('does not delete an attachment that is not a photo of the job', async () => {
    const fixture = await createOpenJob();
    const photoId = await uploadTestPhoto(fixture.owner);

    await saveEdits(fixture, [buildEdit('pad', 'removePhoto', photoId)]);

    expect(await readDocument(attachmentCollection, photoId)).toBeDefined();
  });
});

describe('discardJob', () => {
  it('deletes the job with its photos and receipts, and can be repeated', async () => {
    const fixture = await createOpenJob();
    const { owner, jobId, company } = fixture;
    await saveEdits(fixture, [buildEdit('pad', 'addPhoto', await uploadTestPhoto(owner))]);

    await backend.call(owner, discardJobContract, { jobId });
    await backend.call(owner, discardJobContract, { jobId });

    for (const collection of [serviceJobCollection, attachmentCollection, editReceiptCollection]) {
      expect(await readCompanyDocuments(collection, company.id)).toEqual([]);
    }
  });

  it('refuses a finished job', async () => {
    const fixture = await createOpenJob();
    await finishTestJob(fixture);

    expect(
      await getErrorCode(backend.call(fixture.owner, discardJobContract, { jobId: fixture.jobId })),
    ).toBe('job-finished');
  });
});

describe('access', () => {
  function callEveryFunction(member, { jobId, vehicleId }) {
    const calls = [
      [startJobContract, { jobId: randomUUID(), vehicleId, planId: null, language: 'en' }],
      [saveJobItemsContract, { jobId, edits: [buildEdit('oil', 'ticked', true)] }],
      [finishJobContract, buildFinishRequest(jobId)],
      [generateReportContract, { jobId }],
      [discardJobContract, { jobId }],
    ];
    return Promise.all(
      calls.map(([contract, request]) => getErrorCode(backend.call(member, contract, request))),
    );
  }

  it.each(['free', 'expired'])('refuses every function for the plan state %s', async (planState) => {
    const fixture = await createOpenJob();
    await setPlanState(fixture.company.id, planState);

    expect(await callEveryFunction(fixture.owner, fixture)).toEqual(Array(5).fill('pro-required'));
  });

  it("refuses every function for another company's ids", async () => {
    const [fixture, { owner }] = await Promise.all([createOpenJob(), createTestCompany('pro')]);

    expect(await callEveryFunction(owner, fixture)).toEqual(Array(5).fill('not-found'));
  });
});
