import { AppError, attachmentCollection, DAY_MS, getChunkIndices, type Attachment } from '@rigwright/domain';

import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { deletionCollection, uploadCollection, type Upload } from './collections';
import { deleteParts } from './deleteAttachments';
import { addStorageUsage, requireFreeStorage } from './storageUsage';

const UPLOAD_LIFETIME_MS = 2 * DAY_MS;

type FileDescription = Pick<Upload, 'id' | 'kind' | 'name' | 'sizeBytes' | 'vehicleId'>;

export function getMissingChunkIndices({ sizeBytes, receivedChunkIndices }: Upload): number[] {
  return getChunkIndices(sizeBytes).filter((chunkIndex) => !receivedChunkIndices.includes(chunkIndex));
}

/** Throws `not-found` unless the caller started `upload` with `startUpload`. */
export function requireOwnUpload({ member }: MemberContext, upload: Upload | null): asserts upload is Upload {
  if (upload?.createdBy !== member.id || upload.kind === 'report') {
    throw new AppError('not-found', `upload ${upload?.id} was not started by member ${member.id}`);
  }
}

function requireSameFile(stored: Upload | Attachment, file: FileDescription): void {
  if (stored.kind !== file.kind || stored.sizeBytes !== file.sizeBytes) {
    throw new AppError('invalid-request', `attachmentId ${file.id} is in use for another file`);
  }
}

/** Creates the upload of `file` or renews its lifetime. Returns `null` if its attachment is already claimed. */
export async function openUpload(context: MemberContext, file: FileDescription): Promise<Upload | null> {
  const { firestore, companyId, member } = context;
  if (await findCompanyDocument(context, deletionCollection, file.id)) await deleteParts(context, file.id);

  return firestore.runTransaction(async (transaction) => {
    const [existingUpload, attachment] = await Promise.all([
      findCompanyDocument(context, uploadCollection, file.id, transaction),
      findCompanyDocument(context, attachmentCollection, file.id, transaction),
    ]);
    const storedFile = existingUpload ?? attachment;
    if (storedFile !== null) requireSameFile(storedFile, file);
    if (existingUpload === null && attachment !== null) return null;

    if (existingUpload === null) {
      // A finished job always gets its report.
      if (file.kind !== 'report') await requireFreeStorage(context, transaction, file.sizeBytes);
      addStorageUsage(context, transaction, file.sizeBytes);
    }
    const upload: Upload = {
      ...(existingUpload ?? { ...file, companyId, createdBy: member.id, receivedChunkIndices: [] }),
      expiresAt: context.getTime() + UPLOAD_LIFETIME_MS,
    };
    transaction.set(getCollection(firestore, uploadCollection).doc(file.id), upload);
    return upload;
  });
}
