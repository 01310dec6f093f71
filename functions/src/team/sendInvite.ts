import { AppError, sendInviteContract } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';

import { defineCallable } from '../common/defineCallable';
import { createInviteEmail } from './inviteEmail';
import { getTokenReference } from './inviteTokens';
import { findIssuedToken, issueInviteToken } from './issueInviteToken';

export const sendInvite = defineCallable(
  sendInviteContract,
  { access: 'owner', secrets: 'mailer' },
  async (request, context) => {
    const { firestore, mailer, member, companyId } = context;
    const company = await context.getCompany();
    const token = await firestore.runTransaction(async (transaction) => {
      const isRepeat = (await findIssuedToken(context, transaction, request)) !== undefined;
      return isRepeat ? null : issueInviteToken(context, transaction, request);
    });
    if (token === null) return;

    const invite = { companyName: company.name, inviterName: member.displayName, email: request.email };
    try {
      await mailer.send(createInviteEmail(invite, token, company.language, context.getFunctionsUrl()));
    } catch (error) {
      logError(`the invite email of company ${companyId} was not sent`, error);
      // Without its token, a repeat of the request sends the email again.
      await getTokenReference(firestore, token).delete();
      throw new AppError('invite-email-failed', 'the mailer refused the invite email');
    }
  },
);
