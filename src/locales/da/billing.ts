import type * as english from '../en/billing';

export const billing: typeof english.billing = {};

export const billingErrors: typeof english.billingErrors = {};
