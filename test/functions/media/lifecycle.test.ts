import { attachmentCollection, DAY_MS, deleteManualContract, renameManualContract } from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { createManualPdf } from '../../../dev/media/samplePdfs';
import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { loadMemberContext } from '../../../functions/src/common/memberContext';
import { readAttachmentBytes } from '../../../functions/src/media/chunks';
import { claimAttachments } from '../../../functions/src/media/claimAttachments';
import { deleteAttachments } from '../../../functions/src/media/deleteAttachments';
import { openUpload } from '../../../functions/src/media/openUpload';
import { storeAttachment } from '../../../functions/src/media/storeAttachment';
import { backend, createTestCompany, getErrorCode, readDocument, setPlanState } from '../../support/backend';
import {
  insertVehicleStub,
  listMediaDocuments,
  loadContext,
  readUsedBytes,
  sendChunks,
  storeTestFile,
} from '../../support/media/uploads';

const MESSAGE_TARGET = { chatId: 'chat-1', messageId: 'message-1' };
const JOB_TARGET = { jobId: 'job-1', vehicleId: 'vehicle-1' };
const photo = readBrakePadPhoto();

async function claimFiles(member, attachmentIds, target) {
  const context = await loadContext(member);
  return backend.firestore.runTransaction((transaction) =>
    claimAttachments(context, transaction, attachmentIds, target),
  );
}

async function createManual() {
  const { company, owner } = await createTestCompany('pro');
  const vehicleId = await insertVehicleStub(company.id);
  const manual = await storeTestFile(owner, 'manual', await createManualPdf(3), { vehicleId });
  return { company, owner, vehicleId, manual };
}

describe('claimAttachments', () => {
  it('links an upload to a message and returns the same summary on a repeat', async () => {
    const { owner } = await createTestCompany();
    const attachment = await storeTestFile(owner, 'photo', photo);

    expect(await claimFiles(owner, [attachment.id], MESSAGE_TARGET)).toEqual([attachment]);
    expect(await claimFiles(owner, [attachment.id], MESSAGE_TARGET)).toEqual([attachment]);
    expect(await readDocument(attachmentCollection, attachment.id)).toMatchObject(MESSAGE_TARGET);
  });

  it('refuses an attachment of another chat', async () => {
    const { owner } = await createTestCompany();
    const { id } = await storeTestFile(owner, 'photo', photo, { chatId: 'chat-2' });

    expect(await getErrorCode(claimFiles(owner, [id], MESSAGE_TARGET))).toBe('attachment-unavailable');
  });

  it('refuses an attachment of another company', async () => {
    const [first, second] = await Promise.all([createTestCompany(), createTestCompany()]);
    const { id } = await storeTestFile(first.owner, 'photo', photo);

    expect(await getErrorCode(claimFiles(second.owner, [id], MESSAGE_TARGET))).toBe('not-found');
  });

  it('refuses a manual', async () => {
    const { owner, manual } = await createManual();

    expect(await getErrorCode(claimFiles(owner, [manual.id], MESSAGE_TARGET))).toBe('attachment-unavailable');
  });

  it('refuses a job photo without Pro', async () => {
    const { owner } = await createTestCompany('expired');
    const { id } = await storeTestFile(owner, 'photo', photo);

    expect(await getErrorCode(claimFiles(owner, [id], JOB_TARGET))).toBe('pro-required');
  });
});

describe('deleteAttachments', () => {
  it.each([
    ['chatId', MESSAGE_TARGET],
    ['jobId', JOB_TARGET],
    ['vehicleId', JOB_TARGET],
  ])('deletes only the attachments with the %s', async (field, target) => {
    const { company, owner } = await createTestCompany('pro');
    await storeTestFile(owner, 'photo', photo, { chatId: 'chat-2' });
    const otherPaths = await listMediaDocuments(company.id);
    await claimFiles(owner, [(await storeTestFile(owner, 'photo', photo)).id], target);

    await deleteAttachments(await loadContext(owner), { [field]: target[field] });

    expect(await listMediaDocuments(company.id)).toEqual(otherPaths);
    expect(await readUsedBytes(company.id)).toBe(photo.length);
  });

  it("leaves another company's attachment with the same chatId", async () => {
    const [first, second] = await Promise.all([createTestCompany(), createTestCompany()]);
    const attachment = await storeTestFile(first.owner, 'photo', photo, MESSAGE_TARGET);

    await deleteAttachments(await loadContext(second.owner), { chatId: MESSAGE_TARGET.chatId });

    expect((await readAttachmentBytes(await loadContext(first.owner), attachment)).equals(photo)).toBe(true);
  });
});

