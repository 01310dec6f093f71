import { MINUTE_MS } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { BASE_FUNCTION_OPTIONS } from '../common/defineCallable';
import { getCollection } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { completeDeletion, pendingDeletionCollection } from './pendingDeletion';

/** Longer than any callable's timeout, so the request that started the deletion has ended. */
const MIN_DELETION_AGE_MS = 10 * MINUTE_MS;
const MAX_DELETION_COUNT = 100;

/** Completes the interrupted deletions of chats, vehicles and jobs. */
export function resumeDeletions({ firestore, getTime }: FunctionDependencies): ScheduleFunction {
  return onSchedule(
    { ...BASE_FUNCTION_OPTIONS, schedule: 'every 1 hours', timeoutSeconds: 540 },
    async () => {
      const markers = await getCollection(firestore, pendingDeletionCollection)
        .where('requestedAt', '<=', getTime() - MIN_DELETION_AGE_MS)
        .limit(MAX_DELETION_COUNT)
        .get();
      for (const marker of markers.docs) {
        const { companyId, collectionName, documentId } = marker.data();
        try {
          // A repeated creation request can have used the id again.
          const document = await firestore.collection(collectionName).doc(documentId).get();
          if (document.get('companyId') === companyId) await marker.ref.delete();
          else await completeDeletion({ firestore, companyId }, collectionName, documentId);
        } catch (error) {
          logError(`the deletion of ${collectionName} ${documentId} failed`, error);
        }
      }
    },
  );
}
