import { type ChatErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const chat = {};

export const chatErrors: ErrorTable<ChatErrorCode> = {};
