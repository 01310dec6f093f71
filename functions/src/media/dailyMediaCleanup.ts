import { type CompanyDocument } from '@rigwright/domain';
import { type Query } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { BASE_FUNCTION_OPTIONS } from '../common/defineCallable';
import { getCollection, readDocuments } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { deletionCollection, uploadCollection } from './collections';
import { deleteAttachment, deleteParts } from './deleteAttachments';

const BATCH_SIZE = 20;

/** `removeDocument` must remove its document from the results of `query`. */
async function drainQuery<Document extends CompanyDocument>(
  query: Query<Document>,
  removeDocument: (document: Document) => Promise<void>,
): Promise<void> {
  let documents: Document[];
  do {
    documents = await readDocuments(query.limit(BATCH_SIZE));
    await Promise.all(documents.map(removeDocument));
  } while (documents.length === BATCH_SIZE);
}

/** Deletes abandoned uploads and attachments that nothing claimed, and finishes interrupted deletions. */
export function dailyMediaCleanup({ firestore, getTime }: FunctionDependencies): ScheduleFunction {
  return onSchedule(
    { ...BASE_FUNCTION_OPTIONS, schedule: 'every day 02:30', timeZone: 'UTC', timeoutSeconds: 540 },
    async () => {
      const now = getTime();
      await drainQuery(
        getCollection(firestore, uploadCollection).where('expiresAt', '<=', now),
        ({ id, companyId }) => deleteAttachment({ firestore, companyId }, id, now),
      );
      await drainQuery(getCollection(firestore, deletionCollection), ({ id, companyId }) =>
        deleteParts({ firestore, companyId }, id),
      );
    },
  );
}
