import { AppError } from '@rigwright/domain';

import { type PurchaseVerifier } from './PurchaseVerifier';

/** No store is connected, so every purchase is refused. */
export const storePurchaseVerifier: PurchaseVerifier = {
  verify: () => Promise.reject(new AppError('store-not-configured', 'no store is configured')),
};
