import { MINUTE_MS } from '@rigwright/domain';

import { defineDeletionResumer } from '../common/defineDeletionResumer';
import { DEPENDENT_DELETERS } from './dependentDocuments';
import { pendingDeletionCollection } from './pendingDeletion';

/** Longer than any callable's timeout, so the request that started the deletion has ended. */
const MIN_DELETION_AGE_MS = 10 * MINUTE_MS;

/** Completes the interrupted deletions of chats, vehicles and jobs. */
export const resumeDeletions = defineDeletionResumer(
  pendingDeletionCollection,
  MIN_DELETION_AGE_MS,
  async ({ firestore }, { companyId, collectionName, documentId }) => {
    // A repeated creation request can have used the id again.
    const document = await firestore.collection(collectionName).doc(documentId).get();
    if (document.get('companyId') === companyId) return;
    await DEPENDENT_DELETERS[collectionName]({ firestore, companyId }, documentId);
  },
);
