import { AppError, discardJobContract, serviceJobCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { completeDeletion, startDeletion } from '../deletion/pendingDeletion';

export const discardJob = defineCallable(
  discardJobContract,
  { access: 'pro' },
  async ({ jobId }, context) => {
    await context.firestore.runTransaction(async (transaction) => {
      const job = await findCompanyDocument(context, serviceJobCollection, jobId, transaction);
      if (job === null) return;
      if (job.state === 'finished') throw new AppError('job-finished', `serviceJob ${jobId} is finished`);
      startDeletion(context, transaction, 'serviceJob', jobId);
    });

    await completeDeletion(context, 'serviceJob', jobId);
  },
);
