import { AppError, recallCollection, saveRecallContract, vehicleCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection, getCompanyDocument } from '../common/documents';

export const saveRecall = defineCallable(
  saveRecallContract,
  { access: 'pro' },
  ({ recallId, ...fields }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const [storedRecall] = await Promise.all([
        findCompanyDocument(context, recallCollection, recallId, transaction),
        getCompanyDocument(context, vehicleCollection, fields.vehicleId, transaction),
      ]);
      if (storedRecall !== null && storedRecall.vehicleId !== fields.vehicleId) {
        throw new AppError('not-found', `recall ${recallId} is not a recall of vehicle ${fields.vehicleId}`);
      }
      transaction.set(getCollection(context.firestore, recallCollection).doc(recallId), {
        id: recallId,
        companyId: context.companyId,
        state: 'open',
        createdBy: context.member.id,
        createdAt: context.getTime(),
        closedBy: null,
        closedAt: null,
        ...storedRecall,
        ...fields,
      });
    }),
);
