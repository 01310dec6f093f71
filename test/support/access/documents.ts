// Each function creates one document as `author`, through the real functions, and returns its id.
import { randomUUID } from 'node:crypto';

import * as domain from '@rigwright/domain';

import { createScannedPdf } from '../../../dev/media/samplePdfs';
import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { getInviteId } from '../../../functions/src/team/inviteTokens';
import { backend, createTestEmail, readCompanyDocuments } from '../backend';
import { askQuestion } from '../chat/operations';
import { addVehicle } from '../fleet/operations';
import { storeTestFile } from '../media/uploads';
import { createInviteToken } from '../team/operations';

export const PLAN_DETAILS = {
  name: '30,000 km service',
  schedule: { intervalReading: 30_000, nextDueReading: 120_000 },
  checklistTemplate: [{ id: 'brakes', label: 'Brakes', type: 'tick' }],
};

export const RECORD_DETAILS = { date: '2020-03-02', reading: 90_000, summary: 'Oil change' };
export const FINISH_DETAILS = { reading: 101_000, reportLanguage: 'en' };

async function createDocument(author, contract, idField, fields) {
  const id = randomUUID();
  await backend.call(author, contract, { [idField]: id, ...fields });
  return id;
}

export async function createInvite(owner) {
  const email = createTestEmail();
  await createInviteToken(owner, email);
  return getInviteId(owner.companyId, email);
}

export function createAnswer(author, fields = {}) {
  return askQuestion(author, 'SPN 3226 FMI 2', fields);
}

export async function createPhoto(author) {
  return (await storeTestFile(author, 'photo', readBrakePadPhoto())).id;
}

export async function createVehicle(author) {
  return (await addVehicle(author)).id;
}

export async function createManual(author, vehicleId) {
  return (await storeTestFile(author, 'manual', await createScannedPdf(), { vehicleId })).id;
}

export function createPlan(author, vehicleId) {
  const fields = { ...PLAN_DETAILS, vehicleId, isNew: true };
  return createDocument(author, domain.saveServicePlanContract, 'planId', fields);
}

export function createRecord(author, vehicleId) {
  const fields = { ...RECORD_DETAILS, vehicleId };
  return createDocument(author, domain.addServiceRecordContract, 'recordId', fields);
}

export function createReadingEntry(author, vehicleId) {
  return createDocument(author, domain.updateReadingContract, 'entryId', { vehicleId, reading: 100_500 });
}

export function createRecall(author, vehicleId) {
  return createDocument(author, domain.saveRecallContract, 'recallId', { vehicleId, title: 'Wheel bolts' });
}

export async function createJob(author, vehicleId) {
  const planId = await createPlan(author, vehicleId);
  return createDocument(author, domain.startJobContract, 'jobId', { vehicleId, planId, language: 'en' });
}

export function buildEdit(type, value) {
  return { editId: randomUUID(), itemId: 'brakes', type, value };
}

/** The job has one defect. */
export async function createFinishedJob(author, vehicleId) {
  const jobId = await createJob(author, vehicleId);
  await backend.call(author, domain.saveJobItemsContract, { jobId, edits: [buildEdit('isFlagged', true)] });
  await backend.call(author, domain.finishJobContract, { ...FINISH_DETAILS, jobId });
  return jobId;
}

export async function createDefect(author, vehicleId) {
  const jobId = await createFinishedJob(author, vehicleId);
  const defects = await readCompanyDocuments(domain.defectCollection, author.companyId);
  return defects.find((defect) => defect.jobId === jobId).id;
}
