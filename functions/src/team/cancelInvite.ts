import { AppError, cancelInviteContract, isInvite, memberCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { endInvite } from './inviteTokens';

export const cancelInvite = defineCallable(
  cancelInviteContract,
  { access: 'owner' },
  ({ inviteId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const member = await findCompanyDocument(context, memberCollection, inviteId, transaction);
      if (member === null) return;
      if (!isInvite(member)) throw new AppError('not-found', `member ${inviteId} is not an invite`);
      await endInvite(context, transaction, inviteId, 'cancelled');
    }),
);
