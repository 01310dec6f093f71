import { AppError } from '@rigwright/domain';

import { type Billing } from './Billing';

function rejectWithoutStore(): Promise<never> {
  return Promise.reject(new AppError('store-not-configured', 'no store is configured'));
}

/** No store is connected, so nothing can be bought. */
export const storeBilling: Billing = {
  getState: async () => ({ status: 'unavailable' }),
  subscribe: rejectWithoutStore,
  restore: rejectWithoutStore,
  manageSubscription: rejectWithoutStore,
};
