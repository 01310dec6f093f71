import { AppError, isInvite, memberCollection, removeMemberContract } from '@rigwright/domain';

import { ignoreMissingUser } from '../account/authUsers';
import { requireCurrentOwner } from '../account/membership';
import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';

export const removeMember = defineCallable(
  removeMemberContract,
  { access: 'owner' },
  async ({ memberId }, context) => {
    const { auth, firestore } = context;
    await firestore.runTransaction(async (transaction) => {
      await requireCurrentOwner(context, transaction);
      const member = await getCompanyDocument(context, memberCollection, memberId, transaction);
      if (isInvite(member)) throw new AppError('not-found', `member ${memberId} is an invite`);
      if (member.role === 'owner')
        throw new AppError('owner-not-removable', `member ${memberId} is the owner`);
      transaction.update(getCollection(firestore, memberCollection).doc(memberId), { status: 'removed' });
    });
    await auth.revokeRefreshTokens(memberId).catch(ignoreMissingUser);
  },
);
