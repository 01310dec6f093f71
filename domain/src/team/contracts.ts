import { object } from 'yup';

import { type Member } from '../account/member';
import { displayNameSchema } from '../account/schemas';
import { type CallableContract } from '../common/callable';
import { emailSchema, idSchema, languageSchema } from '../common/validation';
import { inviteTokenSchema } from './inviteToken';

export interface InviteRequest {
  /** A repeated request with this id adds no second token. */
  requestId: string;
  email: string;
}

const inviteRequestSchema = object({ requestId: idSchema, email: emailSchema });
const memberRequestSchema = object({ memberId: idSchema });

/** Invites `email`, or adds a token to its invite. After `invite-email-failed` the invite still exists. */
export const sendInviteContract: CallableContract<InviteRequest> = {
  name: 'sendInvite',
  timeoutSeconds: 60,
  requestSchema: inviteRequestSchema,
};

/** As `sendInvite`, but returns the link in place of emailing it. */
export const createInviteLinkContract: CallableContract<InviteRequest, { link: string; code: string }> = {
  name: 'createInviteLink',
  requestSchema: inviteRequestSchema,
};

export const cancelInviteContract: CallableContract<{ inviteId: string }> = {
  name: 'cancelInvite',
  requestSchema: object({ inviteId: idSchema }),
};

export interface InviteSummary {
  companyName: string;
  inviterName: string;
  email: string;
  /** Whether an auth user with `email` exists. */
  hasUser: boolean;
}

export const getInviteContract: CallableContract<{ token: string }, InviteSummary> = {
  name: 'getInvite',
  requestSchema: object({ token: inviteTokenSchema }),
};

export interface AcceptInviteRequest extends Pick<Member, 'displayName' | 'language'> {
  token: string;
}

export const acceptInviteContract: CallableContract<AcceptInviteRequest> = {
  name: 'acceptInvite',
  requestSchema: object({
    token: inviteTokenSchema,
    displayName: displayNameSchema,
    language: languageSchema,
  }),
};

export const removeMemberContract: CallableContract<{ memberId: string }> = {
  name: 'removeMember',
  requestSchema: memberRequestSchema,
};

export const transferOwnershipContract: CallableContract<{ memberId: string }> = {
  name: 'transferOwnership',
  requestSchema: memberRequestSchema,
};
