import { AppError, deleteAccountContract, memberCollection, MINUTE_MS } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { deleteDocuments, getCollection } from '../common/documents';
import { inviteTokenCollection } from '../team/inviteTokens';
import { ignoreMissingUser } from './authUsers';
import { deleteCompanyData, startCompanyDeletion } from './companyDeletion';
import { findActiveMember } from './membership';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount = defineCallable(
  deleteAccountContract,
  { access: 'user' },
  async ({ deletesCompany }, context) => {
    const { auth, firestore, user, getTime } = context;
    if (getTime() - user.authenticatedAt > MAX_SIGN_IN_AGE_MS) {
      throw new AppError('recent-sign-in-required', `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms`);
    }

    const companyDeletion = await firestore.runTransaction(async (transaction) => {
      const member = await findActiveMember(context, user.uid, transaction);
      if (member?.role !== 'owner') {
        transaction.delete(getCollection(firestore, memberCollection).doc(user.uid));
        return null;
      }
      if (!deletesCompany) {
        throw new AppError('ownership-transfer-required', `uid ${user.uid} owns company ${member.companyId}`);
      }
      return startCompanyDeletion(context, transaction, member);
    });

    // The tokens of an accepted invite hold the user's email address.
    await deleteDocuments(
      getCollection(firestore, inviteTokenCollection)
        .where('email', '==', user.email)
        .where('state', '==', 'accepted'),
    );
    if (companyDeletion === null) await auth.deleteUser(user.uid).catch(ignoreMissingUser);
    else await deleteCompanyData(context, companyDeletion);
  },
);
