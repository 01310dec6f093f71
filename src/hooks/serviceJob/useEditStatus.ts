import { useJobQueue } from '../../context/JobQueueContext';
import { type QueuedEdit } from '../../services/serviceJob/editQueue';
import { useFocusedJobStoreValue, useJobStoreValue } from './useJobStoreValue';

export type SaveStatus = 'saved' | 'saving' | 'onDevice' | 'notStored' | 'refused';

export type RefusedEdit = QueuedEdit & { outcome: { status: 'refused' } };

interface RefusedEdits {
  edits: RefusedEdit[];
  retry: () => void;
  discard: (edits: RefusedEdit[]) => void;
}

function isUnsynced({ outcome }: QueuedEdit): boolean {
  return outcome.status !== 'synced';
}

export function isRefused(queuedEdit: QueuedEdit): queuedEdit is RefusedEdit {
  return queuedEdit.outcome.status === 'refused';
}

function getSaveStatus(unsyncedEdits: QueuedEdit[]): SaveStatus {
  if (unsyncedEdits.some(({ storageState }) => storageState === 'failed')) return 'notStored';
  if (unsyncedEdits.some(isRefused)) return 'refused';
  if (unsyncedEdits.some(({ storageState }) => storageState === 'writing')) return 'saving';
  return unsyncedEdits.length > 0 ? 'onDevice' : 'saved';
}

/** Returns the least safe state of any edit of `jobId`. */
export function useSaveStatus(jobId: string): SaveStatus {
  return useFocusedJobStoreValue((store) =>
    getSaveStatus(
      store.getEdits().filter((queuedEdit) => queuedEdit.jobId === jobId && isUnsynced(queuedEdit)),
    ),
  );
}

/** Returns the number of this account's job edits that the server does not have, refused ones included. */
export function useUnsyncedEditCount(): number {
  return useJobStoreValue((store) => store.getEdits().filter(isUnsynced).length);
}

/** Returns the refused edits of `jobId`, or of every job. */
export function useRefusedEdits(jobId?: string): RefusedEdits {
  const { store } = useJobQueue();
  const edits = useJobStoreValue(({ getEdits }) =>
    getEdits()
      .filter(isRefused)
      .filter((refusedEdit) => jobId === undefined || refusedEdit.jobId === jobId),
  );
  return {
    edits,
    retry: () => store.retryEdits(edits.map(({ edit }) => edit.editId)),
    discard: (discardedEdits) =>
      store.discardEdits(({ edit }) => discardedEdits.some((other) => other.edit.editId === edit.editId)),
  };
}

/** Returns whether this device has set the job's vehicle off road and the server has not confirmed it yet. */
export function useIsOffRoadQueued(jobId: string): boolean {
  return useJobStoreValue((store) => store.getLocalEdits(jobId).some(({ edit }) => edit.type === 'offRoad'));
}
