import { type ErrorCode } from './errorCodes';

export type ErrorValues = Record<string, string | number>;

/** The `details` of a callable's error, and the body of an HTTP endpoint's error response. */
export interface ErrorDetails {
  errorCode: ErrorCode;
  values: ErrorValues;
}

/** `message` is for the log. The app shows the locale's text for `errorCode`, filled with `values`. */
export class AppError extends Error implements ErrorDetails {
  readonly errorCode: ErrorCode;
  readonly values: ErrorValues;

  constructor(errorCode: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.errorCode = errorCode;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, errorCode: ErrorCode): error is AppError {
  return error instanceof AppError && error.errorCode === errorCode;
}
