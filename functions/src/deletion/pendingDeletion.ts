import { type Collection, type CompanyDocument } from '@rigwright/domain';
import { type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { getCollection, type CompanyScope } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { DEPENDENT_DELETERS } from './dependentDocuments';

type CollectionName = keyof typeof DEPENDENT_DELETERS;

/** Marks a deleted document until its dependents are deleted too. The app no longer lists it for a retry. */
interface PendingDeletion extends CompanyDocument {
  collectionName: CollectionName;
  documentId: string;
  requestedAt: number;
}

export const pendingDeletionCollection: Collection<PendingDeletion> = { name: 'pendingDeletion' };

function getMarkerReference(
  { firestore, companyId }: CompanyScope,
  collectionName: CollectionName,
  documentId: string,
): DocumentReference<PendingDeletion> {
  return getCollection(firestore, pendingDeletionCollection).doc(
    `${companyId}:${collectionName}:${documentId}`,
  );
}

/** Deletes the document, so that nothing new can refer to it. Call `completeDeletion` after the commit. */
export function startDeletion(
  context: MemberContext,
  transaction: Transaction,
  collectionName: CollectionName,
  documentId: string,
): void {
  const { firestore, companyId, getTime } = context;
  const marker = getMarkerReference(context, collectionName, documentId);
  transaction.delete(firestore.collection(collectionName).doc(documentId));
  transaction.set(marker, { id: marker.id, companyId, collectionName, documentId, requestedAt: getTime() });
}

/** Deletes the dependents of a deleted document, and then its marker. Safe to repeat. */
export async function completeDeletion(
  scope: CompanyScope,
  collectionName: CollectionName,
  documentId: string,
): Promise<void> {
  await DEPENDENT_DELETERS[collectionName](scope, documentId);
  await getMarkerReference(scope, collectionName, documentId).delete();
}
