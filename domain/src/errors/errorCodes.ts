import { type AccountErrorCode } from '../account/errorCodes';
import { type BillingErrorCode } from '../billing/errorCodes';
import { type ChatErrorCode } from '../chat/errorCodes';
import { type FleetErrorCode } from '../fleet/errorCodes';
import { type MediaErrorCode } from '../media/errorCodes';
import { type ServiceJobErrorCode } from '../serviceJob/errorCodes';
import { type TeamErrorCode } from '../team/errorCodes';

export type CommonErrorCode =
  | 'no-connection'
  | 'timeout'
  | 'unauthenticated'
  | 'not-a-member'
  | 'owner-required'
  | 'pro-required'
  | 'not-found'
  | 'invalid-request'
  | 'device-storage-failed'
  | 'server-error'
  | 'unexpected-error';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BillingErrorCode
  | ChatErrorCode
  | FleetErrorCode
  | MediaErrorCode
  | ServiceJobErrorCode
  | TeamErrorCode;

// `unauthenticated` is included because the SDK sends a call without a token when a token refresh fails.
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'no-connection',
  'timeout',
  'unauthenticated',
  'server-error',
  'unexpected-error',
];

/** Returns whether repeating the same request can succeed. */
export function isTransientErrorCode(errorCode: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(errorCode);
}
