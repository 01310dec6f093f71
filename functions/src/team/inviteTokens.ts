import { createHash, randomInt } from 'node:crypto';

import {
  AppError,
  INVITE_TOKEN_ALPHABET,
  INVITE_TOKEN_LENGTH,
  inviteCollection,
  type Collection,
  type CompanyDocument,
} from '@rigwright/domain';
import { type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection, queryCompanyDocuments, type CompanyScope } from '../common/documents';

/** Its `id` is the token's SHA-256 hash. It outlasts its invite, so that a refusal can name its reason. */
export interface InviteToken extends CompanyDocument {
  inviteId: string;
  requestId: string;
  email: string;
  inviterName: string;
  state: 'pending' | 'accepted' | 'cancelled';
  expiresAt: number;
}

export const inviteTokenCollection: Collection<InviteToken> = { name: 'inviteToken' };

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function generateToken(): string {
  const getCharacter = (): string => INVITE_TOKEN_ALPHABET.charAt(randomInt(INVITE_TOKEN_ALPHABET.length));
  return Array.from({ length: INVITE_TOKEN_LENGTH }, getCharacter).join('');
}

/** The id is derived, so that concurrent invites for one address share a document and no id equals a uid. */
export function getInviteId(companyId: string, email: string): string {
  return `invite-${hashText(`${companyId}:${email}`)}`;
}

export function getTokenReference(firestore: Firestore, token: string): DocumentReference<InviteToken> {
  return getCollection(firestore, inviteTokenCollection).doc(hashText(token));
}

/** Returns `inviteToken` if it can be accepted at `now`. Otherwise throws the reason. */
export function requirePendingToken(inviteToken: InviteToken | undefined, now: number): InviteToken {
  if (inviteToken === undefined) throw new AppError('invite-not-found', 'no invite has the token');
  const { inviteId, state, expiresAt } = inviteToken;
  if (state === 'accepted') throw new AppError('invite-used', `${inviteId} has been accepted`);
  if (state === 'cancelled') throw new AppError('invite-cancelled', `${inviteId} has been cancelled`);
  if (expiresAt <= now)
    throw new AppError('invite-expired', `the token of ${inviteId} expired at ${expiresAt}`);
  return inviteToken;
}

/** Deletes the invite and sets `state` on all of its pending tokens. It reads before it writes. */
export async function endInvite(
  scope: CompanyScope,
  transaction: Transaction,
  inviteId: string,
  state: 'accepted' | 'cancelled',
): Promise<void> {
  const pendingTokens = await transaction.get(
    queryCompanyDocuments(scope, inviteTokenCollection)
      .where('inviteId', '==', inviteId)
      .where('state', '==', 'pending'),
  );
  pendingTokens.docs.forEach(({ ref }) => transaction.update(ref, { state }));
  transaction.delete(getCollection(scope.firestore, inviteCollection).doc(inviteId));
}
