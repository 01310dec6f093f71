import { AppError, generateReportContract, isJobFinished, serviceJobCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCompanyDocument } from '../common/documents';
import { REPORT_RUNTIME_OPTIONS, storeReport } from './storeReport';

export const generateReport = defineCallable(
  generateReportContract,
  { access: 'pro', ...REPORT_RUNTIME_OPTIONS },
  async ({ jobId }, context) => {
    const job = await getCompanyDocument(context, serviceJobCollection, jobId);
    if (!isJobFinished(job))
      throw new AppError('job-not-finished', `serviceJob ${jobId} has state ${job.state}`);
    await storeReport(context, job);
  },
);
