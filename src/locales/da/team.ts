import type * as english from '../en/team';

export const team: typeof english.team = {
  title: 'Team',
  invite: 'Invitér',
  memberCount: '{{memberCount}} personer',
};

export const teamErrors: typeof english.teamErrors = {};
