import type * as english from '../en/team';

export const team: typeof english.team = {};

export const teamErrors: typeof english.teamErrors = {};
