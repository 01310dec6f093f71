import {
  AppError,
  finishJobContract,
  type FinishJobRequest,
  type FinishJobResponse,
} from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useJobQueue } from '../../context/JobQueueContext';
import { useSession } from '../../context/SessionContext';
import { callFunction } from '../../services/common/callFunction';
import { type FinishDraft } from '../../services/serviceJob/jobCache';
import { useLanguage } from '../common/useLanguage';
import { isRefused } from './useEditStatus';

/** Sends the job's queued edits first. It stops if one is refused, so that the user decides knowing that. */
export function useFinishJob(
  jobId: string,
): UseMutationResult<FinishJobResponse, AppError, Omit<FinishJobRequest, 'jobId'>> {
  const { store } = useJobQueue();
  const { scope } = useSession();

  return useMutation({
    async mutationFn(request) {
      const editIds = store.getLocalEdits(jobId).map(({ edit }) => edit.editId);
      await store.flush(jobId);
      const refusedEdit = store
        .getEdits()
        .filter(isRefused)
        .find(({ edit }) => editIds.includes(edit.editId));
      if (refusedEdit)
        throw new AppError(refusedEdit.outcome.errorCode, `edit ${refusedEdit.edit.editId} was refused`);
      return callFunction(scope.firebase, finishJobContract, { ...request, jobId });
    },
  });
}

/** Returns the values of the Finish sheet, which stay on the device until the job is closed. */
export function useFinishDraft(jobId: string): [FinishDraft, (changes: Partial<FinishDraft>) => void] {
  const { store } = useJobQueue();
  const language = useLanguage();
  const [storedDraft, setStoredDraft] = useState<FinishDraft | null>(null);
  const draft = storedDraft ?? { readingText: '', reportLanguage: language, signature: '' };

  useEffect(() => {
    void store.readFinishDraft(jobId).then((readDraft) => setStoredDraft((current) => current ?? readDraft));
  }, [jobId, store]);

  function updateDraft(changes: Partial<FinishDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setStoredDraft(nextDraft);
    void store.writeFinishDraft(jobId, nextDraft);
  }

  return [draft, updateDraft];
}
