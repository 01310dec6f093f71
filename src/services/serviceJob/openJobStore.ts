import {
  OPEN_JOB_STATES,
  saveJobItemsContract,
  serviceJobCollection,
  type ServiceJob,
} from '@rigwright/domain';
import { where } from 'firebase/firestore';

import { type AppDependencies } from '../../adapters/AppDependencies';
import { callFunction } from '../common/callFunction';
import { type DeviceCache } from '../common/deviceCache';
import { createItemQuery, createListQuery, type CompanyScope, type LiveQuery } from '../common/liveQuery';
import { createJobCache } from './jobCache';
import { createJobStore, type JobStore } from './jobStore';
import { createEditStorage } from './storedEdits';

export function createJobQuery(scope: CompanyScope, jobId: string): LiveQuery<ServiceJob | null> {
  return createItemQuery(scope, serviceJobCollection, jobId);
}

/** Returns the job store of `memberId`, connected to Firebase and to the device's storage. */
export function openJobStore(
  { storage, mediaStore, files, crashReporter }: AppDependencies,
  scope: CompanyScope,
  memberId: string,
  deviceCache: DeviceCache,
): JobStore {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  return createJobStore({
    memberId,
    editStorage: createEditStorage(storage, memberId, reportError),
    jobCache: createJobCache(deviceCache),
    openJobsQuery: createListQuery(scope, serviceJobCollection, {
      key: 'openJobs',
      constraints: [where('state', 'in', OPEN_JOB_STATES)],
    }),
    transport: {
      saveEdits: (request) => callFunction(scope.firebase, saveJobItemsContract, request),
      uploadPhoto: (file, attachmentId, signal) =>
        mediaStore.put(file, { attachmentId, kind: 'photo' }, { signal }),
    },
    deleteFile: (file) => files.deleteFile(file),
    reportError,
  });
}
