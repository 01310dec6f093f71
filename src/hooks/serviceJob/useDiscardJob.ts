import { discardJobContract, type AppError } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useJobQueue } from '../../context/JobQueueContext';
import { useSession } from '../../context/SessionContext';
import { callFunction } from '../../services/common/callFunction';

/** Deletes the job, and then this device's queued edits of it. */
export function useDiscardJob(jobId: string): UseMutationResult<void, AppError, void> {
  const { store } = useJobQueue();
  const { scope } = useSession();
  return useMutation({
    mutationFn: () => callFunction(scope.firebase, discardJobContract, { jobId }),
    onSuccess: () => store.discardEdits((queuedEdit) => queuedEdit.jobId === jobId),
  });
}
