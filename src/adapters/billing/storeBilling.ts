import { type Billing } from './Billing';

export const storeBilling: Billing = { getState: async () => ({ status: 'unavailable' }) };
