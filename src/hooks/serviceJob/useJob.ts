import { getJobProgress, type JobItem, type JobProgress, type ServiceJob } from '@rigwright/domain';
import { useEffect, useMemo } from 'react';

import { useJobQueue } from '../../context/JobQueueContext';
import { useSession } from '../../context/SessionContext';
import { createJobQuery } from '../../services/serviceJob/openJobStore';
import { useLiveQuery, type LiveQueryResult } from '../common/useLiveQuery';
import { useJobStoreValue } from './useJobStoreValue';

/** The parts of a job that no edit changes. */
export interface JobOutline extends Pick<ServiceJob, 'id' | 'title' | 'vehicleId' | 'planId'> {
  /** `null` while the job is open. */
  finishedBy: string | null;
  items: Pick<JobItem, 'id' | 'section'>[];
}

function getOutline({ id, title, vehicleId, planId, completion, items }: ServiceJob): JobOutline {
  return {
    id,
    title,
    vehicleId,
    planId,
    finishedBy: completion?.finishedBy ?? null,
    items: items.map((item) => ({ id: item.id, section: item.section })),
  };
}

/** Follows `jobId` also while it is not among the open jobs. `data` is `null` if it has been discarded. */
export function useJobOutline(jobId: string): Omit<LiveQueryResult<JobOutline | null>, 'isConfirmed'> {
  const { scope } = useSession();
  const { store } = useJobQueue();
  const isListed = useJobStoreValue(
    ({ getOpenJobs }) => getOpenJobs()?.some(({ id }) => id === jobId) ?? false,
  );
  const {
    data: closedJob,
    error,
    retry,
  } = useLiveQuery(useMemo(() => (isListed ? null : createJobQuery(scope, jobId)), [isListed, jobId, scope]));

  useEffect(() => {
    if (closedJob !== undefined) store.setClosedJob(jobId, closedJob);
  }, [closedJob, jobId, store]);

  const data = useJobStoreValue(({ getJob }) => {
    const job = getJob(jobId);
    return job && getOutline(job);
  });
  return { data, error, retry };
}

export function useJobItem(jobId: string, itemId: string): JobItem | undefined {
  return useJobStoreValue((store) => store.getJob(jobId)?.items.find(({ id }) => id === itemId));
}

export function useJobProgress(jobId: string): JobProgress {
  return useJobStoreValue((store) => getJobProgress(store.getJob(jobId)?.items ?? []));
}
