import { type ServiceJobErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const serviceJob = {};

export const serviceJobErrors: ErrorTable<ServiceJobErrorCode> = {};
