import { isJobFinished, serviceJobCollection, type IsoDate, type ServiceRecord } from '@rigwright/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { tryToStoreReport } from './storeReport';

/**
 * Copies the reading of each corrected record to its job and marks that job's report as out of date.
 * It reads nothing. Returns the ids to pass to `regenerateReports` once `transaction` has committed.
 */
export function correctFinishedJobs(
  { firestore }: MemberContext,
  transaction: Transaction,
  correctedRecords: ServiceRecord[],
  correctionDate: IsoDate,
): string[] {
  return correctedRecords.flatMap(({ jobId, reading }) => {
    if (jobId === null) return [];
    transaction.update(getCollection(firestore, serviceJobCollection).doc(jobId), {
      reading,
      correctionDate,
      reportUrl: null,
      revision: FieldValue.increment(1),
    });
    return [jobId];
  });
}

/** Generates the reports one at a time, to bound memory. A report that fails can be retried from the app. */
export async function regenerateReports(context: MemberContext, jobIds: string[]): Promise<void> {
  for (const jobId of jobIds) {
    const job = await findCompanyDocument(context, serviceJobCollection, jobId);
    if (job !== null && isJobFinished(job)) await tryToStoreReport(context, job);
  }
}
