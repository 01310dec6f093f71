import { AppError, type ErrorCode, type ErrorDetails } from '@rigwright/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'not-a-member': 'permission-denied',
  'owner-required': 'permission-denied',
  'pro-required': 'permission-denied',
  'not-found': 'not-found',
  'invalid-request': 'invalid-argument',
};

/** Every result has `ErrorDetails`, so the client can tell a server error from an unreachable server. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const details: ErrorDetails = { errorCode: error.errorCode, values: error.values };
    return new HttpsError(
      STATUS_BY_ERROR_CODE[error.errorCode] ?? 'failed-precondition',
      error.message,
      details,
    );
  }
  logError('unexpected error', error);
  const details: ErrorDetails = { errorCode: 'server-error', values: {} };
  return new HttpsError('internal', 'unexpected error', details);
}
