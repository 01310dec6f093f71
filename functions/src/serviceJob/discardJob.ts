import { AppError, discardJobContract, serviceJobCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import {
  deleteDocuments,
  findCompanyDocument,
  getCollection,
  queryCompanyDocuments,
} from '../common/documents';
import { deleteAttachments } from '../media/deleteAttachments';
import { editReceiptCollection } from './editReceipts';

/** The job goes first, so that no edit can add to it. A repeated request deletes what is left. */
export const discardJob = defineCallable(
  discardJobContract,
  { access: 'pro' },
  async ({ jobId }, context) => {
    await context.firestore.runTransaction(async (transaction) => {
      const job = await findCompanyDocument(context, serviceJobCollection, jobId, transaction);
      if (job === null) return;
      if (job.state === 'finished') throw new AppError('job-finished', `serviceJob ${jobId} is finished`);
      transaction.delete(getCollection(context.firestore, serviceJobCollection).doc(jobId));
    });

    await Promise.all([
      deleteAttachments(context, { jobId }),
      deleteDocuments(queryCompanyDocuments(context, editReceiptCollection).where('jobId', '==', jobId)),
    ]);
  },
);
