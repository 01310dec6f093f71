import { AppError, type Collection, type CompanyDocument } from '@rigwright/domain';
import {
  type CollectionReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

export interface CompanyScope {
  firestore: Firestore;
  companyId: string;
}

const DELETE_BATCH_SIZE = 300;

export function getCollection<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
): CollectionReference<Document> {
  return firestore.collection(collection.name) as CollectionReference<Document>;
}

export function queryCompanyDocuments<Document extends CompanyDocument>(
  { firestore, companyId }: CompanyScope,
  collection: Collection<Document>,
): Query<Document> {
  return getCollection(firestore, collection).where('companyId', '==', companyId);
}

export function queryVehicleDocuments<Document extends CompanyDocument & { vehicleId: string | null }>(
  scope: CompanyScope,
  collection: Collection<Document>,
  vehicleId: string,
): Query<Document> {
  return queryCompanyDocuments(scope, collection).where('vehicleId', '==', vehicleId);
}

/** Returns `null` if `id` is unused. It does not check the document's company: see `findCompanyDocument`. */
export async function findDocument<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  id: string,
  transaction?: Transaction,
): Promise<Document | null> {
  const reference = getCollection(firestore, collection).doc(id);
  return (await (transaction ? transaction.get(reference) : reference.get())).data() ?? null;
}

export async function readDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Returns `null` if `id` is unused. Throws `not-found` if it belongs to another company. */
export async function findCompanyDocument<Document extends CompanyDocument>(
  { firestore, companyId }: CompanyScope,
  collection: Collection<Document>,
  id: string,
  transaction?: Transaction,
): Promise<Document | null> {
  const document = await findDocument(firestore, collection, id, transaction);
  if (document !== null && document.companyId !== companyId) {
    throw new AppError('not-found', `${collection.name} ${id} is not in company ${companyId}`);
  }
  return document;
}

/** Throws `not-found` if `id` is unused or belongs to another company. */
export async function getCompanyDocument<Document extends CompanyDocument>(
  scope: CompanyScope,
  collection: Collection<Document>,
  id: string,
  transaction?: Transaction,
): Promise<Document> {
  const document = await findCompanyDocument(scope, collection, id, transaction);
  if (document === null) {
    throw new AppError('not-found', `${collection.name} ${id} is not in company ${scope.companyId}`);
  }
  return document;
}

/**
 * Deletes every match of `query`, without reading the documents' fields. Each deletion is committed on its
 * own, because a deleted document and its index entries count toward the 10 MiB limit of a commit.
 */
export async function deleteDocuments<Document>(query: Query<Document>): Promise<void> {
  let deletedCount: number;
  do {
    const snapshot = await query.select().limit(DELETE_BATCH_SIZE).get();
    const writer = query.firestore.bulkWriter();
    await Promise.all([...snapshot.docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    deletedCount = snapshot.size;
  } while (deletedCount === DELETE_BATCH_SIZE);
}
