import { attachmentCollection, splitIntoGroups, type Collection } from '@rigwright/domain';

import {
  deleteDocuments,
  findCompanyDocument,
  getCollection,
  queryCompanyDocuments,
  type CompanyScope,
} from '../common/documents';
import {
  chunkCollection,
  deletionCollection,
  indexShardCollection,
  pageCollection,
  uploadCollection,
  type AttachmentPart,
} from './collections';
import { addStorageUsage } from './storageUsage';

/** `vehicleId` selects the vehicle's manuals and its jobs' photos and reports, but nothing of its chats. */
export type AttachmentSelector =
  { chatId: string } | { vehicleId: string } | { jobId: string } | { attachmentIds: readonly string[] };

const CONCURRENT_DELETION_COUNT = 10;
const PART_COLLECTIONS: Collection<AttachmentPart>[] = [
  chunkCollection,
  pageCollection,
  indexShardCollection,
];

/** Deletes the chunks, pages and index of a deleted attachment, and then its deletion marker. */
export async function deleteParts(scope: CompanyScope, attachmentId: string): Promise<void> {
  await Promise.all(
    PART_COLLECTIONS.map((collection) =>
      deleteDocuments(queryCompanyDocuments(scope, collection).where('attachmentId', '==', attachmentId)),
    ),
  );
  await getCollection(scope.firestore, deletionCollection).doc(attachmentId).delete();
}

/**
 * Deletes an attachment or an unfinished upload and releases its storage once. With `expiredAt`, deletes
 * it only if it is still unclaimed and has expired by then.
 */
export async function deleteAttachment(scope: CompanyScope, id: string, expiredAt?: number): Promise<void> {
  const { firestore, companyId } = scope;
  const isDeleted = await firestore.runTransaction(async (transaction) => {
    const upload = await findCompanyDocument(scope, uploadCollection, id, transaction);
    if (expiredAt !== undefined && (upload === null || upload.expiresAt > expiredAt)) return false;
    const file = upload ?? (await findCompanyDocument(scope, attachmentCollection, id, transaction));
    if (file === null) return false;
    transaction.delete(getCollection(firestore, uploadCollection).doc(id));
    transaction.delete(getCollection(firestore, attachmentCollection).doc(id));
    transaction.set(getCollection(firestore, deletionCollection).doc(id), { id, companyId });
    addStorageUsage(scope, transaction, -file.sizeBytes);
    return true;
  });
  if (isDeleted) await deleteParts(scope, id);
}

async function findAttachmentIds(
  scope: CompanyScope,
  selector: AttachmentSelector,
): Promise<readonly string[]> {
  if ('attachmentIds' in selector) return [...new Set(selector.attachmentIds)];
  const query = Object.entries(selector).reduce(
    (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
    queryCompanyDocuments(scope, attachmentCollection),
  );
  return (await query.select().get()).docs.map((document) => document.id);
}

/** Deletes the company's matching attachments with their content. Safe to repeat. */
export async function deleteAttachments(scope: CompanyScope, selector: AttachmentSelector): Promise<void> {
  const attachmentIds = await findAttachmentIds(scope, selector);
  for (const group of splitIntoGroups(attachmentIds, CONCURRENT_DELETION_COUNT)) {
    await Promise.all(group.map((id) => deleteAttachment(scope, id)));
  }
}
