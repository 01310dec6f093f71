import { acceptInviteContract, AppError, inviteCollection } from '@rigwright/domain';

import { requireExistingUser } from '../account/authUsers';
import { findActiveMember, setActiveMember } from '../account/membership';
import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { endInvite, getTokenReference, requirePendingToken } from './inviteTokens';

export const acceptInvite = defineCallable(
  acceptInviteContract,
  { access: 'user' },
  async ({ token, displayName, language }, context) => {
    const { firestore, user, getTime } = context;
    await requireExistingUser(context);

    await firestore.runTransaction(async (transaction) => {
      const inviteToken = (await transaction.get(getTokenReference(firestore, token))).data();
      const member = await findActiveMember(context, user.uid, transaction);
      const isRepeat =
        inviteToken?.state === 'accepted' &&
        inviteToken.email === user.email &&
        inviteToken.companyId === member?.companyId;
      if (isRepeat) return;

      const { companyId, inviteId, email } = requirePendingToken(inviteToken, getTime());
      if (email !== user.email) {
        throw new AppError('invite-wrong-email', `${inviteId} is not for uid ${user.uid}`, { email });
      }
      if (member !== null) {
        throw new AppError('already-in-company', `uid ${user.uid} is in company ${member.companyId}`);
      }
      // A company deletion removes the invite at once and its tokens later.
      const scope = { firestore, companyId };
      if ((await findCompanyDocument(scope, inviteCollection, inviteId, transaction)) === null) {
        throw new AppError('invite-not-found', `${inviteId} has been deleted`);
      }

      await endInvite(scope, transaction, inviteId, 'accepted');
      setActiveMember(context, transaction, { companyId, role: 'mechanic', displayName, language });
    });
  },
);
