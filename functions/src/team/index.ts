import { acceptInvite } from './acceptInvite';
import { cancelInvite } from './cancelInvite';
import { createInviteLink } from './createInviteLink';
import { getInvite } from './getInvite';
import { openInvite } from './openInvite';
import { removeMember } from './removeMember';
import { sendInvite } from './sendInvite';
import { transferOwnership } from './transferOwnership';

export const teamFunctions = {
  acceptInvite,
  cancelInvite,
  createInviteLink,
  getInvite,
  openInvite,
  removeMember,
  sendInvite,
  transferOwnership,
};
