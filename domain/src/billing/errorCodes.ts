export type BillingErrorCode = 'store-not-configured';
