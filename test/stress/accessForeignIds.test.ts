import { DAY_MS } from '@rigwright/domain';

import { formatFakePurchaseId } from '../../dev/billing/fakePurchase';
import {
  callRow,
  createRecordingBackend,
  getContract,
  prepareRow,
  readAllDocuments,
} from '../support/access/callers';
import * as documents from '../support/access/documents';
import { CALLABLE_ACCESS, getAllowedRole } from '../support/access/table';
import { createTestCompany, createTestMember } from '../support/backend';

/** The refusals other than `not-found`, by row and field. */
const ERROR_CODES = {
  createCompany: { companyId: 'invalid-request' },
  updateSubscription: { purchaseId: 'purchase-for-other-company' },
  // Only a manual has a vehicle.
  startUpload: { vehicleId: 'invalid-request' },
};

/** An idempotency key, which names no document. */
const IGNORED_FIELDS = ['requestId'];

/** Another company's existing id, for each name that an id field has. */
let foreignIds;

beforeAll(async () => {
  const { owner } = await createTestCompany('pro');
  const { companyId } = owner;
  const vehicleId = await documents.createVehicle(owner);
  const answer = await documents.createAnswer(owner);
  foreignIds = {
    companyId,
    memberId: (await createTestMember(companyId)).id,
    inviteId: await documents.createInvite(owner),
    purchaseId: formatFakePurchaseId({ companyId, expiresAt: Date.now() + DAY_MS }),
    chatId: answer.chatId,
    messageId: answer.questionId,
    answerId: answer.id,
    attachmentId: await documents.createManual(owner, vehicleId),
    attachmentIds: [await documents.createPhoto(owner)],
    vehicleId,
    planId: await documents.createPlan(owner, vehicleId),
    recordId: await documents.createRecord(owner, vehicleId),
    entryId: await documents.createReadingEntry(owner, vehicleId),
    recallId: await documents.createRecall(owner, vehicleId),
    defectId: await documents.createDefect(owner, vehicleId),
    jobId: await documents.createJob(owner, vehicleId),
  };
});

function listIdFields(rowName) {
  return Object.keys(getContract(rowName).requestSchema.fields).filter(
    (field) => /Ids?$/.test(field) && !IGNORED_FIELDS.includes(field),
  );
}

const rowNames = Object.keys(CALLABLE_ACCESS).filter((rowName) => listIdFields(rowName).length > 0);

it('has another company’s id for every id field of every contract', () => {
  expect(new Set(rowNames.flatMap(listIdFields))).toEqual(new Set(Object.keys(foreignIds)));
});

it.each(rowNames)('%s refuses another company’s id in each field, without any effect', async (rowName) => {
  const server = createRecordingBackend();
  const { owner, caller, request } = await prepareRow(rowName, getAllowedRole(rowName));
  const companyIds = [owner.companyId, foreignIds.companyId];
  const storedDocuments = await readAllDocuments(companyIds);

  const results = {};
  const expectedResults = {};
  for (const field of listIdFields(rowName)) {
    results[field] = await callRow(server, rowName, caller, { ...request, [field]: foreignIds[field] });
    expectedResults[field] = ERROR_CODES[rowName]?.[field] ?? 'not-found';
  }

  expect(results).toEqual(expectedResults);
  expect(await readAllDocuments(companyIds)).toEqual(storedDocuments);
  expect(server.effects).toEqual([]);
});

it('saveJobItems refuses to add another company’s photo', async () => {
  const { caller, request } = await prepareRow('saveJobItems', 'owner');
  const edits = [documents.buildEdit('addPhoto', foreignIds.attachmentIds[0])];

  const result = await callRow(createRecordingBackend(), 'saveJobItems', caller, { ...request, edits });

  expect(result).toBe('not-found');
});

it('saveJobItems does not delete another company’s photo', async () => {
  const { caller, request } = await prepareRow('saveJobItems', 'owner');
  const edits = [documents.buildEdit('removePhoto', foreignIds.attachmentIds[0])];
  const storedDocuments = await readAllDocuments([foreignIds.companyId]);

  await callRow(createRecordingBackend(), 'saveJobItems', caller, { ...request, edits });

  expect(await readAllDocuments([foreignIds.companyId])).toEqual(storedDocuments);
});
