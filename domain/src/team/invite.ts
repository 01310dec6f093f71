import { memberCollection, type Member } from '../account/member';
import { type Collection } from '../common/collection';

export const INVITE_VALIDITY_DAY_COUNT = 7;
export const MAX_DAILY_INVITE_COUNT = 30;

/** A member document that has no user yet. A company has at most one for each address. */
export interface Invite extends Member {
  status: 'invited';
  /** The expiry of its newest token. */
  expiresAt: number;
}

export const inviteCollection: Collection<Invite> = { name: memberCollection.name };

export function isInvite(member: Member): member is Invite {
  return member.status === 'invited';
}
