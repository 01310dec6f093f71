import { AppError, type ErrorCode, type ErrorDetails } from '@rigwright/domain';
import { FirebaseError } from 'firebase/app';

// The functions attach `ErrorDetails` to every error, so `functions/internal` without them is a network failure.
const ERROR_CODE_BY_FIREBASE_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/network-request-failed': 'no-connection',
  'auth/timeout': 'timeout',
  'auth/user-token-expired': 'unauthenticated',
  'functions/internal': 'no-connection',
  'functions/unavailable': 'server-error',
  'functions/resource-exhausted': 'server-error',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'not-a-member',
  unavailable: 'no-connection',
};

export function isErrorDetails(value: unknown): value is ErrorDetails {
  return typeof value === 'object' && value !== null && 'errorCode' in value && 'values' in value;
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unexpected-error', String(error));
  if ('details' in error && isErrorDetails(error.details)) {
    return new AppError(error.details.errorCode, error.message, error.details.values);
  }
  return new AppError(ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'unexpected-error', error.message);
}
