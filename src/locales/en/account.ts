import { type AccountErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const account = {};

export const accountErrors: ErrorTable<AccountErrorCode> = {};
