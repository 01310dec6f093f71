import { randomUUID } from 'node:crypto';

import { DAY_MS, finishJobContract } from '@rigwright/domain';

import { formatFakePurchaseId } from '../../../dev/billing/fakePurchase';
import { createScannedPdf } from '../../../dev/media/samplePdfs';
import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { backend, createTestEmail, createTestMember } from '../backend';
import { buildMessageRequest, reportOutcome } from '../chat/operations';
import { buildVehicleRequest } from '../fleet/operations';
import { buildUploadRequest, sendChunks } from '../media/uploads';
import { buildInviteRequest, createInviteToken } from '../team/operations';
import * as documents from './documents';

const PROFILE = { displayName: 'Jonas', language: 'da' };

/** Wraps a builder that needs a vehicle. */
function withVehicle(buildRequest) {
  return async ({ author }) => buildRequest(author, await documents.createVehicle(author));
}

async function buildMemberRequest({ owner }) {
  return { memberId: (await createTestMember(owner.companyId)).id };
}

/**
 * For each row of `CALLABLE_ACCESS`, creates the documents that a valid request needs and returns that
 * request. `author` is the member who creates them, and `inviteeEmail` is the address of an invite.
 */
export const REQUEST_BUILDERS = {
  createCompany: () => ({ ...PROFILE, companyId: randomUUID(), companyName: 'Nord', timeZone: 'UTC' }),
  updateCompany: () => ({ name: 'Nord', timeZone: 'UTC', language: 'da' }),
  deleteAccount: () => ({ deletesCompany: true }),

  sendInvite: () => buildInviteRequest(),
  createInviteLink: () => buildInviteRequest(),
  cancelInvite: async ({ owner }) => ({ inviteId: await documents.createInvite(owner) }),
  getInvite: async ({ owner }) => ({ token: await createInviteToken(owner) }),
  acceptInvite: async ({ owner, inviteeEmail = createTestEmail() }) => ({
    ...PROFILE,
    token: await createInviteToken(owner, inviteeEmail),
  }),
  removeMember: buildMemberRequest,
  transferOwnership: buildMemberRequest,

  updateSubscription: ({ owner: { companyId } }) => ({
    purchaseId: formatFakePurchaseId({ companyId, expiresAt: Date.now() + DAY_MS }),
  }),

  sendMessage: async ({ author }) =>
    buildMessageRequest({ attachmentIds: [await documents.createPhoto(author)] }),
  'sendMessage with a vehicle': withVehicle((_author, vehicleId) => buildMessageRequest({ vehicleId })),
  async retryAnswer({ author }) {
    const { id: answerId, attempt } = await documents.createAnswer(author);
    await backend.firestore.doc(`message/${answerId}`).update({ state: 'failed' });
    return { answerId, attempt };
  },
  renameChat: async ({ author }) => ({ chatId: (await documents.createAnswer(author)).chatId, title: 'NOx' }),
  deleteChat: async ({ author }) => ({ chatId: (await documents.createAnswer(author)).chatId }),
  linkChatVehicle: withVehicle(async (author, vehicleId) => ({
    chatId: (await documents.createAnswer(author)).chatId,
    vehicleId,
  })),
  'linkChatVehicle to unlink': withVehicle(async (author, vehicleId) => ({
    chatId: (await documents.createAnswer(author, { vehicleId })).chatId,
    vehicleId: null,
  })),
  saveOutcome: async ({ author }) => ({ answerId: (await documents.createAnswer(author)).id, worked: true }),
  async withdrawOutcome({ author }) {
    const answer = await documents.createAnswer(author);
    await reportOutcome(author, answer, true);
    return { answerId: answer.id };
  },
  searchChats: () => ({ query: 'SPN 3226' }),

  startUpload: () => buildUploadRequest(),
  'startUpload of a manual': withVehicle((_author, vehicleId) =>
    buildUploadRequest({ kind: 'manual', vehicleId }),
  ),
  completeUpload: ({ author }) => sendChunks(author, readBrakePadPhoto(), { kind: 'photo' }),
  'completeUpload of a manual': withVehicle(async (author, vehicleId) =>
    sendChunks(author, await createScannedPdf(), { kind: 'manual', vehicleId }),
  ),
  renameManual: withVehicle(async (author, vehicleId) => ({
    attachmentId: await documents.createManual(author, vehicleId),
    name: 'Wiring',
  })),
  deleteManual: withVehicle(async (author, vehicleId) => ({
    attachmentId: await documents.createManual(author, vehicleId),
  })),

  saveVehicle: () => buildVehicleRequest(),
  'saveVehicle to edit': withVehicle((_author, vehicleId) =>
    buildVehicleRequest({ vehicleId, isNew: false, readingUnit: 'hours' }),
  ),
  setVehicleStatus: withVehicle((_author, vehicleId) => ({ vehicleId, status: 'off_road' })),
  deleteVehicle: withVehicle((_author, vehicleId) => ({ vehicleId })),
  updateReading: withVehicle((_author, vehicleId) => ({
    entryId: randomUUID(),
    vehicleId,
    reading: 101_000,
  })),
  correctReading: withVehicle(async (author, vehicleId) => ({
    entryId: randomUUID(),
    vehicleId,
    recordId: await documents.createRecord(author, vehicleId),
    reason: 'typo',
    previousReading: documents.RECORD_DETAILS.reading,
    reading: 80_000,
  })),
  saveServicePlan: withVehicle((_author, vehicleId) => ({
    ...documents.PLAN_DETAILS,
    planId: randomUUID(),
    vehicleId,
    isNew: true,
  })),
  deleteServicePlan: withVehicle(async (author, vehicleId) => ({
    planId: await documents.createPlan(author, vehicleId),
  })),
  addServiceRecord: withVehicle(async (author, vehicleId) => ({
    ...documents.RECORD_DETAILS,
    recordId: randomUUID(),
    vehicleId,
    planId: await documents.createPlan(author, vehicleId),
  })),
  deleteServiceRecord: withVehicle(async (author, vehicleId) => ({
    recordId: await documents.createRecord(author, vehicleId),
  })),
  saveRecall: withVehicle((_author, vehicleId) => ({ recallId: randomUUID(), vehicleId, title: 'Harness' })),
  closeRecall: withVehicle(async (author, vehicleId) => ({
    recallId: await documents.createRecall(author, vehicleId),
  })),
  closeDefect: withVehicle(async (author, vehicleId) => ({
    defectId: await documents.createDefect(author, vehicleId),
  })),

  startJob: withVehicle(async (author, vehicleId) => ({
    jobId: randomUUID(),
    vehicleId,
    planId: await documents.createPlan(author, vehicleId),
    language: 'en',
  })),
  saveJobItems: withVehicle(async (author, vehicleId) => ({
    jobId: await documents.createJob(author, vehicleId),
    edits: [
      documents.buildEdit('ticked', true),
      documents.buildEdit('addPhoto', await documents.createPhoto(author)),
    ],
  })),
  discardJob: withVehicle(async (author, vehicleId) => ({
    jobId: await documents.createJob(author, vehicleId),
  })),
  finishJob: withVehicle(async (author, vehicleId) => ({
    ...documents.FINISH_DETAILS,
    jobId: await documents.createJob(author, vehicleId),
  })),
  generateReport: withVehicle(async (author, vehicleId) => {
    const jobId = await documents.createJob(author, vehicleId);
    await backend.call(author, finishJobContract, { ...documents.FINISH_DETAILS, jobId });
    await backend.firestore.doc(`serviceJob/${jobId}`).update({ reportUrl: null });
    return { jobId };
  }),
};
