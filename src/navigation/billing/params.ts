export type BillingParamList = Record<never, never>;
