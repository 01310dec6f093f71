import { updateSubscriptionContract } from '@rigwright/domain';

import { type Billing } from '../../adapters/billing/Billing';
import { callFunction } from '../common/callFunction';
import { type CompanyScope } from '../common/liveQuery';

export type PurchaseAction = 'subscribe' | 'restore';
export type PurchaseResult = 'subscribed' | 'restored' | 'cancelled' | 'nothingToRestore';

/** Gets a purchase from the store and has the server verify it. */
export async function runPurchaseAction(
  { firebase, companyId }: CompanyScope,
  billing: Billing,
  action: PurchaseAction,
): Promise<PurchaseResult> {
  const purchaseId = await billing[action](companyId);
  if (purchaseId === null) return action === 'subscribe' ? 'cancelled' : 'nothingToRestore';
  await callFunction(firebase, updateSubscriptionContract, { purchaseId });
  return action === 'subscribe' ? 'subscribed' : 'restored';
}
