import { companyCollection, memberCollection, type Collection, type Member } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { deleteDocuments, getCollection, queryCompanyDocuments } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { ignoreMissingUser } from './authUsers';
import { findActiveMember } from './membership';

/** Records a deletion until it is complete. It has no `companyId` field, so it outlasts the company's data. */
export interface CompanyDeletion {
  /** The company's id. */
  id: string;
  ownerUid: string;
  requestedAt: number;
}

export const companyDeletionCollection: Collection<CompanyDeletion> = { name: 'companyDeletion' };

/** Ends all access to the company of `owner` by deleting it and its members, and records the deletion. */
export async function startCompanyDeletion(
  { firestore, getTime }: FunctionDependencies,
  transaction: Transaction,
  { id: ownerUid, companyId }: Member,
): Promise<CompanyDeletion> {
  const members = await transaction.get(queryCompanyDocuments({ firestore, companyId }, memberCollection));
  const deletion: CompanyDeletion = { id: companyId, ownerUid, requestedAt: getTime() };
  members.docs.forEach(({ ref }) => transaction.delete(ref));
  transaction.delete(getCollection(firestore, companyCollection).doc(companyId));
  transaction.set(getCollection(firestore, companyDeletionCollection).doc(companyId), deletion);
  return deletion;
}

/** Deletes the owner's auth user and the company's documents in every collection. It is safe to repeat. */
export async function deleteCompanyData(
  dependencies: FunctionDependencies,
  { id: companyId, ownerUid }: CompanyDeletion,
): Promise<void> {
  const { auth, firestore } = dependencies;
  // After an interruption the owner can have joined or created another company with the same user.
  if ((await findActiveMember(dependencies, ownerUid)) === null) {
    await auth.deleteUser(ownerUid).catch(ignoreMissingUser);
  }
  const collections = await firestore.listCollections();
  await Promise.all(
    collections.map((collection) => deleteDocuments(collection.where('companyId', '==', companyId))),
  );
}
