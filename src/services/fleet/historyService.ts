import {
  attachmentCollection,
  mergeHistory,
  outcomeCollection,
  serviceRecordCollection,
  type AttachmentKind,
  type Collection,
  type HistoryEntry,
} from '@rigwright/domain';
import {
  collection as getCollectionReference,
  getCountFromServer,
  getDocsFromServer,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { type CompanyScope } from '../common/liveQuery';
import { CONFIRMED_FIX_CONSTRAINTS, RECORD_CONSTRAINTS } from './fleetQueries';

function queryVehicleDocuments<Document>(
  { firebase, companyId }: CompanyScope,
  collection: Collection<Document>,
  vehicleId: string,
  constraints: QueryConstraint[],
): Query<Document> {
  return query(
    getCollectionReference(firebase.firestore, collection.name),
    where('companyId', '==', companyId),
    where('vehicleId', '==', vehicleId),
    ...constraints,
  ) as Query<Document>;
}

async function fetchDocuments<Document>(documentQuery: Query<Document>): Promise<Document[]> {
  return (await getDocsFromServer(documentQuery)).docs.map((document) => document.data());
}

/** Reads from the server only, so that an export is never a partial copy. */
export async function fetchCompleteHistory(
  scope: CompanyScope,
  vehicleId: string,
  timeZone: string,
): Promise<HistoryEntry[]> {
  const [records, fixes] = await Promise.all([
    fetchDocuments(queryVehicleDocuments(scope, serviceRecordCollection, vehicleId, RECORD_CONSTRAINTS)),
    fetchDocuments(queryVehicleDocuments(scope, outcomeCollection, vehicleId, CONFIRMED_FIX_CONSTRAINTS)),
  ]);
  return mergeHistory(records, fixes, timeZone);
}

export async function countAttachments(
  scope: CompanyScope,
  vehicleId: string,
  kind: AttachmentKind,
): Promise<number> {
  const attachments = queryVehicleDocuments(scope, attachmentCollection, vehicleId, [
    where('kind', '==', kind),
  ]);
  return (await getCountFromServer(attachments)).data().count;
}
