import { randomUUID } from 'node:crypto';

import { attachmentCollection, CHUNK_BYTES, getChunkIndices, startUploadContract } from '@rigwright/domain';

import { getCollection } from '../../../functions/src/common/documents';
import { loadMemberContext } from '../../../functions/src/common/memberContext';
import { writeChunk } from '../../../functions/src/media/chunks';
import * as collections from '../../../functions/src/media/collections';
import { backend, getErrorCode, readDocument } from '../backend';

export function loadContext(member) {
  return loadMemberContext(backend, member.id);
}

/** Stores `bytes` as an attachment that `member` has uploaded. */
export function storeTestFile(member, kind, bytes, fields = {}) {
  return backend.storeFile(member, { kind, name: 'Scan.pdf', bytes, ...fields });
}

/** Creates the least of a vehicle that a manual needs, and returns its id. */
export async function insertVehicleStub(companyId) {
  const id = randomUUID();
  await backend.firestore.doc(`vehicle/${id}`).set({ id, companyId });
  return id;
}

export function buildUploadRequest(fields = {}) {
  return {
    attachmentId: randomUUID(),
    kind: 'pdf',
    name: 'Scan.pdf',
    sizeBytes: 100,
    vehicleId: null,
    ...fields,
  };
}

export function getStartErrorCode(member, fields) {
  return getErrorCode(backend.call(member, startUploadContract, buildUploadRequest(fields)));
}

/** Starts an upload and stores all its chunks in process. Returns the request for `completeUpload`. */
export async function sendChunks(member, bytes, fields = {}) {
  const request = buildUploadRequest({ sizeBytes: bytes.length, ...fields });
  await backend.call(member, startUploadContract, request);
  const upload = await readDocument(collections.uploadCollection, request.attachmentId);
  const context = await loadContext(member);
  for (const index of getChunkIndices(bytes.length)) {
    await writeChunk(context, upload, index, bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
  }
  return { attachmentId: request.attachmentId };
}

export async function readUsedBytes(companyId) {
  return (await readDocument(collections.storageUsageCollection, companyId))?.usedBytes ?? 0;
}

export function setUsedBytes(companyId, usedBytes) {
  return getCollection(backend.firestore, collections.storageUsageCollection)
    .doc(companyId)
    .set({ id: companyId, companyId, usedBytes });
}

/** Returns the paths of the company's attachments and of every document that belongs to one. */
export async function listMediaDocuments(companyId) {
  const { uploadCollection, chunkCollection, pageCollection, indexShardCollection, deletionCollection } =
    collections;
  const snapshots = await Promise.all(
    [
      attachmentCollection,
      uploadCollection,
      chunkCollection,
      pageCollection,
      indexShardCollection,
      deletionCollection,
    ].map((collection) =>
      getCollection(backend.firestore, collection).where('companyId', '==', companyId).select().get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}
