import { AppError, companyCollection, createCompanyContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/documents';
import { requireExistingUser } from './authUsers';
import { companyDeletionCollection } from './companyDeletion';
import { findActiveMember, setActiveMember } from './membership';

export const createCompany = defineCallable(
  createCompanyContract,
  { access: 'user' },
  async ({ companyId, companyName, displayName, language, timeZone }, context) => {
    const { firestore, user, getTime } = context;
    const companyReference = getCollection(firestore, companyCollection).doc(companyId);
    const deletionReference = getCollection(firestore, companyDeletionCollection).doc(companyId);
    await requireExistingUser(context);

    await firestore.runTransaction(async (transaction) => {
      const member = await findActiveMember(context, user.uid, transaction);
      if (member?.companyId === companyId) return;
      if (member !== null) {
        throw new AppError('already-in-company', `uid ${user.uid} is in company ${member.companyId}`);
      }
      // The documents of a company that is being deleted still carry its id.
      const snapshots = await Promise.all([
        transaction.get(companyReference),
        transaction.get(deletionReference),
      ]);
      if (snapshots.some(({ exists }) => exists)) {
        throw new AppError('invalid-request', `companyId ${companyId} is in use`);
      }

      transaction.create(companyReference, {
        id: companyId,
        name: companyName,
        plan: 'free',
        planExpiresAt: null,
        timeZone,
        language,
        createdAt: getTime(),
      });
      setActiveMember(context, transaction, { companyId, role: 'owner', displayName, language });
    });
  },
);