describe('manuals', () => {
  it('renames a manual', async () => {
    const { owner, manual } = await createManual();

    await backend.call(owner, renameManualContract, { attachmentId: manual.id, name: ' El-diagram ' });

    expect((await readDocument(attachmentCollection, manual.id)).name).toBe('El-diagram');
  });

  it('deletes a manual with its chunks, pages and index', async () => {
    const { company, owner, manual } = await createManual();

    await backend.call(owner, deleteManualContract, { attachmentId: manual.id });

    expect(await listMediaDocuments(company.id)).toEqual([]);
  });

  describe.each([renameManualContract, deleteManualContract])('$name', (contract) => {
    it('is refused after Pro has expired', async () => {
      const { company, owner, manual } = await createManual();
      await setPlanState(company.id, 'expired');

      const call = backend.call(owner, contract, { attachmentId: manual.id, name: 'New' });

      expect(await getErrorCode(call)).toBe('pro-required');
    });

    it('is refused for an attachment of another kind', async () => {
      const { owner } = await createTestCompany('pro');
      const { id } = await storeTestFile(owner, 'photo', photo, MESSAGE_TARGET);

      expect(await getErrorCode(backend.call(owner, contract, { attachmentId: id, name: 'New' }))).toBe(
        'not-found',
      );
    });
  });
});

describe('dailyMediaCleanup', () => {
  // The files are made old, because a cleanup with a later clock would delete other tests' uploads.
  const pastBackend = createInProcessBackend({ getTime: () => Date.now() - 3 * DAY_MS });
  const runCleanup = () => backend.functions.dailyMediaCleanup.run({});

  async function storeOldPhoto(member) {
    const context = await loadMemberContext(pastBackend, member.id);
    return storeAttachment(context, { kind: 'photo', name: 'Photo.jpg', bytes: photo });
  }

  it('deletes the chunks of an abandoned upload', async () => {
    const { company, owner } = await createTestCompany();
    const { attachmentId } = await sendChunks(owner, photo, { kind: 'photo' });
    const file = { id: attachmentId, kind: 'photo', sizeBytes: photo.length };
    await openUpload(await loadMemberContext(pastBackend, owner.id), file);

    await runCleanup();

    expect(await listMediaDocuments(company.id)).toEqual([]);
    expect(await readUsedBytes(company.id)).toBe(0);
  });

  it('deletes an old attachment that nothing claimed', async () => {
    const { company, owner } = await createTestCompany();
    await storeOldPhoto(owner);

    await runCleanup();

    expect(await listMediaDocuments(company.id)).toEqual([]);
  });

  it('keeps claimed attachments and recent uploads', async () => {
    const { company, owner } = await createTestCompany();
    await claimFiles(owner, [(await storeOldPhoto(owner)).id], MESSAGE_TARGET);
    await storeTestFile(owner, 'photo', photo);
    const expectedPaths = await listMediaDocuments(company.id);

    await runCleanup();

    expect(await listMediaDocuments(company.id)).toEqual(expectedPaths);
  });

  it('finishes a deletion that was interrupted', async () => {
    const { company, owner } = await createTestCompany();
    const { id } = await storeTestFile(owner, 'photo', photo, MESSAGE_TARGET);
    await backend.firestore.doc(`attachment/${id}`).delete();
    await backend.firestore.doc(`mediaDeletion/${id}`).set({ id, companyId: company.id });

    await runCleanup();

    expect(await listMediaDocuments(company.id)).toEqual([]);
  });
});
