export type BillingParamList = { Plan: undefined };
