import { type Collection, type CompanyDocument, type JobEdit, type ServiceJob } from '@rigwright/domain';
import { type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../common/documents';

/** Records that an edit was applied. Receipts are separate documents so that the job does not grow. */
interface EditReceipt extends CompanyDocument {
  jobId: string;
  vehicleId: string;
}

export const editReceiptCollection: Collection<EditReceipt> = { name: 'jobEditReceipt' };

function getReceiptReference(
  firestore: Firestore,
  job: ServiceJob,
  edit: JobEdit,
): DocumentReference<EditReceipt> {
  return getCollection(firestore, editReceiptCollection).doc(`${job.id}:${edit.editId}`);
}

export async function findUnappliedEdits(
  firestore: Firestore,
  transaction: Transaction,
  job: ServiceJob,
  edits: JobEdit[],
): Promise<JobEdit[]> {
  const receipts = await transaction.getAll(
    ...edits.map((edit) => getReceiptReference(firestore, job, edit)),
  );
  return edits.filter((_edit, index) => !receipts[index]?.exists);
}

export function writeEditReceipts(
  firestore: Firestore,
  transaction: Transaction,
  job: ServiceJob,
  edits: JobEdit[],
): void {
  const { id: jobId, companyId, vehicleId } = job;
  for (const edit of edits) {
    const reference = getReceiptReference(firestore, job, edit);
    transaction.create(reference, { id: reference.id, companyId, jobId, vehicleId });
  }
}
