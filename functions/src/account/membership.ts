import { AppError, memberCollection, type Member } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { type UserContext } from '../common/defineCallable';
import { findDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { type FunctionDependencies } from '../dependencies';

/** Returns the member `uid` of any company, or `null` unless it is active. */
export async function findActiveMember(
  { firestore }: FunctionDependencies,
  uid: string,
  transaction?: Transaction,
): Promise<Member | null> {
  const member = await findDocument(firestore, memberCollection, uid, transaction);
  return member?.status === 'active' ? member : null;
}

/** Repeats the owner check in `transaction`, which orders it against a concurrent transfer or deletion. */
export async function requireCurrentOwner(context: MemberContext, transaction: Transaction): Promise<void> {
  const member = await findActiveMember(context, context.member.id, transaction);
  if (member?.role !== 'owner' || member.companyId !== context.companyId) {
    throw new AppError('owner-required', `member ${context.member.id} is no longer the owner`);
  }
}

/** Makes the caller an active member, replacing a removed member with the same uid. */
export function setActiveMember(
  { firestore, user, getTime }: UserContext,
  transaction: Transaction,
  fields: Pick<Member, 'companyId' | 'role' | 'displayName' | 'language'>,
): void {
  transaction.set(getCollection(firestore, memberCollection).doc(user.uid), {
    ...fields,
    id: user.uid,
    authUid: user.uid,
    email: user.email,
    status: 'active',
    createdAt: getTime(),
  });
}
