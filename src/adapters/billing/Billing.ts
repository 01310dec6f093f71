/** The store's view of a company. Only the server's `Company.plan` grants Pro. */
export type BillingState =
  | { status: 'unavailable' }
  | {
      status: 'free' | 'pro';
      /** Formatted by the store, in the user's currency. */
      monthlyPrice: string;
    };

/** The app store's billing. A purchase is made for one `companyId`. */
export interface Billing {
  getState(companyId: string): Promise<BillingState>;
  /** Resolves with the purchase id, or `null` if the user cancels. Rejects with `purchase-failed`. */
  subscribe(companyId: string): Promise<string | null>;
  /** Resolves with the id of the store account's running purchase, or `null` without one. */
  restore(companyId: string): Promise<string | null>;
  /** Opens the store's page for changing or ending the subscription, and resolves when it closes. */
  manageSubscription(companyId: string): Promise<void>;
}
