import { deleteServicePlanContract, servicePlanCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';

export const deleteServicePlan = defineCallable(
  deleteServicePlanContract,
  { access: 'pro' },
  async ({ planId }, context) => {
    if ((await findCompanyDocument(context, servicePlanCollection, planId)) === null) return;
    await getCollection(context.firestore, servicePlanCollection).doc(planId).delete();
  },
);
