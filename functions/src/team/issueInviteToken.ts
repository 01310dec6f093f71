import {
  AppError,
  DAY_MS,
  INVITE_VALIDITY_DAY_COUNT,
  inviteCollection,
  MAX_DAILY_INVITE_COUNT,
  memberCollection,
  type InviteRequest,
} from '@rigwright/domain';
import { type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import { requireCurrentOwner } from '../account/membership';
import { getCollection, queryCompanyDocuments } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { reserveQuota, type Quota } from '../common/quota';
import {
  generateToken,
  getInviteId,
  getTokenReference,
  inviteTokenCollection,
  type InviteToken,
} from './inviteTokens';

const INVITE_QUOTA: Quota = {
  name: 'invites',
  limit: MAX_DAILY_INVITE_COUNT,
  windowMs: DAY_MS,
  errorCode: 'daily-invite-limit',
};

/** Returns the token document that an earlier run of `request` created. */
export async function findIssuedToken(
  context: MemberContext,
  transaction: Transaction,
  { requestId, email }: InviteRequest,
): Promise<QueryDocumentSnapshot<InviteToken> | undefined> {
  const query = queryCompanyDocuments(context, inviteTokenCollection)
    .where('inviteId', '==', getInviteId(context.companyId, email))
    .where('requestId', '==', requestId);
  return (await transaction.get(query.limit(1))).docs[0];
}

async function requireNoActiveMember(
  context: MemberContext,
  transaction: Transaction,
  email: string,
): Promise<void> {
  const query = queryCompanyDocuments(context, memberCollection)
    .where('email', '==', email)
    .where('status', '==', 'active');
  if (!(await transaction.get(query.limit(1))).empty) {
    throw new AppError(
      'already-a-member',
      `email belongs to an active member of company ${context.companyId}`,
    );
  }
}

/** Creates or renews the invite for `email` and returns a new token for it. */
export async function issueInviteToken(
  context: MemberContext,
  transaction: Transaction,
  { requestId, email }: InviteRequest,
): Promise<string> {
  const { firestore, companyId, member, getTime } = context;
  await requireCurrentOwner(context, transaction);
  await requireNoActiveMember(context, transaction, email);
  const countInvite = await reserveQuota(context, transaction, INVITE_QUOTA);

  const inviteId = getInviteId(companyId, email);
  const expiresAt = getTime() + INVITE_VALIDITY_DAY_COUNT * DAY_MS;
  const token = generateToken();
  const tokenReference = getTokenReference(firestore, token);

  countInvite();
  transaction.set(getCollection(firestore, inviteCollection).doc(inviteId), {
    id: inviteId,
    companyId,
    authUid: null,
    email,
    displayName: email,
    language: member.language,
    role: 'mechanic',
    status: 'invited',
    createdAt: getTime(),
    expiresAt,
  });
  transaction.create(tokenReference, {
    id: tokenReference.id,
    companyId,
    inviteId,
    requestId,
    email,
    inviterName: member.displayName,
    state: 'pending',
    expiresAt,
  });
  return token;
}
