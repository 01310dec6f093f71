import { AppError, deleteServiceRecordContract, serviceRecordCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';

export const deleteServiceRecord = defineCallable(
  deleteServiceRecordContract,
  { access: 'pro' },
  async ({ recordId }, context) => {
    const record = await findCompanyDocument(context, serviceRecordCollection, recordId);
    if (record === null) return;
    if (record.jobId !== null) {
      throw new AppError('record-has-report', `serviceRecord ${recordId} belongs to job ${record.jobId}`);
    }
    await getCollection(context.firestore, serviceRecordCollection).doc(recordId).delete();
  },
);
