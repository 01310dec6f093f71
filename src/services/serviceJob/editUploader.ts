import {
  AppError,
  isPhotoChange,
  isTransientErrorCode,
  MAX_EDITS_PER_REQUEST,
  splitIntoGroups,
  type SaveJobItemsRequest,
  type SaveJobItemsResponse,
} from '@rigwright/domain';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { convertToAppError } from '../common/appError';
import { type EditQueue, type QueuedEdit } from './editQueue';
import { type EditOutcome } from './storedEdits';

export const UPLOAD_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface EditTransport {
  saveEdits(request: SaveJobItemsRequest): Promise<SaveJobItemsResponse>;
  uploadPhoto(file: LocalFile, attachmentId: string, signal: AbortSignal): Promise<unknown>;
}

export interface EditUploader {
  /** Nothing is sent while it is disabled: offline, and once the account has signed out. */
  setEnabled(isEnabled: boolean): void;
  scheduleUpload(delayMs: number): void;
  /** Sends the pending edits of `jobId` now. Rejects if one of them is still pending afterwards. */
  flush(jobId: string): Promise<void>;
}

/** Returns a function that runs `task` after its current run. Calls during one run share the next. */
function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= currentRun.then(() => {
      nextRun = null;
      currentRun = task();
      return currentRun;
    }));
}

function getOutcome({ revision, refusals }: SaveJobItemsResponse, editId: string): EditOutcome {
  const refusal = refusals.find((candidate) => candidate.editId === editId);
  return refusal ? { status: 'refused', errorCode: refusal.errorCode } : { status: 'synced', revision };
}

export function createEditUploader(
  queue: EditQueue,
  transport: EditTransport,
  onUploaded: () => void,
): EditUploader {
  let abortController: AbortController | null = null;
  // A retry has its own timer, so that a failing photo does not postpone the upload of a new edit.
  const timers: Partial<Record<'upload' | 'retry', ReturnType<typeof setTimeout>>> = {};
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let lastError = new AppError('no-connection', 'the uploader is disabled');

  function getPendingEdits(): QueuedEdit[] {
    return queue.getEdits().filter(({ outcome }) => outcome.status === 'pending');
  }

  /** Rejects if the same request may succeed later. Any other error refuses the whole batch. */
  async function sendBatch(jobId: string, editIds: string[], signal: AbortSignal): Promise<void> {
    const batch = getPendingEdits().filter(({ edit }) => editIds.includes(edit.editId));
    if (batch.length === 0) return;
    queue.markSent(editIds);
    try {
      for (const { edit, photoFile } of batch) {
        if (isPhotoChange(edit) && photoFile !== null)
          await transport.uploadPhoto(photoFile, edit.value, signal);
      }
      if (signal.aborted) throw new AppError('no-connection', 'the uploader was disabled');
      const response = await transport.saveEdits({ jobId, edits: batch.map(({ edit }) => edit) });
      queue.setOutcomes(new Map(editIds.map((editId) => [editId, getOutcome(response, editId)])));
    } catch (error) {
      if (signal.aborted) throw new AppError('no-connection', 'the uploader was disabled');
      const { errorCode } = convertToAppError(error);
      if (isTransientErrorCode(errorCode)) throw error;
      queue.setOutcomes(new Map(editIds.map((editId) => [editId, { status: 'refused', errorCode }])));
    }
    onUploaded();
  }

  /** Sends each job's edits in order. A failure stops only that job's later edits. */
  async function sendEdits(
    isSelected: (queuedEdit: QueuedEdit) => boolean,
    batchSize: number,
  ): Promise<void> {
    await queue.load();
    const signal = abortController?.signal;
    if (signal === undefined) return;
    const selectedEdits = getPendingEdits().filter(isSelected);

    for (const jobId of new Set(selectedEdits.map((queuedEdit) => queuedEdit.jobId))) {
      const editIds = selectedEdits.flatMap((other) => (other.jobId === jobId ? [other.edit.editId] : []));
      try {
        for (const batchIds of splitIntoGroups(editIds, batchSize)) await sendBatch(jobId, batchIds, signal);
      } catch (error) {
        lastError = convertToAppError(error);
        setTimer('retry', retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }
    if (getPendingEdits().length === 0) retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  // Photos have their own sequence of requests, so that a slow upload never delays a tick.
  const sendItemEdits = serializeTask(() =>
    sendEdits(({ edit }) => !isPhotoChange(edit), MAX_EDITS_PER_REQUEST),
  );
  const sendPhotoEdits = serializeTask(() => sendEdits(({ edit }) => isPhotoChange(edit), 1));

  function sendAllEdits(): Promise<unknown> {
    return Promise.all([sendItemEdits(), sendPhotoEdits()]);
  }

  function setTimer(name: keyof typeof timers, delayMs: number): void {
    clearTimeout(timers[name]);
    if (abortController !== null) timers[name] = setTimeout(() => void sendAllEdits(), delayMs);
  }

  return {
    setEnabled(isEnabled) {
      abortController?.abort();
      abortController = isEnabled ? new AbortController() : null;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      clearTimeout(timers.retry);
      setTimer('upload', 0);
    },

    scheduleUpload: (delayMs) => setTimer('upload', delayMs),

    async flush(jobId) {
      const hasPendingEdits = (): boolean =>
        getPendingEdits().some((queuedEdit) => queuedEdit.jobId === jobId);
      await queue.load();
      if (hasPendingEdits()) await sendAllEdits();
      if (hasPendingEdits()) throw lastError;
    },
  };
}
