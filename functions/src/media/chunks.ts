import {
  AppError,
  CHUNK_BYTES,
  getChunkIndices,
  getChunkLength,
  splitIntoGroups,
  type AttachmentSummary,
} from '@rigwright/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { getCollection, getCompanyDocument, type CompanyScope } from '../common/documents';
import { chunkCollection, getPartId, uploadCollection, type Upload } from './collections';

const CONCURRENT_READ_COUNT = 4;

function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === status;
}

/** Stores one chunk of `upload`. A repeat keeps the first bytes, so checked content cannot be replaced. */
export async function writeChunk(
  { firestore, companyId }: CompanyScope,
  upload: Upload,
  chunkIndex: number,
  bytes: Uint8Array,
): Promise<void> {
  const expectedLength = getChunkLength(upload.sizeBytes, chunkIndex);
  if (expectedLength === 0 || bytes.length !== expectedLength) {
    const message = `chunk ${chunkIndex} has ${bytes.length} bytes, expected ${expectedLength}`;
    throw new AppError('invalid-request', message);
  }
  const id = getPartId(upload.id, chunkIndex);
  try {
    // The update fails the batch if the upload was deleted, so no chunk is left without an owner.
    await firestore
      .batch()
      .create(getCollection(firestore, chunkCollection).doc(id), {
        id,
        companyId,
        attachmentId: upload.id,
        bytes,
      })
      .update(getCollection(firestore, uploadCollection).doc(upload.id), {
        receivedChunkIndices: FieldValue.arrayUnion(chunkIndex),
      })
      .commit();
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) {
      throw new AppError('not-found', `upload ${upload.id} was deleted`);
    }
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

export async function readChunk(
  scope: CompanyScope,
  attachmentId: string,
  chunkIndex: number,
): Promise<Uint8Array> {
  return (await getCompanyDocument(scope, chunkCollection, getPartId(attachmentId, chunkIndex))).bytes;
}

/** Returns the whole file. Throws `not-found` if it was deleted or belongs to another company. */
export async function readAttachmentBytes(
  scope: CompanyScope,
  { id, sizeBytes }: Pick<AttachmentSummary, 'id' | 'sizeBytes'>,
): Promise<Buffer<ArrayBuffer>> {
  const bytes = Buffer.alloc(sizeBytes);
  for (const chunkIndices of splitIntoGroups(getChunkIndices(sizeBytes), CONCURRENT_READ_COUNT)) {
    await Promise.all(
      chunkIndices.map(async (chunkIndex) =>
        bytes.set(await readChunk(scope, id, chunkIndex), chunkIndex * CHUNK_BYTES),
      ),
    );
  }
  return bytes;
}
