import { AppError, companyCollection, type Company } from '@rigwright/domain';

import { findDocument } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { getTokenReference, type InviteToken } from './inviteTokens';

/** Returns the document of `token` in any state, and its company. Throws `invite-not-found`. */
export async function readInvite(
  { firestore }: FunctionDependencies,
  token: string,
): Promise<{ inviteToken: InviteToken; company: Company }> {
  const inviteToken = (await getTokenReference(firestore, token).get()).data();
  const company = inviteToken && (await findDocument(firestore, companyCollection, inviteToken.companyId));
  if (!inviteToken || !company) {
    throw new AppError('invite-not-found', 'no company has an invite with the token');
  }
  return { inviteToken, company };
}
