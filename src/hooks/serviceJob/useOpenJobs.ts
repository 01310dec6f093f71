import { getJobProgress, type JobProgress, type ServiceJob } from '@rigwright/domain';

import { useJobQueue } from '../../context/JobQueueContext';
import { type LiveQueryResult } from '../common/useLiveQuery';
import { useFocusedJobStoreValue, useJobStoreValue } from './useJobStoreValue';

export interface OpenJobSummary
  extends
    JobProgress,
    Pick<ServiceJob, 'id' | 'vehicleId' | 'planId' | 'title' | 'state' | 'memberId' | 'createdAt'> {}

function summarizeJob({
  id,
  vehicleId,
  planId,
  title,
  state,
  memberId,
  createdAt,
  items,
}: ServiceJob): OpenJobSummary {
  return { id, vehicleId, planId, title, state, memberId, createdAt, ...getJobProgress(items) };
}

/** Returns the open jobs of `vehicleId`, or of the whole fleet, newest first. */
export function useOpenJobs(vehicleId?: string): Omit<LiveQueryResult<OpenJobSummary[]>, 'isConfirmed'> {
  const { restartListener } = useJobQueue();
  const error = useJobStoreValue((store) => store.getListenerError());
  const data = useFocusedJobStoreValue((store) =>
    store
      .getOpenJobs()
      ?.filter((job) => vehicleId === undefined || job.vehicleId === vehicleId)
      .map(summarizeJob)
      .sort((first, second) => second.createdAt - first.createdAt),
  );
  return { data, error, retry: restartListener };
}

/** Unlike `useOpenJobs`, it does not render again when a job is edited. */
export function useOpenJobIds(vehicleId?: string): string[] | undefined {
  return useJobStoreValue((store) =>
    store
      .getOpenJobs()
      ?.flatMap((job) => (vehicleId === undefined || job.vehicleId === vehicleId ? [job.id] : [])),
  );
}
