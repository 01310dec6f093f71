import { updateSubscription } from './updateSubscription';

export const billingFunctions = { updateSubscription };
