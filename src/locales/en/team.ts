import { type TeamErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const team = { title: 'Team', invite: 'Invite', memberCount: '{{memberCount}} members' };

export const teamErrors: ErrorTable<TeamErrorCode> = {};
