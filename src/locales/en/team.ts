import { type TeamErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const team = {};

export const teamErrors: ErrorTable<TeamErrorCode> = {};
