import { HOUR_MS } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { BASE_FUNCTION_OPTIONS } from '../common/defineCallable';
import { getCollection } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { companyDeletionCollection, deleteCompanyData } from './companyDeletion';

/** Longer than any function's timeout, so no request that began before the deletion can still write. */
const MIN_DELETION_AGE_MS = HOUR_MS;
const MAX_DELETION_COUNT = 100;

/** Repeats each company deletion once, which completes an interrupted one and removes late writes. */
export function resumeCompanyDeletions(dependencies: FunctionDependencies): ScheduleFunction {
  return onSchedule(
    { ...BASE_FUNCTION_OPTIONS, schedule: 'every 1 hours', timeoutSeconds: 540 },
    async () => {
      const deletions = await getCollection(dependencies.firestore, companyDeletionCollection)
        .where('requestedAt', '<=', dependencies.getTime() - MIN_DELETION_AGE_MS)
        .limit(MAX_DELETION_COUNT)
        .get();
      for (const deletion of deletions.docs) {
        try {
          await deleteCompanyData(dependencies, deletion.data());
          await deletion.ref.delete();
        } catch (error) {
          logError(`the deletion of company ${deletion.id} failed and is repeated in the next run`, error);
        }
      }
    },
  );
}
