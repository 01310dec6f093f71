import { type BillingErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const billing = {};

export const billingErrors: ErrorTable<BillingErrorCode> = {};
