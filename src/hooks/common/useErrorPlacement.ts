import { type AppError, type ErrorCode } from '@rigwright/domain';

import { useErrors } from '../../context/ErrorContext';

interface ErrorPlacement<FieldName extends string> {
  fieldErrors: Partial<Record<FieldName, string>>;
  /** `error`, if it belongs to no field. */
  formError: AppError | null;
  /** Clears the error, and leaves a pending submission alone. */
  clearError: () => void;
}

/** Assigns a form's submission `error` to the field that caused it. */
export function useErrorPlacement<FieldName extends string>(
  { error, reset }: { error: AppError | null; reset: () => void },
  fieldByErrorCode: Partial<Record<ErrorCode, FieldName>>,
): ErrorPlacement<FieldName> {
  const { formatError } = useErrors();
  const fieldErrors: ErrorPlacement<FieldName>['fieldErrors'] = {};
  const fieldName = error === null ? undefined : fieldByErrorCode[error.errorCode];
  const clearError = (): void => {
    if (error !== null) reset();
  };
  if (fieldName === undefined) return { fieldErrors, formError: error, clearError };
  fieldErrors[fieldName] = formatError(error);
  return { fieldErrors, formError: null, clearError };
}
