import { companyCollection, updateCompanyContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/documents';

export const updateCompany = defineCallable(
  updateCompanyContract,
  { access: 'owner' },
  async ({ name, timeZone, language }, { firestore, companyId }) => {
    await getCollection(firestore, companyCollection).doc(companyId).update({ name, timeZone, language });
  },
);
