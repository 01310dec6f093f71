import {
  generateReportContract,
  getCurrentReport,
  isJobFinished,
  type AppError,
  type AttachmentSummary,
  type FinishedJob,
} from '@rigwright/domain';
import { useEffect, useMemo } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';
import { createJobQuery } from '../../services/serviceJob/openJobStore';
import { useCallable } from '../common/useCallable';
import { useLiveQuery, type LiveQueryResult } from '../common/useLiveQuery';

export interface JobReport {
  /** `data` stays `undefined` until the job is known to be finished or deleted. */
  job: LiveQueryResult<FinishedJob | null>;
  attachment: AttachmentSummary | null;
  generationError: AppError | null;
  generateReport: () => void;
}

/** Follows the report of `jobId`, and asks the server to generate it if it is missing. */
export function useReport(jobId: string): JobReport {
  const { scope } = useSession();
  const isOnline = useIsOnline();
  const result = useLiveQuery(useMemo(() => createJobQuery(scope, jobId), [jobId, scope]));
  const { mutate, error } = useCallable(generateReportContract);
  const job = result.data && (isJobFinished(result.data) ? result.data : undefined);
  const attachment = job ? getCurrentReport(job) : null;
  const shouldGenerate = isOnline && result.isConfirmed && Boolean(job) && attachment === null;

  useEffect(() => {
    if (shouldGenerate) mutate({ jobId });
  }, [jobId, mutate, shouldGenerate]);

  return {
    job: { ...result, data: job },
    attachment,
    generationError: error,
    generateReport: () => mutate({ jobId }),
  };
}
