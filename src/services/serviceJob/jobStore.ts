import { applyJobEdits, type AppError, type ServiceJob } from '@rigwright/domain';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { type LiveQuery } from '../common/liveQuery';
import { createEditQueue, type QueuedEdit } from './editQueue';
import { createEditUploader, UPLOAD_DEBOUNCE_MS, type EditTransport } from './editUploader';
import { type JobCache } from './jobCache';
import { type EditStorage, type NewEdit } from './storedEdits';

/** The company's open jobs with one account's queued edits applied. */
export interface JobStore extends Pick<JobCache, 'readFinishDraft' | 'writeFinishDraft'> {
  /** Loads the device's data and follows the server until the returned function is called. */
  start(): () => void;
  subscribe(listener: () => void): () => void;
  setUploadEnabled(isEnabled: boolean): void;
  /** Sends the pending edits without waiting for the debounce or a retry. */
  uploadNow(): void;
  /** Sends the pending edits of `jobId`, and rejects if one remains pending. */
  flush(jobId: string): Promise<void>;

  /** `undefined` until the device cache or the server has answered. */
  getOpenJobs(): ServiceJob[] | undefined;
  getListenerError(): AppError | null;
  /** `undefined` for an unknown job, and `null` for one that does not exist. */
  getJob(jobId: string): ServiceJob | null | undefined;
  /** Supplies a job that is not among the open jobs. */
  setClosedJob(jobId: string, job: ServiceJob | null): void;

  getEdits(): QueuedEdit[];
  /** The edits of `jobId` that are neither refused nor contained in the server's copy. */
  getLocalEdits(jobId: string): QueuedEdit[];
  addEdit(newEdit: NewEdit): void;
  retryEdits(editIds: string[]): void;
  discardEdits(shouldDiscard: (queuedEdit: QueuedEdit) => boolean): void;
}

export interface JobStoreOptions {
  memberId: string;
  editStorage: EditStorage;
  jobCache: JobCache;
  openJobsQuery: Pick<LiveQuery<ServiceJob[]>, 'subscribe'>;
  transport: EditTransport;
  deleteFile: (file: LocalFile) => void;
  reportError: (error: unknown) => void;
}

export function createJobStore(options: JobStoreOptions): JobStore {
  const { memberId, jobCache, openJobsQuery, transport } = options;
  const listeners = new Set<() => void>();
  const serverJobs = new Map<string, ServiceJob | null>();
  const editedJobs = new Map<string, ServiceJob>();
  let openJobIds: string[] | undefined;
  let cachedJobs: ServiceJob[] | undefined;
  let listenerError: AppError | null = null;

  const queue = createEditQueue({ ...options, onChange: notifyListeners });
  const uploader = createEditUploader(queue, transport, releaseSyncedEdits);

  function notifyListeners(): void {
    editedJobs.clear();
    listeners.forEach((listener) => listener());
  }

  /** Until the cached job contains a synced edit, a restart without a network needs the edit to show it. */
  function releaseSyncedEdits(): void {
    queue.remove(({ jobId, outcome }) => {
      if (outcome.status !== 'synced' || cachedJobs === undefined) return false;
      const cachedJob = cachedJobs.find(({ id }) => id === jobId);
      return cachedJob === undefined || cachedJob.revision >= outcome.revision;
    });
  }

  function setOpenJobs(jobs: ServiceJob[]): void {
    openJobIds = jobs.map(({ id }) => id);
    jobs.forEach((job) => serverJobs.set(job.id, job));
    notifyListeners();
  }

  async function receiveOpenJobs(jobs: ServiceJob[]): Promise<void> {
    setOpenJobs(jobs);
    await jobCache.writeOpenJobs(jobs);
    cachedJobs = jobs;
    releaseSyncedEdits();
  }

  async function loadDeviceData(): Promise<void> {
    listenerError = null;
    const [jobs] = await Promise.all([jobCache.readOpenJobs(), queue.load()]);
    if (jobs !== undefined && openJobIds === undefined) setOpenJobs(jobs);
    else notifyListeners();
  }

  function receiveListenerError(error: AppError): void {
    listenerError = error;
    notifyListeners();
  }

  function getLocalEdits(jobId: string): QueuedEdit[] {
    const serverRevision = serverJobs.get(jobId)?.revision ?? 0;
    return queue
      .getEdits()
      .filter((queuedEdit) => queuedEdit.jobId === jobId)
      .filter(
        ({ outcome }) =>
          outcome.status === 'pending' || (outcome.status === 'synced' && outcome.revision > serverRevision),
      );
  }

  function getJob(jobId: string): ServiceJob | null | undefined {
    const serverJob = serverJobs.get(jobId);
    if (!serverJob || serverJob.state === 'finished') return serverJob;
    const job =
      editedJobs.get(jobId) ??
      applyJobEdits(
        serverJob,
        getLocalEdits(jobId).map(({ edit }) => edit),
        memberId,
        // Applying `addPhoto` takes the photo from this list, so one that the server already has must be in it.
        serverJob.items.flatMap(({ photos }) => photos),
      );
    editedJobs.set(jobId, job);
    return job;
  }

  return {
    start() {
      let isStopped = false;
      let unsubscribe: (() => void) | undefined;
      void loadDeviceData().then(() => {
        if (!isStopped)
          unsubscribe = openJobsQuery.subscribe((jobs) => void receiveOpenJobs(jobs), receiveListenerError);
      });
      return () => {
        isStopped = true;
        unsubscribe?.();
      };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setUploadEnabled: uploader.setEnabled,
    uploadNow: () => uploader.scheduleUpload(0),
    flush: uploader.flush,

    getOpenJobs: () => openJobIds?.flatMap((jobId) => getJob(jobId) ?? []),
    getListenerError: () => listenerError,
    getJob,

    setClosedJob(jobId, job) {
      const isOutdated = job !== null && job.revision < (serverJobs.get(jobId)?.revision ?? 0);
      if (isOutdated || openJobIds?.includes(jobId)) return;
      serverJobs.set(jobId, job);
      notifyListeners();
    },

    getEdits: queue.getEdits,
    getLocalEdits,

    addEdit(newEdit) {
      queue.add(newEdit);
      uploader.scheduleUpload(UPLOAD_DEBOUNCE_MS);
    },

    retryEdits(editIds) {
      queue.setOutcomes(new Map(editIds.map((editId) => [editId, { status: 'pending' }])));
      uploader.scheduleUpload(0);
    },

    discardEdits: queue.remove,
    readFinishDraft: jobCache.readFinishDraft,
    writeFinishDraft: jobCache.writeFinishDraft,
  };
}
