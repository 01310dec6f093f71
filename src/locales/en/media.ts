import { type MediaErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const media = {};

export const mediaErrors: ErrorTable<MediaErrorCode> = {};
