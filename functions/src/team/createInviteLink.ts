import { createInviteLinkContract, formatInviteCode, getInviteLink } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { generateToken, getTokenReference } from './inviteTokens';
import { findIssuedToken, issueInviteToken } from './issueInviteToken';

export const createInviteLink = defineCallable(
  createInviteLinkContract,
  { access: 'owner' },
  async (request, context) => {
    const token = await context.firestore.runTransaction(async (transaction) => {
      const lostToken = await findIssuedToken(context, transaction, request);
      if (lostToken === undefined) return issueInviteToken(context, transaction, request);

      // Only the hash is stored, so a repeat replaces the token whose response was lost.
      const newToken = generateToken();
      const reference = getTokenReference(context.firestore, newToken);
      transaction.delete(lostToken.ref);
      transaction.create(reference, { ...lostToken.data(), id: reference.id });
      return newToken;
    });
    return { link: getInviteLink(context.getFunctionsUrl(), token), code: formatInviteCode(token) };
  },
);
