import { AppError, attachmentCollection, renameManualContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';

export const renameManual = defineCallable(
  renameManualContract,
  { access: 'pro' },
  ({ attachmentId, name }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { kind } = await getCompanyDocument(context, attachmentCollection, attachmentId, transaction);
      if (kind !== 'manual') throw new AppError('not-found', `attachment ${attachmentId} has kind ${kind}`);
      transaction.update(getCollection(context.firestore, attachmentCollection).doc(attachmentId), { name });
    }),
);
