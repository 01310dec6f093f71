import { type Billing } from '../../src/adapters/billing/Billing';
import { storeBilling } from '../../src/adapters/billing/storeBilling';

export function createFakeBilling(): Billing {
  return storeBilling;
}
