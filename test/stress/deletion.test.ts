import { deleteAccountContract, HOUR_MS, saveJobItemsContract, saveVehicleContract } from '@rigwright/domain';

import { createInProcessBackend } from '../../dev/functions/inProcessBackend';
import { createManualPdf } from '../../dev/media/samplePdfs';
import { companyDeletionCollection } from '../../functions/src/account/companyDeletion';
import { uploadCollection } from '../../functions/src/media/collections';
import { createAttachment } from '../../functions/src/media/createAttachment';
import { deleteAttachment } from '../../functions/src/media/deleteAttachments';
import { callRow, readAllDocuments } from '../support/access/callers';
import * as documents from '../support/access/documents';
import { ALLOWED } from '../support/access/table';
import { backend, createTestCompany, readDocument } from '../support/backend';
import { buildVehicleRequest } from '../support/fleet/operations';
import { listMediaDocuments, loadContext, sendChunks } from '../support/media/uploads';
import {
  acceptInvite,
  createInviteToken,
  createShiftedBackend,
  createTestUser,
} from '../support/team/operations';

/** Its deletions are old enough to be resumed, unlike those of the tests that run in parallel. */
const earlierBackend = createShiftedBackend(-2 * HOUR_MS);

const DELETION_REQUEST_BUILDERS = {
  async deleteChat(owner) {
    const attachmentIds = [await documents.createPhoto(owner)];
    return { chatId: (await documents.createAnswer(owner, { attachmentIds })).chatId };
  },
  async deleteVehicle(owner) {
    const vehicleId = await documents.createVehicle(owner);
    await documents.createManual(owner, vehicleId);
    await documents.createRecall(owner, vehicleId);
    await documents.createFinishedJob(owner, vehicleId);
    return { vehicleId };
  },
  async discardJob(owner) {
    const jobId = await documents.createJob(owner, await documents.createVehicle(owner));
    const edits = [documents.buildEdit('addPhoto', await documents.createPhoto(owner))];
    await backend.call(owner, saveJobItemsContract, { jobId, edits });
    return { jobId };
  },
};

/** Returns the paths of the documents that contain `text`. A chat's tombstone stays by design. */
async function findDocuments(companyId, text) {
  return Object.entries(await readAllDocuments([companyId]))
    .filter(([path, fields]) => !path.startsWith('deletedChat/') && JSON.stringify(fields).includes(text))
    .map(([path]) => path);
}

/** Ends the function as soon as its first transaction has committed. */
async function interruptDeletion(owner, functionName, request) {
  const { firestore } = backend;
  const runTransaction = firestore.runTransaction;
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    await runTransaction.call(firestore, update);
    throw new Error('the function was terminated');
  });
  expect(await callRow(earlierBackend, functionName, owner, request)).toBe('server-error');
  spy.mockRestore();
}

describe.each(Object.entries(DELETION_REQUEST_BUILDERS))('%s', (functionName, buildRequest) => {
  it('leaves no document that refers to its target', async () => {
    const { company, owner } = await createTestCompany('pro');
    const request = await buildRequest(owner);

    expect(await callRow(backend, functionName, owner, request)).toBe(ALLOWED);

    expect(await findDocuments(company.id, Object.values(request)[0])).toEqual([]);
    expect(await listMediaDocuments(company.id)).toEqual([]);
  });

  it('is completed by resumeDeletions after an interruption', async () => {
    const { company, owner } = await createTestCompany('pro');
    const request = await buildRequest(owner);
    await interruptDeletion(owner, functionName, request);

    await backend.functions.resumeDeletions.run({});

    expect(await findDocuments(company.id, Object.values(request)[0])).toEqual([]);
    expect(await listMediaDocuments(company.id)).toEqual([]);
  });
});

it('resumeDeletions keeps the documents of a vehicle that was added again', async () => {
  const { company, owner } = await createTestCompany('pro');
  const vehicleId = await documents.createVehicle(owner);
  await interruptDeletion(owner, 'deleteVehicle', { vehicleId });
  await backend.call(owner, saveVehicleContract, buildVehicleRequest({ vehicleId }));
  const planId = await documents.createPlan(owner, vehicleId);

  await backend.functions.resumeDeletions.run({});

  expect(await findDocuments(company.id, planId)).toEqual([`servicePlan/${planId}`]);
});

it('leaves no page of a PDF that is deleted while its text is being extracted', async () => {
  const { company, owner } = await createTestCompany();
  const context = await loadContext(owner);
  const { attachmentId } = await sendChunks(owner, await createManualPdf(2));
  const upload = await readDocument(uploadCollection, attachmentId);
  let deletion;
  const createBatch = backend.firestore.batch.bind(backend.firestore);
  // The extraction ends with the batches that write the pages, so each of them waits for the deletion.
  const spy = jest.spyOn(backend.firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => {
      spy.mockRestore();
      return (deletion ??= deleteAttachment(context, attachmentId)).then(commit);
    };
    return batch;
  });

  await expect(createAttachment(context, upload)).rejects.toMatchObject({ errorCode: 'not-found' });

  expect(await listMediaDocuments(company.id)).toEqual([]);
});

it('leaves no email address of a mechanic who deleted their account', async () => {
  const { company, owner } = await createTestCompany();
  const user = await createTestUser();
  await acceptInvite(user, await createInviteToken(owner, user.email));

  await backend.call(user, deleteAccountContract, { deletesCompany: false });

  expect(await findDocuments(company.id, user.email)).toEqual([]);
});

it('resumeCompanyDeletions continues after a deletion that fails', async () => {
  const [first, second] = await Promise.all([createTestCompany(), createTestCompany()]);
  for (const { owner } of [first, second]) {
    await earlierBackend.call(owner, deleteAccountContract, { deletesCompany: true });
  }
  async function deleteUser(uid) {
    if (uid === first.owner.id) throw new Error(`user ${uid} cannot be deleted`);
  }

  await createInProcessBackend({ auth: { deleteUser } }).functions.resumeCompanyDeletions.run({});

  expect(await readDocument(companyDeletionCollection, second.company.id)).toBeUndefined();
});
