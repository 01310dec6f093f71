import { AppError, DAY_MS } from '@rigwright/domain';

import { type Billing } from '../../src/adapters/billing/Billing';
import { type FirebaseClient } from '../../src/adapters/firebaseClient';
import { type KeyValueStorage } from '../../src/adapters/KeyValueStorage';
import { expirePlan } from './expirePlan';
import { formatFakePurchaseId, parseFakePurchaseId } from './fakePurchase';

export type FakeStoreChoice = 'pay' | 'decline' | 'disconnect' | 'expire' | 'cancel';

/** Takes the place of the store's own dialog. Resolves with one of `choices`. */
export type FakeStorePrompt = (choices: [FakeStoreChoice, ...FakeStoreChoice[]]) => Promise<FakeStoreChoice>;

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

function getPurchaseKey(companyId: string): string {
  return `fakeStore:v1:${companyId}:purchase`;
}

/** Keeps its purchases in `storage`. The default `prompt` pays and expires without asking. */
export function createFakeBilling(
  firebase: FirebaseClient,
  storage: KeyValueStorage,
  prompt: FakeStorePrompt = async ([firstChoice]) => firstChoice,
): Billing {
  let isConnected = true;

  async function findRunningPurchaseId(companyId: string): Promise<string | null> {
    const purchaseId = await storage.getItem(getPurchaseKey(companyId));
    const purchase = parseFakePurchaseId(purchaseId ?? '');
    return purchase !== null && purchase.expiresAt > Date.now() ? purchaseId : null;
  }

  return {
    async getState(companyId) {
      if (!isConnected) return { status: 'unavailable' };
      return {
        status: (await findRunningPurchaseId(companyId)) === null ? 'free' : 'pro',
        monthlyPrice: '€49',
      };
    },

    async subscribe(companyId) {
      const choice = await prompt(['pay', 'decline', 'disconnect', 'cancel']);
      isConnected = choice !== 'disconnect';
      if (choice === 'cancel' || !isConnected) return null;
      if (choice === 'decline') throw new AppError('purchase-failed', 'the fake store declined the payment');
      const purchaseId = formatFakePurchaseId({ companyId, expiresAt: Date.now() + SUBSCRIPTION_PERIOD_MS });
      await storage.setItem(getPurchaseKey(companyId), purchaseId);
      return purchaseId;
    },

    restore: findRunningPurchaseId,

    async manageSubscription(companyId) {
      if ((await prompt(['expire', 'cancel'])) !== 'expire') return;
      await storage.removeItem(getPurchaseKey(companyId));
      await expirePlan(firebase, companyId);
    },
  };
}
