export type TeamErrorCode =
  | 'already-a-member'
  | 'daily-invite-limit'
  | 'invite-email-failed'
  | 'invite-not-found'
  | 'invite-used'
  | 'invite-expired'
  | 'invite-cancelled'
  | 'invite-wrong-email'
  | 'owner-not-removable';
