import { AppError, memberCollection, transferOwnershipContract } from '@rigwright/domain';

import { requireCurrentOwner } from '../account/membership';
import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';

export const transferOwnership = defineCallable(
  transferOwnershipContract,
  { access: 'owner' },
  ({ memberId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      await requireCurrentOwner(context, transaction);
      const { status, role } = await getCompanyDocument(context, memberCollection, memberId, transaction);
      if (status !== 'active') throw new AppError('not-found', `member ${memberId} has status ${status}`);
      if (role === 'owner') return;

      const members = getCollection(context.firestore, memberCollection);
      transaction.update(members.doc(context.member.id), { role: 'mechanic' });
      transaction.update(members.doc(memberId), { role: 'owner' });
    }),
);
