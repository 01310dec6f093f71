import { AppError } from '@rigwright/domain';

import { type PurchaseVerifier } from '../../functions/src/adapters/PurchaseVerifier';
import { parseFakePurchaseId } from './fakePurchase';

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verify(purchaseId) {
    const purchase = parseFakePurchaseId(purchaseId);
    if (purchase === null) throw new AppError('purchase-not-verified', 'purchaseId is not a fake purchase');
    return purchase;
  },
};
