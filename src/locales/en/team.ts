import { type TeamErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const team = {
  title: 'Team',
  subtitle: 'Everyone here sees all chats.',
  invite: 'Invite',
  inviteEmail: "Mechanic's email",
  inviteSent: 'Invite sent to {{email}}',
  memberCount: '{{memberCount}} members',
  members: 'Members · {{memberCount}}',
  invited: 'Invited · {{inviteCount}}',
  you: '{{name}} (you)',
  memberActions: 'Options for {{name}}',
  ownerOnly: 'Only the owner can invite and remove members.',
  expiresInDays: 'Expires in {{dayCount}} days',
  expiresSoon: 'Expires soon',
  expired: 'Expired. Send it again.',
  shareLink: 'Share link',
  sendAgain: 'Send again',
  empty: {
    title: 'Invite your mechanics',
    message: 'Each mechanic gets their own login, and can open every earlier case and its fix.',
  },
  link: {
    hint: 'The link and the code work once, for this address only, for {{dayCount}} days.',
    message:
      'Join {{companyName}} on Rigwright: {{link}}\n\nOr tap “I have an invite” in the app and enter {{code}}',
    share: 'Share',
    copy: 'Copy link and code',
    copied: 'Copied',
  },
  cancel: {
    action: 'Cancel the invite for {{email}}',
    title: 'Cancel this invite?',
    message: 'Every link and code for {{email}} stops working.',
    confirm: 'Cancel invite',
    keep: 'Keep invite',
  },
  remove: {
    action: 'Remove from team',
    title: 'Remove {{name}}?',
    message: '{{name}} loses access at once. Their chats and service jobs stay with the company.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  transfer: {
    action: 'Make owner',
    title: 'Make {{name}} the owner?',
    message:
      'You become a mechanic. Only {{name}} can then manage the team and the plan, or hand ownership back.',
    confirm: 'Transfer ownership',
    done: '{{name}} is now the owner',
  },
  code: {
    title: 'Join your company',
    subtitle: 'Type the code from your invite, or paste its link.',
    label: 'Invite code',
    placeholder: 'XXXX-XXXX-XXXX-XXXX',
    invalid: 'A code has {{length}} letters and digits. Check it against your invite.',
    submit: 'Continue',
  },
  join: {
    loading: 'Opening your invite',
    title: 'Join {{companyName}}',
    subtitle: '{{inviterName}} has invited you.',
    newPassword: 'Choose a password',
    currentPassword: 'Your Rigwright password',
    submit: 'Join',
    switchUser: 'Sign out and continue',
    welcome: 'Welcome to {{companyName}}',
  },
};

export const teamErrors: ErrorTable<TeamErrorCode> = {
  'already-a-member': {
    title: 'They are already in your team.',
    nextStep: 'They can sign in with this email.',
  },
  'daily-invite-limit': {
    title: 'You can send {{limit}} invites a day.',
    nextStep: 'Send the rest tomorrow.',
  },
  'invite-email-failed': {
    title: 'The email could not be sent.',
    nextStep: 'The invite is saved. Tap Share link and send it yourself.',
  },
  'invite-not-found': {
    title: 'This invite was not found.',
    nextStep: 'Check the code, or ask the owner for a new one.',
  },
  'invite-used': {
    title: 'This invite has been used.',
    nextStep: 'If that was you, sign in. If not, ask the owner for a new one.',
  },
  'invite-expired': { title: 'This invite has expired.', nextStep: 'Ask the owner to send it again.' },
  'invite-cancelled': { title: 'This invite was cancelled.', nextStep: 'Ask the owner for a new one.' },
  'invite-wrong-email': {
    title: 'This invite is for another email.',
    nextStep: 'Sign out to join as {{email}}, or ask the owner to invite your address.',
  },
  'owner-not-removable': {
    title: 'The owner cannot be removed.',
    nextStep: 'Make a colleague the owner first.',
  },
};
