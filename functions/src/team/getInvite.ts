import { getInviteContract } from '@rigwright/domain';

import { ignoreMissingUser } from '../account/authUsers';
import { defineCallable } from '../common/defineCallable';
import { requirePendingToken } from './inviteTokens';
import { readInvite } from './readInvite';

export const getInvite = defineCallable(
  getInviteContract,
  { access: 'public' },
  async ({ token }, context) => {
    const { inviteToken, company } = await readInvite(context, token);
    const { email, inviterName } = requirePendingToken(inviteToken, context.getTime());
    const user = await context.auth.getUserByEmail(email).catch(ignoreMissingUser);
    return { companyName: company.name, inviterName, email, hasUser: user !== null };
  },
);
