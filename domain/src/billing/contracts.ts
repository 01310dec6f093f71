import { object } from 'yup';

import { type CallableContract } from '../common/callable';
import { createRequiredTextSchema } from '../common/validation';

export const updateSubscriptionContract: CallableContract<{ purchaseId: string }> = {
  name: 'updateSubscription',
  requestSchema: object({ purchaseId: createRequiredTextSchema(4_096) }),
};
