import { randomUUID } from 'node:crypto';

import {
  finishJobContract,
  saveJobItemsContract,
  serviceJobCollection,
  startJobContract,
} from '@rigwright/domain';

import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { backend, readDocument } from '../backend';
import { addPlan, createTestFleet } from '../fleet/operations';
import { storeTestFile } from '../media/uploads';
import { CHECKLIST } from './builders';

/** Creates a Pro company with a truck at 100,000 km and a plan with an interval of 30,000 km and 180 days. */
export async function createPlannedVehicle({
  checklistTemplate = CHECKLIST,
  vehicle = {},
  schedule = {},
} = {}) {
  const fleet = await createTestFleet({ plate: 'AB 12 345', ...vehicle });
  const { company, owner } = fleet;
  const plan = await addPlan(owner, fleet.vehicle, {
    checklistTemplate,
    schedule: {
      intervalDays: 180,
      nextDueDate: '2099-01-01',
      intervalReading: 30_000,
      nextDueReading: 102_000,
      ...schedule,
    },
  });
  return { company, owner, vehicleId: plan.vehicleId, planId: plan.id };
}

export async function startTestJob({ owner, vehicleId, planId }, fields = {}) {
  const request = { jobId: randomUUID(), vehicleId, planId, language: 'en', ...fields };
  return (await backend.call(owner, startJobContract, request)).jobId;
}

export async function createOpenJob(options) {
  const fixture = await createPlannedVehicle(options);
  return { ...fixture, jobId: await startTestJob(fixture) };
}

export function saveEdits({ owner, jobId }, edits, member = owner) {
  return backend.call(member, saveJobItemsContract, { jobId, edits });
}

export function buildFinishRequest(jobId, fields = {}) {
  return {
    jobId,
    reading: 120_000,
    isJumpConfirmed: false,
    reportLanguage: 'en',
    signature: null,
    ...fields,
  };
}

export function finishTestJob({ owner, jobId }, fields = {}) {
  return backend.call(owner, finishJobContract, buildFinishRequest(jobId, fields));
}

export function readJob(jobId) {
  return readDocument(serviceJobCollection, jobId);
}

export async function uploadTestPhoto(member) {
  return (await storeTestFile(member, 'photo', readBrakePadPhoto(), { name: 'Photo.jpg' })).id;
}
