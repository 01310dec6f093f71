import { AppError, companyCollection, updateSubscriptionContract, type Company } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/documents';

function isPaidUntil({ plan, planExpiresAt }: Company, timestamp: number): boolean {
  return plan === 'pro' && (planExpiresAt === null || planExpiresAt >= timestamp);
}

export const updateSubscription = defineCallable(
  updateSubscriptionContract,
  { access: 'owner' },
  async ({ purchaseId }, { firestore, purchaseVerifier, companyId, getTime }) => {
    const purchase = await purchaseVerifier.verify(purchaseId);
    if (purchase.companyId !== companyId) {
      throw new AppError('purchase-for-other-company', `the purchase is not for company ${companyId}`);
    }
    if (purchase.expiresAt <= getTime()) {
      throw new AppError('purchase-expired', `the purchase expired at ${purchase.expiresAt}`);
    }

    const reference = getCollection(firestore, companyCollection).doc(companyId);
    await firestore.runTransaction(async (transaction) => {
      const company = (await transaction.get(reference)).data();
      if (company === undefined) throw new AppError('not-a-member', `company ${companyId} does not exist`);
      if (isPaidUntil(company, purchase.expiresAt)) return;
      transaction.update(reference, { plan: 'pro', planExpiresAt: purchase.expiresAt });
    });
  },
);
