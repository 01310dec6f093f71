import { type Language, type ServiceJob } from '@rigwright/domain';

import { type DeviceCache } from '../common/deviceCache';

/** What has been entered in the Finish sheet. */
export interface FinishDraft {
  readingText: string;
  reportLanguage: Language;
  signature: string;
}

/** The open jobs in the device cache. Each is pinned under its own key until it is finished or discarded. */
export interface JobCache {
  /** Returns `undefined` if nothing has been cached. A corrupt job is left out. */
  readOpenJobs(): Promise<ServiceJob[] | undefined>;
  writeOpenJobs(jobs: ServiceJob[]): Promise<void>;
  readFinishDraft(jobId: string): Promise<FinishDraft | null>;
  writeFinishDraft(jobId: string, draft: FinishDraft): Promise<void>;
}

const INDEX_KEY = 'openJobIds';

const getJobKey = (jobId: string): string => `openJob/${jobId}`;
const getDraftKey = (jobId: string): string => `finishDraft/${jobId}`;

export function createJobCache(deviceCache: DeviceCache): JobCache {
  let cachedRevisions = new Map<string, number | undefined>();

  async function readJob(jobId: string): Promise<ServiceJob[]> {
    const job = await deviceCache.read<ServiceJob | null>(getJobKey(jobId));
    return job?.id === jobId && Array.isArray(job.items) ? [job] : [];
  }

  return {
    async readOpenJobs() {
      const jobIds = await deviceCache.read<string[]>(INDEX_KEY);
      if (!Array.isArray(jobIds)) return undefined;
      const jobs = (await Promise.all(jobIds.map(readJob))).flat();
      cachedRevisions = new Map(
        jobIds.map((jobId) => [jobId, jobs.find(({ id }) => id === jobId)?.revision]),
      );
      return jobs;
    },

    async writeOpenJobs(jobs) {
      const changedJobs = jobs.filter(({ id, revision }) => cachedRevisions.get(id) !== revision);
      const closedJobIds = [...cachedRevisions.keys()].filter(
        (jobId) => !jobs.some(({ id }) => id === jobId),
      );
      cachedRevisions = new Map(jobs.map(({ id, revision }) => [id, revision]));
      // An unpinned `null` frees the space of a closed job at once, and its key with the next eviction.
      await Promise.all([
        ...closedJobIds
          .flatMap((jobId) => [getJobKey(jobId), getDraftKey(jobId)])
          .map((key) => deviceCache.write(key, null)),
        ...changedJobs.map((job) => deviceCache.write(getJobKey(job.id), job, true)),
        deviceCache.write(INDEX_KEY, [...cachedRevisions.keys()], true),
      ]);
    },

    async readFinishDraft(jobId) {
      const draft = await deviceCache.read<FinishDraft | null>(getDraftKey(jobId));
      return typeof draft?.readingText === 'string' && typeof draft.signature === 'string' ? draft : null;
    },

    writeFinishDraft: (jobId, draft) =>
      deviceCache.write(getDraftKey(jobId), draft, cachedRevisions.has(jobId)),
  };
}
