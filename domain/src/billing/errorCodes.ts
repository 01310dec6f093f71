export type BillingErrorCode =
  | 'store-not-configured'
  | 'purchase-failed'
  | 'purchase-not-verified'
  | 'purchase-expired'
  | 'purchase-for-other-company';
